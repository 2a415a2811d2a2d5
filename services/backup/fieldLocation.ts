import * as z from 'zod';

import type {FieldLocation} from './backupError';

/** `events`, its index, a key of `EventRecords`, that array's index, a field. */
export type ManifestPath = PropertyKey[];

const RECORD_NAME_FIELDS = ['name', 'label', 'recipientName'];
const MAX_RECORD_NAME_LENGTH = 80;

export function getValueAtPath(root: unknown, path: ManifestPath): unknown {
  return path.reduce<unknown>(
    (value, key) =>
      typeof value === 'object' && value ? Reflect.get(value, key) : undefined,
    root,
  );
}

/** `manifest` need not be valid. */
export function getFieldLocation(
  manifest: unknown,
  path: ManifestPath,
): FieldLocation {
  const namePaths = [
    [...path.slice(0, 2), 'event', 'name'],
    ...RECORD_NAME_FIELDS.map(field => [...path.slice(0, 4), field]),
  ];
  return {
    jsonPath: z.core.toDotPath(path),
    recordNames: namePaths
      .map(namePath => getValueAtPath(manifest, namePath))
      .filter(name => typeof name === 'string')
      .map(name => name.slice(0, MAX_RECORD_NAME_LENGTH)),
  };
}
