import type {DeviceLocale} from '../../types';
import type {Database, Transaction} from '../database';
import type {Queryable} from '../sql';

/** Runs with foreign keys off: a DELETE in it does not cascade. */
export type Migration = (
  transaction: Transaction,
  locale: DeviceLocale,
) => Promise<void>;

/** SQLite ignores this pragma inside a transaction, so it is read back. */
export async function setForeignKeys(database: Queryable, isEnabled: boolean) {
  const value = isEnabled ? 'ON' : 'OFF';
  await database.execute(`PRAGMA foreign_keys = ${value}`);
  const [row] = await database.execute('PRAGMA foreign_keys');
  if (row?.foreign_keys !== Number(isEnabled)) {
    throw new Error(`PRAGMA foreign_keys is not ${value} after setting it`);
  }
}

async function assertForeignKeysValid(database: Queryable) {
  const [violation] = await database.execute('PRAGMA foreign_key_check');
  if (violation) {
    throw new Error(`Foreign key violation: ${JSON.stringify(violation)}`);
  }
}

/**
 * Applies the `migrations` after `version` in one transaction, and leaves
 * foreign keys off. With them on, dropping a table deletes its child rows.
 */
export async function runMigrations(
  database: Database,
  migrations: Migration[],
  version: number,
  locale: DeviceLocale,
) {
  await database.runRead(queryable => setForeignKeys(queryable, false));
  await database.runTransaction(async transaction => {
    for (const migrate of migrations.slice(version)) {
      await migrate(transaction, locale);
    }
    await assertForeignKeysValid(transaction);
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
