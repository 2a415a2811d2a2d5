import {INITIAL_SCHEMA} from './001-initialSchema';

/**
 * The statements of each schema version; `user_version` counts those applied.
 * Append new migrations and never edit a released one.
 */
export const MIGRATIONS: string[][] = [INITIAL_SCHEMA];
