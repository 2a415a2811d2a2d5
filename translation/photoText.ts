import type {NewPhoto, PhotoTime} from '../models/photo';
import type {Localization} from './index';
import {joinDetails} from './recordText';

/** `3 Oct 2026, 08:15`, or `Added 10 Jan 2027, 19:20` for an import time. */
export function formatPhotoTime(
  {t, formatDateTime}: Localization,
  {takenAt, timeSource}: PhotoTime,
): string {
  const time = formatDateTime(takenAt);
  return timeSource === 'taken' ? time : t('photos.addedAt', {time});
}

/** `Before · 3 Oct 2026, 08:15` */
export function formatPhotoCaption(
  localization: Localization,
  photo: NewPhoto,
): string {
  return joinDetails(
    localization.t(`photoKind.${photo.kind}`),
    formatPhotoTime(localization, photo),
  );
}

/** `Before photo, 3 Oct 2026, 08:15` */
export function formatPhotoName(
  localization: Localization,
  photo: NewPhoto,
): string {
  return localization.t(`photos.name.${photo.kind}`, {
    time: formatPhotoTime(localization, photo),
  });
}
