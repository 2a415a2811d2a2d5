import type {BagInput} from '../../models/bag';
import {
  bagBatchInputSchema,
  bagSplitInputSchema,
  countBagsNeeded,
  getBagShare,
  type BagBatchInput,
} from '../../models/bagBatch';
import {incrementLabel} from '../../models/bagLabel';
import {getNextLabel} from './bagLabels';
import {toBagColumns} from './bagRows';
import {saveBag} from './bags';
import type {Transaction} from './database';
import {deleteFormDraft} from './drafts';
import {assertCanAddItems, getEventStatus, parseInput} from './guards';
import {
  hasRow,
  insertRows,
  selectRow,
  updateRows,
  type ColumnValues,
} from './sql';

/**
 * Saves `totals` as `bagCount` bags that share its weight and pieces. The first
 * keeps the ID and label of `totals`; the others take the next free labels and
 * the state of the first, so that all parts of a left bag are left.
 */
async function saveShares(
  transaction: Transaction,
  totals: BagInput,
  bagCount: number,
) {
  const {id, eventId} = totals;
  const getShare = (bagIndex: number) => ({
    ...totals,
    ...getBagShare({...totals, bagCount}, bagIndex),
  });
  const estimates = {
    isWeightEstimated: totals.weight !== null,
    isPieceCountEstimated: totals.pieceCount !== null,
  };
  assertCanAddItems(await getEventStatus(transaction, eventId));
  await saveBag(transaction, getShare(0));
  await updateRows(transaction, 'bags', [id], estimates);
  const state = await selectRow<ColumnValues>(
    transaction,
    `SELECT status, leftReason, resolvedAt, resolutionNote, undoneHandoverId
     FROM bags WHERE id = ?`,
    [id],
  );
  const nextLabel = await getNextLabel(transaction, eventId, bagCount - 1);
  const rows = Array.from({length: bagCount - 1}, (_, index) => ({
    ...toBagColumns({
      ...getShare(index + 1),
      id: transaction.generateId(),
      label: incrementLabel(nextLabel, index),
    }),
    ...estimates,
    ...state,
    createdAt: transaction.timestamp,
  }));
  await insertRows(transaction, 'bags', rows);
}

export async function addBagBatch(
  transaction: Transaction,
  input: BagBatchInput,
) {
  const {bagCount, ...totals} = parseInput(bagBatchInputSchema, input);
  if (!(await hasRow(transaction, 'bags', totals.id))) {
    const label = await getNextLabel(transaction, totals.eventId, bagCount);
    await saveShares(
      transaction,
      {...totals, label, condition: 'intact'},
      bagCount,
    );
  }
  await deleteFormDraft(transaction, 'bagBatch', totals.id);
}

export async function splitBag(transaction: Transaction, input: BagInput) {
  const bag = parseInput(bagSplitInputSchema, input);
  const bagCount = countBagsNeeded(bag.weight);
  await saveShares(transaction, bag, bagCount);
  return bagCount;
}
