import {View} from 'react-native';

import type {EventSummary} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {GroupHeading} from '../generic/GroupHeading';
import {AmountChart} from './AmountChart';

export function WasteTypeChart({wasteTypes}: Pick<EventSummary, 'wasteTypes'>) {
  const {t} = useLocalization();
  return (
    <View>
      <GroupHeading title={t('report.byWasteType')} />
      <AmountChart
        rows={wasteTypes.map(row => ({
          ...row,
          name: t(`wasteType.${row.wasteType}`),
        }))}
      />
    </View>
  );
}
