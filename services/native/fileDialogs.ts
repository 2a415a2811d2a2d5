import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import type {FileDialogs} from '../types';
import {toFilePath, toFileUri} from './fileUris';

/** The library reports a cancelled dialog as a rejection. */
async function getResultUnlessCancelled<Result>(
  dialog: Promise<Result[]>,
): Promise<Result | undefined> {
  try {
    return (await dialog)[0];
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}

async function saveFile(path: string, mimeType: string): Promise<boolean> {
  const document = await getResultUnlessCancelled(
    saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      copy: true,
    }),
  );
  if (document?.error) {
    throw new Error(`Saving ${path} failed: ${document.error}`);
  }
  return document !== undefined;
}

/** Accepts every type, because providers disagree on the MIME type of a zip. */
async function pickFile(): Promise<string | null> {
  const document = await getResultUnlessCancelled(pick());
  if (!document) {
    return null;
  }
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: 'picked-file'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${document.uri} failed: ${copy.copyError}`);
  }
  return toFilePath(copy.localUri);
}

export const fileDialogs: FileDialogs = {saveFile, pickFile};
