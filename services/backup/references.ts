import type {EventRecords} from '../../models/eventRecords';
import {PHOTO_OWNER_TYPES} from '../../models/photo';
import {toLabelKey} from '../../models/textKeys';
import type {ManifestPath} from './fieldLocation';

const COLLECTION_NAMES = [
  'sections',
  'bags',
  'hazards',
  'handovers',
  'inspections',
  'spots',
  'photos',
] as const;

interface ReferenceFields {
  eventId?: string;
  sectionId?: string;
  handoverId?: string | null;
  inspectionId?: string;
  ownerType?: string;
  ownerId?: string;
}

/** Returns a function that names the first dangling reference of a record. */
function createReferenceChecker(records: EventRecords) {
  const sectionIds = new Set(records.sections.map(section => section.id));
  const handoverIds = new Set(records.handovers.map(handover => handover.id));
  const owners = {
    section: records.sections.map(({id}) => ({id, sectionId: id})),
    hazard: records.hazards,
    inspection: records.inspections,
    spot: records.spots,
  };
  const sectionIdsByOwner = new Map<string, string>(
    PHOTO_OWNER_TYPES.flatMap(type =>
      owners[type].map(
        owner => [`${type}:${owner.id}`, owner.sectionId] as const,
      ),
    ),
  );

  return (record: ReferenceFields): keyof ReferenceFields | null => {
    const {eventId, sectionId, handoverId, inspectionId, ownerId} = record;
    if (eventId && eventId !== records.event.id) {
      return 'eventId';
    }
    if (sectionId && !sectionIds.has(sectionId)) {
      return 'sectionId';
    }
    if (handoverId && !handoverIds.has(handoverId)) {
      return 'handoverId';
    }
    if (
      inspectionId &&
      sectionIdsByOwner.get(`inspection:${inspectionId}`) !== sectionId
    ) {
      return 'inspectionId';
    }
    if (
      ownerId &&
      sectionIdsByOwner.get(`${record.ownerType}:${ownerId}`) !== sectionId
    ) {
      return 'ownerId';
    }
    return null;
  };
}

/** A reference must stay within its event, and an owner within its section. */
export function findBrokenReference(
  events: EventRecords[],
): ManifestPath | null {
  for (const [eventIndex, records] of events.entries()) {
    const findBrokenField = createReferenceChecker(records);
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

/** Finds a repeated ID or photo file name, or a label repeated in its event. */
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
    if (isRepeated(`events:${records.event.id}`)) {
      return ['events', eventIndex, 'event', 'id'];
    }
    for (const collectionName of COLLECTION_NAMES) {
      for (const [index, record] of records[collectionName].entries()) {
        const recordPath = ['events', eventIndex, collectionName, index];
        if (isRepeated(`${collectionName}:${record.id}`)) {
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
      }
    }
  }
  return null;
}
