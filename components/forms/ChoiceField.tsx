import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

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
      {/* Above the choices, which can be taller than the screen. */}
      <View style={field.error !== null && styles.error}>
        <FieldError message={field.error} />
      </View>
      <ChoiceGroup<Value | null>
        label={label}
        choices={choices}
        layout={layout}
        inset={inset}
        value={field.value}
        onChange={field.setValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({error: {marginTop: -8, marginBottom: 8}});
