import type {DeviceLocale, Services} from '../types';
import {createDatabase, type Database} from './database';
import {DatabaseOpenError, type DatabaseOpenFailure} from './databaseOpenError';
import {MIGRATIONS} from './migrations';
import {runMigrations, setForeignKeys} from './migrations/runMigrations';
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

async function upgradeSchema(
  database: Database,
  locale: DeviceLocale,
): Promise<void> {
  const version = await database.runRead(readSchemaVersion);
  if (version === MIGRATIONS.length) {
    return;
  }
  try {
    await runMigrations(database, MIGRATIONS, version, locale);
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
  services: Pick<
    Services,
    'database' | 'clock' | 'generateId' | 'locale' | 'logError'
  >,
): Promise<Database> {
  let database: Database | undefined;
  try {
    database = createDatabase(await services.database.open(), services);
    await upgradeSchema(database, services.locale);
    await database.runRead(queryable => setForeignKeys(queryable, true));
    await database.runRead(probeDatabase);
    return database;
  } catch (error) {
    await database
      ?.close()
      .catch(cause => services.logError('close the database', cause));
    throw toOpenError(error, 'unreadable');
  }
}
