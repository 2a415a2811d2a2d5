import {gzipSync, unzipSync, zipSync} from 'fflate';

import type {ArchiveEntry, Archiver} from '../../services/types';
import type {MemoryFileSystem} from './memoryFileSystem';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const DIRECTORY_ENTRY_LENGTH = 46;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** fflate exposes a CRC-32 only in the trailer of a gzip file. */
function computeCrc(bytes: Uint8Array): number {
  const gzipBytes = gzipSync(bytes, {level: 0});
  return createView(gzipBytes).getUint32(gzipBytes.length - 8, true);
}

/** Reads each entry's CRC-32 from the central directory, which fflate ignores. */
function readStoredCrcs(archive: Uint8Array): number[] {
  const view = createView(archive);
  let endOffset = archive.length - END_RECORD_LENGTH;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) {
    endOffset -= 1;
  }
  let offset = view.getUint32(endOffset + 16, true);
  return Array.from({length: view.getUint16(endOffset + 10, true)}, () => {
    const crc = view.getUint32(offset + 16, true);
    const nameLength = view.getUint16(offset + 28, true);
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    offset += DIRECTORY_ENTRY_LENGTH + nameLength + extraLength + commentLength;
    return crc;
  });
}

/** The phones' zip libraries treat a backslash as a path separator. */
function toPath(entryName: string): string {
  return entryName.replaceAll('\\', '/');
}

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
    async unzipArchive(archivePath, outputDirectory, onProgress, entryPaths) {
      const archive = files.readBytes(archivePath);
      const storedCrcs = readStoredCrcs(archive).values();
      const crcsByName = new Map<string, number | undefined>();
      const selectedPaths = entryPaths && new Set(entryPaths);
      const entries = unzipSync(archive, {
        filter({name}) {
          crcsByName.set(name, storedCrcs.next().value);
          const path = toPath(name);
          return !path.endsWith('/') && (selectedPaths?.has(path) ?? true);
        },
      });
      for (const [name, bytes] of Object.entries(entries)) {
        // As on a phone, the file is written before its CRC is known.
        files.writeBytes(`${outputDirectory}/${toPath(name)}`, bytes);
        if (computeCrc(bytes) !== crcsByName.get(name)) {
          throw new Error(`CRC mismatch in entry ${name}`);
        }
      }
      onProgress(1);
    },
  };
}
