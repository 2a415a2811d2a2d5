import {useNavigation} from '@react-navigation/native';

import type {Bag} from '../../models/bag';
import type {Handover} from '../../models/handover';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';

const MAX_NAMED_BAGS = 12;

/** What follows a confirmation, the first one or one after an undo. */
export function useHandoverFeedback(eventId: string) {
  const {t} = useLocalization();
  const {showToast, showDialog} = useStores().feedback;
  const navigation = useNavigation();

  function showConfirmation({
    id: handoverId,
    recipientName,
  }: Pick<Handover, 'id' | 'recipientName'>) {
    showToast({
      message: t('handover.handedOverTo', {name: recipientName}),
      action: {
        label: t('handover.view'),
        onPress: () =>
          navigation.navigate('PastHandover', {eventId, handoverId}),
      },
    });
  }

  /** `bags` lack a measurement. `onDeselect` takes them out of the handover. */
  async function offerWeighing(
    bags: Pick<Bag, 'id' | 'label'>[],
    onDeselect: () => void,
  ) {
    const namedBags = bags.slice(0, MAX_NAMED_BAGS);
    const labels = namedBags.map(bag => bag.label).join(', ');
    const count = bags.length - namedBags.length;
    const choice = await showDialog({
      title: t('error.measurementsRequired'),
      message:
        count > 0
          ? t('handover.unmeasuredMessageWithMore', {labels, count})
          : t('handover.unmeasuredMessage', {labels}),
      buttons: [
        {label: t('bags.list.weighNow'), value: 'weigh', variant: 'primary'},
        {
          label: t('handover.deselectBags', {count: bags.length}),
          value: 'deselect',
          variant: 'secondary',
        },
      ],
    });
    if (choice === 'weigh') {
      const bagIds = bags.map(bag => bag.id);
      navigation.navigate('WeighBags', {eventId, bagIds});
    } else if (choice === 'deselect') {
      onDeselect();
    }
  }

  return {showConfirmation, offerWeighing};
}
