import type {EventRecords} from '../../models/eventRecords';
import {toLabelKey} from '../../models/textKeys';
import {COLLECTION_NAMES, type ChildRecord} from './collections';
import type {ManifestPath} from './fieldLocation';

type FieldName<Row> = Row extends unknown ? keyof Row : never;
type ReferenceField = Extract<FieldName<ChildRecord>, `${string}Id`>;

/** The record type that each field refers to. The type rejects a missing field. */
const REFERENCE_TARGETS = {
  eventId: 'event',
  sectionId: 'section',
  handoverId: 'handover',
  undoneHandoverId: 'undoneHandover',
  inspectionId: 'inspection',
  resolvedByInspectionId: 'inspection',
  ownerId: 'owner',
} satisfies Record<ReferenceField, string> & Record<string, string>;

type ReferenceFields = Partial<
  Record<keyof typeof REFERENCE_TARGETS | 'ownerType', string | null>
>;

export const REFERENCE_FIELDS = Object.keys(
  REFERENCE_TARGETS,
) as (keyof typeof REFERENCE_TARGETS)[];

/** Returns a function that names the first dangling reference of a record. */
function createReferenceFinder(records: EventRecords) {
  /** By `<collection>:<ID>`. The value is null for a record without a section. */
  const sectionIds = new Map<string, string | null>([
    [`events:${records.event.id}`, null],
  ]);
  for (const name of COLLECTION_NAMES) {
    for (const record of records[name]) {
      const ownId = name === 'sections' ? record.id : null;
      const sectionId = 'sectionId' in record ? record.sectionId : ownId;
      sectionIds.set(`${name}:${record.id}`, sectionId);
    }
  }

  return (record: ReferenceFields) =>
    REFERENCE_FIELDS.find(field => {
      const id = record[field];
      if (!id) {
        return false;
      }
      const type =
        field === 'ownerId' ? record.ownerType : REFERENCE_TARGETS[field];
      const sectionId = sectionIds.get(`${type}s:${id}`);
      return (
        sectionId === undefined ||
        (sectionId !== null && sectionId !== record.sectionId)
      );
    });
}

/** A reference must stay within its event, and an owner within its section. */
export function findBrokenReference(
  events: EventRecords[],
): ManifestPath | null {
  for (const [eventIndex, records] of events.entries()) {
    const findBrokenField = createReferenceFinder(records);
    for (const collectionName of COLLECTION_NAMES) {
      for (const [index, record] of records[collectionName].entries()) {
        const field = findBrokenField(record);
        if (field) {
          return ['events', eventIndex, collectionName, index, field];
        }
      }
    }
  }
  return null;
}

/**
 * Finds a repeated ID or photo file name, or a label or handover number that is
 * repeated in its event.
 */
export function findDuplicateValue(
  events: EventRecords[],
): ManifestPath | null {
  const seenKeys = new Set<string>();
  function isRepeated(key: string): boolean {
    const wasSeen = seenKeys.has(key);
    seenKeys.add(key);
    return wasSeen;
  }

  for (const [eventIndex, records] of events.entries()) {
    if (isRepeated(records.event.id)) {
      return ['events', eventIndex, 'event', 'id'];
    }
    for (const collectionName of COLLECTION_NAMES) {
      for (const [index, record] of records[collectionName].entries()) {
        const recordPath = ['events', eventIndex, collectionName, index];
        if (isRepeated(record.id)) {
          return [...recordPath, 'id'];
        }
        if ('fileUri' in record && isRepeated(`file:${record.fileUri}`)) {
          return [...recordPath, 'fileUri'];
        }
        if (
          'label' in record &&
          isRepeated(`label:${eventIndex}:${toLabelKey(record.label)}`)
        ) {
          return [...recordPath, 'label'];
        }
        if (
          'handedAt' in record &&
          isRepeated(`handover:${eventIndex}:${record.sequenceNumber}`)
        ) {
          return [...recordPath, 'sequenceNumber'];
        }
      }
    }
  }
  return null;
}
