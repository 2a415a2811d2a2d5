import type {FileSystem} from './types';

export function getPhotoPath(files: FileSystem, fileUri: string): string {
  return `${files.photoDirectory}/${fileUri}`;
}
