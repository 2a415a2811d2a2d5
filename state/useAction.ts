import {useCallback} from 'react';

import {getViolation, type RuleViolation} from '../models/ruleError';
import {describeWriteError} from '../translation/errorText';
import {useLocalization} from './contexts';
import {useRepositoryWrite, type RepositoryCall} from './queries';
import {useDialogs} from './useDialogs';
import {useInFlight} from './useInFlight';

/**
 * Returns a function for writes outside a form. It shows a failure in a
 * dialog, and resolves with whether the write ran and succeeded.
 * `onViolation` returns true if it has shown the violation itself.
 */
export function useAction() {
  const runWrite = useRepositoryWrite();
  const {runOnce} = useInFlight();
  const {showMessage} = useDialogs();
  const {t} = useLocalization();
  return useCallback(
    async (
      write: RepositoryCall<unknown>,
      onViolation?: (violation: RuleViolation) => boolean,
    ): Promise<boolean> => {
      try {
        return (await runOnce(() => runWrite(write).then(() => true))) ?? false;
      } catch (error) {
        const violation = getViolation(error);
        if (!violation || !onViolation?.(violation)) {
          showMessage(
            t('error.actionFailedTitle'),
            describeWriteError(t, error),
          );
        }
        return false;
      }
    },
    [runOnce, runWrite, showMessage, t],
  );
}
