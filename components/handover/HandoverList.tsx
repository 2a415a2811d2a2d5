import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef, type ReactNode, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';

import type {
  ChecklistBag,
  Handover,
  HandoverChecklist,
  HandoverRow,
} from '../../models/handover';
import type {Section} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {createGroupEntries, GroupedList} from '../generic/GroupedList';
import {GroupHeading} from '../generic/GroupHeading';
import type {RowPosition} from '../generic/ListRow';
import {RevealFieldContext} from '../generic/ScrollBody';
import {
  ChecklistBagRow,
  ChecklistHazardRow,
  type SetItemSelected,
} from './ChecklistRows';
import {PastHandoverRow} from './PastHandoverRow';

/** Past handovers that start below this index get a link at the top. */
const MAX_UNLINKED_INDEX = 12;

type ChecklistItem = Pick<ChecklistBag, 'id' | 'undoneHandoverId'>;

/** Dangerous items come first, where a long list of bags cannot hide them. */
function createEntries(
  checklist: HandoverChecklist,
  handovers: HandoverRow[] = [],
) {
  return [
    ...createGroupEntries('hazards', checklist.hazards, hazard => hazard.id),
    ...createGroupEntries('bags', checklist.bags, bag => bag.id),
    ...createGroupEntries('pastHandovers', handovers, handover => handover.id),
  ];
}
type Entry = ReturnType<typeof createEntries>[number];

interface HandoverListProps {
  renderHeader(onShowPastHandovers?: () => void): ReactNode;
  checklist: HandoverChecklist;
  /** The past handovers, which follow the checklist. */
  handovers?: HandoverRow[];
  /** Their items name their recipient. */
  undoneHandovers: Handover[];
  sections: Section[];
  /** Replaces the plain heading of the bags. */
  bagsHeading?: ReactNode;
  isSelected(item: ChecklistItem): boolean;
  setItemSelected: SetItemSelected;
}

export function HandoverList({
  renderHeader,
  checklist,
  handovers,
  undoneHandovers,
  sections,
  bagsHeading,
  isSelected,
  setItemSelected,
}: HandoverListProps) {
  const {t} = useLocalization();
  const list = useRef<FlashListRef<Entry>>(null);
  const headerView = useRef<View>(null);
  useScrollToTop(list);
  const entries = useMemo(
    () => createEntries(checklist, handovers),
    [checklist, handovers],
  );
  const pastIndex = entries.findIndex(({key}) => key === 'pastHandovers');

  function showPastHandovers() {
    list.current?.scrollToIndex({index: pastIndex});
  }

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

  function getRowProps(entry: {row: ChecklistItem; position: RowPosition}) {
    return {
      position: entry.position,
      isChecked: isSelected(entry.row),
      formerRecipientName: undoneHandovers.find(
        ({id}) => id === entry.row.undoneHandoverId,
      )?.recipientName,
      setItemSelected,
    };
  }

  function renderEntry({item: entry}: {item: Entry}) {
    switch (entry.type) {
      case 'heading':
        return entry.group === 'bags' && bagsHeading ? (
          <>{bagsHeading}</>
        ) : (
          <View style={entry.group === 'pastHandovers' && styles.heading}>
            <GroupHeading
              title={t(`handover.${entry.group}`)}
              color={entry.group === 'hazards' ? 'warning' : 'primary'}
            />
          </View>
        );
      case 'bags':
        return (
          <ChecklistBagRow
            {...getRowProps(entry)}
            bag={entry.row}
            sectionName={
              sections.find(({id}) => id === entry.row.sectionId)?.name
            }
          />
        );
      case 'hazards':
        return (
          <ChecklistHazardRow {...getRowProps(entry)} hazard={entry.row} />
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
            {renderHeader(
              pastIndex > MAX_UNLINKED_INDEX ? showPastHandovers : undefined,
            )}
          </RevealFieldContext>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: 10, paddingTop: 10},
  heading: {paddingTop: 8},
});
