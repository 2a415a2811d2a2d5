import {unzipSync, zipSync} from 'fflate';

import type {ArchiveEntry, Archiver} from '../../services/types';
import type {MemoryFileSystem} from './memoryFileSystem';

export function createFflateArchiver(files: MemoryFileSystem): Archiver {
  return {
    async zipDirectory(sourceDirectory, archivePath, onProgress) {
      const entries = files
        .listFiles(sourceDirectory)
        .map(path => [
          path.slice(sourceDirectory.length + 1),
          files.readBytes(path),
        ]);
      files.writeBytes(archivePath, zipSync(Object.fromEntries(entries)));
      onProgress(1);
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(files.readBytes(archivePath), {
        filter({name, originalSize}) {
          entries.push({
            path: name,
            uncompressedSize: originalSize,
            isDirectory: name.endsWith('/'),
          });
          return false;
        },
      });
      return entries;
    },
    async unzipArchive(archivePath, outputDirectory, onProgress) {
      const entries = unzipSync(files.readBytes(archivePath), {
        filter: ({name}) => !name.endsWith('/'),
      });
      for (const [name, bytes] of Object.entries(entries)) {
        // The phones' zip libraries treat a backslash as a path separator.
        const path = name.replaceAll('\\', '/');
        files.writeBytes(`${outputDirectory}/${path}`, bytes);
      }
      onProgress(1);
    },
  };
}
