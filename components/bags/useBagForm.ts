import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useWatch} from 'react-hook-form';

import {
  createBagFormSchema,
  getWaitingStatus,
  type Bag,
  type BagFormValues,
  type BagInput,
} from '../../models/bag';
import {isEditDraftKey} from '../../models/draft';
import type {CleanupEvent} from '../../models/event';
import {encodeFieldError} from '../../models/fieldError';
import type {RuleViolation} from '../../models/ruleError';
import {useLocalization, useServices} from '../../state/contexts';
import {useRecordForm, type RecordForm} from '../../state/forms/useRecordForm';
import {useStores} from '../../state/stores';
import type {Formatters} from '../../translation/formatters';

const MEASUREMENT_FIELDS = ['weight', 'pieceCount'] as const;

export interface BagForm extends RecordForm<BagFormValues, BagInput> {
  event: CleanupEvent;
}

export function useBagForm(
  event: CleanupEvent,
  draftKey: string,
  getDefaultValues: () => BagFormValues,
): BagForm {
  const {t} = useLocalization();
  const form = useRecordForm<BagFormValues, BagInput>({
    schema: createBagFormSchema(event.weightUnit),
    getDefaultValues,
    getDiscardTitle: ({label}) =>
      isEditDraftKey(draftKey)
        ? t('form.discardQuestion.changes', {name: label})
        : t('form.discardQuestion.bag', {label}),
    draft: {formName: 'bag', key: draftKey, eventId: event.id},
    textLabels: {
      label: t('bags.label'),
      weight: t('bags.weight'),
      pieceCount: t('bags.pieces'),
      notes: t('common.notes'),
    },
  });

  function showDuplicateLabel({code}: RuleViolation): boolean {
    if (code !== 'duplicateLabel') {
      return false;
    }
    const message = encodeFieldError({code});
    form.methods.setError('label', {message}, {shouldFocus: true});
    return true;
  }

  return {
    ...form,
    event,
    submitForm: options =>
      form.submitForm({...options, onViolation: showDuplicateLabel}),
  };
}

/** The schema strips the properties of `bag` that are not input. */
export function toBagFormValues(
  bag: Bag,
  {formatWeightParts}: Formatters,
): BagFormValues {
  return {
    ...bag,
    weight: bag.weight ? formatWeightParts(bag.weight).value : '',
    pieceCount: bag.pieceCount === null ? '' : String(bag.pieceCount),
    notes: bag.notes ?? '',
  };
}

/** Returns the function that confirms a saved bag, and keeps it visible in the list. */
export function useBagSavedFeedback() {
  const {t} = useLocalization();
  const {haptics} = useServices();
  const {feedback, bagFilter} = useStores();
  const navigation = useNavigation();

  return function confirmSavedBag(
    bag: BagInput,
    {
      isLeft = false,
      canEdit = false,
      message = t('common.saved', {name: bag.label}),
    } = {},
  ) {
    const status = isLeft ? 'left_uncollected' : getWaitingStatus(bag);
    const editAction = {
      label: t('common.edit'),
      onPress: () =>
        navigation.navigate('Bag', {eventId: bag.eventId, bagId: bag.id}),
    };
    haptics.playConfirmation();
    bagFilter.revealBag({...bag, status});
    feedback.showToast({message, action: canEdit ? editAction : undefined});
  };
}

/**
 * Focuses the first empty measurement when the screen gains focus, and when
 * the form moves to another bag or section. It is an effect, because a reset
 * drops the field refs until the next render.
 */
export function useMeasurementFocus(form: BagForm) {
  const {methods, control} = form;
  const canFocus = !form.isLoading && !form.saveError;
  const [bagId, sectionId] = useWatch({control, name: ['id', 'sectionId']});
  useFocusEffect(
    useCallback(() => {
      const emptyField = MEASUREMENT_FIELDS.find(
        name => methods.getValues(name) === '',
      );
      const isReady = canFocus && !methods.getFieldState('label').invalid;
      if (emptyField && bagId && sectionId && isReady) {
        methods.setFocus(emptyField);
      }
    }, [methods, bagId, sectionId, canFocus]),
  );
}
