import {getWaitingStatus} from '../../models/bag';
import {leftItemsInputSchema, type LeftItemsInput} from '../../models/handover';
import type {ItemType} from '../../models/item';
import {RuleError} from '../../models/ruleError';
import {getBag} from './bags';
import type {Transaction} from './database';
import {deleteFormDraft} from './drafts';
import {assertCanHandOver, getEventStatus, parseInput} from './guards';
import {
  assertNotHandedOver,
  requireSelectedItems,
  CLEARED_LEFT_COLUMNS,
  getItemInEditableEvent,
  ITEM_TABLES,
  reassignItems,
} from './items';
import {insertPhotos} from './photos';
import {updateRows} from './sql';

export async function markLeftUncollected(
  transaction: Transaction,
  input: LeftItemsInput,
) {
  const {eventId, leftReason, photosBySection, ...selection} = parseInput(
    leftItemsInputSchema,
    input,
  );
  assertCanHandOver(await getEventStatus(transaction, eventId));
  await requireSelectedItems(transaction, eventId, selection);
  await reassignItems(transaction, selection, {
    ...CLEARED_LEFT_COLUMNS,
    status: 'left_uncollected',
    leftReason,
  });
  // A photo of another event's section fails its foreign key.
  for (const [sectionId, photos] of Object.entries(photosBySection)) {
    await insertPhotos(
      transaction,
      {eventId, sectionId, ownerType: 'section', ownerId: sectionId},
      photos.map(photo => ({...photo, kind: 'spot'})),
    );
  }
  await deleteFormDraft(transaction, 'leftItems', eventId);
}

export async function unmarkLeftUncollected(
  transaction: Transaction,
  itemType: ItemType,
  itemId: string,
) {
  const item = await getItemInEditableEvent(transaction, itemType, itemId);
  assertNotHandedOver(item);
  if (item.status !== 'left_uncollected') {
    throw new RuleError({code: 'invalidStatusChange'});
  }
  const status =
    itemType === 'bag'
      ? getWaitingStatus(await getBag(transaction, itemId))
      : 'recorded';
  await updateRows(transaction, ITEM_TABLES[itemType], [itemId], {
    status,
    ...CLEARED_LEFT_COLUMNS,
  });
}
