import {useController, type FieldValues} from 'react-hook-form';

import {
  getCalendarDate,
  replaceCalendarDate,
  type CalendarDate,
  type Timestamp,
} from '../../models/time';
import {isBeforeYesterday} from '../../models/typedTime';
import {useLocalization, useServices} from '../../state/contexts';
import {Notice} from '../generic/Notice';
import type {FieldProps} from './useField';

interface PastCleanupNoticeProps<
  Values extends FieldValues,
  Output,
> extends Omit<FieldProps<Values, Output, Timestamp | null>, 'label'> {
  eventDate: CalendarDate;
}

/**
 * Shows the date that the field `name` will record, and offers `eventDate`.
 * Renders nothing unless `eventDate` is before yesterday.
 */
export function PastCleanupNotice<Values extends FieldValues, Output>({
  control,
  name,
  eventDate,
}: PastCleanupNoticeProps<Values, Output>) {
  const {t, formatDate, formatDateTime} = useLocalization();
  const now = useServices().clock.getTimestamp();
  const {field} = useController({control, name});
  if (!isBeforeYesterday(eventDate, now)) {
    return null;
  }

  const typedTime: Timestamp | null = field.value;
  const timestamp = typedTime ?? now;
  const date = getCalendarDate(timestamp);
  const eventDateAction = {
    label: t('form.useEventDate', {date: formatDate(eventDate)}),
    onPress: () => field.onChange(replaceCalendarDate(timestamp, eventDate)),
  };
  return (
    <Notice
      tone={date === eventDate ? 'primary' : 'warning'}
      icon="calendar-clock-outline"
      title={
        typedTime === null
          ? t('form.recordedForToday', {date: formatDate(date)})
          : t('form.recordedFor', {date: formatDateTime(typedTime)})
      }
      action={date === eventDate ? undefined : eventDateAction}
    />
  );
}
