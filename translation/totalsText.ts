import type {BagAmount, BagTotals} from '../models/summary';
import {isZeroWeight} from '../models/weight';
import type {Localization} from '.';
import {joinDetails} from './recordText';

/** `2 bags · 40 pieces` */
export function formatCounts({t}: Localization, amount: BagAmount): string {
  return joinDetails(
    t('count.bags', {count: amount.bagCount}),
    t('count.pieces', {count: amount.pieceCount}),
  );
}

/** `7.5 kg · 2 bags · 40 pieces` */
export function formatAmount(
  localization: Localization,
  amount: BagAmount,
): string {
  return joinDetails(
    localization.formatWeight(amount.weight),
    formatCounts(localization, amount),
  );
}

/** `2 bags · 7.5 kg · 40 pieces`, as lists and sections show it. */
export function formatBagTotals(
  {t, formatWeight}: Localization,
  amount: BagAmount,
): string {
  return joinDetails(
    t('count.bags', {count: amount.bagCount}),
    formatWeight(amount.weight),
    t('count.pieces', {count: amount.pieceCount}),
  );
}

/** `3.5 kg handed over · 4.0 kg waiting` */
export function formatHandoverSplit(
  {t, formatWeight}: Localization,
  {handedOver, waiting}: BagTotals,
): string {
  return joinDetails(
    t('report.weightHandedOver', {
      weight: formatWeight(handedOver.weight),
    }),
    t('report.weightWaiting', {weight: formatWeight(waiting.weight)}),
  );
}

/** What the collected weight excludes: left bags and unweighed bags. */
export function listExclusions(
  {t, formatWeight}: Localization,
  {left, unweighedCount}: BagTotals,
): {tone: 'warning' | 'neutral'; label: string}[] {
  const leftLabel = isZeroWeight(left.weight)
    ? t('report.bagsLeft', {count: left.bagCount})
    : t('report.weightLeft', {weight: formatWeight(left.weight)});
  const unweighedLabel = t('count.unweighedBags', {count: unweighedCount});
  return [
    ...(left.bagCount > 0
      ? [{tone: 'warning', label: leftLabel} as const]
      : []),
    ...(unweighedCount > 0
      ? [{tone: 'neutral', label: unweighedLabel} as const]
      : []),
  ];
}
