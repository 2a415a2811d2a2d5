import * as z from 'zod';

import {eventRecordsSchema, type EventRecords} from '../../models/eventRecords';
import {timestampSchema} from '../../models/fields';
import type {Timestamp} from '../../models/time';
import {isOutsideArchive} from './archiveLayout';
import {BackupError} from './backupError';
import {convertFormat1Event} from './convertFormat1';
import {
  getFieldLocation,
  getValueAtPath,
  type ManifestPath,
} from './fieldLocation';
import {findBrokenReference, findDuplicateValue} from './references';
import {findStatusConflict} from './statusConflicts';

const FORMAT_NAME = 'strandline-backup';
const FORMAT_VERSION = 2;

const manifestSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  events: z.array(eventRecordsSchema),
});
export type Manifest = z.output<typeof manifestSchema>;

const CROSS_RECORD_CHECKS = [
  {code: 'duplicateValue', findPath: findDuplicateValue},
  {code: 'brokenReference', findPath: findBrokenReference},
  {code: 'invalidField', findPath: findStatusConflict},
] as const;

function createFieldError(json: unknown, path: ManifestPath): BackupError {
  const value = getValueAtPath(json, path);
  if (
    path.at(-1) === 'fileUri' &&
    typeof value === 'string' &&
    isOutsideArchive(value)
  ) {
    return new BackupError({code: 'unsafePath', path: value});
  }
  const location = getFieldLocation(json, path);
  return new BackupError({code: 'invalidField', location});
}

function convertFormat1(json: object) {
  const events = getValueAtPath(json, ['events']);
  return {
    ...json,
    formatVersion: 2,
    events: Array.isArray(events) ? events.map(convertFormat1Event) : events,
  };
}

/** Checks the format, every field and every reference. Throws `BackupError`. */
export function parseManifest(json: unknown): Manifest {
  if (getValueAtPath(json, ['format']) !== FORMAT_NAME) {
    throw new BackupError({code: 'notBackup'});
  }
  const formatVersion = getValueAtPath(json, ['formatVersion']);
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    throw new BackupError({code: 'newerFormat'});
  }

  const {data: manifest, error} = manifestSchema.safeParse(
    formatVersion === 1 ? convertFormat1(json as object) : json,
  );
  if (error) {
    throw createFieldError(json, error.issues[0]?.path ?? []);
  }
  for (const {code, findPath} of CROSS_RECORD_CHECKS) {
    const path = findPath(manifest.events);
    if (path) {
      throw new BackupError({code, location: getFieldLocation(manifest, path)});
    }
  }
  return manifest;
}

/** Throws the `BackupError` that restoring these `events` would throw. */
export function createManifest(
  events: EventRecords[],
  createdAt: Timestamp,
): Manifest {
  return parseManifest({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    events,
  });
}

export function listPhotoFileUris(events: EventRecords[]): string[] {
  return events.flatMap(({photos}) => photos.map(photo => photo.fileUri));
}
