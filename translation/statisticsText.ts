import {isWeightKnown, type BagAmount} from '../models/bagAmount';
import {sumHazardCounts} from '../models/hazard';
import type {SectionRow} from '../models/section';
import type {
  GroupAmount,
  PeriodStatistics,
  Statistics,
} from '../models/statistics';
import type {Localization} from '.';
import {formatPeriod} from './periodText';
import {joinDetails} from './recordText';
import {
  formatAmountWeight,
  formatBagCount,
  formatPieceValue,
} from './totalsText';

export function getPlaceName(
  {t}: Localization,
  {place}: {place: string | null},
): string {
  return place ?? t('statistics.noPlace');
}

/** `7.5 kg`, or `Not weighed` when no bag of `amount` is weighed. */
export function describeWeight(
  localization: Localization,
  amount: BagAmount,
): string {
  return (
    formatAmountWeight(localization, amount) ??
    localization.t('bags.notWeighed')
  );
}

/** `5 cleanups · 148 bags (1 unweighed)` */
export function formatGroupCounts(
  localization: Localization,
  amount: GroupAmount,
): string {
  return joinDetails(
    localization.t('count.cleanups', {count: amount.eventCount}),
    formatBagCount(localization, amount),
  );
}

/** Cleanups, bags, pieces and dangerous items, each with the word that follows it. */
export function listCountFigures(
  localization: Localization,
  {visits, totals: {collected}, hazardCategories}: Statistics,
) {
  const {t, formatInteger} = localization;
  const createFigure = (
    name: 'cleanups' | 'bags' | 'hazards',
    count: number,
  ) => ({
    value: formatInteger(count),
    unit: t(`unit.${name}`, {count}),
  });
  return {
    cleanups: createFigure('cleanups', visits.length),
    bags: createFigure('bags', collected.bagCount),
    pieces: {
      value: formatPieceValue(localization, collected),
      unit: t('unit.pieces', {count: collected.pieceCount}),
    },
    hazards: createFigure('hazards', sumHazardCounts(hazardCategories)),
  };
}

/** `2025: 1,102.0 kg (2 bags unweighed)` or `2025: no cleanups` */
export function describePreviousWeight(
  localization: Localization,
  {
    period,
    visits,
    totals: {collected},
  }: NonNullable<PeriodStatistics['previous']>,
): string {
  const {t} = localization;
  const {unweighedCount} = collected;
  const weight = formatAmountWeight(localization, collected);
  const unweighed = t('count.unweighedBags', {count: unweighedCount});
  const amount =
    weight && unweighedCount > 0
      ? `${weight} (${unweighed})`
      : (weight ?? unweighed);
  return t('report.labelled', {
    label: formatPeriod(localization, period),
    value: visits.length === 0 ? t('statistics.noCleanups') : amount,
  });
}

/** Says why `section` has no weight, or returns null when it has one. */
export function describeMissingWeight(
  {t}: Localization,
  section: SectionRow,
): string | null {
  if (section.status === 'not_started') {
    return t('sectionStatus.not_started');
  }
  if (section.bagCount === 0 && section.leftBagCount > 0) {
    return t('itemStatus.left_uncollected');
  }
  return isWeightKnown(section) ? null : t('bags.notWeighed');
}

export function describeSectionWeight(
  localization: Localization,
  section: SectionRow,
): string {
  return (
    describeMissingWeight(localization, section) ??
    describeWeight(localization, section)
  );
}
