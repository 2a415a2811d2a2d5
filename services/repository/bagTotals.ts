import type {BagStatus} from '../../models/bag';
import {sumAmounts, type BagAmount} from '../../models/bagAmount';
import {
  COLLECTED_STATUSES,
  WAITING_STATUSES,
  type ItemStatus,
} from '../../models/itemStatus';
import type {BagTotals, EventSummary} from '../../models/summary';
import type {WeightUnit} from '../../models/weight';
import {buildIsCollected} from './itemStatus';
import {selectRows, type Queryable} from './sql';
import {
  buildWeightUnitColumn,
  mapWeightColumns,
  type WithWeightColumns,
} from './weights';

export const IS_COLLECTED = buildIsCollected('bags');

/** Aggregates `bags` into a `BagAmount`, also on the right of a LEFT JOIN. */
export const BAG_AMOUNT_COLUMNS = `
  COUNT(bags.eventId) AS bagCount,
  COALESCE(SUM(bags.weightTenths), 0) AS weightTenths,
  COALESCE(SUM(bags.pieceCount), 0) AS pieceCount,
  COUNT(bags.eventId) - COUNT(bags.weightTenths) AS unweighedCount,
  COUNT(bags.eventId) - COUNT(bags.pieceCount) AS uncountedCount,
  COALESCE(SUM(bags.isWeightEstimated), 0) AS weightEstimateCount,
  COALESCE(SUM(bags.isPieceCountEstimated), 0) AS pieceEstimateCount`;

export const IS_UNMEASURED = '(weightTenths IS NULL OR pieceCount IS NULL)';

export type StatusAmount = BagAmount & {status: BagStatus};

/** `amounts` can come from several events, and differ in unit. */
export function buildBagTotals(
  amounts: StatusAmount[],
  weightUnit: WeightUnit,
): BagTotals {
  const sumStatuses = (...statuses: readonly ItemStatus[]) =>
    sumAmounts(
      amounts.filter(amount => statuses.includes(amount.status)),
      weightUnit,
    );
  return {
    collected: sumStatuses(...COLLECTED_STATUSES),
    handedOver: sumStatuses('handed_over'),
    waiting: sumStatuses(...WAITING_STATUSES),
    left: sumStatuses('left_uncollected'),
    unmeasuredCount: sumStatuses('open').bagCount,
  };
}

/** Totals the bags that match `condition`, which must select within one event. */
export async function selectBagTotals(
  database: Queryable,
  weightUnit: WeightUnit,
  condition: string,
  parameters: string[],
): Promise<BagTotals> {
  const rows = await selectRows<
    Omit<WithWeightColumns<StatusAmount>, 'weightUnit'>
  >(
    database,
    `SELECT status, ${BAG_AMOUNT_COLUMNS}
     FROM bags WHERE ${condition} GROUP BY status`,
    parameters,
  );
  return buildBagTotals(
    rows.map(row => mapWeightColumns({...row, weightUnit})),
    weightUnit,
  );
}

export async function listWasteTypeTotals(
  database: Queryable,
  eventId: string,
) {
  const rows = await selectRows<
    WithWeightColumns<EventSummary['wasteTypes'][number]>
  >(
    database,
    `SELECT wasteType, ${BAG_AMOUNT_COLUMNS}, ${buildWeightUnitColumn('bags')}
     FROM bags WHERE eventId = ? AND ${IS_COLLECTED}
     GROUP BY wasteType
     ORDER BY SUM(bags.weightTenths) DESC, bagCount DESC, wasteType`,
    [eventId],
  );
  return rows.map(mapWeightColumns);
}
