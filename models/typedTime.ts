import {encodeFieldError} from './fieldError';
import {timestampSchema} from './fields';
import {getCalendarDate, type CalendarDate, type Timestamp} from './time';

const MAX_LEAD_MS = 5 * 60_000;
const MILLISECONDS_PER_DAY = 24 * 60 * 60_000;

/**
 * True when `typedTime` is more than five minutes after `now`. A null
 * `typedTime` means now, and one that equals `storedTime` stays valid.
 */
export function isTimeAhead(
  typedTime: Timestamp | null,
  now: Timestamp,
  storedTime?: Timestamp,
): boolean {
  return (
    typedTime !== null &&
    typedTime !== storedTime &&
    Date.parse(typedTime) - Date.parse(now) > MAX_LEAD_MS
  );
}

/** A form's timestamp, which `isTimeAhead` must not hold for. */
export function createTypedTimeSchema(
  getNow: () => Timestamp,
  storedTime?: Timestamp,
) {
  return timestampSchema.refine(
    typedTime => !isTimeAhead(typedTime, getNow(), storedTime),
    encodeFieldError({code: 'timeAhead'}),
  );
}

export function isBeforeYesterday(date: CalendarDate, now: Timestamp): boolean {
  // Both dates parse as midnight UTC, so every day has 24 hours.
  return (
    Date.parse(getCalendarDate(now)) - Date.parse(date) > MILLISECONDS_PER_DAY
  );
}
