import {handoverCorrectionSchema} from '../../../../models/handover';
import type {HazardItem} from '../../../../models/hazard';
import type {Localization} from '../../../../translation';
import {getHazardTitle, joinDetails} from '../../../../translation/recordText';
import type {Transaction} from '../../database';
import {executeWithInList, insertRows, selectRow} from '../../sql';
import {appendEntries} from './draftNotes';

/** Either a handover that was undone, or values that were only typed. */
interface Entries {
  recipientName: string;
  recipientRole: string | null;
  handedAt: string | null;
  notes: string | null;
  bagIds: string[];
  hazardIds: string[];
}

/** The handover form of version 1. The entries are in order of confirmation. */
export interface HandoverValues extends Entries {
  id: string;
  eventId: string;
  queuedHandovers: Entries[];
  isLeftSheetOpen: boolean;
}

/** The time picker sets whole minutes; the clock almost never does. */
const PICKED_TIME_PATTERN = /:00\.000[+-]/;

async function getNextSequenceNumber(
  transaction: Transaction,
  eventId: string,
) {
  const {sequenceNumber} = await selectRow<{sequenceNumber: number}>(
    transaction,
    `SELECT COALESCE(MAX(sequenceNumber), 0) + 1 AS sequenceNumber
     FROM handovers WHERE eventId = ?`,
    [eventId],
  );
  return sequenceNumber;
}

/** Skips an item that is deleted, left, handed over or already assigned. */
async function assignItems(
  transaction: Transaction,
  undoneHandoverId: string,
  {bagIds, hazardIds}: Entries,
) {
  for (const [table, ids] of Object.entries({
    bags: bagIds,
    hazards: hazardIds,
  })) {
    await executeWithInList(
      transaction,
      `UPDATE ${table} SET undoneHandoverId = ?
       WHERE undoneHandoverId IS NULL
         AND status NOT IN ('handed_over', 'left_uncollected') AND id IN`,
      [undoneHandoverId],
      ids,
    );
  }
}

/**
 * Stores the entries that have a time and valid details, as every confirmed
 * handover has. Resolves with the others.
 */
async function storeUndoneHandovers(
  transaction: Transaction,
  eventId: string,
  queue: Entries[],
) {
  const typedEntries: Entries[] = [];
  let sequenceNumber = await getNextSequenceNumber(transaction, eventId);
  for (const entries of queue) {
    const {data: handover} = handoverCorrectionSchema.safeParse({
      ...entries,
      id: transaction.generateId(),
    });
    if (!handover) {
      typedEntries.push(entries);
      continue;
    }
    await insertRows(transaction, 'undoneHandovers', [
      {...handover, eventId, sequenceNumber},
    ]);
    await assignItems(transaction, handover.id, entries);
    sequenceNumber += 1;
  }
  return typedEntries;
}

async function describeEntries(
  transaction: Transaction,
  localization: Localization,
  entries: Entries,
) {
  const bags = await executeWithInList<{label: string}>(
    transaction,
    'SELECT label FROM bags WHERE id IN',
    [],
    entries.bagIds,
  );
  const hazards = await executeWithInList<
    Pick<HazardItem, 'category' | 'count'>
  >(
    transaction,
    'SELECT category, count FROM hazards WHERE id IN',
    [],
    entries.hazardIds,
  );
  return joinDetails(
    entries.recipientName,
    entries.recipientRole,
    entries.handedAt && localization.formatDateTime(entries.handedAt),
    ...bags.map(bag => bag.label),
    ...hazards.map(hazard => getHazardTitle(localization.t, hazard)),
    entries.notes,
  );
}

/**
 * Turns undone handovers into records. The first of the remaining entries stays
 * in the form, with any further ones in its notes. Null means that none remain.
 */
export async function convertHandoverValues(
  transaction: Transaction,
  localization: Localization,
  {id, eventId, queuedHandovers, isLeftSheetOpen, ...current}: HandoverValues,
) {
  // Without a queue, only a time from the clock shows that an undo took place.
  const isOnlyTyped =
    queuedHandovers.length === 0 &&
    PICKED_TIME_PATTERN.test(current.handedAt ?? '');
  const [entries, ...furtherEntries] = isOnlyTyped
    ? [current]
    : await storeUndoneHandovers(transaction, eventId, [
        current,
        ...queuedHandovers,
      ]);
  if (!entries) {
    return null;
  }
  const descriptions: string[] = [];
  for (const further of furtherEntries) {
    descriptions.push(
      await describeEntries(transaction, localization, further),
    );
  }
  return {
    id,
    eventId,
    ...entries,
    notes: appendEntries(localization, entries.notes, descriptions),
    isLeftSheetOpen: isLeftSheetOpen && entries === current,
  };
}
