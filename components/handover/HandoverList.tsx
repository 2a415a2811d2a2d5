import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef, type ReactNode, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';

import type {HandoverChecklist, HandoverRow} from '../../models/handover';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {Button} from '../generic/Button';
import {createGroupEntries, GroupedList} from '../generic/GroupedList';
import {GroupHeading} from '../generic/GroupHeading';
import {RevealFieldContext} from '../generic/ScrollBody';
import {BagsHeading} from './BagsHeading';
import {ChecklistBagRow, ChecklistHazardRow} from './ChecklistRows';
import {PastHandoverRow} from './PastHandoverRow';
import type {ChecklistSelection} from './useChecklistSelection';

/** A group that starts below this index gets a link at the top of the list. */
const MAX_UNLINKED_INDEX = 12;

function createEntries(checklist: HandoverChecklist, handovers: HandoverRow[]) {
  return [
    ...createGroupEntries('bags', checklist.bags, bag => bag.id),
    ...createGroupEntries('hazards', checklist.hazards, hazard => hazard.id),
    ...createGroupEntries('pastHandovers', handovers, handover => handover.id),
  ];
}
type Entry = ReturnType<typeof createEntries>[number];

interface HandoverListProps {
  /** `links` are the buttons that scroll to the groups below the bags. */
  renderHeader(links: ReactNode[]): ReactNode;
  checklist: HandoverChecklist;
  handovers: HandoverRow[];
  sections: Section[];
  selection: ChecklistSelection;
}

export function HandoverList({
  renderHeader,
  checklist,
  handovers,
  sections,
  selection,
}: HandoverListProps) {
  const {t} = useLocalization();
  const list = useRef<FlashListRef<Entry>>(null);
  const headerView = useRef<View>(null);
  useScrollToTop(list);
  const entries = useMemo(
    () => createEntries(checklist, handovers),
    [checklist, handovers],
  );
  const links = (['hazards', 'pastHandovers'] as const)
    .map(group => ({group, index: entries.findIndex(({key}) => key === group)}))
    .filter(link => link.index > MAX_UNLINKED_INDEX)
    .map(({group, index}) => (
      <Button
        key={group}
        variant="text"
        icon="arrow-down"
        label={t(`handover.${group}`)}
        onPress={() => list.current?.scrollToIndex({index})}
      />
    ));

  function revealField(field: RefObject<View | null>) {
    if (headerView.current) {
      field.current?.measureLayout(headerView.current, (_left, top) =>
        list.current?.scrollToOffset({
          offset: top - SCREEN_MARGIN,
          animated: false,
        }),
      );
    }
  }

  function renderEntry({item: entry}: {item: Entry}) {
    switch (entry.type) {
      case 'heading':
        return entry.group === 'bags' ? (
          <BagsHeading
            bags={checklist.bags}
            sections={sections}
            selection={selection}
          />
        ) : (
          <View style={styles.heading}>
            <GroupHeading
              title={t(`handover.${entry.group}`)}
              color={entry.group === 'hazards' ? 'warning' : 'primary'}
            />
          </View>
        );
      case 'bags':
        return (
          <ChecklistBagRow
            bag={entry.row}
            sectionName={
              sections.find(({id}) => id === entry.row.sectionId)?.name
            }
            position={entry.position}
            isChecked={selection.hasItem(entry.row)}
            setSelected={selection.setSelected}
          />
        );
      case 'hazards':
        return (
          <ChecklistHazardRow
            hazard={entry.row}
            position={entry.position}
            isChecked={selection.hasItem(entry.row)}
            setSelected={selection.setSelected}
          />
        );
      case 'pastHandovers':
        return (
          <PastHandoverRow handover={entry.row} position={entry.position} />
        );
    }
  }

  return (
    <GroupedList
      ref={list}
      data={entries}
      renderItem={renderEntry}
      ListHeaderComponent={
        <View ref={headerView} collapsable={false} style={styles.header}>
          <RevealFieldContext value={revealField}>
            {renderHeader(links)}
          </RevealFieldContext>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SCREEN_MARGIN},
  heading: {paddingTop: 8},
});
