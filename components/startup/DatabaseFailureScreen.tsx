import {saveDatabaseCopy} from '../../services/backup/databaseCopy';
import {DatabaseOpenError} from '../../services/repository/databaseOpenError';
import {useLocalization, useServices} from '../../state/contexts';
import {showToast} from '../../state/feedbackStore';
import {Button} from '../generic/Button';
import {Notice} from '../generic/Notice';
import {useRetryableSave} from '../settings/useRetryableSave';
import {FailureScreen} from './FailureScreen';

interface DatabaseFailureScreenProps {
  error: unknown;
  onRetry(): void;
}

/** The database is closed while this screen shows, so it is safe to copy. */
export function DatabaseFailureScreen({
  error,
  onRetry,
}: DatabaseFailureScreenProps) {
  const {t} = useLocalization();
  const services = useServices();
  const runSave = useRetryableSave();
  const failure =
    error instanceof DatabaseOpenError ? error.failure : 'unreadable';

  async function saveCopy() {
    const documentName = t('settings.startup.copyDocumentName');
    const isSaved = await runSave({
      progressTitle: t('settings.startup.savingCopy'),
      failureTitle: t('settings.startup.copyNotSaved'),
      save: onProgress => saveDatabaseCopy(services, documentName, onProgress),
    });
    if (isSaved) {
      showToast({message: t('settings.startup.copySaved')});
    }
  }

  return (
    <FailureScreen
      icon="database-alert-outline"
      title={t(`settings.startup.databaseFailure.${failure}.title`)}
      message={t(`settings.startup.databaseFailure.${failure}.message`)}
      error={error}
      notice={
        <Notice
          tone="primary"
          icon="shield-check-outline"
          title={t('settings.startup.nothingDeleted')}
          message={t('settings.startup.keepInstalled')}
        />
      }
      footer={
        <>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          <Button
            variant="secondary"
            label={t('settings.startup.saveCopy')}
            onPress={saveCopy}
          />
        </>
      }
    />
  );
}
