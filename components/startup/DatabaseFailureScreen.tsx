import {saveDatabaseCopy} from '../../services/backup/databaseCopy';
import {DatabaseOpenError} from '../../services/repository/databaseOpenError';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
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
  const {showToast} = useStores().feedback;
  const services = useServices();
  const runSave = useRetryableSave();
  const failure =
    error instanceof DatabaseOpenError ? error.failure : 'unreadable';

  async function saveCopy() {
    const documentName = t('shell.copyDocumentName');
    const isSaved = await runSave({
      progressTitle: t('shell.savingCopy'),
      failureTitle: t('shell.copyNotSaved'),
      save: onProgress => saveDatabaseCopy(services, documentName, onProgress),
    });
    if (isSaved) {
      showToast({message: t('shell.copySaved')});
    }
  }

  return (
    <FailureScreen
      icon="database-alert-outline"
      title={t(`shell.databaseFailure.${failure}.title`)}
      message={t(`shell.databaseFailure.${failure}.message`)}
      error={error}
      notice={
        <Notice
          tone="primary"
          icon="shield-check-outline"
          title={t('shell.nothingDeleted')}
          message={t('shell.keepInstalled')}
        />
      }
      footer={
        <>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          <Button
            variant="secondary"
            label={t('shell.saveCopy')}
            onPress={saveCopy}
          />
        </>
      }
    />
  );
}
