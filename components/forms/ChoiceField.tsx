import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';

import {GroupHeading} from '../generic/GroupHeading';
import {ChoiceGroup, type ChoiceGroupProps} from './ChoiceGroup';
import {FieldError} from './FieldError';
import {useField, type FieldProps} from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Output, Value>
  extends
    FieldProps<Values, Output, NoInfer<Value> | null>,
    Pick<ChoiceGroupProps<Value>, 'choices' | 'layout' | 'inset'> {}

export function ChoiceField<Values extends FieldValues, Output, Value>(
  props: ChoiceFieldProps<Values, Output, Value>,
) {
  const {label, choices, layout, inset} = props;
  const field = useField<Values, Output, Value | null>(props);
  return (
    <View ref={field.containerRef} collapsable={false}>
      <GroupHeading title={label} />
      <ChoiceGroup<Value | null>
        label={label}
        choices={choices}
        layout={layout}
        inset={inset}
        value={field.value}
        onChange={field.setValue}
      />
      <FieldError message={field.error} />
    </View>
  );
}
