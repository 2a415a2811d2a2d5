import {useCallback} from 'react';

import {describeWriteError} from '../translation/errorText';
import {useLocalization} from './contexts';
import {useRepositoryWrite, type RepositoryCall} from './queries';
import {useDialogs} from './useDialogs';
import {useInFlight} from './useInFlight';

/**
 * Returns a function for writes outside a form. It shows a failure in a
 * dialog, and resolves with whether the write ran and succeeded.
 */
export function useAction() {
  const runWrite = useRepositoryWrite();
  const {runOnce} = useInFlight();
  const {showMessage} = useDialogs();
  const {t} = useLocalization();
  return useCallback(
    async (write: RepositoryCall<unknown>): Promise<boolean> => {
      try {
        return (await runOnce(() => runWrite(write).then(() => true))) ?? false;
      } catch (error) {
        showMessage(t('error.actionFailedTitle'), describeWriteError(t, error));
        return false;
      }
    },
    [runOnce, runWrite, showMessage, t],
  );
}
