import {
  getCalendarDate,
  getTimeOfDay,
  type CalendarDate,
  type Timestamp,
} from '../models/time';
import {getTenths, type Weight} from '../models/weight';
import type {AppLocale} from './locale';

export type Formatters = ReturnType<typeof createFormatters>;

/**
 * Dates and times are read as UTC and formatted in UTC, so that they show as
 * recorded in every time zone.
 */
export function createFormatters({
  languageTag,
  regionTag,
  uses24HourClock,
}: AppLocale) {
  const integerFormat = new Intl.NumberFormat(regionTag ?? languageTag);
  const weightFormat = new Intl.NumberFormat(regionTag ?? languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function createDateFormatter(
    options: Intl.DateTimeFormatOptions,
    tag = languageTag,
  ) {
    const dateFormat = new Intl.DateTimeFormat(tag, {
      ...options,
      timeZone: 'UTC',
    });
    return (date: CalendarDate) =>
      dateFormat.format(new Date(`${date}T00:00:00Z`));
  }

  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });

  // A date of `regionTag` is numeric, since its month names are not English.
  const formatRegionDate =
    regionTag === undefined
      ? undefined
      : createDateFormatter(
          {day: '2-digit', month: '2-digit', year: 'numeric'},
          regionTag,
        );
  const formatDate =
    formatRegionDate ??
    createDateFormatter({day: 'numeric', month: 'short', year: 'numeric'});

  function formatTime(timestamp: Timestamp): string {
    return timeFormat.format(
      new Date(`2000-01-01T${getTimeOfDay(timestamp)}:00Z`),
    );
  }

  function formatWeightParts(weight: Weight) {
    const {unit} = weight;
    return {value: weightFormat.format(getTenths(weight, unit) / 10), unit};
  }

  function formatWeight(weight: Weight): string {
    const {value, unit} = formatWeightParts(weight);
    return `${value}\u00a0${unit}`;
  }

  return {
    /** `1,936` */
    formatInteger: (value: number) => integerFormat.format(value),
    /** `187.4 kg`, with a no-break space. */
    formatWeight,
    /** `187.4` and `kg`, for a layout that shows them apart. */
    formatWeightParts,
    /** `17 Apr 2027` */
    formatDate,
    /** `Saturday, 17 April 2027` */
    formatLongDate:
      formatRegionDate ??
      createDateFormatter({
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      }),
    /** `Apr` */
    formatMonth: createDateFormatter({month: 'short'}),
    /** `April` */
    formatLongMonth: createDateFormatter({month: 'long'}),
    /** `April 2027` */
    formatMonthAndYear: createDateFormatter({month: 'long', year: 'numeric'}),
    /** `17 Apr` */
    formatDayAndMonth: createDateFormatter({day: 'numeric', month: 'short'}),
    /** `14:05` */
    formatTime,
    /** `17 Apr 2027, 14:05` */
    formatDateTime: (timestamp: Timestamp) =>
      `${formatDate(getCalendarDate(timestamp))}, ${formatTime(timestamp)}`,
  };
}
