import {useContext, useEffect, useRef, type RefObject} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {Keyboard, type TextInput, type View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {describeFieldError} from '../../translation/errorText';
import {RevealFieldContext} from '../generic/ScrollBody';

/** The props that bind a field to a form value of type `Value`. */
export interface FieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}

/**
 * Binds a field to its form. When the form focuses the field, as it does for
 * the first error, the field scrolls into view and `input` gets the keyboard.
 */
export function useField<Values extends FieldValues, Output, Value>(
  {control, name}: Omit<FieldProps<Values, Output, Value>, 'label'>,
  input?: RefObject<TextInput | null>,
) {
  const localization = useLocalization();
  const {field, fieldState} = useController({control, name});
  const revealField = useContext(RevealFieldContext);
  const containerRef = useRef<View>(null);
  const registerRef = field.ref;

  // Runs after each render, because a form reset drops the registered refs.
  useEffect(() => {
    registerRef({
      focus() {
        // Android's Back hides the keyboard but leaves the input focused, and
        // `focus` ignores a focused input.
        if (!Keyboard.isVisible()) {
          input?.current?.blur();
        }
        input?.current?.focus();
        revealField(containerRef);
      },
    });
  });

  const message = fieldState.error?.message;
  return {
    value: field.value as Value,
    setValue: field.onChange as (value: Value) => void,
    error: message ? describeFieldError(localization, message) : null,
    containerRef,
    revealField: () => revealField(containerRef),
  };
}
