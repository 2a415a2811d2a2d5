import type {PhotoDetail} from '../../models/photo';
import {getCalendarDate} from '../../models/time';
import type {Localization} from '../../translation';
import {getPhotoPath} from '../photoFiles';
import type {Services} from '../types';
import {allocateExportPath} from './exportFile';
import {createFileName} from './fileNames';

/** Shares a copy under a readable name. Rejects when the file is missing. */
export async function sharePhoto(
  {files, sharing}: Pick<Services, 'files' | 'sharing'>,
  {t}: Localization,
  photo: PhotoDetail,
): Promise<void> {
  const path = await allocateExportPath(
    files,
    createFileName({
      documentName: t(`photoKind.${photo.kind}`),
      subject: photo.sectionName,
      date: getCalendarDate(photo.takenAt),
      extension: 'jpg',
    }),
  );
  await files.copyFile(getPhotoPath(files, photo.fileUri), path);
  await sharing.shareFile(path, 'image/jpeg');
}
