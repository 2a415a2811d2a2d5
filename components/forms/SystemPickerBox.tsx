import {useState} from 'react';

import {useLocalization, useServices} from '../../state/contexts';
import {useAppColorScheme} from '../../stylesheets/theme';
import {Button} from '../generic/Button';
import {Sheet} from '../generic/Sheet';
import {PickerBox} from './PickerBox';

interface SystemPickerBoxProps {
  mode: 'date' | 'time';
  label: string;
  displayValue: string;
  /** Returns the `CalendarDate` or `TimeOfDay` at which the picker opens. */
  getValue(): string;
  onChange(value: string): void;
}

/** Opens the system's date or time picker. */
export function SystemPickerBox({
  mode,
  label,
  displayValue,
  getValue,
  onChange,
}: SystemPickerBoxProps) {
  const {t, languageTag} = useLocalization();
  const {Component: Picker, presentation} = useServices().dateTimePicker;
  const colorScheme = useAppColorScheme();
  // Null while the picker is closed.
  const [pendingValue, setPendingValue] = useState<string | null>(null);

  function closePicker() {
    setPendingValue(null);
  }

  function commitValue(value: string) {
    closePicker();
    onChange(value);
  }

  function renderPicker(value: string) {
    const pickerProps = {
      mode,
      value,
      locale: languageTag,
      colorScheme,
      accessibilityLabel: label,
      onCancel: closePicker,
    };
    if (presentation === 'dialog') {
      return <Picker {...pickerProps} onChange={commitValue} />;
    }
    return (
      <Sheet title={label} onDismiss={closePicker}>
        <Picker {...pickerProps} onChange={setPendingValue} />
        <Button label={t('common.done')} onPress={() => commitValue(value)} />
      </Sheet>
    );
  }

  return (
    <>
      <PickerBox
        label={label}
        value={displayValue}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setPendingValue(getValue())}
      />
      {pendingValue !== null && renderPicker(pendingValue)}
    </>
  );
}
