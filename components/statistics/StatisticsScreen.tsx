import {View} from 'react-native';

import type {Period} from '../../models/period';
import type {PeriodStatistics} from '../../models/statistics';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {formatPeriod} from '../../translation/periodText';
import {EmptyState} from '../generic/EmptyState';
import {GroupHeading} from '../generic/GroupHeading';
import {QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import type {StackProps} from '../routes';
import {HazardsCard} from '../summary/HazardsCard';
import {WasteTypeChart} from '../summary/WasteTypeChart';
import {KeyFiguresCard} from './KeyFiguresCard';
import {DateRangeFields, PeriodChips} from './PeriodPicker';
import {PlaceChart} from './PlaceChart';
import {StatisticsExportButton} from './StatisticsExport';
import {TimelineChart} from './TimelineChart';
import {VisitRow} from './VisitRow';

function PeriodFigures({statistics}: {statistics: PeriodStatistics}) {
  const {t} = useLocalization();
  const {visits, buckets, places, wasteTypes, hazardCategories} = statistics;
  if (visits.length === 0) {
    return (
      <EmptyState
        icon="calendar-search"
        tone="neutral"
        title={t('statistics.emptyPeriodTitle')}
        message={t('statistics.emptyPeriodMessage')}
      />
    );
  }
  return (
    <>
      <KeyFiguresCard statistics={statistics} />
      {visits.length === 1 ? (
        <View>
          <GroupHeading title={t('statistics.oneCleanupTitle')} />
          <VisitRow visit={visits[0]!} />
        </View>
      ) : (
        buckets.length > 1 && <TimelineChart statistics={statistics} />
      )}
      <PlaceChart places={places} />
      {wasteTypes.length > 0 && <WasteTypeChart wasteTypes={wasteTypes} />}
      <HazardsCard categories={hazardCategories} />
    </>
  );
}

/** Shows the period of its route, or else the year of the latest cleanup. */
export function StatisticsScreen({
  route,
  navigation,
}: StackProps<'Statistics'>) {
  const localization = useLocalization();
  const {t} = localization;
  const chosenPeriod = route.params.period;
  const query = useRepositoryQuery(
    ['statistics', chosenPeriod],
    async repository => {
      const years = await repository.listCleanupYears();
      const year = years[0];
      if (year === undefined) {
        return null;
      }
      const period = chosenPeriod ?? {type: 'year', year};
      return {years, statistics: await repository.getPeriodStatistics(period)};
    },
  );
  const title = t('statistics.title');

  function setChosenPeriod(period: Period) {
    navigation.setParams({period});
  }

  function renderContent(years: number[], statistics: PeriodStatistics) {
    const period = chosenPeriod ?? statistics.period;
    return (
      <Screen
        title={title}
        footer={
          statistics.visits.length > 0 && (
            <StatisticsExportButton
              scope={{period}}
              name={formatPeriod(localization, period)}
            />
          )
        }>
        <ScrollBody>
          <PeriodChips
            years={years}
            period={period}
            onChange={setChosenPeriod}
          />
          {period.type === 'range' && (
            <DateRangeFields
              range={period}
              onChange={range => setChosenPeriod({type: 'range', ...range})}
            />
          )}
          <PeriodFigures statistics={statistics} />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <QueryScreen title={title} query={query}>
      {data =>
        data ? (
          renderContent(data.years, data.statistics)
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="chart-bar"
              title={t('statistics.emptyTitle')}
              message={t('statistics.emptyMessage')}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
