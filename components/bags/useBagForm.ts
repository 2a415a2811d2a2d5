import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useWatch} from 'react-hook-form';

import {
  createBagFormSchema,
  type Bag,
  type BagFormValues,
  type BagInput,
} from '../../models/bag';
import type {CleanupEvent} from '../../models/event';
import {encodeFieldError} from '../../models/fieldError';
import type {RuleViolation} from '../../models/ruleError';
import type {WeightUnit} from '../../models/weight';
import {useRecordForm, type RecordForm} from '../../state/forms/useRecordForm';
import type {Formatters} from '../../translation/formatters';

const MEASUREMENT_FIELDS = ['weight', 'pieceCount'] as const;

export interface BagEntry extends BagFormValues {
  /**
   * The next bag's entries, while Undo has put the previous bag back in the
   * form. As a form value, it is part of the draft.
   */
  queuedBag?: BagFormValues;
}

export interface BagForm extends RecordForm<BagEntry, BagInput> {
  weightUnit: WeightUnit;
}

export function useBagForm(
  {id: eventId, weightUnit}: CleanupEvent,
  draftKey: string,
  getDefaultValues: () => BagFormValues,
): BagForm {
  const form = useRecordForm<BagEntry, BagInput>({
    schema: createBagFormSchema(weightUnit),
    getDefaultValues,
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
export function useMeasurementFocus({methods, control}: BagForm) {
  const [bagId, sectionId] = useWatch({control, name: ['id', 'sectionId']});
  useFocusEffect(
    useCallback(() => {
      const emptyField = MEASUREMENT_FIELDS.find(
        name => methods.getValues(name) === '',
      );
      if (emptyField && bagId && sectionId) {
        methods.setFocus(emptyField);
      }
    }, [methods, bagId, sectionId]),
  );
}
