import {getViolation} from '../../models/ruleError';
import type {Repository} from '../repository/types';
import type {FileSystem, ProgressListener} from '../types';
import {getPhotoEntryPath} from './archiveLayout';
import {BackupError} from './backupError';
import type {InspectedBackup} from './inspectBackup';
import {listPhotoFileUris} from './manifest';
import {checkFreeSpace} from './temporaryStorage';

/** The share of the progress that precedes the insert transaction. */
const PHOTO_PROGRESS_SHARE = 0.9;

/**
 * Adds all of `backup.newEvents` with their photos, or nothing. Keeps the
 * unpacked files, so that a failed call can be repeated.
 */
export async function restoreBackup(
  files: FileSystem,
  repository: Repository,
  backup: InspectedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  await checkFreeSpace(files, backup.newPhotoBytes);
  const fileUris = listPhotoFileUris(backup.newEvents);
  try {
    await repository.storePhotoFiles(
      fileUris.map(fileUri => ({
        sourcePath: backup.rootDirectory + getPhotoEntryPath(fileUri),
        fileUri,
      })),
      fraction => onProgress(fraction * PHOTO_PROGRESS_SHARE),
    );
    // The last point at which the restore can be cancelled.
    onProgress(1);
    await repository.insertEventRecords(backup.newEvents);
  } catch (error) {
    throw getViolation(error)
      ? new BackupError({code: 'constraintViolation'})
      : error;
  } finally {
    await repository.releasePhotoFiles(fileUris);
  }
}
