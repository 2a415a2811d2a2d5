import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {BagFilter, BagList, BagRow} from '../../models/bag';
import {isEventEditable} from '../../models/event';
import type {Section} from '../../models/section';
import {useStores} from '../../state/stores';
import {useLocalization} from '../../state/contexts';
import {useEventOverview} from '../../state/currentEvent';
import {
  FLOATING_BUTTON_CLEARANCE,
  SCREEN_MARGIN,
} from '../../stylesheets/metrics';
import {joinDetails} from '../../translation/recordText';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {GroupHeading} from '../generic/GroupHeading';
import {getRowPosition} from '../generic/ListRow';
import {useHeaderCollapseOnScroll} from '../generic/useHeaderCollapse';
import {isItemEditable} from '../items/isItemEditable';
import {BagFilterBar} from './BagFilterBar';
import {BagListRow} from './BagListRow';
import {BagListTotals} from './BagListTotals';
import {UnmeasuredNotice} from './UnmeasuredNotice';
import type {BagSelection} from './useBagSelection';

interface BagListViewProps {
  list: BagList;
  filter: BagFilter;
  sections: Section[];
  /** The matches that can be selected, including those beyond the page. */
  movableIds: string[];
  selection: BagSelection;
  addSeveralButton: ReactNode;
  onEndReached(): void;
}

function SelectionButton({
  selection,
  movableIds,
}: Pick<BagListViewProps, 'selection' | 'movableIds'>) {
  const {t} = useLocalization();
  const {isSelecting, selectedIds, selectBags} = selection;
  if (!isSelecting) {
    return (
      <Button
        variant="text"
        label={t('bags.selection.start')}
        onPress={() => selectBags([])}
      />
    );
  }
  const isAllSelected =
    movableIds.length > 0 && movableIds.every(id => selectedIds.has(id));
  return (
    <Button
      variant="text"
      label={t(
        isAllSelected ? 'bags.selection.clear' : 'bags.selection.selectAll',
      )}
      onPress={() =>
        selectBags(isAllSelected ? [] : [...selectedIds, ...movableIds])
      }
    />
  );
}

export function BagListView({
  list,
  filter,
  sections,
  movableIds,
  selection,
  addSeveralButton,
  onEndReached,
}: BagListViewProps) {
  const localization = useLocalization();
  const {showToast} = useStores().feedback;
  const {setBagFilter} = useStores().bagFilter;
  const {t} = localization;
  const {event} = useEventOverview();
  const handleScroll = useHeaderCollapseOnScroll();
  const {rows, matchCount, leftCount} = list;
  const {isSelecting, selectedIds, toggleBag} = selection;
  const canSelectBags = isEventEditable(event.status);

  const renderRow = useCallback(
    ({item: bag, index}: ListRenderItemInfo<BagRow>) => {
      const isEditable = isItemEditable(bag, event.status);

      function handleToggle() {
        if (isEditable) {
          toggleBag(bag.id);
        } else {
          showToast({
            message: t('bags.selection.handedOverHint'),
            tone: 'warning',
          });
        }
      }

      return (
        <BagListRow
          bag={bag}
          position={getRowPosition(index, rows.length)}
          isChecked={
            isSelecting && isEditable ? selectedIds.has(bag.id) : undefined
          }
          isLocked={isSelecting && !isEditable}
          onPress={isSelecting ? handleToggle : undefined}
          onLongPress={canSelectBags ? handleToggle : undefined}
        />
      );
    },
    [
      canSelectBags,
      event.status,
      isSelecting,
      rows.length,
      selectedIds,
      showToast,
      t,
      toggleBag,
    ],
  );

  return (
    <FlashList
      data={rows}
      onScroll={handleScroll}
      keyExtractor={bag => bag.id}
      renderItem={renderRow}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // New bags are prepended and must be visible.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <View style={styles.controls}>
            <BagFilterBar
              filter={filter}
              sections={sections}
              onChange={nextFilter => setBagFilter(event.id, nextFilter)}
            />
            {!isSelecting && filter.search === '' && <UnmeasuredNotice />}
          </View>
          {matchCount > 0 && (
            <GroupHeading
              canWrapTitle
              title={joinDetails(
                t('count.bags', {count: matchCount}),
                leftCount > 0 &&
                  t('bags.list.includesLeft', {count: leftCount}),
              )}
              trailing={
                canSelectBags && (
                  <View style={styles.actions}>
                    {!isSelecting && addSeveralButton}
                    <SelectionButton
                      selection={selection}
                      movableIds={movableIds}
                    />
                  </View>
                )
              }
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('bags.list.noMatchTitle')}
          message={t('bags.list.noMatchMessage')}>
          <Button
            variant="secondary"
            label={t('bags.list.clearFilters')}
            onPress={() => setBagFilter(event.id, {})}
          />
        </EmptyState>
      }
      ListFooterComponent={
        matchCount > 0 ? <BagListTotals list={list} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  controls: {gap: 12},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    marginLeft: 'auto',
  },
});
