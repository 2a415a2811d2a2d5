import {useFormState} from 'react-hook-form';

import {BAG_CONDITIONS, WASTE_TYPES} from '../../models/bag';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {ChoiceField} from '../forms/ChoiceField';
import {FieldRow} from '../forms/FieldRow';
import {SectionField} from '../forms/SectionPicker';
import {TextField} from '../forms/TextField';
import {WASTE_TYPE_ICONS} from '../records/recordIcons';
import type {BagForm} from './useBagForm';

interface MeasurementFieldsProps {
  form: BagForm;
  /** Focuses Weight natively, which also works during the screen transition. */
  autoFocus?: boolean;
}

export function MeasurementFields({form, autoFocus}: MeasurementFieldsProps) {
  const {t} = useLocalization();
  const {errors} = useFormState({control: form.control});
  return (
    <FieldRow hasError={'weight' in errors}>
      <TextField
        control={form.control}
        name="weight"
        label={t('bags.weight')}
        kind="decimal"
        autoFocus={autoFocus}
        unit={form.weightUnit}
        onNext={() => form.methods.setFocus('pieceCount')}
      />
      <TextField
        control={form.control}
        name="pieceCount"
        label={t('bags.pieces')}
        kind="integer"
      />
    </FieldRow>
  );
}

interface BagFieldsProps extends MeasurementFieldsProps {
  sections: Section[];
}

export function BagFields({form, sections, autoFocus}: BagFieldsProps) {
  const {t} = useLocalization();
  const {control} = form;
  const {errors} = useFormState({control});
  return (
    <>
      <FieldRow weights={[5, 7]} hasError={'label' in errors}>
        <TextField
          control={control}
          name="label"
          label={t('bags.label')}
          autoCapitalize="characters"
          autoCorrect={false}
          onNext={() => form.methods.setFocus('weight')}
        />
        <SectionField control={control} name="sectionId" sections={sections} />
      </FieldRow>
      <MeasurementFields form={form} autoFocus={autoFocus} />
      <ChoiceField
        control={control}
        name="wasteType"
        label={t('bags.wasteType')}
        layout="tile"
        choices={WASTE_TYPES.map(value => ({
          value,
          label: t(`wasteType.${value}`),
          icon: WASTE_TYPE_ICONS[value],
        }))}
      />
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
