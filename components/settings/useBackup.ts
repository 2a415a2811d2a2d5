import {writeBackup} from '../../services/backup/writeBackup';
import {useLocalization, useServices} from '../../state/contexts';
import {useRepositoryQuery, useRepositoryWrite} from '../../state/queries';
import {useStores} from '../../state/stores';
import {useDialogs} from '../../state/useDialogs';
import {useRetryableSave} from './useRetryableSave';

/** Undefined while the status is unknown. */
export function useBackupStatus() {
  const query = useRepositoryQuery(['backupStatus'], repository =>
    repository.getBackupStatus(),
  );
  return query.isError ? undefined : query.data;
}

export function useBackup() {
  const services = useServices();
  const {showToast} = useStores().feedback;
  const {cacheSettings} = useStores().settings;
  const runWrite = useRepositoryWrite();
  const {t} = useLocalization();
  const {showMessage} = useDialogs();
  const runSave = useRetryableSave();

  /**
   * Backs up one event, or all events, and shows the progress and the outcome.
   * Resolves with whether the user saved the file.
   */
  async function saveBackup(eventId?: string): Promise<boolean> {
    const backup = await runSave({
      progressTitle: t('backup.saving'),
      failureTitle: t('backup.notSavedTitle'),
      save: onProgress =>
        runWrite(repository =>
          writeBackup(services, repository, {
            eventId: eventId ?? null,
            documentName: t('backup.documentName'),
            onProgress,
          }),
        ),
    });
    if (!backup) {
      return false;
    }
    if (!eventId) {
      cacheSettings({lastBackupAt: backup.createdAt});
    }
    if (backup.missingPhotoCount > 0) {
      await showMessage(
        t('backup.saved'),
        t('backup.missingPhotos', {count: backup.missingPhotoCount}),
      );
    } else {
      showToast({message: t('backup.saved')});
    }
    return true;
  }

  return {saveBackup};
}
