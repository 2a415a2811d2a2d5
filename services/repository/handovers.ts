import {
  handoverCorrectionSchema,
  handoverInputSchema,
  handoverSchema,
  type ChecklistBag,
  type HandoverChecklist,
  type HandoverCorrection,
  type HandoverDetail,
  type HandoverInput,
  type HandoverRow,
  type Recipient,
} from '../../models/handover';
import {RuleError} from '../../models/ruleError';
import {selectBagRows} from './bagRows';
import {BAG_AMOUNT_COLUMNS, IS_UNMEASURED} from './bagTotals';
import type {Transaction} from './database';
import {deleteFormDraft, deleteRecordWithDrafts} from './drafts';
import {assertCanHandOver, getEventStatus, parseInput} from './guards';
import {selectHazardRows} from './hazards';
import {checkSelection, CLEARED_LEFT_COLUMNS, updateSelection} from './items';
import {
  hasRow,
  insertRows,
  listColumns,
  requireRow,
  selectIds,
  selectRow,
  selectRows,
  updateRows,
  type Queryable,
} from './sql';
import {
  buildWeightUnitColumn,
  mapWeightColumns,
  type WithWeightColumns,
} from './weights';

export const HANDOVER_COLUMNS = listColumns('handovers', handoverSchema);

const IN_HANDOVER = 'eventId = ? AND handoverId = ?';

async function selectHandoverRows(
  database: Queryable,
  column: string,
  id: string,
): Promise<HandoverRow[]> {
  const rows = await selectRows<WithWeightColumns<HandoverRow>>(
    database,
    `SELECT ${HANDOVER_COLUMNS}, ${BAG_AMOUNT_COLUMNS},
       ${buildWeightUnitColumn('handovers')},
       (SELECT COALESCE(SUM(count), 0) FROM hazards
        WHERE eventId = handovers.eventId AND handoverId = handovers.id
       ) AS hazardPieceCount,
       NOT EXISTS (SELECT 1 FROM handovers AS later
         WHERE later.eventId = handovers.eventId
           AND later.sequenceNumber > handovers.sequenceNumber) AS isLatest
     FROM handovers
     LEFT JOIN bags
       ON bags.eventId = handovers.eventId AND bags.handoverId = handovers.id
     WHERE handovers.${column} = ?
     GROUP BY sequenceNumber ORDER BY sequenceNumber DESC`,
    [id],
  );
  return rows.map(row => ({
    ...mapWeightColumns(row),
    isLatest: Boolean(row.isLatest),
  }));
}

export function listHandovers(database: Queryable, eventId: string) {
  return selectHandoverRows(database, 'eventId', eventId);
}

export async function getHandover(database: Queryable, handoverId: string) {
  const [handover] = await selectHandoverRows(database, 'id', handoverId);
  return requireRow(handover);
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
       ${buildWeightUnitColumn('bags')}
     FROM bags ${clauses}`,
    [eventId],
  );
  return {
    bags: bags.map(mapWeightColumns),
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

async function assertBagsMeasured(
  database: Queryable,
  eventId: string,
  bagIds: string[],
) {
  const unmeasuredBags = await selectRows<{id: string; label: string}>(
    database,
    `SELECT id, label FROM bags
     WHERE eventId = ? AND ${IS_UNMEASURED} ORDER BY rowid`,
    [eventId],
  );
  const selectedIds = new Set(bagIds);
  const bags = unmeasuredBags.filter(bag => selectedIds.has(bag.id));
  if (bags.length > 0) {
    throw new RuleError({code: 'measurementsRequired', bags});
  }
}

async function insertHandover(transaction: Transaction, input: HandoverInput) {
  const {bagIds, hazardIds, handedAt, ...handover} = input;
  await checkSelection(transaction, input.eventId, input);
  await assertBagsMeasured(transaction, input.eventId, bagIds);
  const {sequenceNumber} = await selectRow<{sequenceNumber: number}>(
    transaction,
    `SELECT COALESCE(MAX(sequenceNumber), 0) + 1 AS sequenceNumber
     FROM handovers WHERE eventId = ?`,
    [input.eventId],
  );
  await insertRows(transaction, 'handovers', [
    {...handover, sequenceNumber, handedAt: handedAt ?? transaction.timestamp},
  ]);
  await updateSelection(
    transaction,
    {bagIds, hazardIds},
    {status: 'handed_over', handoverId: input.id, ...CLEARED_LEFT_COLUMNS},
  );
}

export async function confirmHandover(
  transaction: Transaction,
  input: HandoverInput,
) {
  const handover = parseInput(handoverInputSchema, input);
  assertCanHandOver(await getEventStatus(transaction, handover.eventId));
  if (!(await hasRow(transaction, 'handovers', handover.id))) {
    await insertHandover(transaction, handover);
  }
  await deleteFormDraft(transaction, 'handover', handover.id);
}

async function getEditableHandover(database: Queryable, handoverId: string) {
  const handover = await getHandover(database, handoverId);
  assertCanHandOver(await getEventStatus(database, handover.eventId));
  return handover;
}

export async function correctHandover(
  transaction: Transaction,
  correction: HandoverCorrection,
) {
  const {id, ...fields} = parseInput(handoverCorrectionSchema, correction);
  await getEditableHandover(transaction, id);
  await updateRows(transaction, 'handovers', [id], fields);
  await deleteFormDraft(transaction, 'handoverCorrection', id);
}

export async function undoHandover(
  transaction: Transaction,
  handoverId: string,
): Promise<HandoverInput> {
  const handover = await getEditableHandover(transaction, handoverId);
  if (!handover.isLatest) {
    throw new RuleError({code: 'handoverNotLatest'});
  }
  const parameters = [handover.eventId, handoverId];
  const selectItemIds = (table: string) =>
    selectIds(
      transaction,
      `SELECT id FROM ${table} WHERE ${IN_HANDOVER} ORDER BY rowid`,
      parameters,
    );
  const bagIds = await selectItemIds('bags');
  const hazardIds = await selectItemIds('hazards');
  await transaction.execute(
    `UPDATE bags SET status = 'filled', handoverId = NULL WHERE ${IN_HANDOVER}`,
    parameters,
  );
  await transaction.execute(
    `UPDATE hazards SET status = 'recorded', handoverId = NULL,
       unsecuredResolvedAt = CASE WHEN secured THEN unsecuredResolvedAt END
     WHERE ${IN_HANDOVER}`,
    parameters,
  );
  await deleteRecordWithDrafts(transaction, 'handovers', handoverId);
  const {id, eventId, recipientName, recipientRole, handedAt, notes} = handover;
  return {
    id,
    eventId,
    recipientName,
    recipientRole,
    handedAt,
    notes,
    bagIds,
    hazardIds,
  };
}
