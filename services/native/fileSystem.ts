import {Platform} from 'react-native';
import RNFS from 'react-native-fs';

import type {FileSystem} from '../types';
import {encodePath, toFileUri} from './fileUris';

/**
 * On Android, react-native-fs parses the path of a read, write or copy as a
 * URI, where `%`, `#`, `?` and `:` are syntax. Its other calls do not.
 */
function toStreamPath(path: string): string {
  return Platform.OS === 'android' ? encodePath(path) : path;
}

async function deletePath(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}

async function copyFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  // iOS rejects an existing destination, whereas Android overwrites it.
  await deletePath(destinationPath);
  try {
    await RNFS.copyFile(
      toStreamPath(sourcePath),
      toStreamPath(destinationPath),
    );
  } catch (error) {
    await deletePath(destinationPath);
    throw error;
  }
}

async function getFileSize(path: string): Promise<number | null> {
  return (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null;
}

export const fileSystem: FileSystem = {
  photoDirectory: `${RNFS.DocumentDirectoryPath}/photos`,
  temporaryDirectory: `${RNFS.CachesDirectoryPath}/strandline`,
  getUri: toFileUri,
  createDirectory: path =>
    RNFS.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  getFileSize,
  getSha256: path => RNFS.hash(path, 'sha256'),
  getFreeSpace: async () => (await RNFS.getFSInfo()).freeSpace,
  copyFile,
  deletePath,
  readText: path => RNFS.readFile(toStreamPath(path), 'utf8'),
  readBase64: path => RNFS.readFile(toStreamPath(path), 'base64'),
  writeText: (path, text) => RNFS.writeFile(toStreamPath(path), text, 'utf8'),
  writeBase64: (path, base64) =>
    RNFS.writeFile(toStreamPath(path), base64, 'base64'),
};
