import type {CleanupEvent} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import type {DialogButton} from '../../state/stores/feedbackStore';
import {useAction} from '../../state/useAction';
import {useBackup} from '../settings/useBackup';
import {describeDeletion} from '../../translation/deletionText';
import {useRead} from '../../state/useRead';

/** Returns a function that asks, deletes, and resolves with whether it did. */
export function useDeleteEvent() {
  const {t, formatDate} = useLocalization();
  const {showToast, showDialog} = useStores().feedback;
  const runRead = useRead();
  const runAction = useAction();
  const {saveBackup} = useBackup();

  async function confirmDeletion(
    event: CleanupEvent,
    message: string,
    isBackedUp: boolean,
  ): Promise<boolean> {
    const buttons: DialogButton<'backUp' | 'delete' | 'cancel'>[] = [
      {
        label: t('events.deletion.backUpFirst'),
        value: 'backUp',
        variant: 'primary',
      },
      {label: t('common.delete'), value: 'delete', variant: 'destructive'},
      {label: t('common.cancel'), value: 'cancel', variant: 'secondary'},
    ];
    const choice = await showDialog({
      title: t(`events.deletion.${isBackedUp ? 'titleAfterBackup' : 'title'}`, {
        name: event.name,
      }),
      message,
      buttons: buttons.filter(({value}) => !isBackedUp || value !== 'backUp'),
    });
    return choice === 'backUp'
      ? confirmDeletion(event, message, await saveBackup(event.id))
      : choice === 'delete';
  }

  return async function deleteEvent(event: CleanupEvent): Promise<boolean> {
    const counts = await runRead(repository =>
      repository.countEventRecords(event.id),
    );
    if (!counts) {
      return false;
    }
    const message = [
      t('events.deletion.date', {date: formatDate(event.date)}),
      describeDeletion(t, counts),
    ].join('\n');
    const isDeleted =
      (await confirmDeletion(event, message, false)) &&
      (await runAction(repository => repository.deleteEvent(event.id)));
    if (isDeleted) {
      showToast({message: t('common.deleted', {name: event.name})});
    }
    return isDeleted;
  };
}
