import {INITIAL_SCHEMA} from './001-initialSchema';
import {migrateToVersion2} from './002';
import {executeStatements} from './rebuildTable';
import type {Migration} from './runMigrations';

/**
 * One migration for each schema version; `user_version` counts those applied.
 * Append new migrations and never edit a released one.
 */
export const MIGRATIONS: Migration[] = [
  transaction => executeStatements(transaction, INITIAL_SCHEMA),
  migrateToVersion2,
];
