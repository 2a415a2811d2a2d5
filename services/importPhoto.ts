import type {NewPhoto, PhotoKind, PhotoTime} from '../models/photo';
import {isTimeAhead} from '../models/typedTime';
import {readOriginalTime} from './photoTime';
import type {Repository} from './repository/types';
import type {PickedPhoto, ResizeOptions, Services} from './types';

const STORED_PHOTO_SIZE: ResizeOptions = {maxSide: 2048, quality: 70};

/** With less free space, a failed resize is blamed on storage. */
const RESIZE_SPACE_BYTES = 10_000_000;

export class UnreadableImageError extends Error {}

async function resizePhoto({imageResizer, files}: Services, path: string) {
  try {
    return await imageResizer.resizeImage(path, STORED_PHOTO_SIZE);
  } catch (error) {
    if ((await files.getFreeSpace()) < RESIZE_SPACE_BYTES) {
      throw error;
    }
    throw new UnreadableImageError(`Cannot resize ${path}: ${error}`);
  }
}

/** Never rejects, because a photo without a readable time is still a photo. */
async function getPhotoTime(
  {files, clock, logError}: Services,
  {path, source}: PickedPhoto,
): Promise<PhotoTime> {
  const now = clock.getTimestamp();
  if (source === 'camera') {
    return {takenAt: now, timeSource: 'taken'};
  }
  try {
    const takenAt = readOriginalTime(await files.readBase64(path));
    // A time ahead comes from a camera with a wrong clock.
    if (takenAt && !isTimeAhead(takenAt, now)) {
      return {takenAt, timeSource: 'taken'};
    }
  } catch (error) {
    logError('read the EXIF time', error);
  }
  return {takenAt: now, timeSource: 'added'};
}

/**
 * Resizes `pickedPhoto` into the photo directory. Deletes the temporary files
 * whether or not it succeeds.
 */
export async function importPhoto(
  services: Services,
  repository: Repository,
  pickedPhoto: PickedPhoto,
  kind: PhotoKind,
): Promise<NewPhoto> {
  const {files, generateId, logError} = services;
  const id = generateId();
  const fileUri = `${id}.jpg`;
  const time = await getPhotoTime(services, pickedPhoto);
  const temporaryPaths = [pickedPhoto.path];
  try {
    const resizedPath = await resizePhoto(services, pickedPhoto.path);
    temporaryPaths.push(resizedPath);
    await repository.storePhotoFiles([{sourcePath: resizedPath, fileUri}]);
    return {id, kind, fileUri, ...time};
  } finally {
    for (const path of temporaryPaths) {
      await files
        .deletePath(path)
        .catch(error => logError('Deleting a temporary photo', error));
    }
  }
}
