import type {Database, Statement} from 'sql.js';

import type {SqlConnection, SqlRow, SqlValue} from '../../services/types';

/** A PRAGMA can take effect when it is compiled, so it must not be reused. */
const REUSABLE_SQL_PATTERN = /^\s*(SELECT|INSERT|UPDATE|DELETE)\b/;

function runStatement(
  statement: Statement,
  parameters: readonly SqlValue[],
): SqlRow[] {
  statement.bind([...parameters]);
  const rows: SqlRow[] = [];
  while (statement.step()) {
    rows.push(statement.getAsObject() as SqlRow);
  }
  return rows;
}

/** sql.js does not expose `sqlite3_get_autocommit`. */
export function isInTransaction(database: Database): boolean {
  try {
    database.run('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}

/**
 * Closing rolls back an open transaction and passes the contents of the
 * database file to `onClose`. `statementCache` saves compiling a query again,
 * which a phone may not save.
 */
export function createSqlJsConnection(
  database: Database,
  onClose: (contents: Uint8Array) => void | Promise<void>,
  statementCache?: Map<string, Statement>,
): SqlConnection {
  let isOpen = true;

  function runSql(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    const statement = statementCache?.get(sql) ?? database.prepare(sql);
    try {
      return runStatement(statement, parameters);
    } finally {
      if (statementCache && REUSABLE_SQL_PATTERN.test(sql)) {
        statement.reset();
        statementCache.set(sql, statement);
      } else {
        statement.free();
      }
    }
  }

  return {
    async execute(sql, parameters = []) {
      if (!isOpen) {
        throw new Error('The database connection is closed');
      }
      try {
        return runSql(sql, parameters);
      } catch (error) {
        // sql.js throws strings for parameters that it cannot bind.
        throw typeof error === 'string' ? new Error(error) : error;
      }
    },
    async close() {
      if (isOpen) {
        isOpen = false;
        if (isInTransaction(database)) {
          database.run('ROLLBACK');
        }
        const contents = database.export();
        database.close();
        await onClose(contents);
      }
    },
  };
}
