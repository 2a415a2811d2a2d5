import {StyleSheet, View} from 'react-native';

import type {EventOverview} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {AppText} from '../generic/AppText';

function Figure({value, unit}: {value: string; unit: string}) {
  return (
    <View accessible role="group" aria-label={`${value} ${unit}`}>
      <AppText variant="title" color="onBar">
        {value}
      </AppText>
      <AppText variant="caption" color="onBarSecondary">
        {unit}
      </AppText>
    </View>
  );
}

export function HeaderTotals({overview}: {overview: EventOverview}) {
  const {t, format} = useLocalization();
  const {weightTenths, bagCount, pieceCount} = overview.totals.collected;
  const counts = [
    ['bags', bagCount],
    ['pieces', pieceCount],
    ['openIssues', overview.openIssueCount],
  ] as const;
  return (
    <View style={styles.totals}>
      <Figure value={format.weightNumber(weightTenths)} unit={t('common.kg')} />
      {counts.map(([key, count]) => (
        <Figure
          key={key}
          value={format.integer(count)}
          unit={t(`events.unit.${key}`, {count})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 20,
    paddingBottom: 14,
  },
});
