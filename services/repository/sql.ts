import {RuleError} from '../../models/ruleError';
import type {SqlConnection, SqlValue} from '../types';

/** Exclusive access to the database, valid until its callback settles. */
export type Queryable = Pick<SqlConnection, 'execute'>;

/** Column values by column name. Booleans are stored as 0 and 1. */
export type ColumnValues = Record<string, SqlValue | boolean>;

/** SQLite 3.9 binds at most 999 parameters in one statement. */
const MAX_PARAMETER_COUNT = 999;
/** Leaves parameters free for the rest of the statement. */
const MAX_IN_LIST_LENGTH = 950;

function splitIntoChunks<Value>(values: Value[], size: number): Value[][] {
  return Array.from({length: Math.ceil(values.length / size)}, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

function toPlaceholders(values: unknown[]): string {
  return `(${values.map(() => '?').join(', ')})`;
}

function toSqlValue(value: SqlValue | boolean = null): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Lists the columns of `table` that are fields of `schema`. */
export function listColumns(table: string, schema: {shape: object}): string {
  return Object.keys(schema.shape)
    .map(column => `${table}.${column} AS ${column}`)
    .join(', ');
}

export async function selectRows<Row>(
  database: Queryable,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  return (await database.execute(sql, parameters)) as Row[];
}

export async function selectOptionalRow<Row>(
  database: Queryable,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row | undefined> {
  const [row] = await selectRows<Row>(database, sql, parameters);
  return row;
}

export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) {
    throw new RuleError({code: 'notFound'});
  }
  return row;
}

/** Rejects with `notFound` when the result is empty. */
export async function selectRow<Row>(
  database: Queryable,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  return requireRow(await selectOptionalRow<Row>(database, sql, parameters));
}

export async function selectIds(
  database: Queryable,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<string[]> {
  const rows = await selectRows<{id: string}>(database, sql, parameters);
  return rows.map(row => row.id);
}

export async function hasRow(
  database: Queryable,
  table: string,
  id: string,
): Promise<boolean> {
  const sql = `SELECT id FROM ${table} WHERE id = ?`;
  return (await selectIds(database, sql, [id])).length > 0;
}

/** Runs `sql`, which must end with `IN`, once for each chunk of `inList`. */
export async function executeWithInList<Row>(
  database: Queryable,
  sql: string,
  parameters: SqlValue[],
  inList: string[],
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const chunk of splitIntoChunks(inList, MAX_IN_LIST_LENGTH)) {
    results.push(
      await selectRows<Row>(database, `${sql} ${toPlaceholders(chunk)}`, [
        ...parameters,
        ...chunk,
      ]),
    );
  }
  return results.flat();
}

/** Every row must have the same columns. */
export async function insertRows(
  database: Queryable,
  table: string,
  rows: ColumnValues[],
  verb: 'INSERT' | 'INSERT OR IGNORE' | 'INSERT OR REPLACE' = 'INSERT',
): Promise<void> {
  if (!rows[0]) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const placeholders = toPlaceholders(columns);
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (const chunk of splitIntoChunks(rows, chunkSize)) {
    await database.execute(
      `${verb} INTO ${table} (${columns.join(', ')})
       VALUES ${chunk.map(() => placeholders).join(', ')}`,
      chunk.flatMap(row => columns.map(column => toSqlValue(row[column]))),
    );
  }
}

export async function updateRows(
  database: Queryable,
  table: string,
  ids: string[],
  changes: ColumnValues,
): Promise<void> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  await executeWithInList(
    database,
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id IN`,
    Object.values(changes).map(toSqlValue),
    ids,
  );
}
