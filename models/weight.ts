import * as z from 'zod';

/** Each value is also the unit's symbol in every app language. */
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const DEFAULT_WEIGHT_UNIT: WeightUnit = 'kg';

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = {kg: 1, lb: 0.45359237};

export const weightUnitSchema = z.enum(WEIGHT_UNITS);

export interface Weight {
  /**
   * Integer tenths of `unit`, so that sums are exact. The type is not `number`,
   * so that the compiler refuses arithmetic on it: read it with `getTenths`.
   */
  readonly tenths: unknown;
  readonly unit: WeightUnit;
}

export const weightSchema: z.ZodType<Weight, Weight> = z.object({
  tenths: z.int(),
  unit: weightUnitSchema,
});

export function createWeight(tenths: number, unit: WeightUnit): Weight {
  return {tenths, unit};
}

function getKilograms(weight: Weight): number {
  return (
    (getTenths(weight, weight.unit) / 10) * KILOGRAMS_PER_UNIT[weight.unit]
  );
}

/** Exact in the weight's own unit, and rounded to a tenth in the other. */
export function getTenths(weight: Weight, unit: WeightUnit): number {
  const factor = KILOGRAMS_PER_UNIT[weight.unit] / KILOGRAMS_PER_UNIT[unit];
  return Math.round((weight.tenths as number) * factor);
}

/** Sorts the lighter weight first. */
export function compareWeights(first: Weight, second: Weight): number {
  return getKilograms(first) - getKilograms(second);
}

export function isZeroWeight(weight: Weight): boolean {
  return weight.tenths === 0;
}

/** Rounds to the nearest tenth of `unit`. Convert totals only, and only once. */
export function convertWeight(weight: Weight, unit: WeightUnit): Weight {
  return createWeight(getTenths(weight, unit), unit);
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
      (sum, weight) =>
        sum + (weight?.unit === sourceUnit ? getTenths(weight, sourceUnit) : 0),
      0,
    );
    totalTenths += getTenths(createWeight(tenths, sourceUnit), unit);
  }
  return createWeight(totalTenths, unit);
}

/** Returns `part / whole`, or 0 when `whole` is zero. */
export function getWeightRatio(part: Weight, whole: Weight): number {
  return isZeroWeight(whole)
    ? 0
    : getTenths(part, whole.unit) / getTenths(whole, whole.unit);
}

/** Returns each weight's ratio to the heaviest one, for the bars of a chart. */
export function listRatiosToHeaviest(weights: Weight[]): number[] {
  const kilograms = weights.map(getKilograms);
  const maxKilograms = Math.max(...kilograms);
  return kilograms.map(value => (value === 0 ? 0 : value / maxKilograms));
}
