import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useWatch} from 'react-hook-form';

import {
  createBagFormSchema,
  type Bag,
  type BagFormValues,
  type BagInput,
} from '../../models/bag';
import {isEditDraftKey} from '../../models/draft';
import type {CleanupEvent} from '../../models/event';
import {encodeFieldError} from '../../models/fieldError';
import type {RuleViolation} from '../../models/ruleError';
import type {WeightUnit} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {useRecordForm, type RecordForm} from '../../state/forms/useRecordForm';
import type {Formatters} from '../../translation/formatters';

const MEASUREMENT_FIELDS = ['weight', 'pieceCount'] as const;

export interface BagForm extends RecordForm<BagFormValues, BagInput> {
  weightUnit: WeightUnit;
}

export function useBagForm(
  {id: eventId, weightUnit}: CleanupEvent,
  draftKey: string,
  getDefaultValues: () => BagFormValues,
): BagForm {
  const {t} = useLocalization();
  const form = useRecordForm<BagFormValues, BagInput>({
    schema: createBagFormSchema(weightUnit),
    getDefaultValues,
    getDiscardTitle: ({label}) =>
      isEditDraftKey(draftKey)
        ? t('form.discardQuestion.changes', {name: label})
        : t('form.discardQuestion.bag', {label}),
    draft: {formName: 'bag', key: draftKey, eventId, sectionId: null},
  });
  return {...form, weightUnit};
}

export function toBagFormValues(
  bag: Bag,
  {formatWeightParts}: Formatters,
): BagFormValues {
  return {
    id: bag.id,
    eventId: bag.eventId,
    sectionId: bag.sectionId,
    label: bag.label,
    wasteType: bag.wasteType,
    weight: bag.weight ? formatWeightParts(bag.weight).value : '',
    pieceCount: bag.pieceCount === null ? '' : String(bag.pieceCount),
    condition: bag.condition,
    notes: bag.notes ?? '',
  };
}

/** Shows a duplicate label at its field. Returns false for other violations. */
export function showLabelViolation(
  form: BagForm,
  {code}: RuleViolation,
): boolean {
  if (code !== 'duplicateLabel') {
    return false;
  }
  form.methods.setError(
    'label',
    {message: encodeFieldError({code})},
    {shouldFocus: true},
  );
  return true;
}

/**
 * Focuses the first empty measurement when the screen gains focus, and when
 * the form moves to another bag or section. It is an effect, because a reset
 * drops the field refs until the next render.
 */
export function useMeasurementFocus({methods, control, isLoading}: BagForm) {
  const [bagId, sectionId] = useWatch({control, name: ['id', 'sectionId']});
  useFocusEffect(
    useCallback(() => {
      const emptyField = MEASUREMENT_FIELDS.find(
        name => methods.getValues(name) === '',
      );
      const isReady = !isLoading && !methods.getFieldState('label').invalid;
      if (emptyField && bagId && sectionId && isReady) {
        methods.setFocus(emptyField);
      }
    }, [methods, bagId, sectionId, isLoading]),
  );
}
