import {View} from 'react-native';

import appConfig from '../../app.json';
import {useLocalization} from '../../state/contexts';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {GroupHeading} from '../generic/GroupHeading';
import {LabeledValue} from '../generic/LabeledValue';
import {Screen} from '../generic/Screen';
import {ScrollBody} from '../generic/ScrollBody';
import {BackupSettings} from './BackupSettings';
import {DisplaySettings} from './DisplaySettings';
import {ReporterSettings} from './ReporterSettings';

const STORAGE_TOPICS = ['records', 'photos', 'sharing'] as const;

export function SettingsScreen() {
  const {t} = useLocalization();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <BackupSettings />
        <ReporterSettings />
        <DisplaySettings />
        <View>
          <GroupHeading title={t('settings.storageHeading')} />
          <Card>
            {STORAGE_TOPICS.map(topic => (
              <LabeledValue
                key={topic}
                label={t(`settings.storage.${topic}.label`)}>
                {t(`settings.storage.${topic}.text`)}
              </LabeledValue>
            ))}
          </Card>
        </View>
        <View>
          <GroupHeading title={t('settings.disclaimerHeading')} />
          <Card>
            <AppText>{t('common.disclaimer')}</AppText>
          </Card>
        </View>
        <AppText variant="detail" color="secondaryText" align="center">
          {t('settings.version', {version: appConfig.expo.version})}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
