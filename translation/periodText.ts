import type {Period} from '../models/period';
import type {Localization} from '.';

/** `All time`, `2026` or `1 Apr 2025 – 31 Mar 2026` */
export function formatPeriod(
  {t, formatDate}: Localization,
  period: Period,
): string {
  switch (period.type) {
    case 'all':
      return t('statistics.allTime');
    case 'year':
      return String(period.year);
    case 'range':
      return `${formatDate(period.from)} – ${formatDate(period.to)}`;
  }
}

/** `Collected in 2026` */
export function describeCollectedPeriod(
  {t, formatDate}: Localization,
  period: Period,
): string {
  switch (period.type) {
    case 'all':
      return t('statistics.collectedInAll');
    case 'year':
      return t('statistics.collectedInYear', {year: period.year});
    case 'range':
      return t('statistics.collectedInRange', {
        from: formatDate(period.from),
        to: formatDate(period.to),
      });
  }
}

/** `['January Jan', 'February Feb', …]`, as `parseEventSearch` takes them. */
export function listMonthNames({
  formatLongMonth,
  formatMonth,
}: Localization): string[] {
  return Array.from({length: 12}, (_, index) => {
    const date = `2000-${String(index + 1).padStart(2, '0')}-01`;
    return `${formatLongMonth(date)} ${formatMonth(date)}`;
  });
}
