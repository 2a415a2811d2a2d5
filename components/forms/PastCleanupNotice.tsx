import type {FieldValues} from 'react-hook-form';

import {useLocalization} from '../../state/contexts';
import {Notice} from '../generic/Notice';
import {
  usePastCleanupDate,
  type PastCleanupDateOptions,
} from './usePastCleanupDate';

/** Shows the date that will be recorded, and offers that of a past cleanup. */
export function PastCleanupNotice<Values extends FieldValues, Output>(
  props: PastCleanupDateOptions<Values, Output>,
) {
  const {t, formatDate, formatDateTime} = useLocalization();
  const pastDate = usePastCleanupDate(props);
  if (!pastDate) {
    return null;
  }
  const {typedTime, date, isEventDate, applyEventDate} = pastDate;
  const label = t('form.useEventDate', {date: formatDate(props.eventDate)});
  return (
    <Notice
      tone={isEventDate ? 'primary' : 'warning'}
      icon="calendar-clock-outline"
      title={
        typedTime === null
          ? t('form.recordedForToday', {date: formatDate(date)})
          : t('form.recordedFor', {date: formatDateTime(typedTime)})
      }
      action={isEventDate ? undefined : {label, onPress: applyEventDate}}
    />
  );
}
