import {useFormState} from 'react-hook-form';

import {BAG_CONDITIONS} from '../../models/bag';
import {useLocalization} from '../../state/contexts';
import {ChoiceField} from '../forms/ChoiceField';
import {FieldRow} from '../forms/FieldRow';
import {TextField} from '../forms/TextField';
import {LabelFields, type LabelFieldsProps} from './LabelFields';
import {SplitOffer} from './SplitOffer';
import type {BagForm} from './useBagForm';
import {WasteTypeField} from './WasteTypeField';

interface MeasurementFieldsProps {
  form: BagForm;
  /** Focuses Weight natively, which also works during the screen transition. */
  autoFocus?: boolean;
  /** Called after a weight over the limit is saved as several bags. */
  onSplit(): void;
}

export function MeasurementFields({
  form,
  autoFocus,
  onSplit,
}: MeasurementFieldsProps) {
  const {t} = useLocalization();
  const {errors} = useFormState({control: form.control});
  return (
    <FieldRow isStacked={'weight' in errors}>
      <>
        <TextField
          control={form.control}
          name="weight"
          label={t('bags.weight')}
          kind="decimal"
          autoFocus={autoFocus}
          unit={form.event.weightUnit}
          onNext={() => form.methods.setFocus('pieceCount')}
        />
        <SplitOffer form={form} onSplit={onSplit} />
      </>
      <TextField
        control={form.control}
        name="pieceCount"
        label={t('bags.pieces')}
        kind="integer"
      />
    </FieldRow>
  );
}

export function BagFields({
  form,
  sections,
  suggestion,
  ...measurementProps
}: LabelFieldsProps & MeasurementFieldsProps) {
  const {t} = useLocalization();
  const {control} = form;
  return (
    <>
      <LabelFields form={form} sections={sections} suggestion={suggestion} />
      <MeasurementFields form={form} {...measurementProps} />
      <WasteTypeField control={control} name="wasteType" />
      <ChoiceField
        control={control}
        name="condition"
        label={t('bags.condition')}
        choices={BAG_CONDITIONS.map(value => ({
          value,
          label: t(`bagCondition.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        kind="multiline"
      />
    </>
  );
}
