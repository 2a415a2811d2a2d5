import {useFormState} from 'react-hook-form';

import {BAG_CONDITIONS} from '../../models/bag';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {ChoiceField} from '../forms/ChoiceField';
import {FieldRow} from '../forms/FieldRow';
import {TextField} from '../forms/TextField';
import {LabelFields} from './LabelFields';
import {LabelSuggestion} from './LabelSuggestion';
import {WasteTypeField} from './WasteTypeField';
import {WeightField, type WeightFieldProps} from './WeightField';

export function MeasurementFields(props: WeightFieldProps) {
  const {form} = props;
  const {t} = useLocalization();
  const {errors} = useFormState({control: form.control});
  return (
    <FieldRow isStacked={'weight' in errors}>
      <WeightField {...props} />
      <TextField
        control={form.control}
        name="pieceCount"
        label={t('bags.pieces')}
        kind="integer"
      />
    </FieldRow>
  );
}

interface BagFieldsProps extends WeightFieldProps {
  sections: Section[];
  suggestion?: {label: string; defaultLabel: string};
}

export function BagFields({
  form,
  sections,
  suggestion,
  ...measurementProps
}: BagFieldsProps) {
  const {t} = useLocalization();
  const {control} = form;
  return (
    <>
      <LabelFields form={form} sections={sections} />
      <MeasurementFields form={form} {...measurementProps} />
      {/* Above Weight, it would push the label out of view on a small phone. */}
      {suggestion && <LabelSuggestion form={form} {...suggestion} />}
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
