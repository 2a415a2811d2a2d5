import type {FileSystem} from './types';

export function getPhotoPath(files: FileSystem, fileUri: string): string {
  return `${files.photoDirectory}/${fileUri}`;
}

/** Sizes in bytes by `fileUri`. */
export type PhotoSizes = Map<string, number>;

/** Omits the photo files that are missing or empty. */
export async function readPhotoSizes(files: FileSystem, fileUris: string[]) {
  const photoSizes: PhotoSizes = new Map();
  for (const fileUri of fileUris) {
    const size = await files.getFileSize(getPhotoPath(files, fileUri));
    if (size) {
      photoSizes.set(fileUri, size);
    }
  }
  return photoSizes;
}
