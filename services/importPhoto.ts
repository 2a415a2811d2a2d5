import type {NewPhoto, PhotoKind} from '../models/photo';
import type {Repository} from './repository/types';
import type {ResizeOptions, Services} from './types';

const STORED_PHOTO_SIZE: ResizeOptions = {maxSide: 2048, quality: 70};

/**
 * Resizes the temporary file `sourcePath` into the photo directory. Deletes
 * the temporary files whether or not it succeeds.
 */
export async function importPhoto(
  {imageResizer, files, clock, generateId}: Services,
  repository: Repository,
  sourcePath: string,
  kind: PhotoKind,
): Promise<NewPhoto> {
  const id = generateId();
  const photo = {id, kind, fileUri: `${id}.jpg`, takenAt: clock.getTimestamp()};
  const temporaryPaths = [sourcePath];
  try {
    const resizedPath = await imageResizer.resizeImage(
      sourcePath,
      STORED_PHOTO_SIZE,
    );
    temporaryPaths.push(resizedPath);
    await repository.storePhotoFiles([
      {sourcePath: resizedPath, fileUri: photo.fileUri},
    ]);
    return photo;
  } finally {
    await Promise.allSettled(
      temporaryPaths.map(path => files.deletePath(path)),
    );
  }
}
