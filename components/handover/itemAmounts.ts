import type {HandoverChecklist, HandoverRow} from '../../models/handover';
import {isZeroWeight, sumWeights, type WeightUnit} from '../../models/weight';
import type {Localization} from '../../translation';
import {joinDetails} from '../../translation/recordText';

type ItemAmount = Pick<HandoverRow, 'bagCount' | 'weight' | 'hazardPieceCount'>;

export function sumItems(
  {bags, hazards}: HandoverChecklist,
  weightUnit: WeightUnit,
): ItemAmount {
  return {
    bagCount: bags.length,
    weight: sumWeights(
      bags.map(bag => bag.weight),
      weightUnit,
    ),
    hazardPieceCount: hazards.reduce((sum, hazard) => sum + hazard.count, 0),
  };
}

/** `2 bags · 16.5 kg` and `3 dangerous items`; each is empty if it is zero. */
export function describeAmountParts(
  {t, formatWeight}: Localization,
  {bagCount, weight, hazardPieceCount}: ItemAmount,
): [bagText: string, hazardText: string] {
  return [
    joinDetails(
      bagCount > 0 && t('count.bags', {count: bagCount}),
      !isZeroWeight(weight) && formatWeight(weight),
    ),
    hazardPieceCount > 0 ? t('count.hazards', {count: hazardPieceCount}) : '',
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
