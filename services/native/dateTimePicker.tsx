import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';

import {getCalendarDate, getTimeOfDay, toTimestamp} from '../../models/time';
import type {DateTimePicker, DateTimePickerProps} from '../types';

type PickerMode = DateTimePickerProps['mode'];

/** Completes `value` with a time or date that no daylight saving change skips. */
function toLocalDate(mode: PickerMode, value: string): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00` : `2001-01-15T${value}:00`,
  );
}

function toPickerValue(mode: PickerMode, date: Date): string {
  const timestamp = toTimestamp(date);
  return mode === 'date' ? getCalendarDate(timestamp) : getTimeOfDay(timestamp);
}

/**
 * Uses the imperative API: the library's component resets the open dialog
 * whenever a callback prop changes.
 */
function AndroidDialog({mode, value, onChange, onCancel}: DateTimePickerProps) {
  const getInitialDate = useEffectEvent(() => toLocalDate(mode, value));
  const handleChange = useEffectEvent(onChange);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => handleChange(toPickerValue(mode, date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosSpinner({
  mode,
  value,
  locale,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      mode={mode}
      display="spinner"
      value={toLocalDate(mode, value)}
      locale={locale}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(toPickerValue(mode, date))}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? {presentation: 'dialog', Component: AndroidDialog}
    : {presentation: 'inline', Component: IosSpinner};
