import type {CalendarDate} from './time';

/** Includes both dates. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export type BoundedPeriod =
  {type: 'year'; year: number} | ({type: 'range'} & DateRange);

export type Period = {type: 'all'} | BoundedPeriod;

/** `YYYY-MM` for a month and `YYYY` for a year: a prefix of its dates. */
export type BucketKey = string;

/** The columns of a chart over time. */
export interface Timeline {
  bucketSize: 'month' | 'year';
  /** Consecutive, oldest first. */
  bucketKeys: BucketKey[];
}

export const BUCKET_KEY_LENGTHS = {month: 7, year: 4};

const MAX_MONTH_BUCKET_COUNT = 18;
/** A `CalendarDate` cannot have a negative year. */
const MIN_TIME = Date.parse('0000-01-01');
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

function toYearKey(year: number): BucketKey {
  return String(year).padStart(4, '0');
}

/** Counts the months since January of year 0. */
function toMonthIndex(date: CalendarDate): number {
  return getYear(date) * 12 + Number(date.slice(5, 7)) - 1;
}

function toMonthKey(monthIndex: number): BucketKey {
  const month = String((monthIndex % 12) + 1).padStart(2, '0');
  return `${toYearKey(Math.floor(monthIndex / 12))}-${month}`;
}

function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const time = Date.parse(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(Math.max(time, MIN_TIME)).toISOString().slice(0, 10);
}

function isFirstOfMonth(date: CalendarDate): boolean {
  return date.endsWith('-01');
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

export function getDateRange(period: BoundedPeriod): DateRange {
  if (period.type === 'range') {
    return period;
  }
  const year = toYearKey(period.year);
  return {from: `${year}-01-01`, to: `${year}-12-31`};
}

/**
 * Returns the period of the same length that ends on the day before `period`.
 * The length of a range of whole months is counted in months, any other in days.
 */
export function getPreviousPeriod(period: BoundedPeriod): BoundedPeriod {
  if (period.type === 'year') {
    return {type: 'year', year: period.year - 1};
  }
  const {from, to} = period;
  const end = addDays(to, 1);
  const previousFrom =
    isFirstOfMonth(from) && isFirstOfMonth(end)
      ? `${toMonthKey(Math.max(0, 2 * toMonthIndex(from) - toMonthIndex(end)))}-01`
      : addDays(
          from,
          (Date.parse(from) - Date.parse(end)) / MILLISECONDS_PER_DAY,
        );
  return {type: 'range', from: previousFrom, to: addDays(from, -1)};
}

function createMonthTimeline(firstMonth: number, lastMonth: number): Timeline {
  return {
    bucketSize: 'month',
    bucketKeys: listIntegers(firstMonth, lastMonth).map(toMonthKey),
  };
}

/**
 * Divides `period` into months or, if it is long and has events in several
 * years, into years. `eventRange` spans those events, and bounds a long period.
 */
export function createTimeline(
  period: Period,
  eventRange: DateRange,
): Timeline {
  const firstYear = getYear(eventRange.from);
  const lastYear = getYear(eventRange.to);
  if (period.type === 'all' && firstYear === lastYear) {
    return createTimeline({type: 'year', year: firstYear}, eventRange);
  }
  const {from, to} = period.type === 'all' ? eventRange : getDateRange(period);
  const [firstMonth, lastMonth] = [toMonthIndex(from), toMonthIndex(to)];
  if (lastMonth - firstMonth < MAX_MONTH_BUCKET_COUNT) {
    return createMonthTimeline(firstMonth, lastMonth);
  }
  if (firstYear === lastYear) {
    return createMonthTimeline(
      Math.max(firstMonth, firstYear * 12),
      Math.min(lastMonth, firstYear * 12 + 11),
    );
  }
  return {
    bucketSize: 'year',
    bucketKeys: listIntegers(firstYear, lastYear).map(toYearKey),
  };
}
