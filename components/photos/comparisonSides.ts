import type {Photo, PhotoKind} from '../../models/photo';
import type {CalendarDate} from '../../models/time';
import type {Localization} from '../../translation';
import {
  formatPhotoCaption,
  formatPhotoName,
  formatPhotoTime,
} from '../../translation/photoText';

/** One half of a comparison. */
export interface ComparisonSide {
  title: string;
  /** The photos that the user can choose from, oldest first. */
  photos: Photo[];
  /** Undefined when `photos` is empty. */
  defaultPhoto: Photo | undefined;
  missingText: string;
  /** What the user can add when the photo is missing. */
  capture: {kind: PhotoKind; label: string} | null;
  /** The line below `title`. */
  describePhoto(photo: Photo): string;
  /** The accessible name of a thumbnail. */
  nameChoice(photo: Photo, index: number): string;
}

export interface Comparison {
  sides: [left: ComparisonSide, right: ComparisonSide];
  dividerLabel: string;
}

function filterByKind(photos: Photo[], kind: PhotoKind): Photo[] {
  return photos.filter(photo => photo.kind === kind);
}

/** Starts with the first before photo and the latest after photo. */
export function compareBeforeAndAfter(
  localization: Localization,
  sectionPhotos: Photo[],
): Comparison {
  const {t} = localization;

  function createSide(kind: 'before' | 'after'): ComparisonSide {
    const photos = filterByKind(sectionPhotos, kind);
    return {
      title: t(`photoKind.${kind}`),
      photos,
      defaultPhoto: photos.at(kind === 'before' ? 0 : -1),
      missingText: t(`photos.missing.${kind}`),
      capture: {kind, label: t(`photos.capture.${kind}`)},
      describePhoto: photo => formatPhotoTime(localization, photo),
      nameChoice: (_, index) => t(`photos.show.${kind}`, {number: index + 1}),
    };
  }

  return {
    sides: [createSide('before'), createSide('after')],
    dividerLabel: t('photos.swipeLabel'),
  };
}

/** Starts with the section as the earlier visit left it and this one found it. */
export function compareVisits(
  localization: Localization,
  earlierVisit: {date: CalendarDate; photos: Photo[]},
  visit: {photos: Photo[]; newPhotoKind: PhotoKind},
): Comparison {
  const {t, formatDate} = localization;
  const shared = {
    missingText: t('photos.noneInVisit'),
    describePhoto: (photo: Photo) => formatPhotoCaption(localization, photo),
    nameChoice: (photo: Photo) => formatPhotoName(localization, photo),
  };
  return {
    sides: [
      {
        ...shared,
        title: t('photos.visitOn', {date: formatDate(earlierVisit.date)}),
        photos: earlierVisit.photos,
        defaultPhoto:
          filterByKind(earlierVisit.photos, 'after').at(-1) ??
          earlierVisit.photos[0],
        capture: null,
      },
      {
        ...shared,
        title: t('photos.thisVisit'),
        photos: visit.photos,
        defaultPhoto:
          filterByKind(visit.photos, 'before')[0] ?? visit.photos[0],
        capture: {kind: visit.newPhotoKind, label: t('photos.add')},
      },
    ],
    dividerLabel: t('photos.visitSwipeLabel'),
  };
}
