import type {BackupEvent} from '../../services/backup/classifyEvents';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {AppText} from '../generic/AppText';
import {IconTile} from '../generic/IconTile';
import {ListRow, type RowPosition} from '../generic/ListRow';
import {
  describeDateAndStatus,
  formatRecordCount,
  listDamagedPhotoNames,
  truncateList,
} from './backupEventText';

const GROUP_TILES = {
  newEvents: {icon: 'calendar-plus', tone: 'primary'},
  restoredEvents: {icon: 'calendar-check', tone: 'success'},
  identicalEvents: {icon: 'cellphone-check', tone: 'neutral'},
} as const;

const COUNTED_COLLECTIONS = ['sections', 'bags', 'photos'] as const;

export function DamagedPhotosText({backupEvent}: {backupEvent: BackupEvent}) {
  const localization = useLocalization();
  const names = listDamagedPhotoNames(localization, backupEvent);
  return names.length > 0 ? (
    <AppText variant="detail" color="warning">
      {localization.t('backup.restore.damagedInSections', {
        photos: truncateList(names).join('; '),
      })}
    </AppText>
  ) : null;
}

interface BackupEventRowProps {
  backupEvent: BackupEvent;
  group: keyof typeof GROUP_TILES;
  position: RowPosition;
}

export function BackupEventRow({
  backupEvent,
  group,
  position,
}: BackupEventRowProps) {
  const localization = useLocalization();
  const {records} = backupEvent;
  const counts = COUNTED_COLLECTIONS.map(name =>
    formatRecordCount(localization, name, records[name]),
  );
  return (
    <ListRow
      title={records.event.name}
      subtitle={
        <>
          <AppText variant="detail" color="secondaryText">
            {`${describeDateAndStatus(localization, records)}\n${joinDetails(...counts)}`}
          </AppText>
          <DamagedPhotosText backupEvent={backupEvent} />
        </>
      }
      leading={<IconTile {...GROUP_TILES[group]} />}
      position={position}
    />
  );
}
