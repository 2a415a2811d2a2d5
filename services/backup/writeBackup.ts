import type {EventRecords} from '../../models/eventRecords';
import {getCalendarDate, type Timestamp} from '../../models/time';
import {createFileName} from '../export/fileNames';
import {getPhotoPath} from '../photoFiles';
import type {Repository} from '../repository/types';
import type {FileSystem, ProgressListener, Services} from '../types';
import {
  getPhotoEntryPath,
  MANIFEST_FILE_NAME,
  parseArchiveLayout,
  PHOTO_DIRECTORY_NAME,
} from './archiveLayout';
import {createManifest, listPhotoFileUris, type Manifest} from './manifest';
import {saveArchive} from './saveArchive';
import {checkFreeSpace} from './temporaryStorage';

interface SavedBackup {
  createdAt: Timestamp;
  /** Photos that the backup omits because their file does not exist. */
  missingPhotoCount: number;
}

interface BackupOptions {
  /** Null backs up all events. */
  eventId: string | null;
  /** The translated word for a backup, used in the file name. */
  documentName: string;
  onProgress: ProgressListener;
}

/** Sizes in bytes by `fileUri`, for the photo files that exist. */
type PhotoSizes = Map<string, number>;

async function readPhotoSizes(files: FileSystem, fileUris: string[]) {
  const photoSizes: PhotoSizes = new Map();
  for (const fileUri of fileUris) {
    const size = await files.getFileSize(getPhotoPath(files, fileUri));
    if (size !== null) {
      photoSizes.set(fileUri, size);
    }
  }
  return photoSizes;
}

/** Applies restore's limits before any photo is copied. */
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

async function writeBackupFiles(
  files: FileSystem,
  outputDirectory: string,
  manifest: Manifest,
  photoSizes: PhotoSizes,
  onProgress: ProgressListener,
) {
  const manifestPath = `${outputDirectory}/${MANIFEST_FILE_NAME}`;
  await files.writeText(manifestPath, JSON.stringify(manifest));
  const manifestBytes = (await files.getFileSize(manifestPath)) ?? 0;
  // The copied files and their archive exist at the same time.
  await checkFreeSpace(files, 2 * getUnpackedBytes(manifestBytes, photoSizes));

  await files.createDirectory(`${outputDirectory}/${PHOTO_DIRECTORY_NAME}`);
  for (const [index, fileUri] of [...photoSizes.keys()].entries()) {
    await files.copyFile(
      getPhotoPath(files, fileUri),
      `${outputDirectory}/${getPhotoEntryPath(fileUri)}`,
    );
    onProgress((index + 1) / photoSizes.size);
  }
}

/** Saves a backup through the save dialog. Returns null on cancel. */
export async function writeBackup(
  services: Services,
  repository: Repository,
  {eventId, documentName, onProgress}: BackupOptions,
): Promise<SavedBackup | null> {
  const {files, clock} = services;
  const events: EventRecords[] = [];
  for (const id of eventId ? [eventId] : await repository.listEventIds()) {
    events.push(await repository.getEventRecords(id));
  }
  const fileUris = listPhotoFileUris(events);
  const photoSizes = await readPhotoSizes(files, fileUris);
  const manifest = createManifest(
    events.map(records => ({
      ...records,
      photos: records.photos.filter(photo => photoSizes.has(photo.fileUri)),
    })),
    clock.getTimestamp(),
  );

  const fileName = createFileName({
    documentName,
    subject: eventId ? events[0]?.event.name : undefined,
    date: getCalendarDate(manifest.createdAt),
    extension: 'zip',
  });
  const isSaved = await saveArchive(
    services,
    fileName,
    outputDirectory =>
      writeBackupFiles(files, outputDirectory, manifest, photoSizes, fraction =>
        onProgress(fraction / 2),
      ),
    fraction => onProgress(0.5 + fraction / 2),
  );
  if (!isSaved) {
    return null;
  }
  if (!eventId) {
    // The backup is saved even if its time cannot be stored.
    await repository
      .updateSettings({lastBackupAt: manifest.createdAt})
      .catch(() => undefined);
  }
  return {
    createdAt: manifest.createdAt,
    missingPhotoCount: fileUris.length - photoSizes.size,
  };
}
