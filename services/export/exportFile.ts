import type {FileSystem} from '../types';
import {runExportStep} from './exportError';
import {createFileName, type DocumentName} from './fileNames';

/** A finished document, ready for `Sharing.shareFile`. */
export interface ExportFile {
  path: string;
  mimeType: string;
  /** Photos that the document omits because their file does not exist. */
  missingPhotoCount?: number;
}

const MIME_TYPES = {
  csv: 'text/csv',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

const RETAINED_EXPORT_COUNT = 5;

let exportCount = 0;

/**
 * Calls `writeFile` with a path in an empty directory, and deletes that
 * directory if it rejects. A receiving app can read a file long after the share
 * sheet closes, so the directories form a ring buffer: a file is deleted
 * `RETAINED_EXPORT_COUNT` exports later, or at the next startup.
 */
export function createExportFile(
  files: FileSystem,
  name: DocumentName,
  extension: keyof typeof MIME_TYPES,
  writeFile: (path: string, directory: string) => Promise<void>,
): Promise<ExportFile> {
  const slotIndex = exportCount++ % RETAINED_EXPORT_COUNT;
  const directory = `${files.temporaryDirectory}/exports/${slotIndex}`;
  const path = `${directory}/${createFileName({...name, extension})}`;
  return runExportStep({code: 'writeFailed'}, async () => {
    await files.deletePath(directory);
    await files.createDirectory(directory);
    try {
      await writeFile(path, directory);
    } catch (error) {
      await files.deletePath(directory);
      throw error;
    }
    return {path, mimeType: MIME_TYPES[extension]};
  });
}
