import {Mutex} from 'async-mutex';

import type {Timestamp} from '../../models/time';
import type {Services, SqlConnection} from '../types';
import type {Queryable} from './sql';

export interface Transaction extends Queryable {
  /** The time at which the transaction began. */
  timestamp: Timestamp;
  generateId(): string;
}

export type Database = ReturnType<typeof createDatabase>;

/** Serializes reads and transactions, which share one connection. */
export function createDatabase(
  connection: SqlConnection,
  services: Pick<Services, 'clock' | 'generateId' | 'logError'>,
) {
  const mutex = new Mutex();

  function runRead<Result>(
    read: (database: Queryable) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(() => read(connection));
  }

  function runTransaction<Result>(
    write: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        await connection.execute('BEGIN');
        const result = await write({
          execute: (sql, parameters) => connection.execute(sql, parameters),
          timestamp: services.clock.getTimestamp(),
          generateId: () => services.generateId(),
        });
        await connection.execute('COMMIT');
        return result;
      } catch (error) {
        // ROLLBACK fails when SQLite has already rolled back, as on a full disk.
        await connection
          .execute('ROLLBACK')
          .catch(cause => services.logError('roll back', cause));
        throw error;
      }
    });
  }

  function close(): Promise<void> {
    return mutex.runExclusive(() => connection.close());
  }

  return {runRead, runTransaction, close};
}
