import type {ItemType} from '../../models/item';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useAction} from '../../state/useAction';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useDialogs} from '../../state/useDialogs';
import type {HeaderAction} from '../generic/Header';

interface DeleteItemOptions {
  itemType: ItemType;
  itemId: string;
  name: string;
  /** Lets the item's form close without a question. */
  discardChanges(): void;
}

/** Deletes an item after a confirmation, then closes its screen. */
export function useDeleteItemAction({
  itemType,
  itemId,
  name,
  discardChanges,
}: DeleteItemOptions): HeaderAction {
  const {t} = useLocalization();
  const {showToast} = useStores().feedback;
  const closeScreen = useCloseScreen();
  const runAction = useAction();
  const {confirmAction} = useDialogs();
  const isBag = itemType === 'bag';

  async function deleteItem() {
    const isConfirmed = await confirmAction({
      title: t('bags.item.deleteTitle', {name}),
      message: t(isBag ? 'bags.deleteMessage' : 'hazards.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const isDeleted =
      isConfirmed &&
      (await runAction(repository =>
        isBag ? repository.deleteBag(itemId) : repository.deleteHazard(itemId),
      ));
    if (isDeleted) {
      discardChanges();
      showToast({message: t('common.deleted', {name})});
      closeScreen();
    }
  }

  return {
    icon: 'trash-can-outline',
    label: t(isBag ? 'bags.delete' : 'hazards.delete'),
    onPress: deleteItem,
  };
}
