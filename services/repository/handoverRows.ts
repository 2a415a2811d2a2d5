import {
  handoverSchema,
  type ChecklistBag,
  type HandoverChecklist,
  type HandoverDetail,
  type HandoverRow,
  type HandoverWithAmount,
  type Recipient,
} from '../../models/handover';
import {selectBagRows} from './bagRows';
import {BAG_AMOUNT_COLUMNS} from './bagTotals';
import {selectHazardRows} from './hazards';
import {
  listColumns,
  requireRow,
  selectIds,
  selectRows,
  type Queryable,
} from './sql';
import {
  buildWeightUnitColumn,
  mapWeightColumns,
  type WithWeightColumns,
} from './weights';

/** The column by which an item refers to a row of each table. */
const ITEM_REFERENCES = {
  handovers: 'handoverId',
  undoneHandovers: 'undoneHandoverId',
} as const;

/** Both tables have the columns of `handoverSchema`. */
export type HandoverTable = keyof typeof ITEM_REFERENCES;

export const IN_HANDOVER = 'eventId = ? AND handoverId = ?';

/** In the order of `sequenceNumber`. */
async function selectWithAmounts(
  database: Queryable,
  table: HandoverTable,
  column: 'id' | 'eventId',
  value: string,
): Promise<HandoverWithAmount[]> {
  const isItem = (itemTable: string) =>
    `${itemTable}.eventId = ${table}.eventId
     AND ${itemTable}.${ITEM_REFERENCES[table]} = ${table}.id`;
  const rows = await selectRows<WithWeightColumns<HandoverWithAmount>>(
    database,
    `SELECT ${listColumns(table, handoverSchema)}, ${BAG_AMOUNT_COLUMNS},
       ${buildWeightUnitColumn(table)},
       (SELECT COALESCE(SUM(count), 0) FROM hazards WHERE ${isItem('hazards')})
         AS hazardPieceCount
     FROM ${table} LEFT JOIN bags ON ${isItem('bags')}
     WHERE ${table}.${column} = ?
     GROUP BY sequenceNumber ORDER BY sequenceNumber`,
    [value],
  );
  return rows.map(mapWeightColumns);
}

export async function listHandovers(
  database: Queryable,
  eventId: string,
): Promise<HandoverRow[]> {
  const rows = await selectWithAmounts(
    database,
    'handovers',
    'eventId',
    eventId,
  );
  return rows.reverse().map((row, index) => ({...row, isLatest: index === 0}));
}

export async function getHandover(
  database: Queryable,
  handoverId: string,
): Promise<HandoverRow> {
  const [row] = await selectWithAmounts(
    database,
    'handovers',
    'id',
    handoverId,
  );
  const handover = requireRow(row);
  const laterIds = await selectIds(
    database,
    `SELECT id FROM handovers
     WHERE eventId = ? AND sequenceNumber > CAST(? AS INTEGER) LIMIT 1`,
    [handover.eventId, handover.sequenceNumber],
  );
  return {...handover, isLatest: laterIds.length === 0};
}

export function listUndoneHandovers(database: Queryable, eventId: string) {
  return selectWithAmounts(database, 'undoneHandovers', 'eventId', eventId);
}

export async function getUndoneHandover(
  database: Queryable,
  handoverId: string,
) {
  const [row] = await selectWithAmounts(
    database,
    'undoneHandovers',
    'id',
    handoverId,
  );
  return requireRow(row);
}

export async function getHandoverDetail(
  database: Queryable,
  handoverId: string,
  bagLimit: number,
): Promise<HandoverDetail> {
  const handover = await getHandover(database, handoverId);
  const clauses = `WHERE ${IN_HANDOVER} ORDER BY rowid`;
  const parameters = [handover.eventId, handoverId];
  return {
    handover,
    bags: await selectBagRows(database, `${clauses} LIMIT CAST(? AS INTEGER)`, [
      ...parameters,
      bagLimit,
    ]),
    hazards: await selectHazardRows(database, clauses, parameters),
  };
}

export async function getHandoverChecklist(
  database: Queryable,
  eventId: string,
): Promise<HandoverChecklist> {
  const clauses =
    'WHERE eventId = ? AND handoverId IS NULL ORDER BY rowid DESC';
  const bags = await selectRows<WithWeightColumns<ChecklistBag>>(
    database,
    `SELECT id, sectionId, label, wasteType, weightTenths, pieceCount, status,
       isWeightEstimated, isPieceCountEstimated, notes, undoneHandoverId,
       ${buildWeightUnitColumn('bags')}
     FROM bags ${clauses}`,
    [eventId],
  );
  return {
    bags: bags.map(bag => ({
      ...mapWeightColumns(bag),
      isWeightEstimated: Boolean(bag.isWeightEstimated),
      isPieceCountEstimated: Boolean(bag.isPieceCountEstimated),
    })),
    hazards: await selectHazardRows(database, clauses, [eventId]),
  };
}

export function listRecentRecipients(database: Queryable, limit: number) {
  return selectRows<Recipient>(
    database,
    `SELECT recipientName, recipientRole FROM handovers
     GROUP BY recipientName, recipientRole
     ORDER BY MAX(rowid) DESC LIMIT CAST(? AS INTEGER)`,
    [limit],
  );
}
