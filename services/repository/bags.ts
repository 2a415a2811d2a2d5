import {
  bagInputSchema,
  getWaitingStatus,
  type Bag,
  type BagFilter,
  type BagInput,
  type BagList,
  type NewBagDefaults,
} from '../../models/bag';
import {toSearchKey} from '../../models/textKeys';
import {assertLabelFree, getNextLabel} from './bagLabels';
import {selectBagRows, toBagColumns} from './bagRows';
import {IS_COLLECTED, IS_UNMEASURED, selectBagTotals} from './bagTotals';
import type {Transaction} from './database';
import {deleteFormDraft} from './drafts';
import {assertEventEditable, getEventStatus, parseInput} from './guards';
import {requireSavableItem, requireSelectedItems, deleteItem} from './items';
import {buildIsReadOnly, buildIsWaiting} from './itemStatus';
import {updateStartedSections} from './sections';
import {
  executeWithInList,
  insertRows,
  requireRow,
  selectIds,
  selectRow,
  updateRows,
  type Queryable,
} from './sql';
import {assertWeightUnit, getWeightUnit} from './weights';

const COMPACT_LABEL = "replace(replace(searchKey, '-', ''), ' ', '')";

/** Ignores hyphens, spaces and the number's leading zeros: `b7` finds B-007. */
function buildSearchCondition(searchKey: string) {
  const [, prefix, digits] =
    /^(\D+)0*(\d+)$/.exec(searchKey.replace(/[- ]/g, '')) ?? [];
  if (!prefix || !digits) {
    return {condition: 'instr(searchKey, ?) > 0', parameters: [searchKey]};
  }
  return {
    condition: `(instr(searchKey, ?) > 0 OR (instr(${COMPACT_LABEL}, ?) = 1
      AND ltrim(substr(${COMPACT_LABEL}, length(?) + 1), '0') = ?))`,
    parameters: [searchKey, prefix, prefix, digits],
  };
}

function buildFilterCondition(eventId: string, filter: BagFilter) {
  const conditions = ['eventId = ?'];
  const parameters = [eventId];

  function addCondition(condition: string, value: string | null) {
    if (value) {
      conditions.push(condition);
      parameters.push(value);
    }
  }

  addCondition('sectionId = ?', filter.sectionId);
  addCondition('wasteType = ?', filter.wasteType);
  const searchKey = toSearchKey(filter.search);
  if (searchKey) {
    const search = buildSearchCondition(searchKey);
    conditions.push(search.condition);
    parameters.push(...search.parameters);
  }
  if (filter.status === 'waiting') {
    conditions.push(buildIsWaiting('bags'));
  } else {
    addCondition('status = ?', filter.status);
  }
  return {condition: conditions.join(' AND '), parameters};
}

export async function listBags(
  database: Queryable,
  eventId: string,
  filter: BagFilter,
  limit: number,
): Promise<BagList> {
  const {condition, parameters} = buildFilterCondition(eventId, filter);
  const rows = await selectBagRows(
    database,
    `WHERE ${condition} ORDER BY rowid DESC LIMIT CAST(? AS INTEGER)`,
    [...parameters, limit],
  );
  const {collected, left} = await selectBagTotals(
    database,
    await getWeightUnit(database, eventId),
    condition,
    parameters,
  );
  return {
    rows,
    matchCount: collected.bagCount + left.bagCount,
    leftCount: left.bagCount,
    ...collected,
  };
}

export function listMovableBagIds(
  database: Queryable,
  eventId: string,
  filter: BagFilter,
) {
  const {condition, parameters} = buildFilterCondition(eventId, filter);
  return selectIds(
    database,
    `SELECT id FROM bags WHERE ${condition} AND NOT ${buildIsReadOnly('bags')}
     ORDER BY rowid DESC`,
    parameters,
  );
}

export async function listUnmeasuredBagIds(
  database: Queryable,
  eventId: string,
  requestedIds?: string[],
) {
  const bagIds = await selectIds(
    database,
    `SELECT id FROM bags WHERE eventId = ? AND ${IS_UNMEASURED}
     ${requestedIds ? '' : `AND ${IS_COLLECTED}`} ORDER BY rowid`,
    [eventId],
  );
  const includedIds = new Set(requestedIds ?? bagIds);
  return bagIds.filter(id => includedIds.has(id));
}

export async function getBag(database: Queryable, bagId: string) {
  const [bag] = await selectBagRows(database, 'WHERE id = ?', [bagId]);
  return requireRow(bag);
}

export async function getNewBagDefaults(
  database: Queryable,
  eventId: string,
): Promise<NewBagDefaults> {
  const defaults = await selectRow<Omit<NewBagDefaults, 'label'>>(
    database,
    `SELECT COALESCE(newestBag.wasteType, 'mixed') AS wasteType,
       COALESCE(newestBag.sectionId, (
         SELECT MIN(id) FROM sections WHERE eventId = events.id
         GROUP BY eventId HAVING COUNT(*) = 1
       )) AS sectionId
     FROM events
     LEFT JOIN bags AS newestBag ON newestBag.rowid =
       (SELECT rowid FROM bags WHERE eventId = events.id ORDER BY rowid DESC LIMIT 1)
     WHERE events.id = ?`,
    [eventId],
  );
  return {...defaults, label: await getNextLabel(database, eventId)};
}

/** A changed or confirmed measurement is no longer an estimate. */
function getRemainingEstimates(storedBag: Bag | undefined, input: BagInput) {
  return {
    isWeightEstimated:
      storedBag?.isWeightEstimated === true &&
      input.isWeightEstimated !== false &&
      storedBag.weight?.tenths === input.weight?.tenths,
    isPieceCountEstimated:
      storedBag?.isPieceCountEstimated === true &&
      input.isPieceCountEstimated !== false &&
      storedBag.pieceCount === input.pieceCount,
  };
}

export async function saveBag(transaction: Transaction, input: BagInput) {
  const bag = parseInput(bagInputSchema, input);
  const storedBag = await requireSavableItem(transaction, 'bag', bag);
  await assertLabelFree(transaction, bag);
  assertWeightUnit(bag.weight, await getWeightUnit(transaction, bag.eventId));
  const {id, eventId, ...fields} = bag;
  const isLeft = storedBag?.status === 'left_uncollected';
  const columns = {
    ...toBagColumns(fields),
    ...getRemainingEstimates(storedBag && (await getBag(transaction, id)), bag),
    status: isLeft ? 'left_uncollected' : getWaitingStatus(bag),
  };
  if (storedBag) {
    await updateRows(transaction, 'bags', [id], columns);
  } else {
    await insertRows(transaction, 'bags', [
      {id, eventId, ...columns, createdAt: transaction.timestamp},
    ]);
  }
  await updateStartedSections(transaction, eventId);
  await deleteFormDraft(transaction, 'bag', id);
}

export function deleteBag(transaction: Transaction, bagId: string) {
  return deleteItem(transaction, 'bag', bagId);
}

export async function deleteBags(
  transaction: Transaction,
  eventId: string,
  bagIds: string[],
) {
  assertEventEditable(await getEventStatus(transaction, eventId));
  await requireSelectedItems(transaction, eventId, {bagIds, hazardIds: []});
  await executeWithInList(
    transaction,
    'DELETE FROM drafts WHERE recordId IN',
    [],
    bagIds,
  );
  await executeWithInList(
    transaction,
    'DELETE FROM bags WHERE id IN',
    [],
    bagIds,
  );
  await updateStartedSections(transaction, eventId);
}
