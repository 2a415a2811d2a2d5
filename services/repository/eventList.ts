import type {
  EventList,
  EventRow,
  EventTotal,
  YearTotal,
} from '../../models/event';
import {parseEventSearch, type SearchTerm} from '../../models/eventSearch';
import {sumWeights, type WeightUnit} from '../../models/weight';
import {groupBy} from '../groupBy';
import {BAG_AMOUNT_COLUMNS} from './bagTotals';
import {
  EVENTS_WITH_COLLECTED_BAGS,
  IS_STARTED,
  YEAR_COLUMN,
  type EventFilter,
} from './eventFilters';
import {EVENT_COLUMNS} from './events';
import {OPEN_ISSUE_COUNT_COLUMN} from './issues';
import {selectRows, type Queryable} from './sql';
import {
  getLatestWeightUnit,
  mapWeightColumns,
  NEWEST_EVENT_FIRST,
  type WithWeightColumns,
} from './weights';

/** Every term must match. */
function buildSearchFilter(terms: SearchTerm[]): EventFilter {
  const conditions = terms.map(({datePatterns}) =>
    [
      'instr(events.searchKey, ?) > 0',
      ...datePatterns.map(() => 'date GLOB ?'),
    ].join(' OR '),
  );
  return {
    condition:
      conditions.map(condition => `(${condition})`).join(' AND ') || '1',
    parameters: terms.flatMap(term => [term.text, ...term.datePatterns]),
  };
}

function sumTotals(totals: EventTotal[], unit: WeightUnit): EventTotal {
  const sumField = (field: Exclude<keyof EventTotal, 'weight'>) =>
    totals.reduce((sum, total) => sum + total[field], 0);
  return {
    startedCount: sumField('startedCount'),
    plannedCount: sumField('plannedCount'),
    bagCount: sumField('bagCount'),
    unweighedCount: sumField('unweighedCount'),
    weightEstimateCount: sumField('weightEstimateCount'),
    weight: sumWeights(
      totals.map(total => total.weight),
      unit,
    ),
  };
}

/** One total for each year and unit, newest first. */
async function selectUnitTotals(
  database: Queryable,
  {condition, parameters}: EventFilter,
): Promise<YearTotal[]> {
  const rows = await selectRows<WithWeightColumns<YearTotal>>(
    database,
    `SELECT ${YEAR_COLUMN}, weightUnit, SUM(${IS_STARTED}) AS startedCount,
       SUM(NOT ${IS_STARTED}) AS plannedCount,
       SUM(bagCount) AS bagCount,
       SUM(bagCount - weighedCount) AS unweighedCount,
       COALESCE(SUM(tenths), 0) AS weightTenths,
       COALESCE(SUM(estimateCount), 0) AS weightEstimateCount
     FROM (
       SELECT date, events.status AS status, weightUnit,
         COUNT(bags.eventId) AS bagCount, COUNT(weightTenths) AS weighedCount,
         SUM(weightTenths) AS tenths, SUM(isWeightEstimated) AS estimateCount
       FROM ${EVENTS_WITH_COLLECTED_BAGS}
       WHERE ${condition} GROUP BY events.rowid
     ) AS events
     GROUP BY year, weightUnit ORDER BY year DESC`,
    parameters,
  );
  return rows.map(mapWeightColumns);
}

export async function listEvents(
  database: Queryable,
  search: string,
  limit: number,
  monthNames: string[] = [],
): Promise<EventList> {
  const filter = buildSearchFilter(parseEventSearch(search, monthNames));
  const rows = await selectRows<WithWeightColumns<EventRow>>(
    database,
    `SELECT ${EVENT_COLUMNS}, placeKey, ${OPEN_ISSUE_COUNT_COLUMN},
       ${BAG_AMOUNT_COLUMNS},
       (SELECT COUNT(*) FROM sections WHERE eventId = events.id) AS sectionCount
     FROM ${EVENTS_WITH_COLLECTED_BAGS}
     WHERE events.rowid IN (
       SELECT rowid FROM events WHERE ${filter.condition}
       ORDER BY ${NEWEST_EVENT_FIRST} LIMIT CAST(? AS INTEGER))
     GROUP BY events.rowid ORDER BY ${NEWEST_EVENT_FIRST}`,
    [...filter.parameters, limit],
  );
  const unitTotals = await selectUnitTotals(database, filter);
  const unit = await getLatestWeightUnit(database);
  return {
    rows: rows.map(row => ({
      ...mapWeightColumns(row),
      weightUnit: row.weightUnit,
    })),
    total: sumTotals(unitTotals, unit),
    years: [...groupBy(unitTotals, total => total.year)].map(
      ([year, totals]) => ({...sumTotals(totals, unit), year}),
    ),
  };
}
