import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';

import {
  getCalendarDate,
  getTimeOfDay,
  replaceCalendarDate,
  replaceTimeOfDay,
  type CalendarDate,
  type Timestamp,
} from '../../models/time';
import {useLocalization, useServices} from '../../state/contexts';
import {FieldError} from './FieldError';
import {FieldRow} from './FieldRow';
import {SystemPickerBox} from './SystemPickerBox';
import {useField, type FieldProps} from './useField';

export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, CalendarDate>,
) {
  const {formatLongDate} = useLocalization();
  const field = useField<Values, Output, CalendarDate>(props);
  return (
    <SystemPickerBox
      mode="date"
      label={props.label}
      displayValue={formatLongDate(field.value)}
      getValue={() => field.value}
      onChange={field.setValue}
    />
  );
}

/** Date and time side by side. A null value shows as now. */
export function TimestampField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output, Timestamp | null>, 'label'>,
) {
  const {t, formatDate, formatTime} = useLocalization();
  const {clock} = useServices();
  const {value, setValue, error, containerRef} = useField<
    Values,
    Output,
    Timestamp | null
  >(props);

  function getTimestamp(): Timestamp {
    return value ?? clock.getTimestamp();
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <FieldRow weights={[4, 3]}>
        <SystemPickerBox
          mode="date"
          label={t('common.date')}
          displayValue={
            value ? formatDate(getCalendarDate(value)) : t('common.today')
          }
          getValue={() => getCalendarDate(getTimestamp())}
          onChange={date => setValue(replaceCalendarDate(getTimestamp(), date))}
        />
        <SystemPickerBox
          mode="time"
          label={t('common.time')}
          displayValue={value ? formatTime(value) : t('common.now')}
          getValue={() => getTimeOfDay(getTimestamp())}
          onChange={time => setValue(replaceTimeOfDay(getTimestamp(), time))}
        />
      </FieldRow>
      <FieldError message={error} />
    </View>
  );
}
