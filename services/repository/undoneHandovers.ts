import {
  handoverCorrectionSchema,
  handoverSchema,
  type Handover,
  type HandoverCorrection,
} from '../../models/handover';
import {itemSelectionSchema, type ItemSelection} from '../../models/item';
import {RuleError} from '../../models/ruleError';
import type {Transaction} from './database';
import {deleteRecordWithDrafts} from './drafts';
import {assertCanHandOver, getEventStatus, parseInput} from './guards';
import {
  getUndoneHandover,
  IN_HANDOVER,
  type HandoverTable,
} from './handoverRows';
import {
  assertBagsMeasured,
  getEditableHandover,
  writeCorrection,
} from './handovers';
import {requireSelectedItems, reassignItems} from './items';
import {hasRow, selectIds, type Queryable} from './sql';

const IN_UNDONE_HANDOVER = 'eventId = ? AND undoneHandoverId = ?';

async function getEditableUndoneHandover(
  database: Queryable,
  handoverId: string,
) {
  const handover = await getUndoneHandover(database, handoverId);
  assertCanHandOver(await getEventStatus(database, handover.eventId));
  return handover;
}

async function selectItemIds(
  database: Queryable,
  {eventId, id}: Handover,
): Promise<ItemSelection> {
  const selectTableIds = (table: string) =>
    selectIds(database, `SELECT id FROM ${table} WHERE ${IN_UNDONE_HANDOVER}`, [
      eventId,
      id,
    ]);
  return {
    bagIds: await selectTableIds('bags'),
    hazardIds: await selectTableIds('hazards'),
  };
}

/** The copy keeps `id` and `sequenceNumber`, which numbers the receipt. */
function copyHandover(
  transaction: Transaction,
  handoverId: string,
  source: HandoverTable,
  target: HandoverTable,
) {
  const columns = Object.keys(handoverSchema.shape).join(', ');
  return transaction.execute(
    `INSERT INTO ${target} (${columns})
     SELECT ${columns} FROM ${source} WHERE id = ?`,
    [handoverId],
  );
}

export async function undoHandover(
  transaction: Transaction,
  handoverId: string,
) {
  const {eventId, isLatest} = await getEditableHandover(
    transaction,
    handoverId,
  );
  if (!isLatest) {
    throw new RuleError({code: 'handoverNotLatest'});
  }
  await copyHandover(transaction, handoverId, 'handovers', 'undoneHandovers');
  const assignments = 'undoneHandoverId = handoverId, handoverId = NULL';
  await transaction.execute(
    `UPDATE bags SET ${assignments}, status = 'filled' WHERE ${IN_HANDOVER}`,
    [eventId, handoverId],
  );
  // An unsecured item that waits again is an open issue again.
  await transaction.execute(
    `UPDATE hazards SET ${assignments}, status = 'recorded',
       unsecuredResolvedAt = CASE WHEN secured THEN unsecuredResolvedAt END,
       undoneResolvedAt = CASE WHEN NOT secured THEN unsecuredResolvedAt END
     WHERE ${IN_HANDOVER}`,
    [eventId, handoverId],
  );
  await deleteRecordWithDrafts(transaction, 'handovers', handoverId);
}

/** The inverse of `undoHandover`. */
export async function confirmHandoverAgain(
  transaction: Transaction,
  handoverId: string,
) {
  if (await hasRow(transaction, 'handovers', handoverId)) {
    return;
  }
  const handover = await getEditableUndoneHandover(transaction, handoverId);
  const {eventId} = handover;
  const {bagIds, hazardIds} = await selectItemIds(transaction, handover);
  if (bagIds.length + hazardIds.length === 0) {
    throw new RuleError({code: 'noItemsSelected'});
  }
  await assertBagsMeasured(transaction, eventId, bagIds);
  await copyHandover(transaction, handoverId, 'undoneHandovers', 'handovers');
  const assignments = `status = 'handed_over',
    handoverId = undoneHandoverId, undoneHandoverId = NULL`;
  await transaction.execute(
    `UPDATE bags SET ${assignments} WHERE ${IN_UNDONE_HANDOVER}`,
    [eventId, handoverId],
  );
  await transaction.execute(
    `UPDATE hazards SET ${assignments}, undoneResolvedAt = NULL,
       unsecuredResolvedAt =
         CASE WHEN secured THEN unsecuredResolvedAt ELSE undoneResolvedAt END
     WHERE ${IN_UNDONE_HANDOVER}`,
    [eventId, handoverId],
  );
  await deleteRecordWithDrafts(transaction, 'undoneHandovers', handoverId);
}

export async function correctUndoneHandover(
  transaction: Transaction,
  input: HandoverCorrection,
) {
  const correction = parseInput(handoverCorrectionSchema, input);
  const handover = await getEditableUndoneHandover(transaction, correction.id);
  await writeCorrection(transaction, 'undoneHandovers', handover, correction);
}

export async function setUndoneHandoverItems(
  transaction: Transaction,
  handoverId: string,
  input: ItemSelection,
  isIncluded: boolean,
) {
  const selection = parseInput(itemSelectionSchema, input);
  const handover = await getEditableUndoneHandover(transaction, handoverId);
  const items = await requireSelectedItems(
    transaction,
    handover.eventId,
    selection,
  );
  if (items.some(item => item.status === 'left_uncollected')) {
    throw new RuleError({code: 'invalidStatusChange'});
  }
  const {bagIds, hazardIds} = await selectItemIds(transaction, handover);
  const includedIds = new Set([...bagIds, ...hazardIds]);
  const isChanging = (id: string) => includedIds.has(id) !== isIncluded;
  await reassignItems(
    transaction,
    {
      bagIds: selection.bagIds.filter(isChanging),
      hazardIds: selection.hazardIds.filter(isChanging),
    },
    {undoneHandoverId: isIncluded ? handoverId : null},
  );
}

export async function deleteUndoneHandover(
  transaction: Transaction,
  handoverId: string,
) {
  const handover = await getEditableUndoneHandover(transaction, handoverId);
  await reassignItems(transaction, await selectItemIds(transaction, handover), {
    undoneHandoverId: null,
  });
  await deleteRecordWithDrafts(transaction, 'undoneHandovers', handoverId);
}
