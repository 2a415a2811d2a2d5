import {RuleError} from '../../models/ruleError';
import {
  createWeight,
  DEFAULT_WEIGHT_UNIT,
  type Weight,
  type WeightUnit,
} from '../../models/weight';
import type {Transaction} from './database';
import {selectIds, selectOptionalRow, selectRow, type Queryable} from './sql';
import {appendUnitToDraftWeights} from './weightDrafts';

/** `julianday` applies the UTC offset, which a text comparison would ignore. */
export const NEWEST_EVENT_FIRST =
  'date DESC, julianday(events.createdAt) DESC, events.rowid DESC';

/** `Model` as SQL returns it: with two columns in place of `weight`. */
export type WithWeightColumns<Model extends {weight: Weight | null}> = Omit<
  Model,
  'weight'
> & {
  weightTenths: null extends Model['weight'] ? number | null : number;
  weightUnit: WeightUnit;
};

type WithWeight<Row extends {weightTenths: number | null}> = Omit<
  Row,
  'weightTenths' | 'weightUnit'
> & {weight: null extends Row['weightTenths'] ? Weight | null : Weight};

/** The result column `weightUnit` for a `table` that has an `eventId`. */
export function buildWeightUnitColumn(table: string): string {
  return `(SELECT weightUnit FROM events WHERE id = ${table}.eventId) AS weightUnit`;
}

/** Replaces the columns `weightTenths` and `weightUnit` with `weight`. */
export function mapWeightColumns<
  Row extends {weightTenths: number | null; weightUnit: WeightUnit},
>({weightTenths, weightUnit, ...columns}: Row): WithWeight<Row> {
  const weight =
    weightTenths === null ? null : createWeight(weightTenths, weightUnit);
  return {...columns, weight} as WithWeight<Row>;
}

export async function getWeightUnit(database: Queryable, eventId: string) {
  const {weightUnit} = await selectRow<{weightUnit: WeightUnit}>(
    database,
    'SELECT weightUnit FROM events WHERE id = ?',
    [eventId],
  );
  return weightUnit;
}

/** The unit of a new event, and of figures across events. */
export async function getLatestWeightUnit(database: Queryable) {
  const event = await selectOptionalRow<{weightUnit: WeightUnit}>(
    database,
    `SELECT weightUnit FROM events ORDER BY ${NEWEST_EVENT_FIRST} LIMIT 1`,
  );
  return event?.weightUnit ?? DEFAULT_WEIGHT_UNIT;
}

export async function hasWeighedBag(database: Queryable, eventId: string) {
  const bagIds = await selectIds(
    database,
    'SELECT id FROM bags WHERE eventId = ? AND weightTenths IS NOT NULL LIMIT 1',
    [eventId],
  );
  return bagIds.length > 0;
}

/** Call before the event's row takes `unit`. Rejects while a bag is weighed. */
export async function prepareWeightUnitChange(
  transaction: Transaction,
  eventId: string,
  unit: WeightUnit,
) {
  const storedUnit = await getWeightUnit(transaction, eventId);
  if (unit === storedUnit) {
    return;
  }
  if (await hasWeighedBag(transaction, eventId)) {
    throw new RuleError({code: 'weightUnitFixed'});
  }
  await appendUnitToDraftWeights(transaction, eventId, storedUnit);
}

/** `bags` stores only the tenths, so a weight must be in its event's `unit`. */
export function assertWeightUnit(weight: Weight | null, unit: WeightUnit) {
  if (weight && weight.unit !== unit) {
    throw new RuleError({code: 'weightUnitMismatch'});
  }
}
