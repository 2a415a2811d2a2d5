import {createElement} from 'react';

import type {
  DateTimePicker,
  DateTimePickerProps,
} from '../../../services/types';

function TextInputPicker({
  accessibilityLabel,
  value,
  onChange,
}: DateTimePickerProps) {
  // Required on render, because the `node` project cannot load React Native.
  const {TextInput} = require('react-native');
  return createElement(TextInput, {
    accessibilityLabel,
    value,
    onChangeText: onChange,
    testID: 'date-time-picker',
  });
}

export function createFakeDateTimePicker(): DateTimePicker {
  return {presentation: 'inline', Component: TextInputPicker};
}
