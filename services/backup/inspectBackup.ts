import type {EventRecords} from '../../models/eventRecords';
import type {Timestamp} from '../../models/time';
import type {Repository} from '../repository/types';
import type {FileSystem, ProgressListener, Services} from '../types';
import {
  getPhotoEntryPath,
  MANIFEST_FILE_NAME,
  MAX_MANIFEST_BYTES,
  parseArchiveLayout,
} from './archiveLayout';
import {BackupError} from './backupError';
import {listPhotoFileUris, parseManifest} from './manifest';
import {
  checkFreeSpace,
  createTemporaryPath,
  deleteTemporaryPath,
} from './temporaryStorage';

/** A valid, unpacked backup. The caller deletes its `workDirectory`. */
export interface InspectedBackup {
  createdAt: Timestamp;
  newEvents: EventRecords[];
  /** Events whose ID is already in the database. */
  skippedEvents: EventRecords[];
  /** The total size of the photos of `newEvents`. */
  newPhotoBytes: number;
  /** Holds the manifest and the photo directory. Ends in `/`. */
  rootDirectory: string;
  workDirectory: string;
}

async function readManifestJson(
  files: FileSystem,
  path: string,
): Promise<unknown> {
  // The archivers do not enforce the size that an entry declares.
  if (((await files.getFileSize(path)) ?? 0) > MAX_MANIFEST_BYTES) {
    throw new BackupError({code: 'manifestTooLarge'});
  }
  try {
    // trim() removes the byte-order mark that Windows editors add.
    return JSON.parse((await files.readText(path)).trim());
  } catch {
    throw new BackupError({code: 'unreadableManifest'});
  }
}

async function unpackArchive(
  {files, archiver}: Services,
  archivePath: string,
  outputDirectory: string,
  onProgress: ProgressListener,
) {
  const entries = await archiver.listEntries(archivePath).catch(() => {
    throw new BackupError({code: 'unreadableArchive'});
  });
  const layout = parseArchiveLayout(entries);
  await checkFreeSpace(files, layout.unpackedBytes);
  await files.createDirectory(outputDirectory);
  await archiver
    .unzipArchive(archivePath, outputDirectory, onProgress)
    .catch(() => {
      throw new BackupError({code: 'extractionFailed'});
    });
  return layout;
}

/**
 * Unpacks and validates a backup without changing any record. Deletes the
 * temporary file at `archivePath`, whatever the outcome.
 */
export async function inspectBackup(
  services: Services,
  repository: Repository,
  archivePath: string,
  onProgress: ProgressListener,
): Promise<InspectedBackup> {
  const {files} = services;
  const workDirectory = createTemporaryPath(services);
  try {
    const {rootPrefix, fileSizes} = await unpackArchive(
      services,
      archivePath,
      workDirectory,
      onProgress,
    );
    const rootDirectory = `${workDirectory}/${rootPrefix}`;
    const {createdAt, events} = parseManifest(
      await readManifestJson(files, rootDirectory + MANIFEST_FILE_NAME),
    );
    const absentPath = listPhotoFileUris(events)
      .map(getPhotoEntryPath)
      .find(path => !fileSizes.has(path));
    if (absentPath) {
      throw new BackupError({code: 'photoAbsent', path: absentPath});
    }

    const existingIds = new Set(await repository.listEventIds());
    const newEvents = events.filter(({event}) => !existingIds.has(event.id));
    return {
      createdAt,
      newEvents,
      skippedEvents: events.filter(({event}) => existingIds.has(event.id)),
      newPhotoBytes: listPhotoFileUris(newEvents)
        .map(fileUri => fileSizes.get(getPhotoEntryPath(fileUri)) ?? 0)
        .reduce((sum, size) => sum + size, 0),
      rootDirectory,
      workDirectory,
    };
  } catch (error) {
    await deleteTemporaryPath(files, workDirectory);
    throw error;
  } finally {
    await deleteTemporaryPath(files, archivePath);
  }
}
