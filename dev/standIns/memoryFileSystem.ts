import {strFromU8, strToU8} from 'fflate';

import type {FileSystem} from '../../services/types';

const FREE_SPACE_BYTES = 32 * 1024 ** 3;

export interface MemoryFileSystem extends FileSystem {
  hasFile(path: string): boolean;
  readBytes(path: string): Uint8Array;
  /** Also creates missing parent directories. */
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Writes into a new subdirectory of `temporaryDirectory`. Returns the path. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): string;
  /** The sorted paths of all files under `directory`, at any depth. */
  listFiles(directory?: string): string[];
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function isInTree(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}

/** As on a phone, `copyFile` and `writeText` need an existing directory. */
export function createMemoryFileSystem(): MemoryFileSystem {
  const photoDirectory = '/app/photos';
  const temporaryDirectory = '/app/temporary';
  const contentsByPath = new Map<string, Uint8Array>();
  const directories = new Set<string>();
  let temporaryFileCount = 0;

  function addDirectory(path: string): void {
    if (path !== '') {
      directories.add(path);
      addDirectory(getParentDirectory(path));
    }
  }

  function readBytes(path: string): Uint8Array {
    const bytes = contentsByPath.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    addDirectory(getParentDirectory(path));
    contentsByPath.set(path, bytes);
  }

  function writeIntoExistingDirectory(path: string, bytes: Uint8Array): void {
    if (!directories.has(getParentDirectory(path))) {
      throw new Error(`ENOENT: no parent directory: ${path}`);
    }
    contentsByPath.set(path, bytes);
  }

  addDirectory(photoDirectory);
  addDirectory(temporaryDirectory);

  return {
    photoDirectory,
    temporaryDirectory,
    hasFile: path => contentsByPath.has(path),
    readBytes,
    writeBytes,
    writeTemporaryFile(fileName, bytes) {
      temporaryFileCount += 1;
      const path = `${temporaryDirectory}/${temporaryFileCount}/${fileName}`;
      writeBytes(path, bytes);
      return path;
    },
    listFiles: (directory = '') =>
      [...contentsByPath.keys()]
        .filter(path => isInTree(path, directory))
        .sort(),
    getUri: path => `file://${encodeURI(path)}`,
    getFreeSpace: async () => FREE_SPACE_BYTES,
    createDirectory: async path => addDirectory(path),
    getFileSize: async path => contentsByPath.get(path)?.length ?? null,
    async getSha256(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        readBytes(path).slice(),
      );
      return [...new Uint8Array(digest)]
        .map(byte => byte.toString(16).padStart(2, '0'))
        .join('');
    },
    copyFile: async (sourcePath, destinationPath) =>
      writeIntoExistingDirectory(destinationPath, readBytes(sourcePath)),
    async deletePath(rootPath) {
      if (contentsByPath.delete(rootPath)) {
        return;
      }
      for (const path of [...contentsByPath.keys(), ...directories]) {
        if (isInTree(path, rootPath)) {
          contentsByPath.delete(path);
          directories.delete(path);
        }
      }
    },
    readText: async path =>
      new TextDecoder('utf-8', {fatal: true, ignoreBOM: true}).decode(
        readBytes(path),
      ),
    readBase64: async path => btoa(strFromU8(readBytes(path), true)),
    writeText: async (path, text) =>
      writeIntoExistingDirectory(path, strToU8(text)),
    writeBase64: async (path, base64) =>
      writeIntoExistingDirectory(path, strToU8(atob(base64), true)),
  };
}
