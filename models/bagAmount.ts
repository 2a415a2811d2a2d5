import {
  convertWeight,
  sumWeights,
  type Weight,
  type WeightUnit,
} from './weight';

/** The sums over a set of bags, with the counts that qualify them. */
export interface BagAmount {
  bagCount: number;
  weight: Weight;
  pieceCount: number;
  /** Bags without a weight. */
  unweighedCount: number;
  /** Bags without a piece count. */
  uncountedCount: number;
  /** Bags whose weight is an estimate. */
  weightEstimateCount: number;
  /** Bags whose piece count is an estimate. */
  pieceEstimateCount: number;
}

/** The part of an amount that states its weight. */
export type WeightAmount = Pick<
  BagAmount,
  'bagCount' | 'weight' | 'unweighedCount' | 'weightEstimateCount'
>;

export interface BagMeasurements {
  weight: Weight | null;
  pieceCount: number | null;
  isWeightEstimated: boolean;
  isPieceCountEstimated: boolean;
}

/** False when `weight` is zero only because no bag of `amount` is weighed. */
export function isWeightKnown({
  bagCount,
  unweighedCount,
}: WeightAmount): boolean {
  return bagCount === 0 || unweighedCount < bagCount;
}

/** False when `pieceCount` is zero only because no bag of `amount` is counted. */
export function isPieceCountKnown({
  bagCount,
  uncountedCount,
}: BagAmount): boolean {
  return bagCount === 0 || uncountedCount < bagCount;
}

export function convertAmount<Amount extends BagAmount>(
  amount: Amount,
  unit: WeightUnit,
): Amount {
  return {...amount, weight: convertWeight(amount.weight, unit)};
}

/** `amounts` can differ in unit. Each unit's sum is converted to `unit` once. */
export function sumAmounts(amounts: BagAmount[], unit: WeightUnit): BagAmount {
  const sumField = (field: Exclude<keyof BagAmount, 'weight'>) =>
    amounts.reduce((sum, amount) => sum + amount[field], 0);
  return {
    bagCount: sumField('bagCount'),
    weight: sumWeights(
      amounts.map(amount => amount.weight),
      unit,
    ),
    pieceCount: sumField('pieceCount'),
    unweighedCount: sumField('unweighedCount'),
    uncountedCount: sumField('uncountedCount'),
    weightEstimateCount: sumField('weightEstimateCount'),
    pieceEstimateCount: sumField('pieceEstimateCount'),
  };
}

/** For bags that are already loaded. A query uses `BAG_AMOUNT_COLUMNS`. */
export function sumBags(bags: BagMeasurements[], unit: WeightUnit): BagAmount {
  const countBags = (isMatch: (bag: BagMeasurements) => boolean) =>
    bags.filter(isMatch).length;
  return {
    bagCount: bags.length,
    weight: sumWeights(
      bags.map(bag => bag.weight),
      unit,
    ),
    pieceCount: bags.reduce((sum, bag) => sum + (bag.pieceCount ?? 0), 0),
    unweighedCount: countBags(bag => bag.weight === null),
    uncountedCount: countBags(bag => bag.pieceCount === null),
    weightEstimateCount: countBags(bag => bag.isWeightEstimated),
    pieceEstimateCount: countBags(bag => bag.isPieceCountEstimated),
  };
}
