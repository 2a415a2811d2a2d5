import type {TFunction} from 'i18next';

import type {CleanupEvent, EventRecordCounts} from '../../models/event';
import {useLocalization, useRepository} from '../../state/contexts';
import {
  showDialog,
  showToast,
  type DialogButton,
} from '../../state/feedbackStore';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import {useBackup} from '../settings/useBackup';

function describeDeletion(t: TFunction, counts: EventRecordCounts): string {
  const records = (
    [
      ['sections', counts.sectionCount],
      ['bags', counts.bagCount],
      ['hazards', counts.hazardCount],
      ['handovers', counts.handoverCount],
      ['inspections', counts.inspectionCount],
      ['photos', counts.photoCount],
    ] as const
  )
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`count.${key}`, {count}))
    .join(', ');
  return records
    ? t('events.deletion.messageWithRecords', {records})
    : t('events.deletion.message');
}

/** Returns a function that asks, deletes, and resolves with whether it did. */
export function useDeleteEvent() {
  const {t} = useLocalization();
  const repository = useRepository();
  const runAction = useAction();
  const {showMessage} = useDialogs();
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
    const counts = await repository
      .countEventRecords(event.id)
      .catch(() => null);
    if (!counts) {
      showMessage(t('error.actionFailedTitle'), t('error.loadFailedMessage'));
      return false;
    }
    const isDeleted =
      (await confirmDeletion(event, describeDeletion(t, counts), false)) &&
      (await runAction(() => repository.deleteEvent(event.id)));
    if (isDeleted) {
      showToast({message: t('common.deleted', {name: event.name})});
    }
    return isDeleted;
  };
}
