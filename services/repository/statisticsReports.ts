import {handoverSchema, type Handover} from '../../models/handover';
import type {
  StatisticsRecords,
  StatisticsReport,
  StatisticsScope,
} from '../../models/statistics';
import {selectBagRows} from './bagRows';
import {buildEventIdCondition, buildStartedFilter} from './eventFilters';
import {selectHazardRows} from './hazards';
import {getPlaceHistory} from './places';
import {getSettings} from './settings';
import {listColumns, selectRows, type Queryable} from './sql';
import {getPeriodStatistics} from './statistics';

export async function getStatisticsReport(
  database: Queryable,
  scope: StatisticsScope,
): Promise<StatisticsReport> {
  return {
    statistics:
      'period' in scope
        ? await getPeriodStatistics(database, scope.period)
        : await getPlaceHistory(database, scope.placeKey),
    reporter: await getSettings(database),
  };
}

export async function getStatisticsRecords(
  database: Queryable,
  scope: StatisticsScope,
): Promise<StatisticsRecords> {
  const filter = buildStartedFilter(scope);
  const {parameters} = filter;
  const clauses = `WHERE ${buildEventIdCondition(filter)} ORDER BY rowid`;
  return {
    ...(await getStatisticsReport(database, scope)),
    bags: await selectBagRows(database, clauses, parameters),
    hazards: await selectHazardRows(database, clauses, parameters),
    handovers: await selectRows<Handover>(
      database,
      `SELECT ${listColumns('handovers', handoverSchema)} FROM handovers ${clauses}`,
      parameters,
    ),
  };
}
