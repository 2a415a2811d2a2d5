import {
  handoverCorrectionSchema,
  handoverInputSchema,
  type Handover,
  type HandoverCorrection,
  type HandoverInput,
} from '../../models/handover';
import {RuleError} from '../../models/ruleError';
import {IS_UNMEASURED} from './bagTotals';
import type {Transaction} from './database';
import {deleteFormDraft} from './drafts';
import {
  assertCanHandOver,
  assertTimeNotAhead,
  getEventStatus,
  parseInput,
} from './guards';
import {getHandover, type HandoverTable} from './handoverRows';
import {
  requireSelectedItems,
  CLEARED_LEFT_COLUMNS,
  reassignItems,
} from './items';
import {
  insertRows,
  selectIds,
  selectRow,
  selectRows,
  updateRows,
  type Queryable,
} from './sql';

/** An undone handover keeps its ID and its number, so no other may take them. */
const ALL_HANDOVERS = `(
  SELECT id, sequenceNumber FROM handovers WHERE eventId = ?
  UNION ALL
  SELECT id, sequenceNumber FROM undoneHandovers WHERE eventId = ?)`;

export async function assertBagsMeasured(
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
  assertTimeNotAhead(transaction, handedAt);
  await requireSelectedItems(transaction, input.eventId, input);
  await assertBagsMeasured(transaction, input.eventId, bagIds);
  const {sequenceNumber} = await selectRow<{sequenceNumber: number}>(
    transaction,
    `SELECT COALESCE(MAX(sequenceNumber), 0) + 1 AS sequenceNumber
     FROM ${ALL_HANDOVERS}`,
    [input.eventId, input.eventId],
  );
  await insertRows(transaction, 'handovers', [
    {...handover, sequenceNumber, handedAt: handedAt ?? transaction.timestamp},
  ]);
  await reassignItems(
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
  const storedIds = await selectIds(
    transaction,
    `SELECT id FROM ${ALL_HANDOVERS} WHERE id = ?`,
    [handover.eventId, handover.eventId, handover.id],
  );
  if (storedIds.length === 0) {
    await insertHandover(transaction, handover);
  }
  await deleteFormDraft(transaction, 'handover', handover.id);
}

export async function getEditableHandover(
  database: Queryable,
  handoverId: string,
) {
  const handover = await getHandover(database, handoverId);
  assertCanHandOver(await getEventStatus(database, handover.eventId));
  return handover;
}

export async function writeCorrection(
  transaction: Transaction,
  table: HandoverTable,
  storedHandover: Handover,
  {id, ...fields}: HandoverCorrection,
) {
  assertTimeNotAhead(transaction, fields.handedAt, storedHandover.handedAt);
  await updateRows(transaction, table, [id], fields);
  await deleteFormDraft(transaction, 'handoverCorrection', id);
}

export async function correctHandover(
  transaction: Transaction,
  input: HandoverCorrection,
) {
  const correction = parseInput(handoverCorrectionSchema, input);
  const handover = await getEditableHandover(transaction, correction.id);
  await writeCorrection(transaction, 'handovers', handover, correction);
}
