import type {ItemType} from '../../models/item';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';

/**
 * Returns a function that asks, takes back "left uncollected", and resolves
 * with whether it did.
 */
export function useUnmarkLeft() {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const {confirmAction} = useDialogs();
  const runAction = useAction();

  return async function unmarkLeft(
    itemType: ItemType,
    itemId: string,
    name: string,
  ): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('bags.item.unmarkLeftTitle'),
      message: t('bags.item.unmarkLeftMessage', {name}),
      confirmLabel: t('bags.item.unmarkLeft'),
    });
    const isUnmarked =
      isConfirmed &&
      (await runAction(repository =>
        repository.unmarkLeftUncollected(itemType, itemId),
      ));
    if (isUnmarked) {
      showToast({message: t('bags.item.unmarkedLeft', {name})});
    }
    return isUnmarked;
  };
}
