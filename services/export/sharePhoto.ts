import type {PhotoDetail} from '../../models/photo';
import {getCalendarDate} from '../../models/time';
import type {Localization} from '../../translation';
import {getPhotoPath} from '../photoFiles';
import type {Services} from '../types';
import {createExportFile} from './exportFile';

/** Shares a copy under a readable name. Rejects when the file is missing. */
export async function sharePhoto(
  {files, sharing}: Pick<Services, 'files' | 'sharing'>,
  {t}: Localization,
  photo: PhotoDetail,
): Promise<void> {
  const name = {
    documentName: t(`photoKind.${photo.kind}`),
    subject: photo.sectionName,
    dateLabel: photo.timeSource === 'added' ? t('report.fileName.added') : '',
    date: getCalendarDate(photo.takenAt),
  };
  const {path, mimeType} = await createExportFile(
    files,
    name,
    'jpg',
    outputPath =>
      files.copyFile(getPhotoPath(files, photo.fileUri), outputPath),
  );
  await sharing.shareFile(path, mimeType);
}
