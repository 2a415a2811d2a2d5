import {
  isPieceCountKnown,
  isWeightKnown,
  type BagAmount,
  type BagMeasurements,
  type WeightAmount,
} from '../models/bagAmount';
import type {HazardCategoryTotal} from '../models/hazard';
import type {SectionRow} from '../models/section';
import type {BagTotals, EventSummary} from '../models/summary';
import {convertWeight} from '../models/weight';
import type {Localization} from '.';
import {joinDetails} from './recordText';

/** A statement that qualifies the collected totals. */
export interface Caveat {
  kind:
    | 'left'
    | 'leftHazards'
    | 'unweighed'
    | 'uncounted'
    | 'weightEstimates'
    | 'pieceEstimates';
  tone: 'warning' | 'neutral';
  label: string;
}

const MISSING_VALUE = '–';

/** `≈ 6.1 kg` */
export function markEstimate(text: string, isEstimated: boolean): string {
  return isEstimated ? `≈\u00a0${text}` : text;
}

/** Returns null for an unweighed bag. */
export function formatBagWeight(
  {formatWeight}: Localization,
  bag: Pick<BagMeasurements, 'weight' | 'isWeightEstimated'>,
): string | null {
  return (
    bag.weight && markEstimate(formatWeight(bag.weight), bag.isWeightEstimated)
  );
}

/** `7.5 kg`, or null when no bag of `amount` is weighed. */
export function formatAmountWeight(
  {formatWeight}: Localization,
  amount: BagAmount,
): string | null {
  return isWeightKnown(amount)
    ? markEstimate(formatWeight(amount.weight), amount.weightEstimateCount > 0)
    : null;
}

/** `7.5`, `≈ 7.5`, or a dash when no bag is weighed. */
export function formatWeightValue(
  {formatWeightParts}: Localization,
  amount: WeightAmount,
): string {
  return isWeightKnown(amount)
    ? markEstimate(
        formatWeightParts(amount.weight).value,
        amount.weightEstimateCount > 0,
      )
    : MISSING_VALUE;
}

/** `40`, `≈ 40`, or a dash when no bag is counted. */
export function formatPieceValue(
  {formatInteger}: Localization,
  amount: BagAmount,
): string {
  return isPieceCountKnown(amount)
    ? markEstimate(
        formatInteger(amount.pieceCount),
        amount.pieceEstimateCount > 0,
      )
    : MISSING_VALUE;
}

/** `7.5+`, for a sum that lacks some bags and has no caveat beside it. */
export function markIncomplete(value: string, missingCount: number): string {
  return missingCount > 0 && value !== MISSING_VALUE ? `${value}+` : value;
}

/** `formatWeightValue`, or `7.5+` when some bags are unweighed. */
export function formatMarkedWeightValue(
  localization: Localization,
  amount: WeightAmount,
): string {
  return markIncomplete(
    formatWeightValue(localization, amount),
    amount.unweighedCount,
  );
}

/** `formatPieceValue`, or `40+` when some bags are uncounted. */
export function formatMarkedPieceValue(
  localization: Localization,
  amount: BagAmount,
): string {
  return markIncomplete(
    formatPieceValue(localization, amount),
    amount.uncountedCount,
  );
}

/** `7.5 kg`, `7.5+ kg`, or null when no bag of `amount` is weighed. */
export function formatMarkedWeight(
  localization: Localization,
  amount: WeightAmount,
): string | null {
  return isWeightKnown(amount)
    ? `${formatMarkedWeightValue(localization, amount)}\u00a0${amount.weight.unit}`
    : null;
}

/** `453.6 kg` for an amount in another unit, and otherwise null. */
export function formatKilogramEquivalent(
  localization: Localization,
  amount: BagAmount,
): string | null {
  return amount.weight.unit === 'kg'
    ? null
    : formatAmountWeight(localization, {
        ...amount,
        weight: convertWeight(amount.weight, 'kg'),
      });
}

/** `4 bags`, `4 bags (1 unweighed)` or `1 bag, unweighed` */
export function formatBagCount({t}: Localization, amount: BagAmount): string {
  const {bagCount, unweighedCount} = amount;
  if (!isWeightKnown(amount)) {
    return t('count.allUnweighed', {count: bagCount});
  }
  const bags = t('count.bags', {count: bagCount});
  return unweighedCount > 0
    ? t('count.partlyUnweighed', {bags, count: unweighedCount})
    : bags;
}

/** `40 pieces`, `40 pieces (1 bag without a piece count)` or `pieces not counted` */
export function formatPieceCount({t}: Localization, amount: BagAmount): string {
  if (!isPieceCountKnown(amount)) {
    return t('count.noPieceCount');
  }
  const pieces = markEstimate(
    t('count.pieces', {count: amount.pieceCount}),
    amount.pieceEstimateCount > 0,
  );
  return amount.uncountedCount > 0
    ? `${pieces} (${t('bags.list.uncounted', {count: amount.uncountedCount})})`
    : pieces;
}

/** `2 bags · 40 pieces` */
export function formatCounts(
  localization: Localization,
  amount: BagAmount,
): string {
  return joinDetails(
    formatBagCount(localization, amount),
    formatPieceCount(localization, amount),
  );
}

/** `7.5 kg · 2 bags · 40 pieces` */
export function formatAmount(
  localization: Localization,
  amount: BagAmount,
): string {
  return joinDetails(
    formatAmountWeight(localization, amount),
    formatCounts(localization, amount),
  );
}

/** `2 bags · 7.5 kg` */
export function formatBagsAndWeight(
  localization: Localization,
  amount: BagAmount,
): string {
  return joinDetails(
    formatBagCount(localization, amount),
    formatAmountWeight(localization, amount),
  );
}

/** `2 bags · 7.5 kg · 40 pieces`, as lists and sections show it. */
export function formatBagTotals(
  localization: Localization,
  amount: BagAmount,
): string {
  return joinDetails(
    formatBagsAndWeight(localization, amount),
    formatPieceCount(localization, amount),
  );
}

/** What was collected in `section`, and how many items were left there. */
export function describeSectionBags(
  localization: Localization,
  section: SectionRow,
  formatCollected = formatAmount,
): string {
  const {t} = localization;
  const {bagCount, leftBagCount, leftHazardCount} = section;
  const text = joinDetails(
    bagCount > 0 && formatCollected(localization, section),
    leftBagCount > 0 && t('report.bagsLeft', {count: leftBagCount}),
    leftHazardCount > 0 && t('report.hazardsLeft', {count: leftHazardCount}),
  );
  return text || t('count.bags', {count: 0});
}

/** Says why nothing is collected: there are no bags, or all of them are left. */
export function describeNoCollectedBags(
  {t}: Localization,
  leftBagCount: number,
): string {
  return t(leftBagCount > 0 ? 'report.allBagsLeft' : 'report.noBags');
}

/** `3.5 kg handed over · 4.0 kg waiting` */
export function formatHandoverSplit(
  localization: Localization,
  {handedOver, waiting}: BagTotals,
): string {
  const {t} = localization;
  const formatPart = (
    amount: BagAmount,
    weightKey: 'report.weightHandedOver' | 'report.weightWaiting',
  ) => t(weightKey, {weight: formatAmountWeight(localization, amount)});
  return joinDetails(
    formatPart(handedOver, 'report.weightHandedOver'),
    isWeightKnown(waiting)
      ? formatPart(waiting, 'report.weightWaiting')
      : t('report.labelled', {
          label: t('itemStatus.waiting'),
          value: t('count.bags', {count: waiting.bagCount}),
        }),
  );
}

/** `18.0 kg left uncollected` or `Left uncollected: 1 bag, unweighed` */
export function describeLeftAmount(
  localization: Localization,
  left: BagAmount,
): string {
  const {t} = localization;
  return left.unweighedCount === 0
    ? t('report.weightLeft', {weight: formatAmountWeight(localization, left)})
    : t('report.labelled', {
        label: t('itemStatus.left_uncollected'),
        value: formatBagsAndWeight(localization, left),
      });
}

export function hasEstimates(...amounts: BagAmount[]): boolean {
  return amounts.some(
    amount => amount.weightEstimateCount + amount.pieceEstimateCount > 0,
  );
}

/** The measurements that `amount` lacks, and those that are estimated. */
export function listAmountCaveats(
  {t}: Localization,
  amount: BagAmount,
): Caveat[] {
  const counts = [
    ['unweighed', 'count.unweighedBags', amount.unweighedCount],
    ['uncounted', 'bags.list.uncounted', amount.uncountedCount],
    ['weightEstimates', 'count.weightEstimates', amount.weightEstimateCount],
    ['pieceEstimates', 'count.pieceEstimates', amount.pieceEstimateCount],
  ] as const;
  return counts
    .filter(([, , count]) => count > 0)
    .map(([kind, key, count]) => ({
      kind,
      tone: 'neutral',
      label: t(key, {count}),
    }));
}

/** `4 bags · 40 pieces`, for a total whose separate caveats are listed with it. */
export function formatCollectedCounts(
  localization: Localization,
  amount: BagAmount,
): string {
  return joinDetails(
    localization.t('count.bags', {count: amount.bagCount}),
    formatPieceCount(localization, amount),
  );
}

/** False for the caveat that `formatCollectedCounts` already includes. */
export function isSeparateCaveat({kind}: Caveat): boolean {
  return kind !== 'uncounted';
}

/** The left bags, then the caveats of the collected ones. */
export function listCaveats(
  localization: Localization,
  {collected, left}: Pick<BagTotals, 'collected' | 'left'>,
): Caveat[] {
  const caveats = listAmountCaveats(localization, collected);
  const label = describeLeftAmount(localization, left);
  return left.bagCount > 0
    ? [{kind: 'left', tone: 'warning', label}, ...caveats]
    : caveats;
}

/** Qualifies a count of dangerous items. Null when none is left uncollected. */
export function describeLeftHazards(
  {t}: Localization,
  categories: HazardCategoryTotal[],
): string | null {
  const count = categories.reduce((sum, {leftCount}) => sum + leftCount, 0);
  return count > 0 ? t('report.hazardsLeft', {count}) : null;
}

/** `listCaveats`, for key figures that also count the dangerous items. */
export function listKeyFigureCaveats(
  localization: Localization,
  {totals, hazardCategories}: Pick<EventSummary, 'totals' | 'hazardCategories'>,
): Caveat[] {
  const caveats = listCaveats(localization, totals);
  const label = describeLeftHazards(localization, hazardCategories);
  return label
    ? [{kind: 'leftHazards', tone: 'warning', label}, ...caveats]
    : caveats;
}
