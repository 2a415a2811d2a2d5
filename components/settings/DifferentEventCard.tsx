import {View} from 'react-native';

import {sumBags} from '../../models/bagAmount';
import type {EventRecords} from '../../models/eventRecords';
import {isCollected} from '../../models/itemStatus';
import type {DifferentEvent} from '../../services/backup/classifyEvents';
import {DIFFERENCE_KINDS} from '../../services/backup/compareEvents';
import {useLocalization} from '../../state/contexts';
import {TILE_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {formatMarkedWeight} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {LabeledValue} from '../generic/LabeledValue';
import {Notice} from '../generic/Notice';
import {useAnnouncement} from '../generic/useAnnouncement';
import {useIsNarrow} from '../generic/useIsNarrow';
import {DamagedPhotosText} from './BackupEventRow';
import {formatRecordCount, listDifferenceLines} from './backupEventText';

const COUNTED_COLLECTIONS = ['bags', 'hazards', 'sections', 'photos'] as const;

function VersionFigures({
  title,
  records,
}: {
  title: string;
  records: EventRecords;
}) {
  const styles = useStyles();
  const localization = useLocalization();
  const {t} = localization;
  const {event, bags} = records;
  const weight = formatMarkedWeight(
    localization,
    sumBags(bags.filter(isCollected), event.weightUnit),
  );
  return (
    <View accessible style={styles.version}>
      <AppText variant="captionStrong" color="primary">
        {title}
      </AppText>
      <AppText variant="bodyStrong">
        {weight ? t('events.collected', {weight}) : t('bags.notWeighed')}
      </AppText>
      {COUNTED_COLLECTIONS.map(name => (
        <AppText key={name} variant="detail">
          {formatRecordCount(localization, name, records[name])}
        </AppText>
      ))}
      <AppText variant="detail">{t(`eventStatus.${event.status}`)}</AppText>
    </View>
  );
}

function CopyNotice({name}: {name: string}) {
  const title = useLocalization().t('backup.restore.copyAdded', {name});
  useAnnouncement(title);
  return <Notice tone="success" icon="check-circle" title={title} />;
}

interface DifferentEventCardProps {
  differentEvent: DifferentEvent;
  /** Set once the copy is added. */
  copyName: string | undefined;
  onAddCopy(): void;
}

/** Both versions of an event that is in the backup and in the database. */
export function DifferentEventCard({
  differentEvent,
  copyName,
  onAddCopy,
}: DifferentEventCardProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const {records, deviceRecords, differences} = differentEvent;
  const {name, date} = records.event;
  const copyLabel = t('backup.restore.addCopy');
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="detail" color="secondaryText">
          {formatDate(date)}
        </AppText>
        <DamagedPhotosText backupEvent={differentEvent} />
      </View>
      <View style={[styles.versions, !isNarrow && styles.sideBySide]}>
        <VersionFigures
          title={t('backup.restore.inBackup')}
          records={records}
        />
        <VersionFigures
          title={t('backup.restore.onDevice')}
          records={deviceRecords}
        />
      </View>
      {DIFFERENCE_KINDS.map(kind => (
        <LabeledValue key={kind} label={t(`backup.restore.${kind}`)}>
          {listDifferenceLines(localization, differences, kind).join('\n') ||
            null}
        </LabeledValue>
      ))}
      {copyName ? (
        <CopyNotice name={copyName} />
      ) : (
        <Button
          variant="secondary"
          icon="content-copy"
          label={copyLabel}
          accessibilityLabel={`${copyLabel}, ${name}, ${formatDate(date)}`}
          onPress={onAddCopy}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {marginBottom: 8},
  versions: {gap: 8},
  sideBySide: {flexDirection: 'row'},
  version: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '48%',
    gap: 2,
    padding: 12,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.background,
  },
}));
