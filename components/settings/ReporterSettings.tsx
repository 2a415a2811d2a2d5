import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {useLocalization} from '../../state/contexts';
import {useSettings} from '../../state/stores';
import {joinDetails} from '../../translation/recordText';
import {GroupHeading} from '../generic/GroupHeading';
import {IconTile} from '../generic/IconTile';
import {getRowPosition, ListRow} from '../generic/ListRow';

export function ReporterSettings() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {reporterName, reporterContact} = useSettings();
  return (
    <View>
      <GroupHeading title={t('reporter.heading')} />
      <ListRow
        title={t('reporter.title')}
        subtitle={
          joinDetails(reporterName, reporterContact) || t('reporter.notSet')
        }
        leading={<IconTile icon="account-group-outline" />}
        hasChevron
        position={getRowPosition(0, 1)}
        onPress={() => navigation.navigate('Reporter')}
      />
    </View>
  );
}
