import {convertAmount, type BagAmount} from '../models/bagAmount';
import {getYear} from '../models/period';
import type {PeriodStatistics} from '../models/statistics';
import type {CalendarDate} from '../models/time';
import {
  getTenths,
  listRatiosToHeaviest,
  type WeightUnit,
} from '../models/weight';
import type {Localization} from '.';
import {
  formatMarkedWeight,
  formatWeightValue,
  markEstimate,
  markIncomplete,
} from './totalsText';

/** One column of a chart of weight over time, on a screen or in a document. */
export interface ChartColumn {
  /** The height, from 0 to 1. */
  ratio: number;
  /** Above the column: the rounded weight without its unit. */
  value: string | null;
  /** Below the column. */
  label: string;
  /** Below `label`: the year, where a chart of several years enters one. */
  detail: string | null;
  isHighlighted: boolean;
  /** The month, year or date in full. */
  name: string;
  /** The exact weight with its unit. */
  weight: string;
}

/** From this weight on, a column's value has no decimal. */
const MIN_ROUNDED_TENTHS = 100;

export function describeColumn({name, weight}: ChartColumn): string {
  return `${name}, ${weight}`;
}

function formatColumnValue(
  localization: Localization,
  amount: BagAmount,
): string {
  const tenths = getTenths(amount.weight, amount.weight.unit);
  return amount.bagCount > 0 && tenths < MIN_ROUNDED_TENTHS
    ? formatWeightValue(localization, amount)
    : markEstimate(
        localization.formatInteger(Math.round(tenths / 10)),
        amount.weightEstimateCount > 0,
      );
}

/** `amounts` are in one unit, oldest first. */
function listColumnFields(
  localization: Localization,
  amounts: (BagAmount & {date: CalendarDate})[],
) {
  const ratios = listRatiosToHeaviest(amounts.map(amount => amount.weight));
  const years = amounts.map(amount => getYear(amount.date));
  const hasSeveralYears = new Set(years).size > 1;
  return amounts.map((amount, index) => ({
    date: amount.date,
    ratio: ratios[index]!,
    value: markIncomplete(
      formatColumnValue(localization, amount),
      amount.unweighedCount,
    ),
    weight:
      formatMarkedWeight(localization, amount) ??
      localization.t('bags.notWeighed'),
    detail:
      hasSeveralYears && years[index] !== years[index - 1]
        ? String(years[index])
        : null,
  }));
}

/** Highlights the heaviest month or year. One without a cleanup has no value. */
export function listBucketColumns(
  localization: Localization,
  {bucketSize, buckets}: PeriodStatistics,
): ChartColumn[] {
  const columns = listColumnFields(
    localization,
    buckets.map(bucket => ({
      ...bucket,
      date: `${bucket.bucketKey}-01-01`.slice(0, 10),
    })),
  );
  const heaviestIndex = columns.findIndex(column => column.ratio === 1);
  return columns.map(({date, ...fields}, index) => {
    const year = String(getYear(date));
    return {
      ...fields,
      ...(buckets[index]?.eventCount === 0 && {
        value: null,
        weight: localization.t('statistics.noCleanups'),
      }),
      isHighlighted: index === heaviestIndex,
      ...(bucketSize === 'year'
        ? {label: year, name: year, detail: null}
        : {
            label: localization.formatMonth(date),
            name: localization.formatMonthAndYear(date),
          }),
    };
  });
}

/** Takes `visits` newest first, charts them oldest first, and highlights the last. */
export function listVisitColumns(
  localization: Localization,
  visits: (BagAmount & {date: CalendarDate})[],
  unit: WeightUnit,
): ChartColumn[] {
  const amounts = visits.map(visit => convertAmount(visit, unit)).reverse();
  return listColumnFields(localization, amounts).map(
    ({date, ...fields}, index) => ({
      ...fields,
      label: localization.formatDayAndMonth(date),
      name: localization.formatDate(date),
      isHighlighted: index === amounts.length - 1,
    }),
  );
}
