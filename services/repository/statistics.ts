import type {WasteType} from '../../models/bag';
import {sumAmounts, type BagAmount} from '../../models/bagAmount';
import {isCollected} from '../../models/itemStatus';
import {
  BUCKET_KEY_LENGTHS,
  createTimeline,
  getPreviousPeriod,
  type Period,
} from '../../models/period';
import type {
  GroupAmount,
  StatisticsScope,
  PeriodStatistics,
  PlaceAmount,
  Statistics,
  Visit,
} from '../../models/statistics';
import {compareWeights, type WeightUnit} from '../../models/weight';
import {groupBy} from '../groupBy';
import {
  BAG_AMOUNT_COLUMNS,
  buildBagTotals,
  type StatusAmount,
} from './bagTotals';
import {
  buildEventIdCondition,
  buildStartedFilter,
  EVENTS_WITH_COLLECTED_BAGS,
  IS_STARTED,
  YEAR_COLUMN,
  type EventFilter,
} from './eventFilters';
import {selectHazardCategoryTotals} from './hazards';
import {selectRows, type Queryable} from './sql';
import {
  getLatestWeightUnit,
  mapWeightColumns,
  NEWEST_EVENT_FIRST,
  type WithWeightColumns,
} from './weights';

/** Newest first. */
export async function selectVisits(
  database: Queryable,
  {condition, parameters}: EventFilter,
): Promise<Visit[]> {
  const rows = await selectRows<WithWeightColumns<Visit>>(
    database,
    `SELECT events.id AS id, name, date, place, placeKey,
       events.status AS status, weightUnit, ${BAG_AMOUNT_COLUMNS}
     FROM ${EVENTS_WITH_COLLECTED_BAGS}
     WHERE ${condition}
     GROUP BY events.rowid ORDER BY ${NEWEST_EVENT_FIRST}`,
    parameters,
  );
  return rows.map(mapWeightColumns);
}

/** One amount for each status, waste type and unit. */
async function selectBagAmounts(
  database: Queryable,
  {condition, parameters}: EventFilter,
) {
  // CROSS JOIN keeps `events` in the outer loop, so no other bag is read.
  const rows = await selectRows<
    WithWeightColumns<StatusAmount & {wasteType: WasteType}>
  >(
    database,
    `SELECT bags.status AS status, wasteType, weightUnit, ${BAG_AMOUNT_COLUMNS}
     FROM events CROSS JOIN bags ON bags.eventId = events.id
     WHERE ${condition}
     GROUP BY wasteType, bags.status, weightUnit`,
    parameters,
  );
  return rows.map(mapWeightColumns);
}

function compareHeaviestFirst(first: BagAmount, second: BagAmount): number {
  return (
    compareWeights(second.weight, first.weight) ||
    second.bagCount - first.bagCount
  );
}

function sumVisits(visits: Visit[], unit: WeightUnit): GroupAmount {
  return {...sumAmounts(visits, unit), eventCount: visits.length};
}

export async function getStatistics(
  database: Queryable,
  scope: StatisticsScope,
): Promise<Statistics> {
  const filter = buildStartedFilter(scope);
  const unit = await getLatestWeightUnit(database);
  const amounts = await selectBagAmounts(database, filter);
  return {
    visits: await selectVisits(database, filter),
    totals: buildBagTotals(amounts, unit),
    wasteTypes: [
      ...groupBy(amounts.filter(isCollected), amount => amount.wasteType),
    ]
      .map(([wasteType, group]) => ({...sumAmounts(group, unit), wasteType}))
      .sort(compareHeaviestFirst),
    hazardCategories: await selectHazardCategoryTotals(
      database,
      buildEventIdCondition(filter),
      filter.parameters,
    ),
  };
}

function groupByTime(
  period: Period,
  visits: Visit[],
  unit: WeightUnit,
): Pick<PeriodStatistics, 'bucketSize' | 'buckets'> {
  const [newest, oldest] = [visits[0], visits[visits.length - 1]];
  if (!newest || !oldest) {
    return {bucketSize: 'month', buckets: []};
  }
  const {bucketSize, bucketKeys} = createTimeline(period, {
    from: oldest.date,
    to: newest.date,
  });
  const groups = groupBy(visits, visit =>
    visit.date.slice(0, BUCKET_KEY_LENGTHS[bucketSize]),
  );
  const buckets = bucketKeys.map(bucketKey => ({
    ...sumVisits(groups.get(bucketKey) ?? [], unit),
    bucketKey,
  }));
  return {bucketSize, buckets};
}

function groupByPlace(visits: Visit[], unit: WeightUnit): PlaceAmount[] {
  return [...groupBy(visits, visit => visit.placeKey)]
    .map(([placeKey, group]) => ({
      ...sumVisits(group, unit),
      placeKey,
      place: group[0]!.place,
    }))
    .sort(compareHeaviestFirst);
}

export async function getPeriodStatistics(
  database: Queryable,
  period: Period,
): Promise<PeriodStatistics> {
  const statistics = await getStatistics(database, {period});
  const {unit} = statistics.totals.collected.weight;
  const previousPeriod =
    period.type === 'all' ? null : getPreviousPeriod(period);
  return {
    ...statistics,
    ...groupByTime(period, statistics.visits, unit),
    period,
    places: groupByPlace(statistics.visits, unit),
    previous: previousPeriod && {
      ...(await getStatistics(database, {period: previousPeriod})),
      period: previousPeriod,
    },
  };
}

export async function listCleanupYears(database: Queryable) {
  const rows = await selectRows<{year: number}>(
    database,
    `SELECT DISTINCT ${YEAR_COLUMN}
     FROM events WHERE ${IS_STARTED} ORDER BY year DESC`,
  );
  return rows.map(row => row.year);
}
