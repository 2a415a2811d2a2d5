import type {ProgressListener, Services} from '../types';
import {MANIFEST_FILE_NAME, parseArchiveLayout} from './archiveLayout';
import {BackupError} from './backupError';
import {assertFreeSpace} from './temporaryStorage';

/** Each damaged entry costs several passes over the archive's directory. */
const MAX_DAMAGED_ENTRY_COUNT = 100;

/**
 * Unpacks every intact entry, and resolves with the directory of the manifest,
 * ending in `/`. The zip libraries stop at an entry with a wrong CRC, so after
 * a failure the entries are bisected to skip the damaged ones.
 */
export async function unpackArchive(
  {files, archiver, logError}: Services,
  archivePath: string,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<string> {
  const entries = await archiver.listEntries(archivePath).catch(error => {
    logError('listEntries', error);
    throw new BackupError({code: 'unreadableArchive'});
  });
  const {rootPrefix, filePaths, unpackedBytes} = parseArchiveLayout(entries);
  const manifestPath = rootPrefix + MANIFEST_FILE_NAME;
  await assertFreeSpace(files, unpackedBytes);
  await files.createDirectory(outputDirectory);

  /** Resolves with whether the entries, by default all, are intact. */
  async function tryUnzip(listener: ProgressListener, entryPaths?: string[]) {
    try {
      await archiver.unzipArchive(
        archivePath,
        outputDirectory,
        listener,
        entryPaths,
      );
      return true;
    } catch (error) {
      // This throws if the cause is a cancel.
      onProgress(0);
      logError('unzipArchive', error);
      return false;
    }
  }

  let damagedCount = 0;

  async function unzipIntactEntries(paths: string[]) {
    if (await tryUnzip(() => onProgress(0), paths)) {
      return;
    }
    if (paths.length > 1) {
      const middle = Math.floor(paths.length / 2);
      await unzipIntactEntries(paths.slice(0, middle));
      await unzipIntactEntries(paths.slice(middle));
      return;
    }
    damagedCount += 1;
    if (paths[0] === manifestPath || damagedCount > MAX_DAMAGED_ENTRY_COUNT) {
      throw new BackupError({code: 'extractionFailed'});
    }
    await files.deletePath(`${outputDirectory}/${paths[0]}`);
  }

  if (!(await tryUnzip(onProgress))) {
    await unzipIntactEntries([manifestPath]);
    await unzipIntactEntries(filePaths);
  }
  return `${outputDirectory}/${rootPrefix}`;
}
