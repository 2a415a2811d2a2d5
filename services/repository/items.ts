import {notesSchema} from '../../models/fields';
import {
  itemSelectionSchema,
  type ItemSelection,
  type ItemType,
} from '../../models/item';
import {isReadOnly, type ItemStatus} from '../../models/itemStatus';
import {RuleError} from '../../models/ruleError';
import type {Transaction} from './database';
import {deleteFormDraft, deleteRecordWithDrafts} from './drafts';
import {
  assertCanAddItems,
  assertEventEditable,
  assertInEvent,
  getEditableSection,
  getEventStatus,
  parseInput,
} from './guards';
import {updateStartedSections} from './sections';
import {executeWithInList, requireRow, updateRows, type Queryable} from './sql';

interface ItemState {
  id: string;
  eventId: string;
  status: ItemStatus;
}

export const ITEM_TABLES = {bag: 'bags', hazard: 'hazards'} as const;

/** The columns that a change from `left_uncollected` clears. */
export const CLEARED_LEFT_COLUMNS = {
  leftReason: null,
  resolvedAt: null,
  resolutionNote: null,
};

/** The `ItemRowNames` of a row in `table`. */
export function listItemNameColumns(table: string): string {
  return `
    (SELECT name FROM sections WHERE id = ${table}.sectionId) AS sectionName,
    (SELECT recipientName FROM handovers WHERE id = ${table}.handoverId)
      AS recipientName`;
}

function selectItemStates(
  database: Queryable,
  itemType: ItemType,
  itemIds: string[],
) {
  return executeWithInList<ItemState>(
    database,
    `SELECT id, eventId, status FROM ${ITEM_TABLES[itemType]} WHERE id IN`,
    [],
    itemIds,
  );
}

export function assertNotHandedOver(item: ItemState): void {
  if (isReadOnly(item)) {
    throw new RuleError({code: 'itemHandedOver'});
  }
}

/** Rejects when the item is missing or its event is closed. */
export async function getItemInEditableEvent(
  database: Queryable,
  itemType: ItemType,
  itemId: string,
): Promise<ItemState> {
  const [row] = await selectItemStates(database, itemType, [itemId]);
  const item = requireRow(row);
  assertEventEditable(await getEventStatus(database, item.eventId));
  return item;
}

/** Checks the rules of saving an item. Returns undefined for a new item. */
export async function requireSavableItem(
  database: Queryable,
  itemType: ItemType,
  input: {id: string; eventId: string; sectionId: string},
): Promise<ItemState | undefined> {
  const section = await getEditableSection(database, input.sectionId);
  assertInEvent(section, input.eventId);
  const [item] = await selectItemStates(database, itemType, [input.id]);
  if (item) {
    assertInEvent(item, input.eventId);
    assertNotHandedOver(item);
  } else {
    assertCanAddItems(section.eventStatus);
  }
  return item;
}

/** Rejects unless the items exist in the event and are not handed over. */
export async function requireSelectedItems(
  database: Queryable,
  eventId: string,
  {bagIds, hazardIds}: ItemSelection,
): Promise<ItemState[]> {
  const selectedCount = new Set([...bagIds, ...hazardIds]).size;
  if (selectedCount === 0) {
    throw new RuleError({code: 'noItemsSelected'});
  }
  const items = [
    ...(await selectItemStates(database, 'bag', [...new Set(bagIds)])),
    ...(await selectItemStates(database, 'hazard', [...new Set(hazardIds)])),
  ];
  if (items.length < selectedCount) {
    throw new RuleError({code: 'notFound'});
  }
  for (const item of items) {
    assertInEvent(item, eventId);
    assertNotHandedOver(item);
  }
  return items;
}

/** Applies `changes`, and drops the items out of their undone handovers. */
export async function reassignItems(
  transaction: Transaction,
  {bagIds, hazardIds}: ItemSelection,
  changes: Record<string, string | null>,
) {
  const columns = {undoneHandoverId: null, ...changes};
  await updateRows(transaction, 'bags', bagIds, columns);
  await updateRows(transaction, 'hazards', hazardIds, {
    ...columns,
    undoneResolvedAt: null,
  });
}

export async function saveItemNotes(
  transaction: Transaction,
  itemType: ItemType,
  itemId: string,
  input: string | null,
) {
  const notes = parseInput(notesSchema, input);
  await getItemInEditableEvent(transaction, itemType, itemId);
  await updateRows(transaction, ITEM_TABLES[itemType], [itemId], {notes});
  await deleteFormDraft(transaction, 'itemNotes', itemId);
}

export async function moveItems(
  transaction: Transaction,
  input: ItemSelection,
  sectionId: string,
) {
  const selection = parseInput(itemSelectionSchema, input);
  const {eventId} = await getEditableSection(transaction, sectionId);
  await requireSelectedItems(transaction, eventId, selection);
  await updateRows(transaction, 'bags', selection.bagIds, {sectionId});
  await updateRows(transaction, 'hazards', selection.hazardIds, {sectionId});
  await updateStartedSections(transaction, eventId);
}

export async function deleteItem(
  transaction: Transaction,
  itemType: ItemType,
  itemId: string,
) {
  const item = await getItemInEditableEvent(transaction, itemType, itemId);
  assertNotHandedOver(item);
  await deleteRecordWithDrafts(transaction, ITEM_TABLES[itemType], itemId);
  await updateStartedSections(transaction, item.eventId);
}
