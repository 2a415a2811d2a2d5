import {openBrowserStore} from './browserStore';
import {
  createMemoryFileSystem,
  type MemoryFileSystem,
} from './memoryFileSystem';

export interface BrowserFileSystem extends MemoryFileSystem {
  writePersistentFile(path: string, bytes: Uint8Array): Promise<void>;
  readBlob(path: string, mimeType?: string): Blob;
}

/** Mirrors the photo directory and the persistent files in IndexedDB. */
export async function openBrowserFileSystem(): Promise<BrowserFileSystem> {
  const memory = createMemoryFileSystem();
  const store = await openBrowserStore();
  const objectUrls = new Map<string, string>();

  for (const {path, bytes} of await store.readAll()) {
    memory.writeBytes(path, bytes);
  }

  function readBlob(path: string, mimeType?: string): Blob {
    return new Blob([memory.readBytes(path).slice()], {type: mimeType});
  }

  return {
    ...memory,
    readBlob,
    async writePersistentFile(path, bytes) {
      memory.writeBytes(path, bytes);
      await store.write(path, bytes);
    },
    getUri(path) {
      if (!objectUrls.has(path) && memory.hasFile(path)) {
        objectUrls.set(path, URL.createObjectURL(readBlob(path, 'image/jpeg')));
      }
      // An empty data URL fails to load without a console error.
      return objectUrls.get(path) ?? 'data:,';
    },
    async copyFile(sourcePath, destinationPath) {
      await memory.copyFile(sourcePath, destinationPath);
      if (destinationPath.startsWith(memory.photoDirectory)) {
        await store.write(destinationPath, memory.readBytes(destinationPath));
      }
    },
    async deletePath(rootPath) {
      const paths = memory.listFiles(rootPath);
      await memory.deletePath(rootPath);
      paths.forEach(path => objectUrls.delete(path));
      await Promise.all(paths.map(store.delete));
    },
  };
}
