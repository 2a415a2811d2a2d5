import type {CleanupEvent} from '../../models/event';
import type {
  EventOverview,
  EventReport,
  EventSummary,
} from '../../models/summary';
import {listWasteTypeTotals, selectBagTotals} from './bagTotals';
import {listEarlierIssues} from './earlierIssues';
import {getEventRecords} from './eventRecords';
import {EVENT_COLUMNS} from './events';
import {listHandovers} from './handoverRows';
import {listHazardCategoryTotals} from './hazards';
import {listIssues, OPEN_ISSUE_COUNT_COLUMN, selectOpenIssues} from './issues';
import {listSectionRows} from './sections';
import {getSettings} from './settings';
import {selectRow, type Queryable} from './sql';

export async function getEventOverview(
  database: Queryable,
  eventId: string,
): Promise<EventOverview> {
  const {openIssueCount, ...event} = await selectRow<
    CleanupEvent & Pick<EventOverview, 'openIssueCount'>
  >(
    database,
    `SELECT ${EVENT_COLUMNS}, ${OPEN_ISSUE_COUNT_COLUMN}
     FROM events WHERE id = ?`,
    [eventId],
  );
  const totals = await selectBagTotals(
    database,
    event.weightUnit,
    'eventId = ?',
    [eventId],
  );
  return {event, totals, openIssueCount};
}

export async function getEventSummary(
  database: Queryable,
  eventId: string,
): Promise<EventSummary> {
  const overview = await getEventOverview(database, eventId);
  return {
    ...overview,
    wasteTypes: await listWasteTypeTotals(database, eventId),
    sections: await listSectionRows(database, eventId),
    hazardCategories: await listHazardCategoryTotals(database, eventId),
    openIssues: await selectOpenIssues(database, 'eventId = ?', [eventId]),
    earlierIssues: await listEarlierIssues(database, eventId, null),
  };
}

export async function getEventReport(
  database: Queryable,
  eventId: string,
): Promise<EventReport> {
  const issues = await listIssues(database, eventId);
  return {
    summary: await getEventSummary(database, eventId),
    handovers: (await listHandovers(database, eventId)).reverse(),
    resolvedIssues: issues.filter(issue => issue.resolvedAt !== null),
    records: await getEventRecords(database, eventId),
    reporter: await getSettings(database),
  };
}
