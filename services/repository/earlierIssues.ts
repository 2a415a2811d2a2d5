import type {IssueKey} from '../../models/issue';
import type {Transaction} from './database';
import {EARLIER_SECTION_IDS, EARLIER_VISIT_IDS} from './earlierVisits';
import {changeEventStatus, setEventStatus} from './events';
import {getIssue, resolveIssue, selectOpenIssues} from './issues';
import type {Queryable} from './sql';

export function listEarlierIssues(
  database: Queryable,
  eventId: string,
  sectionId: string | null,
) {
  const scope = `eventId IN ${EARLIER_VISIT_IDS}`;
  return sectionId === null
    ? selectOpenIssues(database, scope, [eventId])
    : selectOpenIssues(
        database,
        `${scope} AND sectionId IN ${EARLIER_SECTION_IDS}`,
        [eventId, sectionId],
      );
}

/**
 * Skips the Close rule: resolving changes nothing that it counts, and a restored
 * event can be closed without meeting it.
 */
export async function resolveIssueOfClosedEvent(
  transaction: Transaction,
  key: IssueKey,
  note: string | null,
) {
  const {eventId} = await getIssue(transaction, key);
  await changeEventStatus(transaction, eventId, 'reopen');
  await resolveIssue(transaction, key, note);
  await setEventStatus(transaction, eventId, 'closed');
}
