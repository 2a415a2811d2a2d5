import {useNavigation} from '@react-navigation/native';

import type {CloseBlockers} from '../../models/event';
import {setBagFilter} from '../../state/bagFilterStore';
import {useLocalization} from '../../state/contexts';
import {MenuSheet} from '../generic/MenuSheet';
import type {EventTabRoutes} from '../routes';

interface CloseBlockedSheetProps {
  eventId: string;
  blockers: CloseBlockers;
  onDismiss(): void;
}

export function CloseBlockedSheet({
  eventId,
  blockers: {bagCount, hazardCount, sectionCount},
  onDismiss,
}: CloseBlockedSheetProps) {
  const {t} = useLocalization();
  const navigation = useNavigation();

  function openTab(screen: keyof EventTabRoutes) {
    navigation.navigate('Event', {eventId, screen});
  }

  return (
    <MenuSheet
      title={t('events.closeBlocked.title')}
      message={t('events.closeBlocked.message')}
      items={[
        bagCount > 0 && {
          label: t('events.closeBlocked.bags', {count: bagCount}),
          icon: 'sack',
          onPress: () => {
            setBagFilter(eventId, {status: 'waiting'});
            openTab('Bags');
          },
        },
        hazardCount > 0 && {
          label: t('events.closeBlocked.hazards', {count: hazardCount}),
          icon: 'alert-outline',
          tone: 'warning',
          onPress: () => openTab('Hazards'),
        },
        sectionCount > 0 && {
          label: t('events.closeBlocked.sections', {count: sectionCount}),
          icon: 'beach',
          onPress: () => openTab('Sections'),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
