import initSqlJs, {type Database} from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type {DatabaseDriver, SqlConnection} from '../../services/types';
import type {BrowserFileSystem} from './browserFileSystem';
import {createSqlJsConnection, isInTransaction} from './sqlJsConnection';

const DATABASE_PATH = '/app/databases/strandline.db';
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)/i;

/** Saving copies the whole database, so a larger one is saved in batches. */
const MAX_IMMEDIATE_SAVE_BYTES = 2 * 1024 ** 2;
const DEFERRED_SAVE_MILLISECONDS = 2000;

/** Saves the database only when it closes, which suits a bulk load. */
export function createBufferedConnection(
  database: Database,
  files: BrowserFileSystem,
): SqlConnection {
  return createSqlJsConnection(database, contents =>
    files.writePersistentFile(DATABASE_PATH, contents),
  );
}

function createPersistentConnection(
  database: Database,
  files: BrowserFileSystem,
): SqlConnection {
  const connection = createBufferedConnection(database, files);
  let hasUnsavedChanges = false;

  async function saveCommittedChanges(): Promise<void> {
    if (hasUnsavedChanges && !isInTransaction(database)) {
      hasUnsavedChanges = false;
      await files.writePersistentFile(DATABASE_PATH, database.export());
    }
  }

  const timer = setInterval(saveCommittedChanges, DEFERRED_SAVE_MILLISECONDS);
  addEventListener('pagehide', saveCommittedChanges);

  return {
    async execute(sql, parameters) {
      hasUnsavedChanges ||= WRITE_STATEMENT.test(sql);
      const rows = await connection.execute(sql, parameters);
      const savedSize = (await files.getFileSize(DATABASE_PATH)) ?? 0;
      if (savedSize <= MAX_IMMEDIATE_SAVE_BYTES) {
        await saveCommittedChanges();
      }
      return rows;
    },
    close() {
      hasUnsavedChanges = false;
      clearInterval(timer);
      removeEventListener('pagehide', saveCommittedChanges);
      return connection.close();
    },
  };
}

export function createBrowserDatabase(
  files: BrowserFileSystem,
  createConnection = createPersistentConnection,
): DatabaseDriver {
  return {
    async open() {
      const sqlJs = await initSqlJs({locateFile: () => wasmUrl});
      const contents = files.hasFile(DATABASE_PATH)
        ? files.readBytes(DATABASE_PATH)
        : null;
      return createConnection(new sqlJs.Database(contents), files);
    },
    listFilePaths: async () => files.listFiles(DATABASE_PATH),
  };
}
