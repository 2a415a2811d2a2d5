import {StyleSheet, View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {useAction} from '../../state/useAction';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {LeadingIcon} from '../generic/LeadingIcon';
import {useBackup, useBackupStatus} from './useBackup';

/** Shows while finished events have changes that no backup holds. */
export function BackupNotice() {
  const {t} = useLocalization();
  const {saveBackup} = useBackup();
  const runAction = useAction();
  const status = useBackupStatus();
  if (!status?.isNoticeDue) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <LeadingIcon
          textVariant="detail"
          name="tray-arrow-down"
          size={20}
          color="secondaryText"
        />
        <AppText variant="detail" style={styles.text}>
          {t('backup.status.notice', {count: status.changedFinishedCount})}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('backup.status.notNow')}
          onPress={() =>
            runAction(repository => repository.dismissBackupNotice())
          }
        />
        <Button
          variant="text"
          label={t('settings.saveBackup')}
          onPress={() => saveBackup()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, marginTop: 8, padding: 0, paddingHorizontal: 4},
  message: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 12,
    paddingTop: 12,
  },
  text: {flexShrink: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
});
