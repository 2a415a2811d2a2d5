import {
  EVENT_TRANSITIONS,
  eventInputSchema,
  eventSchema,
  type CleanupEvent,
  isCloseBlocked,
  type CloseBlockers,
  type EventInput,
  type EventRecordCounts,
  type EventStatus,
  type EventTransition,
} from '../../models/event';
import {RuleError} from '../../models/ruleError';
import {toNameKey, toSearchKey} from '../../models/textKeys';
import type {Transaction} from './database';
import {deleteFormDraft, deleteRecordWithDrafts} from './drafts';
import {assertEventEditable, getEventStatus, parseInput} from './guards';
import {buildIsWaiting} from './itemStatus';
import {copySections} from './sections';
import {
  hasRow,
  insertRows,
  listColumns,
  selectRow,
  updateRows,
  type Queryable,
} from './sql';
import {prepareWeightUnitChange} from './weights';

export const EVENT_COLUMNS = listColumns('events', eventSchema);

export function getEventKeyColumns({name, place}: EventInput) {
  return {
    // A search key has no line break, so no match spans the name and the place.
    searchKey: `${toSearchKey(name)}\n${toSearchKey(place ?? '')}`,
    nameKey: toNameKey(name),
    placeKey: place && toNameKey(place),
  };
}

export function getEvent(database: Queryable, eventId: string) {
  return selectRow<CleanupEvent>(
    database,
    `SELECT ${EVENT_COLUMNS} FROM events WHERE id = ?`,
    [eventId],
  );
}

export function getCloseBlockers(database: Queryable, eventId: string) {
  return selectRow<CloseBlockers>(
    database,
    `SELECT
       (SELECT COUNT(*) FROM bags
        WHERE eventId = events.id AND ${buildIsWaiting('bags')}) AS bagCount,
       (SELECT COALESCE(SUM(count), 0) FROM hazards
        WHERE eventId = events.id AND ${buildIsWaiting('hazards')}) AS hazardCount,
       (SELECT COUNT(*) FROM sections
        WHERE eventId = events.id AND NOT EXISTS
          (SELECT 1 FROM inspections WHERE sectionId = sections.id)
       ) AS sectionCount
     FROM events WHERE id = ?`,
    [eventId],
  );
}

export function countEventRecords(database: Queryable, eventId: string) {
  const columns = [
    'section',
    'bag',
    'handover',
    'undoneHandover',
    'inspection',
    'photo',
  ]
    .map(
      record =>
        `(SELECT COUNT(*) FROM ${record}s WHERE eventId = events.id) AS ${record}Count`,
    )
    .join(', ');
  return selectRow<EventRecordCounts>(
    database,
    `SELECT ${columns},
       (SELECT COALESCE(SUM(count), 0) FROM hazards WHERE eventId = events.id)
         AS hazardCount
     FROM events WHERE id = ?`,
    [eventId],
  );
}

export async function saveEvent(transaction: Transaction, input: EventInput) {
  const event = parseInput(eventInputSchema, input);
  const {id, ...fields} = event;
  const columns = {
    ...fields,
    ...getEventKeyColumns(event),
    updatedAt: transaction.timestamp,
  };
  if (await hasRow(transaction, 'events', id)) {
    assertEventEditable(await getEventStatus(transaction, id));
    await prepareWeightUnitChange(transaction, id, event.weightUnit);
    await updateRows(transaction, 'events', [id], columns);
  } else {
    await insertRows(transaction, 'events', [
      {id, ...columns, status: 'planned', createdAt: transaction.timestamp},
    ]);
  }
  await deleteFormDraft(transaction, 'event', id);
}

export async function repeatEvent(
  transaction: Transaction,
  sourceEventId: string,
  input: EventInput,
) {
  const source = await getEvent(transaction, sourceEventId);
  const isNew = !(await hasRow(transaction, 'events', input.id));
  await saveEvent(transaction, input);
  if (isNew) {
    await copySections(transaction, source.id, input.id);
  }
}

export function setEventStatus(
  transaction: Transaction,
  eventId: string,
  status: EventStatus,
) {
  return updateRows(transaction, 'events', [eventId], {
    status,
    updatedAt: transaction.timestamp,
  });
}

export async function changeEventStatus(
  transaction: Transaction,
  eventId: string,
  transition: EventTransition,
) {
  const {from, to} = EVENT_TRANSITIONS[transition];
  if ((await getEventStatus(transaction, eventId)) !== from) {
    throw new RuleError({code: 'invalidStatusChange'});
  }
  if (transition === 'close') {
    const blockers = await getCloseBlockers(transaction, eventId);
    if (isCloseBlocked(blockers)) {
      throw new RuleError({code: 'closeBlocked', ...blockers});
    }
  }
  await setEventStatus(transaction, eventId, to);
}

export async function deleteEvent(transaction: Transaction, eventId: string) {
  const event = await getEvent(transaction, eventId);
  await deleteRecordWithDrafts(transaction, 'events', event.id);
}
