import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {EventList, EventRow} from '../../models/event';
import {
  FLOATING_BUTTON_CLEARANCE,
  SCREEN_MARGIN,
} from '../../stylesheets/metrics';
import {GroupHeading} from '../generic/GroupHeading';
import {MenuSheet} from '../generic/MenuSheet';
import {BackupNotice} from '../settings/BackupNotice';
import {EventCard} from './EventCard';
import {EventListTotals} from './EventListTotals';
import {useEventMenuItems} from './useEventMenuItems';

function getYear(event: EventRow): string {
  return event.date.slice(0, 4);
}

interface EventCardListProps {
  list: EventList;
  onEndReached(): void;
}

export function EventCardList({list, onEndReached}: EventCardListProps) {
  const navigation = useNavigation();
  const getMenuItems = useEventMenuItems();
  const [menuEvent, setMenuEvent] = useState<EventRow | null>(null);

  function renderEvent({item, index}: {item: EventRow; index: number}) {
    const previousEvent = list.rows[index - 1];
    return (
      <View style={styles.item}>
        {(!previousEvent || getYear(previousEvent) !== getYear(item)) && (
          <GroupHeading title={getYear(item)} />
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
        data={list.rows}
        keyExtractor={event => event.id}
        renderItem={renderEvent}
        ListHeaderComponent={BackupNotice}
        ListFooterComponent={<EventListTotals list={list} />}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuEvent && (
        <MenuSheet
          title={menuEvent.name}
          items={getMenuItems(menuEvent)}
          onDismiss={() => setMenuEvent(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  item: {paddingBottom: 12},
});
