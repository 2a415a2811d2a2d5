import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {BackupStatus} from '../../models/backup';
import {useLocalization} from '../../state/contexts';
import {useSettings} from '../../state/stores';
import {useDialogs} from '../../state/useDialogs';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {GroupHeading} from '../generic/GroupHeading';
import {Notice} from '../generic/Notice';
import {useBackup, useBackupStatus} from './useBackup';

function StatusNotice({status}: {status: BackupStatus}) {
  const {t, formatDateTime} = useLocalization();
  const {lastBackupAt} = useSettings();
  const isCurrent = status.changedCount === 0;
  // Restored events are backed up, although this device has made no backup.
  const messageWithoutBackup = isCurrent ? null : t('settings.noBackup');
  return (
    <Notice
      tone={isCurrent ? 'success' : 'warning'}
      icon={isCurrent ? 'check-circle' : 'alert'}
      title={
        isCurrent
          ? t('backup.status.current')
          : t('backup.status.changed', {count: status.changedCount})
      }
      message={
        lastBackupAt
          ? t('settings.lastBackup', {dateTime: formatDateTime(lastBackupAt)})
          : messageWithoutBackup
      }
    />
  );
}

export function BackupSettings() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {saveBackup} = useBackup();
  const {showMessage} = useDialogs();
  const status = useBackupStatus();

  function handleSavePress() {
    // An empty backup could replace a full one with the same file name.
    if (status?.eventCount === 0) {
      showMessage(t('settings.noEventsTitle'), t('settings.noEventsMessage'));
    } else {
      saveBackup();
    }
  }

  return (
    <View>
      <GroupHeading title={t('settings.backupHeading')} />
      <Card>
        <View style={styles.text}>
          <AppText variant="rowTitle">{t('settings.onlyOnPhone')}</AppText>
          <AppText variant="detail" color="secondaryText">
            {t('settings.backupAdvice')}
          </AppText>
        </View>
        {status && status.eventCount > 0 && <StatusNotice status={status} />}
        <Button
          icon="tray-arrow-down"
          label={t('settings.saveBackup')}
          onPress={handleSavePress}
        />
        <Button
          variant="secondary"
          icon="backup-restore"
          label={t('settings.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({text: {gap: 4}});
