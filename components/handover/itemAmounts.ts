import type {HandoverChecklist, HandoverRow} from '../../models/handover';
import type {Localization} from '../../translation';
import {joinDetails} from '../../translation/recordText';

type ItemAmount = Pick<
  HandoverRow,
  'bagCount' | 'weightTenths' | 'hazardPieceCount'
>;

export function sumItems({bags, hazards}: HandoverChecklist): ItemAmount {
  return {
    bagCount: bags.length,
    weightTenths: bags.reduce((sum, bag) => sum + (bag.weightTenths ?? 0), 0),
    hazardPieceCount: hazards.reduce((sum, hazard) => sum + hazard.count, 0),
  };
}

/** `2 bags · 16.5 kg` and `3 dangerous items`; each is empty if it is zero. */
export function describeAmountParts(
  {t, format}: Localization,
  {bagCount, weightTenths, hazardPieceCount}: ItemAmount,
): [bagText: string, hazardText: string] {
  return [
    joinDetails(
      bagCount > 0 && t('count.bags', {count: bagCount}),
      weightTenths > 0 && format.weight(weightTenths),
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
