import {useNavigation} from '@react-navigation/native';

import {
  canAddItems,
  isEventEditable,
  type CleanupEvent,
} from '../../models/event';
import type {ItemType} from '../../models/item';
import {useLocalization} from '../../state/contexts';
import {useAction} from '../../state/useAction';
import {useDialogs} from '../../state/useDialogs';
import type {IconName} from '../generic/Icon';

interface AddItemAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

/**
 * Returns the props of an add button, or null for a closed event. Unless the
 * event is active, the button offers the transition that makes it so.
 */
export function useAddItemAction(
  event: Pick<CleanupEvent, 'id' | 'status'>,
  itemType: ItemType,
  sectionId?: string,
): AddItemAction | null {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const runAction = useAction();
  const {confirmAction} = useDialogs();

  if (!isEventEditable(event.status)) {
    return null;
  }
  if (canAddItems(event.status)) {
    const isBag = itemType === 'bag';
    return {
      label: t(isBag ? 'bags.add' : 'hazards.add'),
      icon: 'plus',
      onPress: () =>
        navigation.navigate(isBag ? 'NewBag' : 'NewHazard', {
          eventId: event.id,
          sectionId,
        }),
    };
  }

  const transition = event.status === 'planned' ? 'start' : 'resume';

  async function offerTransition() {
    const isConfirmed = await confirmAction({
      title: t(`bags.item.${transition}.title`),
      message: t(`bags.item.${transition}.message`),
      confirmLabel: t(`eventTransition.${transition}`),
    });
    if (isConfirmed) {
      await runAction(repository =>
        repository.changeEventStatus(event.id, transition),
      );
    }
  }

  return {
    label: t(`bags.item.${transition}.label`),
    icon: 'play',
    onPress: offerTransition,
  };
}
