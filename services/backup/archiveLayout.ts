import type {ArchiveEntry} from '../types';
import {BackupError} from './backupError';

export const MANIFEST_FILE_NAME = 'backup.json';
export const PHOTO_DIRECTORY_NAME = 'photos';
export const ZIP_MIME_TYPE = 'application/zip';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const BYTES_PER_GIGABYTE = 1_000_000_000;
export const MAX_ENTRY_COUNT = 50_000;
export const MAX_UNPACKED_BYTES = 4 * BYTES_PER_GIGABYTE;
export const MAX_MANIFEST_BYTES = 50 * BYTES_PER_MEGABYTE;
/** Real records reach `MAX_MANIFEST_BYTES` first. */
export const MAX_MANIFEST_VALUE_COUNT = 3_000_000;

interface ArchiveLayout {
  /** The directory of the manifest: empty, or ending in `/`. */
  rootPrefix: string;
  filePaths: string[];
  unpackedBytes: number;
}

export function getPhotoEntryPath(fileUri: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${fileUri}`;
}

/** Matches an absolute path, a drive letter, a URI scheme or a `..` segment. */
export function isOutsideArchive(path: string): boolean {
  return /^[/\\]|^[a-z]+:[/\\]|(^|[/\\])\.\.([/\\]|$)/i.test(path);
}

/** Some Windows archivers separate directories with backslashes. */
function normalizeEntry(entry: ArchiveEntry): ArchiveEntry {
  return {...entry, path: entry.path.replace(/\\/g, '/')};
}

function findManifestEntry(fileEntries: ArchiveEntry[]): ArchiveEntry {
  const [manifestEntry, otherManifestEntry] = fileEntries.filter(
    entry => entry.path.split('/').pop() === MANIFEST_FILE_NAME,
  );
  if (!manifestEntry) {
    throw new BackupError({code: 'notBackup'});
  }
  if (otherManifestEntry) {
    throw new BackupError({code: 'multipleBackups'});
  }
  return manifestEntry;
}

/**
 * Checks the paths and limits of `entries` and locates the backup, which a
 * desktop archiver may have wrapped in a directory. Throws `BackupError`.
 */
export function parseArchiveLayout(entries: ArchiveEntry[]): ArchiveLayout {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new BackupError({code: 'tooManyEntries'});
  }
  const fileEntries = entries
    .filter(entry => !entry.isDirectory)
    .map(normalizeEntry);
  const manifestEntry = findManifestEntry(fileEntries);

  const unsafeEntry = entries.find(entry => isOutsideArchive(entry.path));
  if (unsafeEntry) {
    throw new BackupError({code: 'unsafePath', path: unsafeEntry.path});
  }
  if (manifestEntry.uncompressedSize > MAX_MANIFEST_BYTES) {
    throw new BackupError({code: 'manifestTooLarge'});
  }
  const unpackedBytes = entries.reduce(
    (sum, entry) => sum + entry.uncompressedSize,
    0,
  );
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new BackupError({code: 'archiveTooLarge'});
  }

  const rootPrefix = manifestEntry.path.slice(0, -MANIFEST_FILE_NAME.length);
  const filePaths = fileEntries.map(entry => entry.path);
  return {rootPrefix, filePaths, unpackedBytes};
}

/**
 * Bounds the memory that `JSON.parse` needs: 50 MB of `{},` would take 1 GB.
 * Counts the characters that precede a value, also inside strings.
 */
export function assertManifestValueCount(text: string): void {
  const delimiterPattern = /[{[,]/g;
  for (let count = 1; delimiterPattern.test(text); count += 1) {
    if (count > MAX_MANIFEST_VALUE_COUNT) {
      throw new BackupError({code: 'tooManyValues'});
    }
  }
}
