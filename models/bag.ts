import * as z from 'zod';

import type {BagAmount} from './bagAmount';
import {MAX_LABEL_LENGTH} from './bagLabel';
import {
  createCountSchema,
  createRequiredTextSchema,
  idSchema,
  notesSchema,
  sectionIdSchema,
} from './fields';
import {itemStateShape, type ItemRowNames} from './item';
import {countTextSchema, createWeightTextSchema} from './typedNumbers';
import {
  compareWeights,
  createWeight,
  getTenths,
  weightSchema,
  type Weight,
  type WeightUnit,
} from './weight';

export const WASTE_TYPES = [
  'plastic',
  'metal',
  'paper',
  'glass_nonhazard',
  'textile',
  'rubber',
  'wood',
  'fishing_gear',
  'mixed',
  'other',
] as const;
export type WasteType = (typeof WASTE_TYPES)[number];

export const BAG_CONDITIONS = ['intact', 'torn', 'wet', 'overfilled'] as const;

export const BAG_STATUSES = [
  'open',
  'filled',
  'handed_over',
  'left_uncollected',
] as const;
export type BagStatus = (typeof BAG_STATUSES)[number];

export const MAX_BAG_WEIGHTS: Record<WeightUnit, Weight> = {
  kg: createWeight(500, 'kg'),
  lb: createWeight(1102, 'lb'),
};
export const MAX_PIECE_COUNT = 10_000;

const bagWeightSchema = weightSchema.refine(
  weight =>
    getTenths(weight, weight.unit) >= 1 &&
    compareWeights(weight, MAX_BAG_WEIGHTS[weight.unit]) <= 0,
);
const pieceCountSchema = createCountSchema(0, MAX_PIECE_COUNT).nullable();

export const bagInputSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  sectionId: sectionIdSchema,
  label: createRequiredTextSchema(MAX_LABEL_LENGTH),
  wasteType: z.enum(WASTE_TYPES),
  /** In the unit of the event. */
  weight: bagWeightSchema.nullable(),
  pieceCount: pieceCountSchema,
  condition: z.enum(BAG_CONDITIONS),
  notes: notesSchema,
  /** False confirms an estimated weight. No input makes a weight an estimate. */
  isWeightEstimated: z.boolean().optional(),
  /** False confirms an estimated piece count. */
  isPieceCountEstimated: z.boolean().optional(),
});
export type BagInput = z.output<typeof bagInputSchema>;

/** Takes the measurements as typed text and outputs a `BagInput`. */
export function createBagFormSchema(weightUnit: WeightUnit) {
  return bagInputSchema.extend({
    weight: createWeightTextSchema(MAX_BAG_WEIGHTS[weightUnit]),
    pieceCount: countTextSchema.pipe(pieceCountSchema),
  });
}
export type BagFormValues = z.input<ReturnType<typeof createBagFormSchema>>;

export const bagSchema = bagInputSchema.extend({
  /** True for a share of a total, until the weight is changed or confirmed. */
  isWeightEstimated: z.boolean(),
  /** True for a share of a total, until the piece count is changed or confirmed. */
  isPieceCountEstimated: z.boolean(),
  status: z.enum(BAG_STATUSES),
  ...itemStateShape,
});
export type Bag = z.output<typeof bagSchema>;

export type BagRow = Bag & ItemRowNames;

export function hasMeasurements(
  bag: Pick<Bag, 'weight' | 'pieceCount'>,
): boolean {
  return bag.weight !== null && bag.pieceCount !== null;
}

/** The status of a bag that is neither handed over nor left. */
export function getWaitingStatus(bag: Pick<Bag, 'weight' | 'pieceCount'>) {
  return hasMeasurements(bag) ? 'filled' : 'open';
}

export interface BagFilter {
  search: string;
  sectionId: string | null;
  wasteType: WasteType | null;
  /** `waiting` matches `open` and `filled`. */
  status: BagStatus | 'waiting' | null;
}

export const EMPTY_BAG_FILTER: BagFilter = {
  search: '',
  sectionId: null,
  wasteType: null,
  status: null,
};

/** The amount covers all matches, excluding bags left uncollected. */
export interface BagList extends BagAmount {
  rows: BagRow[];
  /** Number of matches, including left bags and those beyond the limit. */
  matchCount: number;
  /** Number of matches that are left uncollected. */
  leftCount: number;
}

export interface NewBagDefaults {
  label: string;
  /** The section of the newest bag, or else the only section, or else null. */
  sectionId: string | null;
  /** The type of the newest bag, or `mixed` for the first bag. */
  wasteType: WasteType;
}
