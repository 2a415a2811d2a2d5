import type {Database} from 'sql.js';

import {createSqlJsConnection} from '../../../dev/standIns/sqlJsConnection';

/**
 * Compiles each query once, and spares sql.js's slow emulated file system the
 * locks and temporary files. Neither changes a result or a rollback.
 */
export function createTestConnection(
  database: Database,
  onClose: (contents: Uint8Array) => void,
) {
  database.run('PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY');
  return createSqlJsConnection(database, onClose, new Map());
}
