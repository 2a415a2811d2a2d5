import type {BagStatus} from '../../models/bag';
import type {BagAmount, BagTotals, EventSummary} from '../../models/summary';
import {createWeight, type WeightUnit} from '../../models/weight';
import {selectRows, type Queryable} from './sql';
import {
  buildWeightUnitColumn,
  mapWeightColumns,
  type WithWeightColumns,
} from './weights';

/** Bags left uncollected count toward no collected total. */
export const IS_COLLECTED = "bags.status <> 'left_uncollected'";

/** Aggregates `bags` into a `BagAmount`, also on the right of a LEFT JOIN. */
export const BAG_AMOUNT_COLUMNS = `
  COUNT(bags.eventId) AS bagCount,
  COALESCE(SUM(bags.weightTenths), 0) AS weightTenths,
  COALESCE(SUM(bags.pieceCount), 0) AS pieceCount`;

export const IS_UNMEASURED = '(weightTenths IS NULL OR pieceCount IS NULL)';

interface StatusTotals {
  status: BagStatus;
  bagCount: number;
  weightTenths: number;
  pieceCount: number;
  unweighedCount: number;
  unmeasuredCount: number;
}

function sumColumn(
  rows: StatusTotals[],
  column: Exclude<keyof StatusTotals, 'status'>,
): number {
  return rows.reduce((sum, row) => sum + row[column], 0);
}

/** Totals the bags that match `condition`, which must select within one event. */
export async function selectBagTotals(
  database: Queryable,
  weightUnit: WeightUnit,
  condition: string,
  parameters: string[],
): Promise<BagTotals> {
  const rows = await selectRows<StatusTotals>(
    database,
    `SELECT status, ${BAG_AMOUNT_COLUMNS},
       SUM(weightTenths IS NULL) AS unweighedCount,
       SUM(${IS_UNMEASURED}) AS unmeasuredCount
     FROM bags WHERE ${condition} GROUP BY status`,
    parameters,
  );

  function sumAmounts(...statuses: BagStatus[]): BagAmount {
    const matches = rows.filter(row => statuses.includes(row.status));
    return {
      bagCount: sumColumn(matches, 'bagCount'),
      weight: createWeight(sumColumn(matches, 'weightTenths'), weightUnit),
      pieceCount: sumColumn(matches, 'pieceCount'),
    };
  }

  return {
    collected: sumAmounts('open', 'filled', 'handed_over'),
    handedOver: sumAmounts('handed_over'),
    waiting: sumAmounts('open', 'filled'),
    left: sumAmounts('left_uncollected'),
    unweighedCount: sumColumn(rows, 'unweighedCount'),
    unmeasuredCount: sumColumn(rows, 'unmeasuredCount'),
  };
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
