import {SectionList, StyleSheet, View} from 'react-native';

import type {EventRecords} from '../../models/eventRecords';
import {useLocalization} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {GroupHeading} from '../generic/GroupHeading';
import {IconTile} from '../generic/IconTile';
import {getRowPosition, ListRow} from '../generic/ListRow';
import {RestoreNotice} from './RestoreNotice';
import type {OpenBackupState} from './useRestore';

const GROUP_TILES = {
  newEvents: {icon: 'calendar-plus', tone: 'primary'},
  restoredEvents: {icon: 'calendar-check', tone: 'success'},
  skippedEvents: {icon: 'cellphone-check', tone: 'neutral'},
} as const;

/** Lists the events of a backup, split into added and skipped ones. */
export function BackupContents({state}: {state: OpenBackupState}) {
  const {backup} = state;
  const isRestored = state.status === 'restored';
  const {t, formatDate} = useLocalization();
  const groups: {key: keyof typeof GROUP_TILES; data: EventRecords[]}[] = [
    {key: isRestored ? 'restoredEvents' : 'newEvents', data: backup.newEvents},
    {key: 'skippedEvents', data: backup.skippedEvents},
  ];

  function describeRecords({event, sections, bags, photos}: EventRecords) {
    const counts = joinDetails(
      t('count.sections', {count: sections.length}),
      t('count.bags', {count: bags.length}),
      t('count.photos', {count: photos.length}),
    );
    const dateAndStatus = joinDetails(
      formatDate(event.date),
      t(`eventStatus.${event.status}`),
    );
    return `${dateAndStatus}\n${counts}`;
  }

  return (
    <SectionList
      sections={groups.filter(group => group.data.length > 0)}
      keyExtractor={records => records.event.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<RestoreNotice state={state} />}
      renderSectionHeader={({section}) => (
        <View style={styles.heading}>
          <GroupHeading
            title={t(`backup.restore.${section.key}`)}
            trailing={t('count.cleanups', {count: section.data.length})}
          />
          {section.key === 'skippedEvents' && (
            <AppText variant="detail" color="secondaryText" style={styles.note}>
              {t('backup.restore.skippedNote')}
            </AppText>
          )}
        </View>
      )}
      renderItem={({item, index, section}) => (
        <ListRow
          title={item.event.name}
          subtitle={
            <AppText variant="detail" color="secondaryText">
              {describeRecords(item)}
            </AppText>
          }
          leading={<IconTile {...GROUP_TILES[section.key]} />}
          position={getRowPosition(index, section.data.length)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: SCREEN_MARGIN},
  heading: {marginTop: 12},
  note: {paddingHorizontal: 2, paddingBottom: 10},
});
