import type {FileSystem, Services} from '../types';
import {BackupError} from './backupError';

export function createTemporaryPath({files, generateId}: Services): string {
  return `${files.temporaryDirectory}/${generateId()}`;
}

/** Never rejects, because the next startup empties the temporary directory. */
export async function deleteTemporaryPath(
  {files, logError}: Services,
  path: string,
): Promise<void> {
  await files
    .deletePath(path)
    .catch(error => logError('deleteTemporaryPath', error));
}

export async function assertFreeSpace(
  files: FileSystem,
  requiredBytes: number,
): Promise<void> {
  if ((await files.getFreeSpace()) < requiredBytes) {
    throw new BackupError({code: 'notEnoughStorage', requiredBytes});
  }
}
