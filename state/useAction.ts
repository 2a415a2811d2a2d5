import {useCallback} from 'react';

import {describeWriteError} from '../translation/errorText';
import {useLocalization} from './contexts';
import {useRepositoryWrite, type RepositoryCall} from './queries';
import {useDialogs} from './useDialogs';

/**
 * Returns a function for writes outside a form. It shows a failure in a
 * dialog, and resolves with whether the write succeeded.
 */
export function useAction() {
  const runWrite = useRepositoryWrite();
  const {showMessage} = useDialogs();
  const {t} = useLocalization();
  return useCallback(
    async (write: RepositoryCall<unknown>): Promise<boolean> => {
      try {
        await runWrite(write);
        return true;
      } catch (error) {
        showMessage(t('error.actionFailedTitle'), describeWriteError(t, error));
        return false;
      }
    },
    [runWrite, showMessage, t],
  );
}
