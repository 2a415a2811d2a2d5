import * as z from 'zod';

import {
  bagInputSchema,
  createBagFormSchema,
  MAX_BAG_WEIGHTS,
  MAX_PIECE_COUNT,
} from './bag';
import {encodeFieldError} from './fieldError';
import {createCountSchema} from './fields';
import {countTextSchema, createWeightTextSchema} from './typedNumbers';
import {
  createWeight,
  getTenths,
  getWeightRatio,
  weightSchema,
  type Weight,
  type WeightUnit,
} from './weight';

const MAX_BAG_COUNT = 200;

const bagCountSchema = createCountSchema(2, MAX_BAG_COUNT);
const totalPieceCountSchema = createCountSchema(
  0,
  MAX_BAG_COUNT * MAX_PIECE_COUNT,
).nullable();

/** Totals that `bagCount` bags share. A null total leaves every bag without it. */
interface SharedTotals {
  bagCount: number;
  weight: Weight | null;
  pieceCount: number | null;
}

/** The first bags each take one unit of the remainder, so the sum is exact. */
function getShare(total: number, bagCount: number, bagIndex: number): number {
  return Math.floor(total / bagCount) + (bagIndex < total % bagCount ? 1 : 0);
}

export function getWeightShare(
  total: Weight,
  bagCount: number,
  bagIndex: number,
): Weight {
  const {unit} = total;
  const tenths = getTenths(total, unit);
  return createWeight(getShare(tenths, bagCount, bagIndex), unit);
}

export function getBagShare(
  {bagCount, weight, pieceCount}: SharedTotals,
  bagIndex: number,
) {
  return {
    weight: weight && getWeightShare(weight, bagCount, bagIndex),
    pieceCount:
      pieceCount === null ? null : getShare(pieceCount, bagCount, bagIndex),
  };
}

/** The fewest bags that can share `weight` within the limit of one bag. */
export function countBagsNeeded(weight: Weight): number {
  return Math.ceil(getWeightRatio(weight, MAX_BAG_WEIGHTS[weight.unit]));
}

function createTotalWeightTextSchema(unit: WeightUnit) {
  const maxWeight = MAX_BAG_WEIGHTS[unit];
  return createWeightTextSchema(
    createWeight(MAX_BAG_COUNT * getTenths(maxWeight, unit), unit),
    {code: 'shareRange', maxWeight},
  );
}

function addShareIssues(
  {bagCount, weight, pieceCount}: SharedTotals,
  context: z.RefinementCtx,
) {
  if (
    weight &&
    (getTenths(weight, weight.unit) < bagCount ||
      countBagsNeeded(weight) > bagCount)
  ) {
    const maxWeight = MAX_BAG_WEIGHTS[weight.unit];
    const message = encodeFieldError({code: 'shareRange', maxWeight});
    context.addIssue({code: 'custom', path: ['weight'], message});
  }
  const max = bagCount * MAX_PIECE_COUNT;
  if (pieceCount !== null && pieceCount > max) {
    const message = encodeFieldError({code: 'countRange', min: 0, max});
    context.addIssue({code: 'custom', path: ['pieceCount'], message});
  }
}

/** `id` becomes the ID of the first bag. */
const batchFieldsSchema = bagInputSchema.pick({
  id: true,
  eventId: true,
  sectionId: true,
  wasteType: true,
  notes: true,
});

export const bagBatchInputSchema = batchFieldsSchema
  .extend({
    bagCount: bagCountSchema,
    weight: weightSchema.nullable(),
    pieceCount: totalPieceCountSchema,
  })
  .superRefine(addShareIssues);
export type BagBatchInput = z.output<typeof bagBatchInputSchema>;

function createTotalsTextShape(weightUnit: WeightUnit) {
  return {
    bagCount: countTextSchema
      .transform(count => count ?? 0)
      .pipe(bagCountSchema),
    weight: createTotalWeightTextSchema(weightUnit),
    pieceCount: countTextSchema.pipe(totalPieceCountSchema),
  };
}

/** A total that failed to parse has no value to compare. */
const WHEN_FIELDS_ARE_VALID = {
  when: ({issues}: z.core.ParsePayload) => issues.length === 0,
};

/** Takes the numbers as typed text and outputs `SharedTotals`. */
export function createTotalsFormSchema(weightUnit: WeightUnit) {
  return z
    .object(createTotalsTextShape(weightUnit))
    .superRefine(addShareIssues, WHEN_FIELDS_ARE_VALID);
}

/** Takes the numbers as typed text and outputs a `BagBatchInput`. */
export function createBagBatchFormSchema(weightUnit: WeightUnit) {
  return batchFieldsSchema
    .extend(createTotalsTextShape(weightUnit))
    .superRefine(addShareIssues, WHEN_FIELDS_ARE_VALID);
}
export type BagBatchFormValues = z.input<
  ReturnType<typeof createBagBatchFormSchema>
>;

const splittableWeightSchema = weightSchema.refine(
  weight => bagCountSchema.safeParse(countBagsNeeded(weight)).success,
);

/** A new or stored bag whose weight is over the limit of one bag. */
export const bagSplitInputSchema = bagInputSchema.extend({
  weight: splittableWeightSchema,
});

/** Takes the values of the bag form with a weight that must be split. */
export function createBagSplitFormSchema(weightUnit: WeightUnit) {
  return createBagFormSchema(weightUnit).extend({
    weight: createTotalWeightTextSchema(weightUnit).pipe(
      splittableWeightSchema,
    ),
  });
}
