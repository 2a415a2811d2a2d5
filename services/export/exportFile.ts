import type {FileSystem} from '../types';

/** A finished document, ready for `Sharing.shareFile`. */
export interface ExportFile {
  path: string;
  mimeType: string;
}

const RETAINED_EXPORT_COUNT = 5;

let exportCount = 0;

/**
 * Returns a path in an empty directory. A receiving app can read a file long
 * after the share sheet closes, so the directories form a ring buffer: a file
 * is deleted `RETAINED_EXPORT_COUNT` exports later, or at the next startup.
 */
export async function allocateExportPath(
  files: FileSystem,
  fileName: string,
): Promise<string> {
  const slotIndex = exportCount++ % RETAINED_EXPORT_COUNT;
  const directory = `${files.temporaryDirectory}/exports/${slotIndex}`;
  await files.deletePath(directory);
  await files.createDirectory(directory);
  return `${directory}/${fileName}`;
}
