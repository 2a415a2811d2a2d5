import {strToU8} from 'fflate';

import {
  getFileName,
  type MemoryFileSystem,
} from '../../../dev/standIns/memoryFileSystem';
import type {PaperSize} from '../../../services/pageLayout';

/** Copies the contents, because the app deletes the file afterwards. */
function recordFile(files: MemoryFileSystem, path: string, mimeType: string) {
  const bytes = files.readBytes(path);
  const fileName = getFileName(path);
  // Buffer keeps a byte order mark, which TextDecoder removes.
  return {path, fileName, mimeType, bytes, text: Buffer.from(bytes).toString()};
}

type RecordedFile = ReturnType<typeof recordFile>;

/** While the `error` of one of these services is set, its methods reject. */
function throwIfSet(error: Error | null) {
  if (error) {
    throw error;
  }
}

export function createFakeSharing(files: MemoryFileSystem) {
  const sharing = {
    sharedTexts: [] as string[],
    sharedFiles: [] as RecordedFile[],
    error: null as Error | null,
    async shareText(message: string) {
      throwIfSet(sharing.error);
      sharing.sharedTexts.push(message);
    },
    async shareFile(path: string, mimeType: string) {
      throwIfSet(sharing.error);
      sharing.sharedFiles.push(recordFile(files, path, mimeType));
    },
  };
  return sharing;
}

/** The output is a PDF header followed by the HTML. */
export function createFakePrinter(files: MemoryFileSystem) {
  const printer = {
    printedHtml: [] as string[],
    paperSizes: [] as PaperSize[],
    error: null as Error | null,
    async printToPdf(html: string, paperSize: PaperSize) {
      throwIfSet(printer.error);
      printer.printedHtml.push(html);
      printer.paperSizes.push(paperSize);
      return files.writeTemporaryFile('print.pdf', strToU8(`%PDF-\n${html}`));
    },
  };
  return printer;
}

export function createFakeFileDialogs(files: MemoryFileSystem) {
  const fileDialogs = {
    savedFiles: [] as RecordedFile[],
    isCancellingSave: false,
    /** The contents of the file that `pickFile` returns. Null cancels. */
    pickedBytes: null as Uint8Array | null,
    error: null as Error | null,
    async saveFile(path: string, mimeType: string) {
      throwIfSet(fileDialogs.error);
      if (fileDialogs.isCancellingSave) {
        return false;
      }
      fileDialogs.savedFiles.push(recordFile(files, path, mimeType));
      return true;
    },
    async pickFile() {
      throwIfSet(fileDialogs.error);
      return (
        fileDialogs.pickedBytes &&
        files.writeTemporaryFile('picked.zip', fileDialogs.pickedBytes)
      );
    },
  };
  return fileDialogs;
}
