import {useNavigation} from '@react-navigation/native';

import {isEventEditable, type CleanupEvent} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import type {MenuItem} from '../generic/MenuSheet';
import {useBackup} from '../settings/useBackup';
import {useDeleteEvent} from './useDeleteEvent';

/** The items that the menus of the events list and the overview share. */
export function useEventMenuItems(onDeleted?: () => void) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {saveBackup} = useBackup();
  const deleteEvent = useDeleteEvent();

  /** `placeItems` follow Repeat. */
  return function getMenuItems(
    event: CleanupEvent,
    placeItems: (MenuItem | false)[] = [],
  ): (MenuItem | false)[] {
    return [
      isEventEditable(event.status) && {
        label: t('common.edit'),
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('EventForm', {eventId: event.id}),
      },
      {
        label: t('events.repeat'),
        icon: 'repeat',
        onPress: () =>
          navigation.navigate('EventForm', {repeatedEventId: event.id}),
      },
      ...placeItems,
      {
        label: t('events.backUp'),
        icon: 'tray-arrow-down',
        onPress: () => saveBackup(event.id),
      },
      {
        label: t('common.delete'),
        icon: 'delete-outline',
        tone: 'error',
        onPress: async () => {
          if (await deleteEvent(event)) {
            onDeleted?.();
          }
        },
      },
    ];
  };
}
