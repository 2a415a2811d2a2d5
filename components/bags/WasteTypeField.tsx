import type {FieldValues} from 'react-hook-form';

import {WASTE_TYPES, type WasteType} from '../../models/bag';
import {useLocalization} from '../../state/contexts';
import {ChoiceField} from '../forms/ChoiceField';
import type {FieldProps} from '../forms/useField';
import {WASTE_TYPE_ICONS} from '../records/recordIcons';

export function WasteTypeField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output, WasteType | null>, 'label'>,
) {
  const {t} = useLocalization();
  return (
    <ChoiceField
      {...props}
      label={t('bags.wasteType')}
      layout="tile"
      choices={WASTE_TYPES.map(value => ({
        value,
        label: t(`wasteType.${value}`),
        icon: WASTE_TYPE_ICONS[value],
      }))}
    />
  );
}
