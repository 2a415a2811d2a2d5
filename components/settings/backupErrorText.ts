import type {TFunction} from 'i18next';

import {
  BYTES_PER_GIGABYTE,
  BYTES_PER_MEGABYTE,
  MAX_ENTRY_COUNT,
  MAX_MANIFEST_BYTES,
  MAX_UNPACKED_BYTES,
} from '../../services/backup/archiveLayout';
import {
  BackupError,
  type BackupFailure,
} from '../../services/backup/backupError';
import {joinDetails} from '../../translation/recordText';

const LIMITS = {
  entryCount: MAX_ENTRY_COUNT,
  gigabytes: MAX_UNPACKED_BYTES / BYTES_PER_GIGABYTE,
  megabytes: MAX_MANIFEST_BYTES / BYTES_PER_MEGABYTE,
};

function describeFailure(t: TFunction, failure: BackupFailure): string {
  switch (failure.code) {
    case 'invalidField':
    case 'brokenReference':
    case 'duplicateValue':
      return t(`backup.failure.${failure.code}`, {
        location: joinDetails(
          ...failure.location.recordNames,
          failure.location.jsonPath,
        ),
      });
    case 'unsafePath':
      return t('backup.failure.unsafePath', {path: failure.path});
    case 'notEnoughStorage':
      return t('backup.failure.notEnoughStorage', {
        megabytes: Math.ceil(failure.requiredBytes / BYTES_PER_MEGABYTE),
      });
    case 'overLimit':
      return t(
        failure.eventCount > 1 ? 'backup.overLimit' : 'backup.overLimitSingle',
        LIMITS,
      );
    default:
      return t(`backup.failure.${failure.code}`, LIMITS);
  }
}

export function describeRestoreError(t: TFunction, error: unknown): string {
  return error instanceof BackupError
    ? describeFailure(t, error.failure)
    : t('backup.restore.failedMessage');
}

export function describeSaveError(t: TFunction, error: unknown): string {
  return error instanceof BackupError
    ? describeFailure(t, error.failure)
    : t('backup.notSavedMessage');
}
