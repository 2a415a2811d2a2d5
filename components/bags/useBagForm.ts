import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useWatch} from 'react-hook-form';

import {
  bagFormSchema,
  type Bag,
  type BagFormValues,
  type BagInput,
} from '../../models/bag';
import {encodeFieldError} from '../../models/fieldError';
import type {RuleViolation} from '../../models/ruleError';
import {useRecordForm, type RecordForm} from '../../state/forms/useRecordForm';
import type {Formatters} from '../../translation/formatters';

const MEASUREMENT_FIELDS = ['weightTenths', 'pieceCount'] as const;

export interface BagEntry extends BagFormValues {
  /**
   * The next bag's entries, while Undo has put the previous bag back in the
   * form. As a form value, it is part of the draft.
   */
  queuedBag?: BagFormValues;
}

export type BagForm = RecordForm<BagEntry, BagInput>;

export function useBagForm(
  eventId: string,
  draftKey: string,
  getDefaultValues: () => BagFormValues,
): BagForm {
  return useRecordForm<BagEntry, BagInput>({
    schema: bagFormSchema,
    getDefaultValues,
    draft: {formName: 'bag', key: draftKey, eventId, sectionId: null},
  });
}

export function toBagFormValues(bag: Bag, format: Formatters): BagFormValues {
  return {
    id: bag.id,
    eventId: bag.eventId,
    sectionId: bag.sectionId,
    label: bag.label,
    wasteType: bag.wasteType,
    weightTenths:
      bag.weightTenths === null ? '' : format.weightNumber(bag.weightTenths),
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
