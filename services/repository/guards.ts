import type * as z from 'zod';

import {
  canAddItems,
  canHandOver,
  isEventEditable,
  type EventStatus,
} from '../../models/event';
import {RuleError} from '../../models/ruleError';
import type {Section} from '../../models/section';
import type {Timestamp} from '../../models/time';
import {isTimeAhead} from '../../models/typedTime';
import type {Transaction} from './database';
import {selectRow, type Queryable} from './sql';

type SectionState = Pick<Section, 'eventId' | 'status' | 'sortOrder'> & {
  eventStatus: EventStatus;
};

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const fieldPath = result.error.issues[0]?.path.join('.') ?? '';
    throw new RuleError({code: 'invalidInput', fieldPath});
  }
  return result.data;
}

export function assertEventEditable(status: EventStatus): void {
  if (!isEventEditable(status)) {
    throw new RuleError({code: 'eventClosed'});
  }
}

export function assertCanHandOver(status: EventStatus): void {
  assertEventEditable(status);
  if (!canHandOver(status)) {
    throw new RuleError({code: 'eventNotStarted'});
  }
}

export function assertCanAddItems(status: EventStatus): void {
  assertEventEditable(status);
  if (!canAddItems(status)) {
    throw new RuleError({
      code: status === 'planned' ? 'eventNotStarted' : 'collectionFinished',
    });
  }
}

export function assertTimeNotAhead(
  transaction: Transaction,
  typedTime: Timestamp | null,
  storedTime?: Timestamp,
): void {
  if (isTimeAhead(typedTime, transaction.timestamp, storedTime)) {
    throw new RuleError({code: 'timeAhead'});
  }
}

/** A record of another event counts as missing. */
export function assertInEvent(record: {eventId: string}, eventId: string) {
  if (record.eventId !== eventId) {
    throw new RuleError({code: 'notFound'});
  }
}

export async function getEventStatus(
  database: Queryable,
  eventId: string,
): Promise<EventStatus> {
  const {status} = await selectRow<{status: EventStatus}>(
    database,
    'SELECT status FROM events WHERE id = ?',
    [eventId],
  );
  return status;
}

/** Rejects when the section is missing or its event is closed. */
export async function getEditableSection(
  database: Queryable,
  sectionId: string,
): Promise<SectionState> {
  const section = await selectRow<SectionState>(
    database,
    `SELECT eventId, status, sortOrder,
       (SELECT status FROM events WHERE id = sections.eventId) AS eventStatus
     FROM sections WHERE id = ?`,
    [sectionId],
  );
  assertEventEditable(section.eventStatus);
  return section;
}
