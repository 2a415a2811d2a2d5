import type {Reporter} from '../../models/settings';
import type {Timestamp} from '../../models/time';
import type {PhotoSizes} from '../photoFiles';
import type {Repository} from '../repository/types';
import type {FileSystem, ProgressListener, Services} from '../types';
import {
  assertManifestValueCount,
  getPhotoEntryPath,
  MANIFEST_FILE_NAME,
  MAX_MANIFEST_BYTES,
} from './archiveLayout';
import {BackupError} from './backupError';
import {classifyEvents, type EventGroups} from './classifyEvents';
import {listPhotoFileUris} from './collections';
import {parseManifest, type Manifest} from './manifest';
import {createTemporaryPath, deleteTemporaryPath} from './temporaryStorage';
import {unpackArchive} from './unpackArchive';

/** A valid, unpacked backup. The caller deletes its `workDirectory`. */
export interface InspectedBackup extends EventGroups {
  createdAt: Timestamp;
  reporter: Reporter;
  photoSizes: PhotoSizes;
  /** Holds the manifest and the photo directory. Ends in `/`. */
  rootDirectory: string;
  workDirectory: string;
}

/** Unpacking, verifying the photos and comparing share the progress equally. */
const PHASE_COUNT = 3;

async function readManifest({files, logError}: Services, path: string) {
  // The archivers do not enforce the size that an entry declares.
  if (((await files.getFileSize(path)) ?? 0) > MAX_MANIFEST_BYTES) {
    throw new BackupError({code: 'manifestTooLarge'});
  }
  let json: unknown;
  try {
    const text = await files.readText(path);
    assertManifestValueCount(text);
    // trim() removes the byte-order mark that Windows editors add.
    json = JSON.parse(text.trim());
  } catch (error) {
    logError('readManifest', error);
    throw error instanceof BackupError
      ? error
      : new BackupError({code: 'unreadableManifest'});
  }
  return parseManifest(json);
}

/** Resolves with the sizes of the intact photos. Format 1 has no checksums. */
async function verifyPhotos(
  files: FileSystem,
  rootDirectory: string,
  {events, photoFiles}: Manifest,
  onProgress: ProgressListener,
) {
  const expectedFiles = new Map(photoFiles.map(file => [file.fileUri, file]));
  const photoSizes: PhotoSizes = new Map();
  const fileUris = listPhotoFileUris(events);
  for (const [index, fileUri] of fileUris.entries()) {
    onProgress(index / fileUris.length);
    const path = rootDirectory + getPhotoEntryPath(fileUri);
    const expected = expectedFiles.get(fileUri);
    const size = await files.getFileSize(path);
    const isAltered =
      expected &&
      (size !== expected.size ||
        (await files.getSha256(path)) !== expected.sha256);
    if (size && !isAltered) {
      photoSizes.set(fileUri, size);
    }
  }
  return photoSizes;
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
  const getPhaseListener = (phaseIndex: number) => (fraction: number) =>
    onProgress((phaseIndex + fraction) / PHASE_COUNT);
  try {
    const rootDirectory = await unpackArchive(
      services,
      archivePath,
      workDirectory,
      getPhaseListener(0),
    );
    const manifest = await readManifest(
      services,
      rootDirectory + MANIFEST_FILE_NAME,
    );
    const photoSizes = await verifyPhotos(
      files,
      rootDirectory,
      manifest,
      getPhaseListener(1),
    );
    const eventGroups = await classifyEvents(
      files,
      repository,
      manifest.events,
      photoSizes,
      getPhaseListener(2),
    );
    onProgress(1);
    const {createdAt, reporter} = manifest;
    return {
      createdAt,
      reporter,
      ...eventGroups,
      photoSizes,
      rootDirectory,
      workDirectory,
    };
  } catch (error) {
    await deleteTemporaryPath(services, workDirectory);
    throw error;
  } finally {
    await deleteTemporaryPath(services, archivePath);
  }
}
