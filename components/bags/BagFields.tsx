import {useFormState} from 'react-hook-form';

import {BAG_CONDITIONS} from '../../models/bag';
import {useLocalization} from '../../state/contexts';
import {ChoiceField} from '../forms/ChoiceField';
import {FieldRow} from '../forms/FieldRow';
import {TextField} from '../forms/TextField';
import {LabelFields, type LabelFieldsProps} from './LabelFields';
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

export function BagFields({
  form,
  sections,
  suggestion,
  ...measurementProps
}: LabelFieldsProps & WeightFieldProps) {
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
