import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {isEventEditable} from '../../models/event';
import type {SectionRow} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {useRepositoryQuery} from '../../state/queries';
import {
  FLOATING_BUTTON_CLEARANCE,
  SCREEN_MARGIN,
} from '../../stylesheets/metrics';
import {Button} from '../generic/Button';
import {ClosedEventNotice} from '../records/ClosedEventNotice';
import {EmptyState} from '../generic/EmptyState';
import {GroupHeading} from '../generic/GroupHeading';
import {getRowPosition, ListRow} from '../generic/ListRow';
import {Notice} from '../generic/Notice';
import {QueryView} from '../generic/QueryView';
import {ScreenBody} from '../generic/ScreenBody';
import {useHeaderCollapseOnScroll} from '../generic/useHeaderCollapse';
import type {TabProps} from '../routes';
import {ReorderControls} from './ReorderControls';
import {SectionListRow} from './SectionListRow';

function SectionListHeading({sections}: {sections: SectionRow[]}) {
  const {t} = useLocalization();
  const inspectedSections = sections.filter(row => row.lastInspectedAt);
  return (
    <GroupHeading
      title={t('count.sections', {count: sections.length})}
      trailing={t('sections.inspectedCount', {count: inspectedSections.length})}
    />
  );
}

export function SectionsTab({navigation}: TabProps<'Sections'>) {
  const {t} = useLocalization();
  const {id: eventId, status} = useEventOverview().event;
  const handleScroll = useHeaderCollapseOnScroll();
  const query = useRepositoryQuery(
    ['sectionsTab', eventId],
    async repository => ({
      sections: await repository.listSectionRows(eventId),
      earlierIssues: await repository.listEarlierIssues(eventId, null),
    }),
  );
  const list = useRef<FlashListRef<SectionRow>>(null);
  // The section that the arrows move. Null unless the user is reordering.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isEditable = isEventEditable(status);
  const selectedSection = isEditable
    ? query.data?.sections.find(({id}) => id === selectedId)
    : undefined;
  const isReordering = selectedSection !== undefined;
  const sectionCount = query.data?.sections.length ?? 0;
  const earlierIssueCount = query.data?.earlierIssues.length ?? 0;

  const addAction = {
    icon: 'plus',
    label: t('sections.add'),
    onPress: () => navigation.navigate('SectionForm', {eventId}),
  } as const;

  const renderRow = useCallback(
    ({item, index}: {item: SectionRow; index: number}) => {
      const position = getRowPosition(index, sectionCount);
      return isReordering ? (
        <ListRow
          title={item.name}
          isChecked={item.id === selectedId}
          selectionRole="radio"
          position={position}
          onPress={() => setSelectedId(item.id)}
        />
      ) : (
        <SectionListRow
          section={item}
          position={position}
          onPress={() =>
            navigation.navigate('Section', {eventId, sectionId: item.id})
          }
        />
      );
    },
    [eventId, isReordering, navigation, sectionCount, selectedId],
  );

  function startReordering() {
    setSelectedId(query.data?.sections[0]?.id ?? null);
    list.current?.scrollToOffset({offset: 0});
  }

  function renderSections(sections: SectionRow[]) {
    if (sections.length === 0) {
      return (
        <EmptyState
          icon="beach"
          title={t('sections.emptyTitle')}
          message={t(
            isEditable ? 'sections.emptyMessage' : 'error.eventClosed',
          )}>
          {isEditable && <Button {...addAction} />}
        </EmptyState>
      );
    }
    return (
      <FlashList
        ref={list}
        data={sections}
        onScroll={handleScroll}
        keyExtractor={section => section.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isEditable && <ClosedEventNotice />}
            {isEditable && !isReordering && earlierIssueCount > 0 && (
              <Notice
                tone="warning"
                icon="history"
                title={t('issues.earlier.count', {count: earlierIssueCount})}
                action={{
                  label: t('handover.view'),
                  onPress: () => navigation.navigate('Issues'),
                }}
              />
            )}
            {isReordering ? (
              <GroupHeading title={t('sections.reorderHint')} />
            ) : (
              <SectionListHeading sections={sections} />
            )}
          </View>
        }
        ListFooterComponent={
          isEditable && !isReordering && sections.length > 1 ? (
            <Button
              variant="text"
              icon="swap-vertical"
              label={t('sections.reorder')}
              onPress={startReordering}
              style={styles.reorderButton}
            />
          ) : null
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <ScreenBody
      hasBottomInset={false}
      footer={
        selectedSection && (
          <ReorderControls
            section={selectedSection}
            sectionCount={sectionCount}
            onMoved={sortOrder =>
              list.current?.scrollToIndex({
                index: sortOrder - 1,
                viewPosition: 0.5,
              })
            }
            onDone={() => setSelectedId(null)}
          />
        )
      }
      floatingButton={
        isEditable &&
        !isReordering &&
        sectionCount > 0 && <Button variant="floating" {...addAction} />
      }>
      <QueryView query={query}>
        {({sections}) => renderSections(sections)}
      </QueryView>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: {gap: 4, paddingTop: 10},
  reorderButton: {alignSelf: 'flex-start', marginTop: 4},
});
