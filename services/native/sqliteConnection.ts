import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';

import type {SqlConnection} from '../types';
import {rejectAfterTimeout} from './timeout';

/** iOS calls neither callback when `sqlite3_open_v2` fails. */
const OPEN_TIMEOUT_MS = 15_000;

/** Uses the callback API: the promise API resolves after a failed open. */
function openDatabase(name: string): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    SQLite.openDatabase({name, location: 'default'}, resolve, error =>
      reject(new Error(`Opening ${name} failed: ${error.message}`)),
    );
  });
}

/** The published types wrongly give these callbacks a transaction parameter. */
type ExecuteSql = (
  sql: string,
  parameters: unknown[],
  onSuccess: (result: ResultSet) => void,
  onError: (error: SQLError) => void,
) => void;

/**
 * Sends each statement on its own, including BEGIN, COMMIT and ROLLBACK. The
 * library's `transaction` and `sqlBatch` can commit part of a failed write.
 */
export async function openSqliteConnection(
  name: string,
): Promise<SqlConnection> {
  const database = await rejectAfterTimeout(
    openDatabase(name),
    OPEN_TIMEOUT_MS,
    `Opening ${name}`,
  );
  const executeSql = database.executeSql.bind(database) as ExecuteSql;
  let isOpen = true;

  return {
    execute: (sql, parameters = []) =>
      new Promise((resolve, reject) => {
        // The library would queue the statement and never call back.
        if (!isOpen) {
          throw new Error(`Database ${name} is closed`);
        }
        executeSql(
          sql,
          [...parameters],
          result => resolve(result.rows.raw()),
          error => reject(new Error(error.message)),
        );
      }),
    close: () =>
      new Promise((resolve, reject) => {
        isOpen = false;
        database.close(
          () => resolve(),
          () => reject(new Error(`Closing ${name} failed`)),
        );
      }),
  };
}
