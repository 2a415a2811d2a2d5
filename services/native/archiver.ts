import {Mutex} from 'async-mutex';
import {
  BEST_SPEED,
  cancel,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type {Archiver, ProgressListener} from '../types';
import {fileSystem} from './fileSystem';

/** The library has one progress stream and one cancel flag for all operations. */
const mutex = new Mutex();

/**
 * The library emits an event per entry; only whole-percent increases pass.
 * An error from `onProgress` cancels the operation, which then rejects.
 */
async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  const releaseMutex = await mutex.acquire();
  let reportedPercent = 0;
  let listenerError: unknown;
  const subscription = subscribe(({progress}) => {
    const percent = Math.floor(progress * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      try {
        onProgress(percent / 100);
      } catch (error) {
        listenerError = error;
        cancel();
      }
    }
  });
  try {
    await operation();
  } finally {
    subscription.remove();
    releaseMutex();
  }
  // The operation can finish before the cancel reaches it.
  if (listenerError) {
    throw listenerError;
  }
  // The last event can arrive after the result.
  if (reportedPercent < 100) {
    onProgress(1);
  }
}

export const archiver: Archiver = {
  async zipDirectory(sourceDirectory, archivePath, onProgress) {
    // Android would append to an existing archive.
    await fileSystem.deletePath(archivePath);
    await runWithProgress(
      () => zip(sourceDirectory, archivePath, BEST_SPEED),
      onProgress,
    );
  },
  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({path, size, isDirectory}) => ({
      path,
      uncompressedSize: size,
      isDirectory,
    }));
  },
  unzipArchive: (archivePath, outputDirectory, onProgress, entryPaths) =>
    runWithProgress(
      () => unzip(archivePath, outputDirectory, {entries: entryPaths}),
      onProgress,
    ),
};
