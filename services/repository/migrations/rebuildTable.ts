import {selectRows, type Queryable} from '../sql';

export async function executeStatements(
  database: Queryable,
  statements: string[],
) {
  for (const statement of statements) {
    await database.execute(statement);
  }
}

export async function listColumnNames(database: Queryable, table: string) {
  const columns = await selectRows<{name: string}>(
    database,
    `PRAGMA table_info(${table})`,
  );
  return columns.map(column => column.name);
}

/**
 * Gives `table` a new `definition` of columns and constraints, which SQLite's
 * `ALTER TABLE` cannot. Keeps the rows with their rowids, the indexes and the
 * triggers. `definition` must contain every existing column.
 */
export async function rebuildTable(
  database: Queryable,
  table: string,
  definition: string,
) {
  const columns = ['rowid', ...(await listColumnNames(database, table))].join();
  // Since SQLite 3.25, RENAME fails while any trigger names a dropped table.
  const dependents = await selectRows<Record<'type' | 'name' | 'sql', string>>(
    database,
    `SELECT type, name, sql FROM sqlite_master
     WHERE type = 'trigger'
       OR (type = 'index' AND tbl_name = ? AND sql IS NOT NULL)
     ORDER BY rowid`,
    [table],
  );
  await executeStatements(database, [
    ...dependents.map(({type, name}) => `DROP ${type} ${name}`),
    `CREATE TABLE rebuiltTable (${definition})`,
    `INSERT INTO rebuiltTable (${columns}) SELECT ${columns} FROM ${table}`,
    `DROP TABLE ${table}`,
    `ALTER TABLE rebuiltTable RENAME TO ${table}`,
    ...dependents.map(({sql}) => sql),
  ]);
}
