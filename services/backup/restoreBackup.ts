import type {EventRecords} from '../../models/eventRecords';
import {getViolation} from '../../models/ruleError';
import type {Settings} from '../../models/settings';
import type {Repository} from '../repository/types';
import type {ProgressListener, Services} from '../types';
import {getPhotoEntryPath} from './archiveLayout';
import {BackupError} from './backupError';
import {listPhotoFileUris} from './collections';
import {copyEvent} from './copyEvent';
import type {InspectedBackup} from './inspectBackup';
import {assertFreeSpace} from './temporaryStorage';

/** The share of the progress that precedes the insert transaction. */
const PHOTO_PROGRESS_SHARE = 0.9;

interface RestoreContext {
  services: Services;
  repository: Repository;
  backup: InspectedBackup;
  onProgress: ProgressListener;
}

/**
 * Stores the backup's photos `sourceUris` as `fileUris` and runs `insert`, or
 * changes nothing. Keeps the unpacked files, so that a call can be repeated.
 */
async function insertWithPhotos<Result>(
  {services, repository, backup, onProgress}: RestoreContext,
  sourceUris: string[],
  fileUris: string[],
  insert: () => Promise<Result>,
): Promise<Result> {
  await assertFreeSpace(
    services.files,
    sourceUris.reduce((sum, uri) => sum + (backup.photoSizes.get(uri) ?? 0), 0),
  );
  try {
    await repository.storePhotoFiles(
      fileUris.map((fileUri, index) => ({
        sourcePath:
          backup.rootDirectory + getPhotoEntryPath(sourceUris[index]!),
        fileUri,
      })),
      fraction => onProgress(fraction * PHOTO_PROGRESS_SHARE),
    );
    // The last point at which the restore can be cancelled.
    onProgress(1);
    return await insert();
  } catch (error) {
    throw getViolation(error)
      ? new BackupError({code: 'constraintViolation'})
      : error;
  } finally {
    await repository.releasePhotoFiles(fileUris);
  }
}

/** Adds all of `newEvents`, or nothing. Resolves with the resulting settings. */
export function restoreBackup(context: RestoreContext): Promise<Settings> {
  const {createdAt, reporter, newEvents} = context.backup;
  const events = newEvents.map(({records}) => records);
  const fileUris = listPhotoFileUris(events);
  return insertWithPhotos(context, fileUris, fileUris, () =>
    context.repository.restoreRecords({createdAt, events, reporter}),
  );
}

/** Adds the backup's `records` as a separate event named `name`. */
export function restoreCopy(
  context: RestoreContext,
  records: EventRecords,
  name: string,
): Promise<void> {
  const copy = copyEvent(records, name, context.services.generateId);
  return insertWithPhotos(
    context,
    listPhotoFileUris([records]),
    listPhotoFileUris([copy]),
    () => context.repository.insertEventRecords([copy]),
  );
}
