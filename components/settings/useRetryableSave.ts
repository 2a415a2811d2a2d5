import {BackupError} from '../../services/backup/backupError';
import type {ProgressListener} from '../../services/types';
import {useLocalization} from '../../state/contexts';
import {useDialogs} from '../../state/useDialogs';
import {describeSaveError} from './backupErrorText';
import {useStores} from '../../state/stores';

interface RetryableSave<Result> {
  progressTitle: string;
  failureTitle: string;
  save(onProgress: ProgressListener): Promise<Result>;
}

/**
 * Returns a function that runs `save` with progress and offers Retry after each
 * failure that can pass. It resolves with undefined if the user declines.
 */
export function useRetryableSave() {
  const {t} = useLocalization();
  const {runWithProgress} = useStores().progress;
  const {confirmAction, showMessage} = useDialogs();

  return async function runSave<Result>(
    options: RetryableSave<Result>,
  ): Promise<Result | undefined> {
    try {
      return await runWithProgress(options.progressTitle, options.save);
    } catch (error) {
      const message = describeSaveError(t, error);
      if (error instanceof BackupError && error.failure.code === 'overLimit') {
        await showMessage(options.failureTitle, message);
        return undefined;
      }
      const shouldRetry = await confirmAction({
        title: options.failureTitle,
        message,
        confirmLabel: t('common.retry'),
      });
      return shouldRetry ? runSave(options) : undefined;
    }
  };
}
