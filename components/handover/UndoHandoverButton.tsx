import type {ViewProps} from 'react-native';

import type {HandoverRow} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import {Button} from '../generic/Button';
import {useOpenEventTab} from '../records/useOpenEventTab';
import {describeAmount} from './itemAmounts';

interface UndoHandoverButtonProps extends Pick<ViewProps, 'style'> {
  handover: HandoverRow;
}

export function UndoHandoverButton({handover, style}: UndoHandoverButtonProps) {
  const localization = useLocalization();
  const {showToast} = useStores().feedback;
  const {t} = localization;
  const openEventTab = useOpenEventTab(handover.eventId);
  const {confirmAction} = useDialogs();
  const runAction = useAction();

  async function undoHandover() {
    const isConfirmed = await confirmAction({
      title: t('handover.undoTitle', {name: handover.recipientName}),
      message: t('handover.undoMessage', {
        items: describeAmount(localization, handover, ', '),
      }),
      confirmLabel: t('handover.undo'),
      cancelLabel: t('handover.keep'),
    });
    if (
      isConfirmed &&
      (await runAction(repository => repository.undoHandover(handover.id)))
    ) {
      showToast({message: t('handover.undone')});
      openEventTab({screen: 'Handover'});
    }
  }

  return (
    <Button
      variant="secondary"
      label={t('handover.undo')}
      onPress={undoHandover}
      style={style}
    />
  );
}
