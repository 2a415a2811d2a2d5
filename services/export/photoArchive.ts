import type {Photo} from '../../models/photo';
import type {EventReport} from '../../models/summary';
import {getCalendarDate, getTimeOfDay} from '../../models/time';
import type {Localization} from '../../translation';
import {getPhotoPath, readPhotoSizes} from '../photoFiles';
import type {ProgressListener, Services} from '../types';
import {ExportError} from './exportError';
import {createExportFile, type ExportFile} from './exportFile';
import {joinFileNameParts} from './fileNames';
import {createReportContext, type ReportContext} from './reportContext';

/** `North-cove-Before-2026-04-18-0910`, with `added` before an import time. */
function getPhotoName(
  {t, getSectionName}: ReportContext,
  photo: Photo,
): string {
  return joinFileNameParts(
    getSectionName(photo),
    t(`photoKind.${photo.kind}`),
    photo.timeSource === 'added' ? t('report.fileName.added') : '',
    getCalendarDate(photo.takenAt),
    getTimeOfDay(photo.takenAt).replace(':', ''),
  );
}

/** Numbers the names that repeat, ignoring case as some file systems do. */
function addFileNames(context: ReportContext, photos: Photo[]) {
  const nameCounts = new Map<string, number>();
  return photos.map(photo => {
    const name = getPhotoName(context, photo);
    const key = name.toUpperCase();
    const count = (nameCounts.get(key) ?? 0) + 1;
    nameCounts.set(key, count);
    // No other name can contain an underscore.
    return {
      ...photo,
      fileName: count > 1 ? `${name}_${count}.jpg` : `${name}.jpg`,
    };
  });
}

/** Zips every photo of the event whose file exists. */
export async function exportPhotoArchive(
  {files, archiver}: Pick<Services, 'files' | 'archiver'>,
  localization: Localization,
  report: EventReport,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const context = createReportContext(localization, report);
  const storedPhotos = report.records.photos;
  const sizes = await readPhotoSizes(
    files,
    storedPhotos.map(photo => photo.fileUri),
  );
  const photos = addFileNames(
    context,
    storedPhotos.filter(photo => sizes.has(photo.fileUri)),
  );
  if (photos.length === 0) {
    throw new ExportError({code: 'noPhotos'});
  }
  // The renamed copies and their archive exist at the same time.
  const requiredBytes =
    2 * [...sizes.values()].reduce((sum, size) => sum + size);
  if ((await files.getFreeSpace()) < requiredBytes) {
    throw new ExportError({code: 'notEnoughStorage', requiredBytes});
  }

  const name = context.getDocumentName(context.t('report.fileName.photos'));
  const archive = await createExportFile(
    files,
    name,
    'zip',
    async (path, directory) => {
      const copyDirectory = `${directory}/photos`;
      await files.createDirectory(copyDirectory);
      for (const [index, {fileUri, fileName}] of photos.entries()) {
        await files.copyFile(
          getPhotoPath(files, fileUri),
          `${copyDirectory}/${fileName}`,
        );
        onProgress((index + 1) / photos.length / 2);
      }
      await archiver.zipDirectory(copyDirectory, path, fraction =>
        onProgress(0.5 + fraction / 2),
      );
      await files.deletePath(copyDirectory);
    },
  );
  return {...archive, missingPhotoCount: storedPhotos.length - photos.length};
}
