import * as z from 'zod';

/** Each value is also the unit's symbol in every app language. */
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const DEFAULT_WEIGHT_UNIT: WeightUnit = 'kg';

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = {kg: 1, lb: 0.45359237};

export const weightUnitSchema = z.enum(WEIGHT_UNITS);

export const weightSchema = z.object({
  /** Integer tenths of `unit`, so that sums are exact. */
  tenths: z.int(),
  unit: weightUnitSchema,
});
export type Weight = z.output<typeof weightSchema>;

export function createWeight(tenths: number, unit: WeightUnit): Weight {
  return {tenths, unit};
}

export function isZeroWeight(weight: Weight): boolean {
  return weight.tenths === 0;
}

/** Rounds to the nearest tenth of `unit`. Convert totals only, and only once. */
export function convertWeight(weight: Weight, unit: WeightUnit): Weight {
  const factor = KILOGRAMS_PER_UNIT[weight.unit] / KILOGRAMS_PER_UNIT[unit];
  return createWeight(Math.round(weight.tenths * factor), unit);
}

/**
 * Sums each unit exactly, then converts each unit's sum to `unit` once. A null
 * element is an unweighed bag.
 */
export function sumWeights(
  weights: (Weight | null)[],
  unit: WeightUnit,
): Weight {
  let totalTenths = 0;
  for (const sourceUnit of WEIGHT_UNITS) {
    const tenths = weights.reduce(
      (sum, weight) => sum + (weight?.unit === sourceUnit ? weight.tenths : 0),
      0,
    );
    totalTenths += convertWeight(createWeight(tenths, sourceUnit), unit).tenths;
  }
  return createWeight(totalTenths, unit);
}

/** Returns `part / whole`, or 0 when `whole` is zero. */
export function getWeightRatio(part: Weight, whole: Weight): number {
  return isZeroWeight(whole)
    ? 0
    : convertWeight(part, whole.unit).tenths / whole.tenths;
}

/** Returns each weight's ratio to the heaviest one, for the bars of a chart. */
export function listRatiosToHeaviest(weights: Weight[]): number[] {
  const kilograms = weights.map(
    ({tenths, unit}) => (tenths / 10) * KILOGRAMS_PER_UNIT[unit],
  );
  const maxKilograms = Math.max(...kilograms);
  return kilograms.map(value => (value === 0 ? 0 : value / maxKilograms));
}
