import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {Ref} from 'react';
import {StyleSheet} from 'react-native';

import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {getRowPosition} from './ListRow';
import {useHeaderCollapseOnScroll} from './useHeaderCollapse';

interface ListEntry {
  type: string;
  key: string;
}

export function createHeadingEntry<Group extends string>(group: Group) {
  return {type: 'heading' as const, key: group, group};
}

/** Returns a heading followed by `rows`, or no entries if `rows` is empty. */
export function createGroupEntries<Group extends string, Row>(
  group: Group,
  rows: Row[],
  getRowKey: (row: Row) => string,
) {
  const rowEntries = rows.map((row, index) => ({
    type: group,
    key: getRowKey(row),
    row,
    position: getRowPosition(index, rows.length),
  }));
  return rows.length === 0 ? [] : [createHeadingEntry(group), ...rowEntries];
}

interface GroupedListProps<Entry> extends Pick<
  FlashListProps<Entry>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'onEndReached'
> {
  ref?: Ref<FlashListRef<Entry>>;
}

/** A virtualized list of several groups of rows, each below its heading. */
export function GroupedList<Entry extends ListEntry>(
  props: GroupedListProps<Entry>,
) {
  return (
    <FlashList
      {...props}
      onScroll={useHeaderCollapseOnScroll()}
      keyExtractor={entry => entry.key}
      // One recycling pool for all rows, or each group would keep a screenful mounted.
      getItemType={entry => (entry.type === 'heading' ? 'heading' : 'row')}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 72},
});
