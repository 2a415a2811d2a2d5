import {StyleSheet, View} from 'react-native';

import {hasReporter} from '../../models/settings';
import type {InspectedBackup} from '../../services/backup/inspectBackup';
import {useLocalization} from '../../state/contexts';
import {useSettings} from '../../state/stores';
import {joinDetails} from '../../translation/recordText';
import {Notice} from '../generic/Notice';
import {useAnnouncement} from '../generic/useAnnouncement';
import {describeRestoreError} from './backupErrorText';
import {listDamagedPhotoNames, truncateList} from './backupEventText';
import type {OpenBackupState} from './useRestore';

/** States the backup's time, and the outcome of restoring it. */
function OutcomeNotice({state}: {state: OpenBackupState}) {
  const {t, formatDateTime} = useLocalization();
  const settings = useSettings();
  const {newEvents, differentEvents, reporter} = state.backup;
  const createdAt = t('backup.restore.createdAt', {
    dateTime: formatDateTime(state.backup.createdAt),
  });

  function describeContents() {
    if (newEvents.length + differentEvents.length === 0) {
      return t('backup.restore.nothingNew');
    }
    const isReporterRestored =
      newEvents.length > 0 && hasReporter(reporter) && !hasReporter(settings);
    return [
      differentEvents.length > 0 &&
        t('backup.restore.someDiffer', {count: differentEvents.length}),
      t('backup.restore.nothingOverwritten'),
      isReporterRestored &&
        t('backup.restore.reporter', {
          reporter: joinDetails(
            reporter.reporterName,
            reporter.reporterContact,
          ),
        }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  const notices = {
    inspected: {
      tone: 'primary',
      icon: 'folder-zip-outline',
      title: createdAt,
      message: describeContents(),
    },
    failed: {
      tone: 'error',
      icon: 'alert-circle',
      title: t('backup.restore.failedTitle'),
      message: describeRestoreError(t, state.error),
    },
    restored: {
      tone: 'success',
      icon: 'check-circle',
      title: t('backup.restore.restored', {count: newEvents.length}),
      message: createdAt,
    },
  } as const;
  const notice = notices[state.status];
  useAnnouncement(`${notice.title}. ${notice.message}`);
  return <Notice {...notice} />;
}

function DamagedPhotosNotice({backup}: {backup: InspectedBackup}) {
  const localization = useLocalization();
  const {t, formatDate} = localization;
  const {newEvents, differentEvents, identicalEvents} = backup;
  const lines = [...newEvents, ...differentEvents, ...identicalEvents].flatMap(
    backupEvent => {
      const {name, date} = backupEvent.records.event;
      return listDamagedPhotoNames(localization, backupEvent).map(photoName =>
        joinDetails(name, formatDate(date), photoName),
      );
    },
  );
  return lines.length > 0 ? (
    <Notice
      tone="warning"
      icon="image-broken-variant"
      title={t('backup.restore.damagedPhotos', {count: lines.length})}
      message={[
        ...truncateList(lines),
        t('backup.restore.restRestorable'),
      ].join('\n')}
    />
  ) : null;
}

export function RestoreNotices({state}: {state: OpenBackupState}) {
  return (
    <View style={styles.notices}>
      <OutcomeNotice state={state} />
      <DamagedPhotosNotice backup={state.backup} />
    </View>
  );
}

const styles = StyleSheet.create({notices: {gap: 8}});
