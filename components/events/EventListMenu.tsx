import {useNavigation} from '@react-navigation/native';

import type {EventRow} from '../../models/event';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {MenuSheet} from '../generic/MenuSheet';
import {useEventMenuItems} from './useEventMenuItems';

interface EventListMenuProps {
  event: EventRow;
  onExportPlace(): void;
  onDismiss(): void;
}

export function EventListMenu({
  event,
  onExportPlace,
  onDismiss,
}: EventListMenuProps) {
  const {t, formatDate} = useLocalization();
  const navigation = useNavigation();
  const getMenuItems = useEventMenuItems();
  const {placeKey} = event;
  return (
    <MenuSheet
      title={event.name}
      message={joinDetails(formatDate(event.date), event.place)}
      items={getMenuItems(event, [
        placeKey !== null && {
          label: t('events.placeHistory'),
          icon: 'chart-timeline-variant',
          onPress: () => navigation.navigate('Place', {placeKey}),
        },
        placeKey !== null &&
          event.status !== 'planned' && {
            label: t('events.exportPlace'),
            icon: 'export-variant',
            onPress: onExportPlace,
          },
      ])}
      onDismiss={onDismiss}
    />
  );
}
