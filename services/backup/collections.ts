import {eventRecordsSchema, type EventRecords} from '../../models/eventRecords';

// Validation, comparison and copying iterate over these names and over each
// record's own fields, so they cover whatever `eventRecordsSchema` gains.

export type CollectionName = Exclude<keyof EventRecords, 'event'>;
export type ChildRecord = EventRecords[CollectionName][number];

export const COLLECTION_NAMES = Object.keys(eventRecordsSchema.shape).filter(
  (name): name is CollectionName => name !== 'event',
);

export function listPhotoFileUris(events: EventRecords[]): string[] {
  return events.flatMap(({photos}) => photos.map(photo => photo.fileUri));
}

export function filterPhotos(
  records: EventRecords,
  isIncluded: (fileUri: string) => boolean,
): EventRecords {
  const photos = records.photos.filter(photo => isIncluded(photo.fileUri));
  return {...records, photos};
}
