import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Screen} from '../generic/Screen';
import {useAnnouncement} from '../generic/useAnnouncement';
import type {StackProps} from '../routes';
import {BackupContents} from './BackupContents';
import {describeRestoreError} from './backupErrorText';
import {useRestore, type OpenBackupState} from './useRestore';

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
  const {state, chooseFile, restoreNewEvents, addCopy} = useRestore();

  function renderPrimaryButton(openState: OpenBackupState) {
    const {status, backup, copyNames} = openState;
    const count = backup.newEvents.length;
    if (status !== 'restored' && count > 0) {
      const damagedCount = backup.newEvents.flatMap(
        event => event.damagedPhotos,
      ).length;
      return (
        <Button
          icon="backup-restore"
          label={
            status === 'failed'
              ? t('common.retry')
              : t('backup.restore.confirm', {count})
          }
          detail={
            damagedCount > 0
              ? t('backup.restore.withoutPhotos', {count: damagedCount})
              : undefined
          }
          onPress={() => restoreNewEvents(openState)}
        />
      );
    }
    return status === 'restored' || Object.keys(copyNames).length > 0 ? (
      <Button
        label={t('backup.restore.showEvents')}
        onPress={() => navigation.popToTop()}
      />
    ) : null;
  }

  const primaryButton = 'backup' in state && renderPrimaryButton(state);
  const soleVariant = 'backup' in state ? 'secondary' : 'primary';
  const footer = (
    <>
      {primaryButton}
      <Button
        variant={primaryButton ? 'text' : soleVariant}
        icon={primaryButton ? undefined : 'folder-open-outline'}
        label={
          state.status === 'initial'
            ? t('backup.restore.chooseFile')
            : t('backup.restore.chooseAnotherFile')
        }
        onPress={chooseFile}
      />
    </>
  );

  return (
    <Screen title={t('backup.restore.title')} footer={footer}>
      {state.status === 'initial' && (
        <EmptyState
          icon="backup-restore"
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}
        />
      )}
      {state.status === 'rejected' && <RejectedFile error={state.error} />}
      {/* A new key scrolls back to the notice that states the outcome. */}
      {'backup' in state && (
        <BackupContents
          key={state.backup.workDirectory + state.status}
          state={state}
          onAddCopy={differentEvent => addCopy(state, differentEvent)}
        />
      )}
    </Screen>
  );
}
