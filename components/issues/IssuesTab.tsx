import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getIssueId, type Issue} from '../../models/issue';
import {countUninspectedSections} from '../../models/remainingWaste';
import {isIncompletelyCleaned, type SectionRow} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {useRepositoryQuery} from '../../state/queries';
import {
  SCREEN_MARGIN,
  TILE_RADIUS,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/metrics';
import type {Localization} from '../../translation';
import {describeUninspectedSections} from '../../translation/remainingWasteText';
import {AppText} from '../generic/AppText';
import {EmptyState} from '../generic/EmptyState';
import {
  createGroupEntries,
  createHeadingEntry,
  GroupedList,
} from '../generic/GroupedList';
import {GroupHeading} from '../generic/GroupHeading';
import {Icon} from '../generic/Icon';
import {Notice} from '../generic/Notice';
import {QueryView} from '../generic/QueryView';
import {ScreenBody} from '../generic/ScreenBody';
import {Touchable} from '../generic/Touchable';
import {EarlierIssuesHeading} from './EarlierIssues';
import {IncompleteSectionRow} from './IncompleteSectionRow';
import {IssueListRow} from './IssueListRow';

/** The all-clear, which is green only when every section is inspected. */
function describeAllClear(localization: Localization, sections: SectionRow[]) {
  const {t} = localization;
  const caveat = describeUninspectedSections(
    localization,
    countUninspectedSections(sections),
  );
  return {
    tone: caveat ? 'neutral' : 'success',
    title: t('issues.allClearTitle'),
    message: [caveat, t('issues.allClearMessage')].filter(Boolean).join('\n'),
  } as const;
}

interface IssueListProps {
  sections: SectionRow[];
  issues: Issue[];
  earlierIssues: Issue[];
}

function IssueList({sections, issues, earlierIssues}: IssueListProps) {
  const localization = useLocalization();
  const {t} = localization;
  const [isExpanded, setIsExpanded] = useState(false);
  const incompleteSections = sections.filter(isIncompletelyCleaned);
  const openIssues = issues.filter(issue => issue.resolvedAt === null);
  const resolvedIssues = issues.filter(issue => issue.resolvedAt !== null);
  const isAllClear =
    incompleteSections.length + openIssues.length + earlierIssues.length === 0;
  const entries = [
    ...createGroupEntries(
      'notFullyCleaned',
      incompleteSections,
      section => section.id,
    ),
    ...createGroupEntries('openIssues', openIssues, getIssueId),
    ...(isAllClear ? [createHeadingEntry('allClear')] : []),
    ...createGroupEntries('earlier', earlierIssues, getIssueId),
    ...createGroupEntries('resolved', resolvedIssues, getIssueId).filter(
      entry => isExpanded || entry.type === 'heading',
    ),
  ];
  type Entry = (typeof entries)[number];

  function renderHeading({group}: Extract<Entry, {type: 'heading'}>) {
    switch (group) {
      case 'allClear':
        return (
          <View style={styles.notice}>
            <Notice
              icon="check-circle"
              {...describeAllClear(localization, sections)}
            />
          </View>
        );
      case 'earlier':
        return (
          <View style={styles.heading}>
            {openIssues.length === 0 && (
              <AppText color="secondaryText" style={styles.noOwnIssues}>
                {t('issues.earlier.noneOwn')}
              </AppText>
            )}
            <EarlierIssuesHeading issueCount={earlierIssues.length} />
          </View>
        );
      case 'resolved':
        return (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}>
            <AppText variant="detailStrong" color="primary">
              {t('issues.resolvedCount', {total: resolvedIssues.length})}
            </AppText>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={20}
              color="primary"
            />
          </Touchable>
        );
      default:
        return (
          <View style={styles.heading}>
            <GroupHeading title={t(`issues.${group}`)} />
          </View>
        );
    }
  }

  function renderEntry({item: entry}: {item: Entry}) {
    switch (entry.type) {
      case 'heading':
        return renderHeading(entry);
      case 'notFullyCleaned':
        return (
          <IncompleteSectionRow section={entry.row} position={entry.position} />
        );
      default:
        return (
          <IssueListRow
            issue={entry.row}
            isEarlier={entry.type === 'earlier'}
            position={entry.position}
          />
        );
    }
  }

  return <GroupedList data={entries} renderItem={renderEntry} />;
}

// The tab renders after every write, also while it is hidden.
const MemoizedIssueList = memo(IssueList);

export function IssuesTab() {
  const localization = useLocalization();
  const {event} = useEventOverview();
  const query = useRepositoryQuery(
    ['issuesTab', event.id],
    async repository => ({
      sections: await repository.listSectionRows(event.id),
      issues: await repository.listIssues(event.id),
      earlierIssues: await repository.listEarlierIssues(event.id, null),
    }),
  );
  return (
    <ScreenBody hasBottomInset={false}>
      <QueryView query={query}>
        {lists =>
          lists.issues.length + lists.earlierIssues.length > 0 ||
          lists.sections.some(isIncompletelyCleaned) ? (
            <MemoizedIssueList {...lists} />
          ) : (
            <EmptyState
              icon="flag-checkered"
              {...describeAllClear(localization, lists.sections)}
            />
          )
        }
      </QueryView>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 8},
  noOwnIssues: {paddingHorizontal: 2, paddingVertical: 8},
  notice: {paddingTop: SCREEN_MARGIN},
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: 4,
    paddingHorizontal: 2,
    borderRadius: TILE_RADIUS,
  },
});
