import type {EventRecords} from '../../models/eventRecords';
import type {Photo} from '../../models/photo';
import {groupBy} from '../groupBy';
import {readPhotoSizes, type PhotoSizes} from '../photoFiles';
import type {Repository} from '../repository/types';
import type {FileSystem, ProgressListener} from '../types';
import {filterPhotos, listPhotoFileUris} from './collections';
import {compareEvents, type EventDifferences} from './compareEvents';

export interface BackupEvent {
  /** Without `damagedPhotos`. */
  records: EventRecords;
  /** Photos whose file is missing from the archive, or is damaged. */
  damagedPhotos: Photo[];
}

export interface DifferentEvent extends BackupEvent {
  deviceRecords: EventRecords;
  differences: EventDifferences;
  /** Of the stored events with the same date, which a copy must differ from. */
  usedNames: string[];
}

export interface EventGroups {
  newEvents: BackupEvent[];
  /** Events whose ID is in the database, with other contents. */
  differentEvents: DifferentEvent[];
  identicalEvents: BackupEvent[];
}

/** Omits a photo whose file is lost, as a backup does. */
async function omitLostPhotos(files: FileSystem, records: EventRecords) {
  const photoSizes = await readPhotoSizes(files, listPhotoFileUris([records]));
  return filterPhotos(records, fileUri => photoSizes.has(fileUri));
}

/** `photoSizes` lists the intact photos of the backup's `events`. */
export async function classifyEvents(
  files: FileSystem,
  repository: Repository,
  events: EventRecords[],
  photoSizes: PhotoSizes,
  onProgress: ProgressListener,
): Promise<EventGroups> {
  const groups: EventGroups = {
    newEvents: [],
    differentEvents: [],
    identicalEvents: [],
  };
  const storedEvents = await repository.listAllEventRecords();
  const storedEventsById = new Map(
    storedEvents.map(records => [records.event.id, records]),
  );
  const storedEventsByDate = groupBy(storedEvents, ({event}) => event.date);
  for (const [index, allRecords] of events.entries()) {
    onProgress(index / events.length);
    const {event, photos} = allRecords;
    const records = filterPhotos(allRecords, uri => photoSizes.has(uri));
    const damagedPhotos = photos.filter(
      ({fileUri}) => !photoSizes.has(fileUri),
    );
    const storedRecords = storedEventsById.get(event.id);
    if (!storedRecords) {
      groups.newEvents.push({records, damagedPhotos});
      continue;
    }
    const deviceRecords = await omitLostPhotos(files, storedRecords);
    // A damaged photo is reported on its own, and is not a difference.
    const damagedUris = new Set(damagedPhotos.map(photo => photo.fileUri));
    const differences = compareEvents(
      records,
      filterPhotos(deviceRecords, uri => !damagedUris.has(uri)),
    );
    if (differences) {
      groups.differentEvents.push({
        records,
        damagedPhotos,
        deviceRecords,
        differences,
        usedNames: (storedEventsByDate.get(event.date) ?? []).map(
          stored => stored.event.name,
        ),
      });
    } else {
      groups.identicalEvents.push({records, damagedPhotos});
    }
  }
  return groups;
}
