import type {FileSystem} from './types';

export function getPhotoPath(files: FileSystem, fileUri: string): string {
  return `${files.photoDirectory}/${fileUri}`;
}

/** Returns the sizes in bytes by `fileUri`, for the photo files that exist. */
export async function readPhotoSizes(files: FileSystem, fileUris: string[]) {
  const photoSizes = new Map<string, number>();
  for (const fileUri of fileUris) {
    const size = await files.getFileSize(getPhotoPath(files, fileUri));
    if (size !== null) {
      photoSizes.set(fileUri, size);
    }
  }
  return photoSizes;
}
