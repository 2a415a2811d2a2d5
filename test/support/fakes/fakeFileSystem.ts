import {createHash} from 'node:crypto';

import {createMemoryFileSystem} from '../../../dev/standIns/memoryFileSystem';
import {createFaultInjector} from './faultInjector';

export function createFakeFileSystem() {
  const memory = createMemoryFileSystem();
  const faults = createFaultInjector('ENOSPC: no space left on device');
  const operations: {name: string; paths: string[]}[] = [];

  async function runOperation<Result>(
    name: string,
    paths: string[],
    operation: () => Promise<Result>,
  ) {
    operations.push({name, paths});
    faults.countOperation([name, ...paths].join(' '));
    return operation();
  }

  const files = {
    ...memory,
    /** Every asynchronous `FileSystem` call, including failed ones. */
    operations,
    /** A pattern is matched against `<method name> <path> [<destination>]`. */
    failOperation: faults.addFault,
    clearFaults: faults.clearFaults,
    /** Moves the photos to `directory`, as an iOS app update does. */
    async movePhotoDirectory(directory: string) {
      const previousDirectory = files.photoDirectory;
      await memory.createDirectory(directory);
      for (const path of memory.listFiles(previousDirectory)) {
        const relativePath = path.slice(previousDirectory.length);
        memory.writeBytes(directory + relativePath, memory.readBytes(path));
      }
      await memory.deletePath(previousDirectory);
      files.photoDirectory = directory;
    },
    getFreeSpace: jest.fn(memory.getFreeSpace),
    createDirectory: (path: string) =>
      runOperation('createDirectory', [path], () =>
        memory.createDirectory(path),
      ),
    getFileSize: (path: string) =>
      runOperation('getFileSize', [path], () => memory.getFileSize(path)),
    // Web Crypto finishes on another thread, which fake timers cannot await.
    getSha256: (path: string) =>
      runOperation('getSha256', [path], async () =>
        createHash('sha256').update(memory.readBytes(path)).digest('hex'),
      ),
    copyFile: (sourcePath: string, destinationPath: string) =>
      runOperation('copyFile', [sourcePath, destinationPath], () =>
        memory.copyFile(sourcePath, destinationPath),
      ),
    deletePath: (path: string) =>
      runOperation('deletePath', [path], () => memory.deletePath(path)),
    readText: (path: string) =>
      runOperation('readText', [path], () => memory.readText(path)),
    readBase64: (path: string) =>
      runOperation('readBase64', [path], () => memory.readBase64(path)),
    writeText: (path: string, text: string) =>
      runOperation('writeText', [path], () => memory.writeText(path, text)),
    writeBase64: (path: string, base64: string) =>
      runOperation('writeBase64', [path], () =>
        memory.writeBase64(path, base64),
      ),
  };
  return files;
}
