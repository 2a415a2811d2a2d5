import {
  getCalendarDate,
  type CalendarDate,
  type Timestamp,
} from '../../models/time';
import type {Localization} from '../../translation';

/** The time alone on `impliedDate`, and with its date on any other day. */
export function formatHandoverTime(
  {formatTime, formatDateTime}: Localization,
  handedAt: Timestamp,
  impliedDate: CalendarDate,
): string {
  return getCalendarDate(handedAt) === impliedDate
    ? formatTime(handedAt)
    : formatDateTime(handedAt);
}
