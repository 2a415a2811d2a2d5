import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {useSettings} from '../../state/stores';
import {useDialogs} from '../../state/useDialogs';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {GroupHeading} from '../generic/GroupHeading';
import {Pill} from '../generic/Pill';
import {useBackup, useBackupStatus} from './useBackup';

function StatusPill({changedCount}: {changedCount: number}) {
  const {t} = useLocalization();
  return changedCount > 0 ? (
    <Pill tone="warning" icon="alert" label={t('backup.status.changed', {count: changedCount})} />
  ) : (
    <Pill tone="success" icon="check" label={t('backup.status.current')} />
  );
}

export function BackupSettings() {
  const {t, formatDateTime} = useLocalization();
  const navigation = useNavigation();
  const {saveBackup} = useBackup();
  const {showMessage} = useDialogs();
  const {lastBackupAt} = useSettings();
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
        <View style={styles.status}>
          {status && status.eventCount > 0 && <StatusPill changedCount={status.changedCount} />}
          <AppText variant="detail" color="secondaryText">
            {lastBackupAt
              ? t('settings.lastBackup', {dateTime: formatDateTime(lastBackupAt)})
              : t('settings.noBackup')}
          </AppText>
        </View>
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

const styles = StyleSheet.create({
  text: {gap: 4},
  status: {alignItems: 'flex-start', gap: 6},
});
