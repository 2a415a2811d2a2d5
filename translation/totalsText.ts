import type {BagAmount, BagTotals} from '../models/summary';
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
    localization.format.weight(amount.weightTenths),
    formatCounts(localization, amount),
  );
}

/** `2 bags · 7.5 kg · 40 pieces`, as lists and sections show it. */
export function formatBagTotals(
  {t, format}: Localization,
  amount: BagAmount,
): string {
  return joinDetails(
    t('count.bags', {count: amount.bagCount}),
    format.weight(amount.weightTenths),
    t('count.pieces', {count: amount.pieceCount}),
  );
}

/** `3.5 kg handed over · 4.0 kg waiting` */
export function formatHandoverSplit(
  {t, format}: Localization,
  {handedOver, waiting}: BagTotals,
): string {
  return joinDetails(
    t('report.weightHandedOver', {
      weight: format.weight(handedOver.weightTenths),
    }),
    t('report.weightWaiting', {weight: format.weight(waiting.weightTenths)}),
  );
}

/** What the collected weight excludes: left bags and unweighed bags. */
export function listExclusions(
  {t, format}: Localization,
  {left, unweighedCount}: BagTotals,
): {tone: 'warning' | 'neutral'; label: string}[] {
  const leftLabel =
    left.weightTenths > 0
      ? t('report.weightLeft', {weight: format.weight(left.weightTenths)})
      : t('report.bagsLeft', {count: left.bagCount});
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
