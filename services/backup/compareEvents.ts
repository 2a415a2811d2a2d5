import type {EventRecords} from '../../models/eventRecords';
import {
  COLLECTION_NAMES,
  type ChildRecord,
  type CollectionName,
} from './collections';

export const DIFFERENCE_KINDS = [
  'onlyInBackup',
  'onlyOnDevice',
  'changed',
] as const;
export type DifferenceKind = (typeof DIFFERENCE_KINDS)[number];

/** The records of one collection that differ in one way. Never empty. */
export interface RecordDifference {
  kind: DifferenceKind;
  collectionName: CollectionName;
  records: ChildRecord[];
}

/** `updatedAt` also changes when an event is saved as it was. */
export type EventField = Exclude<
  keyof EventRecords['event'],
  'id' | 'updatedAt'
>;

export interface EventDifferences {
  eventFields: EventField[];
  records: RecordDifference[];
}

function listChangedFields<Row extends object>(first: Row, second: Row) {
  return (Object.keys(first) as (keyof Row)[]).filter(
    field =>
      first[field] !== second[field] &&
      JSON.stringify(first[field]) !== JSON.stringify(second[field]),
  );
}

function compareCollection(
  collectionName: CollectionName,
  backupRecords: ChildRecord[],
  deviceRecords: ChildRecord[],
): RecordDifference[] {
  const backupIds = new Set(backupRecords.map(record => record.id));
  const deviceRecordsById = new Map(
    deviceRecords.map(record => [record.id, record]),
  );
  const recordsByKind: Record<DifferenceKind, ChildRecord[]> = {
    onlyInBackup: backupRecords.filter(({id}) => !deviceRecordsById.has(id)),
    onlyOnDevice: deviceRecords.filter(({id}) => !backupIds.has(id)),
    changed: backupRecords.filter(record => {
      const deviceRecord = deviceRecordsById.get(record.id);
      return deviceRecord && listChangedFields(record, deviceRecord).length > 0;
    }),
  };
  return DIFFERENCE_KINDS.map(kind => ({
    kind,
    collectionName,
    records: recordsByKind[kind],
  })).filter(difference => difference.records.length > 0);
}

/** Compares two versions of one event. Returns null when they are identical. */
export function compareEvents(
  backup: EventRecords,
  device: EventRecords,
): EventDifferences | null {
  const eventFields = listChangedFields(backup.event, device.event).filter(
    field => field !== 'id' && field !== 'updatedAt',
  );
  const records = COLLECTION_NAMES.flatMap(name =>
    compareCollection(name, backup[name], device[name]),
  );
  return eventFields.length + records.length > 0
    ? {eventFields, records}
    : null;
}
