import {useMemo} from 'react';

import {useLocalization} from './contexts';
import {useStores} from './stores';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useDialogs() {
  const {t} = useLocalization();
  const {showDialog} = useStores().feedback;
  return useMemo(() => {
    async function confirmAction({
      confirmLabel,
      cancelLabel = t('common.cancel'),
      isDestructive,
      ...content
    }: Confirmation): Promise<boolean> {
      const variant = isDestructive ? 'destructive' : 'primary';
      const result = await showDialog({
        ...content,
        buttons: [
          {label: confirmLabel, value: true, variant},
          {label: cancelLabel, value: false, variant: 'secondary'},
        ],
      });
      return result === true;
    }

    /** `title` names the unsaved input. */
    function askToDiscard(title: string): Promise<boolean> {
      return confirmAction({
        title,
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      });
    }

    async function showMessage(title: string, message?: string) {
      await showDialog({
        title,
        message,
        buttons: [{label: t('common.ok'), value: null, variant: 'primary'}],
      });
    }

    return {confirmAction, askToDiscard, showMessage};
  }, [showDialog, t]);
}
