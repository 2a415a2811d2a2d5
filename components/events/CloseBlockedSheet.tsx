import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {CloseBlockers} from '../../models/event';
import {useStores} from '../../state/stores';
import {useLocalization} from '../../state/contexts';
import {IconTile} from '../generic/IconTile';
import {getRowPosition, ListRow} from '../generic/ListRow';
import {Sheet} from '../generic/Sheet';
import {TAB_ICONS, type TabName} from './tabLabels';

const BLOCKER_TABS = [
  ['bagCount', 'Bags'],
  ['hazardCount', 'Hazards'],
  ['sectionCount', 'Sections'],
] as const;

interface CloseBlockedSheetProps {
  eventId: string;
  blockers: CloseBlockers;
  onDismiss(): void;
}

export function CloseBlockedSheet({
  eventId,
  blockers,
  onDismiss,
}: CloseBlockedSheetProps) {
  const {t} = useLocalization();
  const {setBagFilter} = useStores().bagFilter;
  const navigation = useNavigation();
  const rows = BLOCKER_TABS.filter(([countName]) => blockers[countName] > 0);

  function openTab(screen: TabName) {
    onDismiss();
    if (screen === 'Bags') {
      setBagFilter(eventId, {status: 'waiting'});
    }
    navigation.navigate('Event', {eventId, screen});
  }

  return (
    <Sheet
      title={t('events.closeBlocked.title')}
      message={t('events.closeBlocked.message')}
      onDismiss={onDismiss}>
      <View>
        {rows.map(([countName, tabName], index) => (
          <ListRow
            key={countName}
            title={t(`events.closeBlocked.${countName}`, {
              count: blockers[countName],
            })}
            leading={
              <IconTile icon={TAB_ICONS[tabName]} tone="warning" size={40} />
            }
            hasChevron
            position={getRowPosition(index, rows.length)}
            onPress={() => openTab(tabName)}
          />
        ))}
      </View>
    </Sheet>
  );
}
