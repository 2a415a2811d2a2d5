import {useLocalization} from '../../state/contexts';
import {Notice} from '../generic/Notice';
import {useAnnouncement} from '../generic/useAnnouncement';
import {describeRestoreError} from './backupErrorText';
import type {OpenBackupState} from './useRestore';

/** States the backup's time, and the outcome of restoring it. */
export function RestoreNotice({state}: {state: OpenBackupState}) {
  const {t, formatDateTime} = useLocalization();
  const count = state.backup.newEvents.length;
  const createdAt = t('backup.restore.createdAt', {
    dateTime: formatDateTime(state.backup.createdAt),
  });
  const notices = {
    inspected: {
      tone: 'primary',
      icon: 'folder-zip-outline',
      title: createdAt,
      message: t(
        `backup.restore.${count > 0 ? 'nothingOverwritten' : 'nothingNew'}`,
      ),
    },
    failed: {
      tone: 'error',
      icon: 'alert-circle',
      title: t('backup.restore.failedTitle'),
      message: describeRestoreError(t, state.error),
    },
    restored: {
      tone: 'success',
      icon: 'check-circle',
      title: t('backup.restore.restored', {count}),
      message: createdAt,
    },
  } as const;
  const notice = notices[state.status];
  useAnnouncement(`${notice.title}. ${notice.message}`);
  return <Notice {...notice} />;
}
