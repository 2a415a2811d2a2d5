import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type {Archiver, ProgressListener} from '../types';
import {fileSystem} from './fileSystem';

/** The library emits an event per entry; only whole-percent increases pass. */
async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  let reportedPercent = 0;
  const subscription = subscribe(({progress}) => {
    const percent = Math.floor(progress * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100);
    }
  });
  try {
    await operation();
  } finally {
    subscription.remove();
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
  unzipArchive: (archivePath, outputDirectory, onProgress) =>
    runWithProgress(() => unzip(archivePath, outputDirectory), onProgress),
};
