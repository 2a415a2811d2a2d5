import {useCallback, useRef} from 'react';

import {describeWriteError} from '../translation/errorText';
import {useLocalization} from './contexts';
import {useRepositoryWrite, type RepositoryCall} from './queries';
import {useDialogs} from './useDialogs';

/**
 * Returns a function for writes outside a form. It shows a failure in a
 * dialog, and resolves with whether the write succeeded. A call during the
 * previous write is a double tap, and resolves with false.
 */
export function useAction() {
  const runWrite = useRepositoryWrite();
  const {showMessage} = useDialogs();
  const {t} = useLocalization();
  const isWriting = useRef(false);
  return useCallback(
    async (write: RepositoryCall<unknown>): Promise<boolean> => {
      if (isWriting.current) {
        return false;
      }
      isWriting.current = true;
      try {
        await runWrite(write);
        return true;
      } catch (error) {
        showMessage(t('error.actionFailedTitle'), describeWriteError(t, error));
        return false;
      } finally {
        isWriting.current = false;
      }
    },
    [runWrite, showMessage, t],
  );
}
