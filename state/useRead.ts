import {useLocalization, useRepository, useServices} from './contexts';
import type {RepositoryCall} from './queries';
import {useDialogs} from './useDialogs';

/**
 * Returns a function for a read that a button needs before it acts. It shows a
 * failure in a dialog and then resolves with null.
 */
export function useRead() {
  const repository = useRepository();
  const {logError} = useServices();
  const {showMessage} = useDialogs();
  const {t} = useLocalization();
  return async function runRead<T>(read: RepositoryCall<T>): Promise<T | null> {
    try {
      return await read(repository);
    } catch (error) {
      logError('read for an action', error);
      showMessage(t('error.actionFailedTitle'), t('error.loadFailedMessage'));
      return null;
    }
  };
}
