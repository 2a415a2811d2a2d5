import type {Photo, PhotoKind} from '../../models/photo';
import {getPhotoPath} from '../photoFiles';
import type {ProgressListener, Services} from '../types';
import {groupBy} from '../groupBy';

type PhotoServices = Pick<Services, 'files' | 'imageResizer' | 'logError'>;

export interface ReportPhoto extends Photo {
  /** A downscaled JPEG, or null when the file is missing or unreadable. */
  base64: string | null;
}

const MAX_PHOTO_COUNT = 60;
/** About 4 MB of JPEG data, which leaves room for a table of 2,000 bags. */
const MAX_TOTAL_BASE64_LENGTH = 5_300_000;
/** About 230 dpi at the printed width of 88 mm. */
const RESIZE_OPTIONS = {maxSide: 800, quality: 60};

/** The oldest before photo and the newest after photo show the most change. */
function sortForComparison(kind: PhotoKind, photos: Photo[]): Photo[] {
  const oldestFirst = [...photos].sort(
    (a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt),
  );
  return kind === 'after' ? oldestFirst.reverse() : oldestFirst;
}

/**
 * Orders `photos` so that any prefix is spread evenly over the sections. Each
 * round takes a before and an after photo from every section, then a spot
 * photo from every section.
 */
function sortByPriority(photos: Photo[]): Photo[] {
  return [...groupBy(photos, photo => photo.sectionId).values()]
    .flatMap(sectionPhotos =>
      [...groupBy(sectionPhotos, photo => photo.kind)].flatMap(
        ([kind, group]) =>
          sortForComparison(kind, group).map((photo, round) => ({
            photo,
            rank: round * 2 + (kind === 'spot' ? 1 : 0),
          })),
      ),
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({photo}) => photo);
}

async function readDownscaledPhoto(
  {files, imageResizer, logError}: PhotoServices,
  photo: Photo,
): Promise<string | null> {
  const resizedPath = await imageResizer
    .resizeImage(getPhotoPath(files, photo.fileUri), RESIZE_OPTIONS)
    .catch(error => {
      logError('resize report photo', error);
      return null;
    });
  if (resizedPath === null) {
    return null;
  }
  try {
    return await files.readBase64(resizedPath);
  } finally {
    await files.deletePath(resizedPath);
  }
}

/** Returns the photos that fit the limits, most important first. */
export async function loadReportPhotos(
  services: PhotoServices,
  photos: Photo[],
  onProgress: ProgressListener,
): Promise<ReportPhoto[]> {
  const candidates = sortByPriority(photos).slice(0, MAX_PHOTO_COUNT);
  const reportPhotos: ReportPhoto[] = [];
  let totalLength = 0;
  for (const photo of candidates) {
    const base64 = await readDownscaledPhoto(services, photo);
    totalLength += base64?.length ?? 0;
    if (totalLength > MAX_TOTAL_BASE64_LENGTH) {
      break;
    }
    reportPhotos.push({...photo, base64});
    onProgress(reportPhotos.length / candidates.length);
  }
  return reportPhotos;
}
