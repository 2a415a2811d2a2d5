import {sumBags, type BagAmount} from '../../models/bagAmount';
import type {HandoverChecklist, HandoverRow} from '../../models/handover';
import {sumHazardCounts} from '../../models/hazard';
import type {WeightUnit} from '../../models/weight';
import type {Localization} from '../../translation';
import {formatBagsAndWeight} from '../../translation/totalsText';

type ItemAmount = BagAmount & Pick<HandoverRow, 'hazardPieceCount'>;

export function sumItems(
  {bags, hazards}: HandoverChecklist,
  weightUnit: WeightUnit,
): ItemAmount {
  return {
    ...sumBags(bags, weightUnit),
    hazardPieceCount: sumHazardCounts(hazards),
  };
}

/** `2 bags · 16.5 kg` and `3 dangerous items`; each is empty if it is zero. */
export function describeAmountParts(
  localization: Localization,
  amount: ItemAmount,
): [bagText: string, hazardText: string] {
  const {bagCount, hazardPieceCount: count} = amount;
  return [
    bagCount > 0 ? formatBagsAndWeight(localization, amount) : '',
    count > 0 ? localization.t('count.hazards', {count}) : '',
  ];
}

export function describeAmount(
  localization: Localization,
  amount: ItemAmount,
  separator = '\n',
): string {
  return describeAmountParts(localization, amount)
    .filter(Boolean)
    .join(separator);
}
