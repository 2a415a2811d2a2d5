import RNFS from 'react-native-fs';

import {fileSystem} from './fileSystem';

const LIBRARY_ENTRY_NAMES = [
  // image-picker on Android
  /^rn_image_picker_lib_temp_/,
  // A UUID: image-resizer, documents/picker, and image-picker on iOS
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\w+)?$/i,
  // expo-print
  /^Print$/,
  // The iOS document picker
  /-Inbox$/,
];

/**
 * Deletes the files that libraries wrote outside `temporaryDirectory` during
 * earlier launches. The system's own caches share these directories and stay.
 */
export async function deleteLibraryTemporaryFiles(): Promise<void> {
  const directories = new Set([
    RNFS.CachesDirectoryPath,
    RNFS.TemporaryDirectoryPath,
  ]);
  const listings = await Promise.all(
    [...directories].map(directory => RNFS.readDir(directory)),
  );
  await Promise.all(
    listings
      .flat()
      .filter(({name}) => LIBRARY_ENTRY_NAMES.some(regex => regex.test(name)))
      .map(({path}) => fileSystem.deletePath(path)),
  );
}
