import initSqlJs from 'sql.js';

import type {MemoryFileSystem} from '../../../dev/standIns/memoryFileSystem';
import type {
  DatabaseDriver,
  SqlConnection,
  SqlValue,
} from '../../../services/types';
import {createFaultInjector} from './faultInjector';
import {createTestConnection} from './testConnection';

const DATABASE_PATH = '/app/databases/strandline.db';

function createSqlJsDriver(
  files: MemoryFileSystem,
  contents?: Uint8Array,
): DatabaseDriver {
  return {
    async open() {
      const {Database} = await initSqlJs();
      return createTestConnection(new Database(contents), closedContents => {
        contents = closedContents;
      });
    },
    async listFilePaths() {
      if (!contents) {
        return [];
      }
      files.writeBytes(DATABASE_PATH, contents);
      return [DATABASE_PATH];
    },
  };
}

let createDriver = createSqlJsDriver;

/** Lets a Jest setup file run a project's tests on another SQLite build. */
export function setDatabaseDriverFactory(factory: typeof createSqlJsDriver) {
  createDriver = factory;
}

/**
 * Committed data survives `close` and `open`. Opening again closes the previous
 * connection and loses its uncommitted work, as when the process is killed.
 */
export function createFakeDatabase(
  files: MemoryFileSystem,
  initialContents?: Uint8Array,
) {
  const driver = createDriver(files, initialContents);
  const faults = createFaultInjector('database or disk is full');
  const statements: {sql: string; parameters: readonly SqlValue[]}[] = [];
  let currentConnection: SqlConnection | null = null;

  async function closeConnection(connection: SqlConnection | null) {
    if (connection && connection === currentConnection) {
      currentConnection = null;
      await connection.close();
    }
  }

  const database = {
    /** Every statement that was sent, including failed ones. */
    statements,
    /** While set, `open` rejects with it. */
    openError: null as Error | null,
    /** While set, `open` reuses the connection, so earlier repositories keep working. */
    isConnectionShared: false,
    /** Rejects the selected statement without running it. */
    failStatement: faults.addFault,
    clearFaults: faults.clearFaults,
    listFilePaths: () => driver.listFilePaths(),
    async open(): Promise<SqlConnection> {
      if (database.openError) {
        throw database.openError;
      }
      if (!database.isConnectionShared) {
        await closeConnection(currentConnection);
      }
      const connection = currentConnection ?? (await driver.open());
      currentConnection = connection;
      return {
        async execute(sql, parameters = []) {
          statements.push({sql, parameters});
          faults.countOperation(sql);
          return connection.execute(sql, parameters);
        },
        close: () => closeConnection(connection),
      };
    },
    /** Runs `sql` on the open connection, unrecorded and without faults. */
    async executeSql(sql: string, parameters: readonly SqlValue[] = []) {
      currentConnection ??= await driver.open();
      return currentConnection.execute(sql, parameters);
    },
  };
  return database;
}
