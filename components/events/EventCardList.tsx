import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {EventList, EventRow} from '../../models/event';
import {getYear} from '../../models/period';
import {useLocalization} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {getPlaceName} from '../../translation/statisticsText';
import {BackupNotice} from '../settings/BackupNotice';
import {StatisticsExportSheet} from '../statistics/StatisticsExport';
import {EventCard} from './EventCard';
import {EventListMenu} from './EventListMenu';
import {YearHeading} from './YearHeading';

interface EventCardListProps {
  list: EventList;
  /** The search that `list` is the result of. */
  search: string;
  footer: ReactElement | null;
  onEndReached(): void;
}

export function EventCardList({
  list,
  search,
  footer,
  onEndReached,
}: EventCardListProps) {
  const localization = useLocalization();
  const navigation = useNavigation();
  const [menuEvent, setMenuEvent] = useState<EventRow | null>(null);
  const [exportedEvent, setExportedEvent] = useState<EventRow | null>(null);
  const listRef = useRef<FlashListRef<EventRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [search]);

  function renderEvent({item, index}: {item: EventRow; index: number}) {
    const year = getYear(item.date);
    const previousEvent = list.rows[index - 1];
    const yearTotal =
      (!previousEvent || getYear(previousEvent.date) !== year) &&
      list.years.find(total => total.year === year);
    return (
      <View style={styles.item}>
        {yearTotal && (
          <YearHeading
            total={yearTotal}
            isSearchResult={search.trim() !== ''}
          />
        )}
        <EventCard
          event={item}
          onOpen={() => navigation.navigate('Event', {eventId: item.id})}
          onOpenMenu={() => setMenuEvent(item)}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={list.rows}
        keyExtractor={event => event.id}
        renderItem={renderEvent}
        ListHeaderComponent={search === '' ? BackupNotice : null}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuEvent && (
        <EventListMenu
          event={menuEvent}
          onExportPlace={() => setExportedEvent(menuEvent)}
          onDismiss={() => setMenuEvent(null)}
        />
      )}
      {exportedEvent && (
        <StatisticsExportSheet
          scope={{placeKey: exportedEvent.placeKey}}
          name={getPlaceName(localization, exportedEvent)}
          onDismiss={() => setExportedEvent(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 72},
  item: {paddingBottom: 12},
});
