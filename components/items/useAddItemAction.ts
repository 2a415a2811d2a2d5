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

type EventState = Pick<CleanupEvent, 'id' | 'status'>;

function getActivatingTransition({status}: EventState) {
  return status === 'planned' ? 'start' : 'resume';
}

/**
 * Returns a function that offers to make `event` active unless it is, and
 * resolves with whether it then accepts new items.
 */
export function useAllowNewItems(event: EventState) {
  const {t} = useLocalization();
  const runAction = useAction();
  const {confirmAction} = useDialogs();
  const transition = getActivatingTransition(event);

  return async function allowNewItems(): Promise<boolean> {
    if (canAddItems(event.status)) {
      return true;
    }
    const isConfirmed = await confirmAction({
      title: t(`bags.item.${transition}.title`),
      message: t(`bags.item.${transition}.message`),
      confirmLabel: t(`eventTransition.${transition}`),
    });
    return (
      isConfirmed &&
      runAction(repository =>
        repository.changeEventStatus(event.id, transition),
      )
    );
  };
}

/**
 * Returns the props of an add button, or null for a closed event. Unless the
 * event is active, the button offers the transition that makes it so.
 */
export function useAddItemAction(
  event: EventState,
  itemType: ItemType,
  sectionId?: string,
): AddItemAction | null {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const allowNewItems = useAllowNewItems(event);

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

  return {
    label: t(`bags.item.${getActivatingTransition(event)}.label`),
    icon: 'play',
    onPress: allowNewItems,
  };
}
