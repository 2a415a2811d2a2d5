import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getIssueId} from '../../models/issue';
import {getViolation} from '../../models/ruleError';
import type {PlaceHistory, SectionVisit} from '../../models/statistics';
import {useLocalization} from '../../state/contexts';
import {useRepositoryQuery} from '../../state/queries';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {getPlaceName} from '../../translation/statisticsText';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {EmptyState} from '../generic/EmptyState';
import {createGroupEntries, GroupedList} from '../generic/GroupedList';
import {GroupHeading} from '../generic/GroupHeading';
import {Notice} from '../generic/Notice';
import {QueryScreen} from '../generic/QueryView';
import {Screen} from '../generic/Screen';
import {useIsNarrow} from '../generic/useIsNarrow';
import {EarlierIssuesHeading} from '../issues/EarlierIssues';
import {IssueListRow} from '../issues/IssueListRow';
import type {StackProps} from '../routes';
import {PlaceCard} from './PlaceCard';
import {SectionHistorySheet} from './SectionHistorySheet';
import {SectionTrendRow} from './SectionTrendRow';
import {StatisticsExportButton} from './StatisticsExport';
import {VisitRow} from './VisitRow';

/** More issues would push the sections and cleanups far down. */
const COLLAPSED_ISSUE_COUNT = 3;

const SHOW_ALL_ENTRY = {type: 'showAllIssues', key: 'showAllIssues'} as const;

function createEntries(history: PlaceHistory, isExpanded: boolean) {
  const {openIssues} = history;
  const issues = isExpanded
    ? openIssues
    : openIssues.slice(0, COLLAPSED_ISSUE_COUNT);
  return [
    ...createGroupEntries('issues', issues, getIssueId),
    ...(issues.length < openIssues.length ? [SHOW_ALL_ENTRY] : []),
    ...createGroupEntries('sections', history.sections, ([visit]) => visit!.id),
    ...createGroupEntries(
      'cleanups',
      [...history.plannedEvents, ...history.visits],
      event => event.id,
    ),
  ];
}

type Entry = ReturnType<typeof createEntries>[number];

function PlaceHeader({history}: {history: PlaceHistory}) {
  const {t} = useLocalization();
  return (
    <View style={styles.header}>
      {history.visits.length > 0 ? (
        <PlaceCard history={history} />
      ) : (
        <Notice
          tone="primary"
          icon="map-marker-outline"
          title={t('statistics.place.noVisitsTitle')}
          message={t('statistics.place.noVisitsMessage')}
        />
      )}
      {history.placeKey === null && (
        <Notice
          tone="primary"
          icon="map-marker-question-outline"
          title={t('statistics.place.noPlaceTitle')}
          message={t('statistics.place.noPlaceMessage')}
        />
      )}
    </View>
  );
}

function PlaceList({history}: {history: PlaceHistory}) {
  const {t} = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheetVisits, setSheetVisits] = useState<SectionVisit[] | null>(null);
  const {visits, openIssues, totals} = history;
  const {unit} = totals.collected.weight;

  function renderHeading(group: 'issues' | 'sections' | 'cleanups') {
    switch (group) {
      case 'issues':
        return <EarlierIssuesHeading issueCount={openIssues.length} />;
      case 'sections':
        return (
          <GroupHeading
            title={t('events.tab.Sections')}
            trailing={visits.length > 1 && t('statistics.place.lastTwoVisits')}
          />
        );
      case 'cleanups':
        return <GroupHeading title={t('statistics.place.cleanups')} />;
    }
  }

  function renderEntry({item}: {item: Entry}) {
    switch (item.type) {
      case 'heading':
        return <View style={styles.heading}>{renderHeading(item.group)}</View>;
      case 'issues':
        return (
          <IssueListRow issue={item.row} position={item.position} isEarlier />
        );
      case 'showAllIssues':
        return (
          <Button
            variant="text"
            label={t('statistics.place.showAllIssues', {
              total: openIssues.length,
            })}
            onPress={() => setIsExpanded(true)}
          />
        );
      case 'sections':
        return (
          <SectionTrendRow
            visits={item.row}
            latestEventId={visits[0]?.id}
            unit={unit}
            position={item.position}
            onPress={() => setSheetVisits(item.row)}
          />
        );
      case 'cleanups':
        return <VisitRow visit={item.row} position={item.position} />;
    }
  }

  return (
    <>
      <GroupedList
        data={createEntries(history, isExpanded)}
        renderItem={renderEntry}
        ListHeaderComponent={<PlaceHeader history={history} />}
      />
      {sheetVisits && (
        <SectionHistorySheet
          visits={sheetVisits}
          unit={unit}
          onDismiss={() => setSheetVisits(null)}
        />
      )}
    </>
  );
}

function PlaceActions({history}: {history: PlaceHistory}) {
  const localization = useLocalization();
  const {t} = localization;
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const {placeKey, visits} = history;
  const subject = {
    scope: {placeKey},
    name: getPlaceName(localization, history),
  };
  if (placeKey === null) {
    return <StatisticsExportButton {...subject} />;
  }
  return (
    <ButtonRow>
      <StatisticsExportButton {...subject} variant="secondary" />
      <Button
        icon={isNarrow ? undefined : 'repeat'}
        label={t('statistics.place.planNextVisit')}
        onPress={() =>
          navigation.navigate('EventForm', {repeatedEventId: visits[0]!.id})
        }
      />
    </ButtonRow>
  );
}

export function PlaceScreen({route}: StackProps<'Place'>) {
  const {placeKey} = route.params;
  const localization = useLocalization();
  const {t} = localization;
  const query = useRepositoryQuery(['place', placeKey], repository =>
    repository.getPlaceHistory(placeKey),
  );
  if (getViolation(query.error)?.code === 'notFound') {
    return (
      <Screen title={t('events.place')}>
        <EmptyState
          icon="map-marker-outline"
          tone="neutral"
          title={t('statistics.place.emptyTitle')}
          message={t('statistics.place.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={t('events.place')} query={query}>
      {history => (
        <Screen
          title={getPlaceName(localization, history)}
          footer={
            history.visits.length > 0 && <PlaceActions history={history} />
          }>
          <PlaceList history={history} />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingTop: SCREEN_MARGIN},
  heading: {paddingTop: 8},
});
