import type {DateTimePickerProps} from '../../services/types';

export function DateTimeInput({
  mode,
  value,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  return (
    <input
      className="date-time-input"
      style={{colorScheme}}
      type={mode}
      max={mode === 'date' ? '9999-12-31' : undefined}
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={({target}) => {
        // The value is empty while the input is incomplete.
        if (target.value !== '') {
          onChange(target.value);
        }
      }}
    />
  );
}
