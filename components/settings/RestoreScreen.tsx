import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {DoubleTapGuard} from '../generic/DoubleTapGuard';
import {EmptyState} from '../generic/EmptyState';
import {Screen} from '../generic/Screen';
import {useAnnouncement} from '../generic/useAnnouncement';
import type {StackProps} from '../routes';
import {BackupContents} from './BackupContents';
import {describeRestoreError} from './backupErrorText';
import {useRestore} from './useRestore';

function RejectedFile({error}: {error: unknown}) {
  const {t} = useLocalization();
  const message = describeRestoreError(t, error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="error"
      title={t('backup.restore.failedTitle')}
      message={message}
    />
  );
}

export function RestoreScreen({navigation}: StackProps<'Restore'>) {
  const {t} = useLocalization();
  const {state, chooseFile, confirmRestore} = useRestore();

  function renderButton() {
    if (state.status === 'restored') {
      return (
        <Button
          label={t('backup.restore.showEvents')}
          onPress={() => navigation.popToTop()}
        />
      );
    }
    if ('backup' in state && state.backup.newEvents.length > 0) {
      const count = state.backup.newEvents.length;
      return (
        <Button
          icon="backup-restore"
          label={
            state.status === 'failed'
              ? t('common.retry')
              : t('backup.restore.confirm', {count})
          }
          onPress={() => confirmRestore(state.backup)}
        />
      );
    }
    return (
      <Button
        icon="folder-open-outline"
        label={
          state.status === 'initial'
            ? t('backup.restore.chooseFile')
            : t('backup.restore.chooseAnotherFile')
        }
        onPress={chooseFile}
      />
    );
  }

  return (
    <Screen
      title={t('backup.restore.title')}
      footer={
        <DoubleTapGuard contentKey={state.status}>
          {renderButton()}
        </DoubleTapGuard>
      }>
      {state.status === 'initial' && (
        <EmptyState
          icon="backup-restore"
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}
        />
      )}
      {state.status === 'rejected' && <RejectedFile error={state.error} />}
      {/* A new key scrolls back to the notice that states the outcome. */}
      {'backup' in state && <BackupContents key={state.status} state={state} />}
    </Screen>
  );
}
