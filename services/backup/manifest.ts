import * as z from 'zod';

import {eventRecordsSchema, type EventRecords} from '../../models/eventRecords';
import {timestampSchema} from '../../models/fields';
import {newPhotoSchema} from '../../models/photo';
import {reporterSchema, type Reporter} from '../../models/settings';
import type {Timestamp} from '../../models/time';
import {isOutsideArchive} from './archiveLayout';
import {BackupError} from './backupError';
import {COLLECTION_NAMES, type CollectionName} from './collections';
import {findContradiction} from './contradictions';
import {
  addFormat2Fields,
  FORMAT_1_DEFAULTS,
  inferFormat2Values,
} from './convertFormat1';
import {
  getFieldLocation,
  getValueAtPath,
  type ManifestPath,
} from './fieldLocation';
import {findBrokenReference, findDuplicateValue} from './references';

const FORMAT_NAME = 'strandline-backup';
const FORMAT_VERSION = 2;

/** Leaves the elements unchecked; see `parseValue`. */
const arraySchema = z.custom<unknown[]>(Array.isArray);

const headerSchema = z.object({
  formatVersion: z.literal([1, FORMAT_VERSION]),
  createdAt: timestampSchema,
  reporter: reporterSchema,
  events: arraySchema,
  photoFiles: arraySchema,
});

const photoFileSchema = z.object({
  fileUri: newPhotoSchema.shape.fileUri,
  size: z.int().min(1),
  sha256: z.hash('sha256').toLowerCase(),
});
export type PhotoFile = z.output<typeof photoFileSchema>;

export interface Manifest {
  createdAt: Timestamp;
  reporter: Reporter;
  events: EventRecords[];
  /** Empty in a format 1 backup. */
  photoFiles: PhotoFile[];
}

const CROSS_RECORD_RULES = [
  {code: 'duplicateValue', findPath: findDuplicateValue},
  {code: 'brokenReference', findPath: findBrokenReference},
  {code: 'invalidField', findPath: findContradiction},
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

/**
 * Parses the `value` at `path` of `json`. Call it for one record at a time:
 * zod collects every error of an array, which can exhaust the heap.
 */
function parseValue<Output>(
  json: unknown,
  path: ManifestPath,
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const {data, error} = schema.safeParse(value);
  if (error) {
    throw createFieldError(json, [...path, ...(error.issues[0]?.path ?? [])]);
  }
  return data;
}

function parseEvent(
  json: unknown,
  eventIndex: number,
  value: unknown,
  isFormat1: boolean,
) {
  const {shape} = eventRecordsSchema;

  function parseRecord(
    path: [keyof EventRecords, ...number[]],
    schema: z.ZodType,
    record: unknown,
  ) {
    const converted = isFormat1 ? addFormat2Fields(path[0], record) : record;
    return parseValue(json, ['events', eventIndex, ...path], schema, converted);
  }

  function parseCollection(name: CollectionName) {
    if (isFormat1 && name === 'undoneHandovers') {
      return [];
    }
    const path = ['events', eventIndex, name];
    return parseValue(
      json,
      path,
      arraySchema,
      getValueAtPath(value, [name]),
    ).map((record, index) =>
      parseRecord([name, index], shape[name].element, record),
    );
  }

  const records = {
    event: parseRecord(
      ['event'],
      shape.event,
      getValueAtPath(value, ['event']),
    ),
    ...Object.fromEntries(
      COLLECTION_NAMES.map(name => [name, parseCollection(name)]),
    ),
  } as EventRecords;
  return isFormat1 ? inferFormat2Values(records) : records;
}

/** Validates the format, every field and every reference. Throws `BackupError`. */
export function parseManifest(json: unknown): Manifest {
  if (getValueAtPath(json, ['format']) !== FORMAT_NAME) {
    throw new BackupError({code: 'notBackup'});
  }
  const version = getValueAtPath(json, ['formatVersion']);
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new BackupError({code: 'newerFormat'});
  }

  const header = parseValue(json, [], headerSchema, {
    ...(json as object),
    ...(version === 1 && FORMAT_1_DEFAULTS),
  });
  const manifest = {
    createdAt: header.createdAt,
    reporter: header.reporter,
    events: header.events.map((value, index) =>
      parseEvent(json, index, value, version === 1),
    ),
    photoFiles: header.photoFiles.map((value, index) =>
      parseValue(json, ['photoFiles', index], photoFileSchema, value),
    ),
  };
  for (const {code, findPath} of CROSS_RECORD_RULES) {
    const path = findPath(manifest.events);
    if (path) {
      throw new BackupError({code, location: getFieldLocation(manifest, path)});
    }
  }
  return manifest;
}

/** Throws the `BackupError` that restoring `manifest` would throw. */
export function serializeManifest(manifest: Manifest): string {
  const header = {format: FORMAT_NAME, formatVersion: FORMAT_VERSION};
  return JSON.stringify({
    ...header,
    ...parseManifest({...header, ...manifest}),
  });
}
