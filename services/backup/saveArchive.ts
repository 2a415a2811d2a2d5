import type {ProgressListener, Services} from '../types';
import {ZIP_MIME_TYPE} from './archiveLayout';
import {createTemporaryPath, deleteTemporaryPath} from './temporaryStorage';

/**
 * Zips the directory that `writeContents` fills, and offers the archive in the
 * save dialog. Returns false on cancel. Leaves no temporary file.
 */
export async function saveArchive(
  services: Services,
  fileName: string,
  writeContents: (contentDirectory: string) => Promise<void>,
  onZipProgress: ProgressListener,
): Promise<boolean> {
  const {files, archiver, fileDialogs} = services;
  const workDirectory = createTemporaryPath(services);
  const contentDirectory = `${workDirectory}/contents`;
  const archivePath = `${workDirectory}/${fileName}`;
  try {
    await files.createDirectory(contentDirectory);
    await writeContents(contentDirectory);
    await archiver.zipDirectory(contentDirectory, archivePath, onZipProgress);
    // Frees the space for the copy that the save dialog writes.
    await deleteTemporaryPath(services, contentDirectory);
    return await fileDialogs.saveFile(archivePath, ZIP_MIME_TYPE);
  } finally {
    await deleteTemporaryPath(services, workDirectory);
  }
}
