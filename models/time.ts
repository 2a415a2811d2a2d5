/** `YYYY-MM-DD`, never converted through a time zone. */
export type CalendarDate = string;

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;

/** `YYYY-MM-DDTHH:mm:ss.SSS±HH:mm`, with the UTC offset at recording time. */
export type Timestamp = string;

const MILLISECONDS_PER_MINUTE = 60_000;
const UTC_OFFSET_LENGTH = '+00:00'.length;

function formatUtcOffset(offsetMinutes: number): string {
  const absoluteMinutes = Math.abs(offsetMinutes);
  const hours = String(Math.floor(absoluteMinutes / 60)).padStart(2, '0');
  const minutes = String(absoluteMinutes % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Converts `instant` to a timestamp in the device's time zone. */
export function toTimestamp(instant: Date): Timestamp {
  const offsetMinutes = -instant.getTimezoneOffset();
  const localTime = new Date(
    instant.getTime() + offsetMinutes * MILLISECONDS_PER_MINUTE,
  );
  return localTime.toISOString().replace('Z', formatUtcOffset(offsetMinutes));
}

/** Reads `date` and `time`, with optional seconds, in the device's time zone. */
export function toDeviceTimestamp(
  date: CalendarDate,
  time: TimeOfDay,
): Timestamp {
  const [year = 0, month = 1, day] = date.split('-').map(Number);
  const [hours, minutes, seconds = 0] = time.split(':').map(Number);
  return toTimestamp(new Date(year, month - 1, day, hours, minutes, seconds));
}

export function getCalendarDate(timestamp: Timestamp): CalendarDate {
  return timestamp.slice(0, 10);
}

export function getEpochMinute(timestamp: Timestamp): number {
  return Math.floor(Date.parse(timestamp) / MILLISECONDS_PER_MINUTE);
}

export function getTimeOfDay(timestamp: Timestamp): TimeOfDay {
  return timestamp.slice(11, 16);
}

/** Replaces the date of `timestamp` and keeps its time and UTC offset. */
export function replaceCalendarDate(
  timestamp: Timestamp,
  date: CalendarDate,
): Timestamp {
  return date + timestamp.slice(10);
}

/** Replaces the time of `timestamp` and keeps its date and UTC offset. */
export function replaceTimeOfDay(
  timestamp: Timestamp,
  time: TimeOfDay,
): Timestamp {
  const utcOffset = timestamp.slice(-UTC_OFFSET_LENGTH);
  return `${getCalendarDate(timestamp)}T${time}:00.000${utcOffset}`;
}
