import type {TFunction} from 'i18next';

import {BYTES_PER_MEGABYTE} from '../../services/backup/archiveLayout';
import {ExportError} from '../../services/export/exportError';

export function describeExportError(t: TFunction, error: unknown): string {
  if (!(error instanceof ExportError)) {
    return t('summary.export.failure.unexpected');
  }
  const {failure} = error;
  switch (failure.code) {
    case 'noPhotos':
      return t('summary.export.noPhotosMessage');
    case 'notEnoughStorage':
      return t('backup.failure.notEnoughStorage', {
        megabytes: Math.ceil(failure.requiredBytes / BYTES_PER_MEGABYTE),
      });
    default:
      return t(`summary.export.failure.${failure.code}`);
  }
}
