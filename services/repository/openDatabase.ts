import type {Services} from '../types';
import {createDatabase, type Database} from './database';
import {DatabaseOpenError, type DatabaseOpenFailure} from './databaseOpenError';
import {MIGRATIONS} from './migrations';
import {selectRow, type Queryable} from './sql';

/** Android reports no error codes, so only the message identifies corruption. */
const CORRUPTION_PATTERN = /malformed|not a database|corrupt/i;

function toOpenError(
  error: unknown,
  defaultFailure: DatabaseOpenFailure,
): DatabaseOpenError {
  if (error instanceof DatabaseOpenError) {
    return error;
  }
  const detail = error instanceof Error ? error.message : String(error);
  const failure = CORRUPTION_PATTERN.test(detail) ? 'damaged' : defaultFailure;
  return new DatabaseOpenError(failure, detail);
}

async function enableForeignKeys(database: Queryable): Promise<void> {
  await database.execute('PRAGMA foreign_keys = ON');
  const [row] = await database.execute('PRAGMA foreign_keys');
  if (row?.foreign_keys !== 1) {
    throw new Error('PRAGMA foreign_keys is not 1 after enabling it');
  }
}

async function readSchemaVersion(database: Queryable): Promise<number> {
  const {user_version: version} = await selectRow<{user_version: number}>(
    database,
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new DatabaseOpenError(
      'newerVersion',
      `user_version ${version} exceeds ${MIGRATIONS.length}`,
    );
  }
  return version;
}

async function runMigrations(database: Database): Promise<void> {
  const version = await database.runRead(readSchemaVersion);
  if (version === MIGRATIONS.length) {
    return;
  }
  try {
    await database.runTransaction(async transaction => {
      for (const statement of MIGRATIONS.slice(version).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  } catch (error) {
    throw toOpenError(error, 'migrationFailed');
  }
}

/** Parses the schema and reads one page; `integrity_check` would read them all. */
async function probeDatabase(database: Queryable): Promise<void> {
  await database.execute('SELECT name FROM events LIMIT 1');
}

/** Rejects with `DatabaseOpenError`. */
export async function openDatabase(
  services: Pick<Services, 'database' | 'clock' | 'generateId'>,
): Promise<Database> {
  let database: Database | undefined;
  try {
    database = createDatabase(await services.database.open(), services);
    await database.runRead(enableForeignKeys);
    await runMigrations(database);
    await database.runRead(probeDatabase);
    return database;
  } catch (error) {
    await Promise.allSettled([database?.close()]);
    throw toOpenError(error, 'unreadable');
  }
}
