import type {Database} from 'sql.js';

import type {SqlConnection, SqlRow, SqlValue} from '../../services/types';

function runStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[],
): SqlRow[] {
  const statement = database.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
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
 * database file to `onClose`.
 */
export function createSqlJsConnection(
  database: Database,
  onClose: (contents: Uint8Array) => void | Promise<void>,
): SqlConnection {
  let isOpen = true;
  return {
    async execute(sql, parameters = []) {
      if (!isOpen) {
        throw new Error('The database connection is closed');
      }
      try {
        return runStatement(database, sql, parameters);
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
