import {View} from 'react-native';

import type {BagTotals} from '../../models/summary';
import {getWeightRatio} from '../../models/weight';
import {joinDetails} from '../../translation/recordText';
import {
  describeNoCollectedBags,
  formatCollectedCounts,
  formatHandoverSplit,
  formatKilogramEquivalent,
  isSeparateCaveat,
  listCaveats,
} from '../../translation/totalsText';
import {useLocalization} from '../../state/contexts';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {CaveatPills} from './CaveatPills';
import {WeightFigure} from './WeightFigure';

export function CollectedCard({totals}: {totals: BagTotals}) {
  const styles = useStyles();
  const localization = useLocalization();
  const {t} = localization;
  const {collected, handedOver, waiting} = totals;
  const caveats = listCaveats(localization, totals).filter(isSeparateCaveat);
  const segments = [
    {
      flex: getWeightRatio(handedOver.weight, collected.weight),
      style: styles.handedOver,
    },
    {
      flex: getWeightRatio(waiting.weight, collected.weight),
      style: styles.waiting,
    },
  ].filter(segment => segment.flex > 0);

  return (
    <Card style={styles.card}>
      <WeightFigure
        title={t('report.collected')}
        amount={collected}
        detail={joinDetails(
          formatKilogramEquivalent(localization, collected),
          formatCollectedCounts(localization, collected),
        )}
      />
      {segments.length > 0 && (
        <View aria-hidden style={styles.split}>
          {segments.map(({flex, style}, index) => (
            <View key={index} style={[styles.segment, style, {flex}]} />
          ))}
        </View>
      )}
      <AppText variant="detail" color="secondaryText">
        {collected.bagCount > 0
          ? formatHandoverSplit(localization, totals)
          : describeNoCollectedBags(localization, totals.left.bagCount)}
      </AppText>
      <CaveatPills caveats={caveats} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 8},
  split: {flexDirection: 'row', gap: 3},
  segment: {height: 10, minWidth: 10, borderRadius: 5},
  handedOver: {backgroundColor: colors.success},
  waiting: {backgroundColor: colors.chart},
}));
