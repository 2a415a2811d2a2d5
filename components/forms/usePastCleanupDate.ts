import {useController, type FieldValues} from 'react-hook-form';

import {
  getCalendarDate,
  replaceCalendarDate,
  type CalendarDate,
  type Timestamp,
} from '../../models/time';
import {isBeforeYesterday} from '../../models/typedTime';
import {useServices} from '../../state/contexts';
import type {FieldProps} from './useField';

export interface PastCleanupDateOptions<
  Values extends FieldValues,
  Output,
> extends Omit<FieldProps<Values, Output, Timestamp | null>, 'label'> {
  eventDate: CalendarDate;
}

/**
 * The date that the field `name` will record, and the action that makes it
 * `eventDate`. Returns null unless `eventDate` is before yesterday.
 */
export function usePastCleanupDate<Values extends FieldValues, Output>({
  control,
  name,
  eventDate,
}: PastCleanupDateOptions<Values, Output>) {
  const now = useServices().clock.getTimestamp();
  const {field} = useController({control, name});
  if (!isBeforeYesterday(eventDate, now)) {
    return null;
  }
  const typedTime: Timestamp | null = field.value;
  const timestamp = typedTime ?? now;
  const date = getCalendarDate(timestamp);
  return {
    typedTime,
    date,
    isEventDate: date === eventDate,
    applyEventDate: () =>
      field.onChange(replaceCalendarDate(timestamp, eventDate)),
  };
}
