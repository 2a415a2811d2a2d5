import {getCalendarDate, type Timestamp} from '../../models/time';
import {createFileName} from '../export/fileNames';
import {getPhotoPath, readPhotoSizes, type PhotoSizes} from '../photoFiles';
import type {Repository} from '../repository/types';
import type {FileSystem, ProgressListener, Services} from '../types';
import {
  assertManifestValueCount,
  getPhotoEntryPath,
  MANIFEST_FILE_NAME,
  parseArchiveLayout,
  PHOTO_DIRECTORY_NAME,
} from './archiveLayout';
import {BackupError, LIMIT_CODES} from './backupError';
import {filterPhotos, listPhotoFileUris} from './collections';
import {serializeManifest, type Manifest, type PhotoFile} from './manifest';
import {saveArchive} from './saveArchive';
import {assertFreeSpace} from './temporaryStorage';

interface SavedBackup {
  createdAt: Timestamp;
  /** Photos that the backup omits because their file is missing or empty. */
  missingPhotoCount: number;
}

interface BackupOptions {
  /** Null backs up all events. */
  eventId: string | null;
  /** The translated word for a backup, used in the file name. */
  documentName: string;
  onProgress: ProgressListener;
}

/** Throws the `BackupError` of any limit that restore would apply. */
function getUnpackedBytes(manifestBytes: number, photoSizes: PhotoSizes) {
  return parseArchiveLayout([
    {
      path: MANIFEST_FILE_NAME,
      uncompressedSize: manifestBytes,
      isDirectory: false,
    },
    {path: PHOTO_DIRECTORY_NAME, uncompressedSize: 0, isDirectory: true},
    ...[...photoSizes].map(([fileUri, uncompressedSize]) => ({
      path: getPhotoEntryPath(fileUri),
      uncompressedSize,
      isDirectory: false,
    })),
  ]).unpackedBytes;
}

async function copyPhotos(
  files: FileSystem,
  outputDirectory: string,
  photoSizes: PhotoSizes,
  onProgress: ProgressListener,
) {
  // The copied files and their archive exist at the same time.
  await assertFreeSpace(files, 2 * getUnpackedBytes(0, photoSizes));
  await files.createDirectory(`${outputDirectory}/${PHOTO_DIRECTORY_NAME}`);
  const photoFiles: PhotoFile[] = [];
  for (const [fileUri, size] of photoSizes) {
    const path = getPhotoPath(files, fileUri);
    await files.copyFile(
      path,
      `${outputDirectory}/${getPhotoEntryPath(fileUri)}`,
    );
    photoFiles.push({fileUri, size, sha256: await files.getSha256(path)});
    onProgress(photoFiles.length / photoSizes.size);
  }
  return photoFiles;
}

async function writeManifest(
  files: FileSystem,
  outputDirectory: string,
  manifest: Manifest,
  photoSizes: PhotoSizes,
) {
  const path = `${outputDirectory}/${MANIFEST_FILE_NAME}`;
  const text = serializeManifest(manifest);
  assertManifestValueCount(text);
  await files.writeText(path, text);
  const manifestBytes = (await files.getFileSize(path)) ?? 0;
  await assertFreeSpace(files, getUnpackedBytes(manifestBytes, photoSizes));
}

function toSaveError(error: unknown, eventCount: number) {
  const isOverLimit =
    error instanceof BackupError &&
    LIMIT_CODES.some(code => code === error.failure.code);
  return isOverLimit ? new BackupError({code: 'overLimit', eventCount}) : error;
}

/** Saves a backup through the save dialog. Returns null on cancel. */
export async function writeBackup(
  services: Services,
  repository: Repository,
  {eventId, documentName, onProgress}: BackupOptions,
): Promise<SavedBackup | null> {
  const {files, clock, logError} = services;
  // A database that cannot be written must not prevent its backup.
  const logWriteError = (error: unknown) => logError('recordBackup', error);
  await repository.beginBackup().catch(logWriteError);

  const allEvents = eventId
    ? [await repository.getEventRecords(eventId)]
    : await repository.listAllEventRecords();
  const eventIds = allEvents.map(({event}) => event.id);
  const {reporterName, reporterContact} = await repository.getSettings();
  const fileUris = listPhotoFileUris(allEvents);
  const photoSizes = await readPhotoSizes(files, fileUris);
  const createdAt = clock.getTimestamp();

  async function writeContents(directory: string) {
    const manifest = {
      createdAt,
      reporter: {reporterName, reporterContact},
      events: allEvents.map(records =>
        filterPhotos(records, fileUri => photoSizes.has(fileUri)),
      ),
      photoFiles: await copyPhotos(files, directory, photoSizes, fraction =>
        onProgress(fraction / 2),
      ),
    };
    await writeManifest(files, directory, manifest, photoSizes);
  }

  const fileName = createFileName({
    documentName,
    subject: eventId ? allEvents[0]?.event.name : undefined,
    date: getCalendarDate(createdAt),
    extension: 'zip',
  });
  const isSaved = await saveArchive(
    services,
    fileName,
    writeContents,
    fraction => onProgress(0.5 + fraction / 2),
  ).catch(error => {
    throw toSaveError(error, eventIds.length);
  });
  if (!isSaved) {
    return null;
  }
  await repository.completeBackup(eventIds, createdAt).catch(logWriteError);
  if (!eventId) {
    await repository
      .updateSettings({lastBackupAt: createdAt})
      .catch(logWriteError);
  }
  return {createdAt, missingPhotoCount: fileUris.length - photoSizes.size};
}
