import {useLocalization} from '../../state/contexts';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Notice} from '../generic/Notice';
import {Screen} from '../generic/Screen';
import {useAnnouncement} from '../generic/useAnnouncement';
import type {StackProps} from '../routes';
import {BackupContents} from './BackupContents';
import {useRestore} from './useRestore';

export function RestoreScreen({navigation}: StackProps<'Restore'>) {
  const {t, format} = useLocalization();
  const {state, chooseFile, confirmRestore} = useRestore();
  const title = t('backup.restore.title');
  const errorMessage = 'errorMessage' in state ? state.errorMessage : undefined;
  const count = 'backup' in state ? state.backup.newEvents.length : 0;
  const isRestored = state.status === 'restored';
  const restoredText = t('backup.restore.restored', {count});
  useAnnouncement(isRestored ? restoredText : errorMessage);

  const chooseButton = (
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

  if (state.status === 'initial' || state.status === 'rejected') {
    return (
      <Screen title={title} footer={chooseButton}>
        {errorMessage ? (
          <EmptyState
            icon="file-alert-outline"
            tone="error"
            title={t('backup.restore.failedTitle')}
            message={errorMessage}
          />
        ) : (
          <EmptyState
            icon="backup-restore"
            title={t('backup.restore.introTitle')}
            message={t('backup.restore.introMessage')}
          />
        )}
      </Screen>
    );
  }

  const {backup} = state;
  const createdAtText = t('backup.restore.createdAt', {
    dateTime: format.dateTime(backup.createdAt),
  });

  if (isRestored) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t('backup.restore.showEvents')}
            onPress={() => navigation.popToTop()}
          />
        }>
        <BackupContents
          key="restored"
          backup={backup}
          isRestored
          header={
            <Notice
              tone="success"
              icon="check-circle"
              title={restoredText}
              message={createdAtText}
            />
          }
        />
      </Screen>
    );
  }

  const confirmFooter = (
    <>
      {errorMessage && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t('backup.restore.failedTitle')}
          message={errorMessage}
        />
      )}
      <Button
        icon={errorMessage ? 'refresh' : 'backup-restore'}
        label={
          errorMessage
            ? t('common.retry')
            : t('backup.restore.confirm', {count})
        }
        onPress={() => confirmRestore(backup)}
      />
    </>
  );
  return (
    <Screen title={title} footer={count > 0 ? confirmFooter : chooseButton}>
      <BackupContents
        backup={backup}
        isRestored={false}
        header={
          <Notice
            tone="primary"
            icon="folder-zip-outline"
            title={createdAtText}
            message={
              count > 0
                ? t('backup.restore.nothingOverwritten')
                : t('backup.restore.nothingNew')
            }
          />
        }
      />
    </Screen>
  );
}
