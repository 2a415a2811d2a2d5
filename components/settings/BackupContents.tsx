import {SectionList, StyleSheet, View} from 'react-native';

import type {
  BackupEvent,
  DifferentEvent,
} from '../../services/backup/classifyEvents';
import {useLocalization} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {AppText} from '../generic/AppText';
import {GroupHeading} from '../generic/GroupHeading';
import {getRowPosition} from '../generic/ListRow';
import {BackupEventRow} from './BackupEventRow';
import {DifferentEventCard} from './DifferentEventCard';
import {RestoreNotices} from './RestoreNotices';
import type {OpenBackupState} from './useRestore';

interface EventGroup {
  key: 'newEvents' | 'restoredEvents' | 'differentEvents' | 'identicalEvents';
  data: BackupEvent[];
}

interface BackupContentsProps {
  state: OpenBackupState;
  onAddCopy(differentEvent: DifferentEvent): void;
}

/** Lists the events of a backup by how they compare with the database. */
export function BackupContents({state, onAddCopy}: BackupContentsProps) {
  const {status, backup, copyNames} = state;
  const {t} = useLocalization();
  const groups: EventGroup[] = [
    {key: 'differentEvents', data: backup.differentEvents},
    {
      key: status === 'restored' ? 'restoredEvents' : 'newEvents',
      data: backup.newEvents,
    },
    {key: 'identicalEvents', data: backup.identicalEvents},
  ];

  return (
    <SectionList<BackupEvent, EventGroup>
      sections={groups.filter(group => group.data.length > 0)}
      keyExtractor={({records}) => records.event.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<RestoreNotices state={state} />}
      renderSectionHeader={({section}) => (
        <View style={styles.heading}>
          <GroupHeading
            title={t(`backup.restore.${section.key}`)}
            trailing={t('count.cleanups', {count: section.data.length})}
          />
          {section.key === 'differentEvents' && (
            <AppText variant="detail" color="secondaryText" style={styles.note}>
              {t('backup.restore.differentNote')}
            </AppText>
          )}
        </View>
      )}
      renderItem={({item, index, section}) =>
        section.key === 'differentEvents' ? (
          <DifferentEventCard
            differentEvent={item as DifferentEvent}
            copyName={copyNames[item.records.event.id]}
            onAddCopy={() => onAddCopy(item as DifferentEvent)}
          />
        ) : (
          <BackupEventRow
            backupEvent={item}
            group={section.key}
            position={getRowPosition(index, section.data.length)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: SCREEN_MARGIN},
  heading: {marginTop: 12},
  note: {paddingHorizontal: 2, paddingBottom: 10},
});
