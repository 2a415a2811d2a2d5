import type {Handover} from '../../models/handover';
import type {RuleViolation} from '../../models/ruleError';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import {useHandoverFeedback} from './useHandoverFeedback';

/** `onRemoved` runs once `handover` is no longer an undone handover. */
export function useUndoneHandoverActions(
  handover: Handover,
  onRemoved?: () => void,
) {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const {confirmAction} = useDialogs();
  const runAction = useAction();
  const {id, eventId, recipientName} = handover;
  const {showConfirmation, offerWeighing} = useHandoverFeedback(eventId);

  function showViolation(violation: RuleViolation): boolean {
    if (violation.code !== 'measurementsRequired') {
      return false;
    }
    const selection = {
      bagIds: violation.bags.map(bag => bag.id),
      hazardIds: [],
    };
    offerWeighing(violation.bags, () =>
      runAction(repository =>
        repository.setUndoneHandoverItems(id, selection, false),
      ),
    );
    return true;
  }

  async function confirmAgain() {
    if (
      await runAction(
        repository => repository.confirmHandoverAgain(id),
        showViolation,
      )
    ) {
      showConfirmation(handover);
      onRemoved?.();
    }
  }

  async function deleteHandover() {
    const isConfirmed = await confirmAction({
      title: t('handover.deleteTitle', {name: recipientName}),
      message: t('handover.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(repository => repository.deleteUndoneHandover(id)))
    ) {
      showToast({message: t('handover.deleted')});
      onRemoved?.();
    }
  }

  return {confirmAgain, deleteHandover};
}
