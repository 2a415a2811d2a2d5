import type {FieldValues} from 'react-hook-form';

import {WEIGHT_UNITS, type WeightUnit} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {ChoiceField} from '../forms/ChoiceField';
import type {FieldProps} from '../forms/useField';
import {AppText} from '../generic/AppText';

interface WeightUnitFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output, WeightUnit | null>,
  'label'
> {
  /** The stored unit of an event that has a weighed bag, or else null. */
  fixedUnit: WeightUnit | null;
}

export function WeightUnitField<Values extends FieldValues, Output>({
  fixedUnit,
  ...fieldProps
}: WeightUnitFieldProps<Values, Output>) {
  const {t} = useLocalization();
  return (
    <>
      <ChoiceField
        {...fieldProps}
        label={t('events.weightUnit')}
        choices={WEIGHT_UNITS.map(unit => ({
          value: unit,
          label: unit,
          disabled: fixedUnit !== null && unit !== fixedUnit,
        }))}
      />
      {fixedUnit !== null && (
        <AppText variant="detail" color="secondaryText">
          {t('events.weightUnitFixed')}
        </AppText>
      )}
    </>
  );
}
