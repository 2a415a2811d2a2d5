import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';

import type {Bag} from '../../models/bag';
import {useLocalization} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {FieldError} from '../forms/FieldError';
import {SaveError} from '../forms/SaveError';
import {HandoverButtons} from './HandoverButtons';
import {describeAmount} from './itemAmounts';
import {LeftItemsSheet} from './LeftItemsSheet';
import type {ChecklistSelection} from './useChecklistSelection';
import type {HandoverForm} from './useHandoverForm';

const MAX_NAMED_BAGS = 12;

interface HandoverActionsProps {
  eventId: string;
  form: HandoverForm;
  selection: ChecklistSelection;
}

/** The footer: the two things that can happen to the ticked items. */
export function HandoverActions({
  eventId,
  form,
  selection,
}: HandoverActionsProps) {
  const localization = useLocalization();
  const {showToast, showDialog} = useStores().feedback;
  const {t} = localization;
  const navigation = useNavigation();
  const {control, setValue} = form.methods;
  const isLeftSheetOpen = useWatch({control, name: 'isLeftSheetOpen'});
  const [hasSelectionError, setHasSelectionError] = useState(false);
  if (hasSelectionError && !selection.isEmpty) {
    setHasSelectionError(false);
  }

  async function offerWeighing(bags: Pick<Bag, 'id' | 'label'>[]) {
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
          label: t('handover.untickBags', {count: bags.length}),
          value: 'deselect',
          variant: 'secondary',
        },
      ],
    });
    if (choice === 'weigh') {
      const bagIds = bags.map(bag => bag.id);
      navigation.navigate('WeighBags', {eventId, bagIds});
    } else if (choice === 'deselect') {
      selection.setSelected('bagIds', bags, false);
    }
  }

  function confirmHandover() {
    form.submitForm({
      save: (repository, input) =>
        repository.confirmHandover({...input, ...selection.getItemIds()}),
      onSaved: ({id: handoverId, recipientName}) => {
        form.startNextHandover();
        showToast({
          message: t('handover.handedOverTo', {name: recipientName}),
          action: {
            label: t('handover.view'),
            onPress: () =>
              navigation.navigate('PastHandover', {eventId, handoverId}),
          },
        });
      },
      onInvalid: () => setHasSelectionError(selection.isEmpty),
      onViolation: violation => {
        switch (violation.code) {
          case 'noItemsSelected':
            setHasSelectionError(true);
            return true;
          case 'measurementsRequired':
            offerWeighing(violation.bags);
            return true;
          default:
            return false;
        }
      },
    });
  }

  function openLeftSheet() {
    setHasSelectionError(selection.isEmpty);
    setValue('isLeftSheetOpen', !selection.isEmpty);
  }

  return (
    <>
      <SaveError message={form.saveError} />
      <FieldError
        message={hasSelectionError ? t('error.noItemsSelected') : null}
      />
      <HandoverButtons
        selectionText={describeAmount(localization, selection.amount)}
        onMarkLeft={openLeftSheet}
        onConfirm={confirmHandover}
      />
      {isLeftSheetOpen && (
        <LeftItemsSheet
          eventId={eventId}
          selection={selection}
          onClose={() => setValue('isLeftSheetOpen', false)}
        />
      )}
    </>
  );
}
