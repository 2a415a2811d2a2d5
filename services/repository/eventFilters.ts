import {getDateRange} from '../../models/period';
import type {StatisticsScope} from '../../models/statistics';
import {IS_COLLECTED} from './bagTotals';

/** A condition on `events`, with its parameters. */
export interface EventFilter {
  condition: string;
  parameters: string[];
}

/** Planned events count toward no figure across events. */
export const IS_STARTED = "events.status <> 'planned'";

/** A FROM clause with at least one row for each event. */
export const EVENTS_WITH_COLLECTED_BAGS = `events
  LEFT JOIN bags ON bags.eventId = events.id AND ${IS_COLLECTED}`;

export const YEAR_COLUMN = 'CAST(substr(date, 1, 4) AS INTEGER) AS year';

/** Selects the events of `scope`, with the planned ones. */
export function buildScopeFilter(scope: StatisticsScope): EventFilter {
  if ('placeKey' in scope) {
    return scope.placeKey === null
      ? {condition: 'events.placeKey IS NULL', parameters: []}
      : {condition: 'events.placeKey = ?', parameters: [scope.placeKey]};
  }
  if (scope.period.type === 'all') {
    return {condition: '1', parameters: []};
  }
  const {from, to} = getDateRange(scope.period);
  return {condition: 'events.date BETWEEN ? AND ?', parameters: [from, to]};
}

export function buildStartedFilter(scope: StatisticsScope): EventFilter {
  const {condition, parameters} = buildScopeFilter(scope);
  return {condition: `${condition} AND ${IS_STARTED}`, parameters};
}

/** A condition for a table with `eventId`, which takes `filter.parameters`. */
export function buildEventIdCondition(filter: EventFilter): string {
  return `eventId IN (SELECT id FROM events WHERE ${filter.condition})`;
}
