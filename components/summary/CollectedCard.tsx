import {View} from 'react-native';

import type {BagTotals} from '../../models/summary';
import {getWeightRatio} from '../../models/weight';
import {joinDetails} from '../../translation/recordText';
import {
  describeNoCollectedBags,
  formatHandoverSplit,
  formatKilogramEquivalent,
  formatPieceCount,
  formatWeightValue,
  listCaveats,
} from '../../translation/totalsText';
import {useLocalization} from '../../state/contexts';
import {createThemedStyles} from '../../stylesheets/theme';
import {textStyles} from '../../stylesheets/typography';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {Pill} from '../generic/Pill';

const MAX_FIGURE_SCALE = 1.25;

export function CollectedCard({totals}: {totals: BagTotals}) {
  const styles = useStyles();
  const localization = useLocalization();
  const {t} = localization;
  const {collected, handedOver, waiting} = totals;
  // The piece total carries its own caveat.
  const caveats = listCaveats(localization, totals).filter(
    ({kind}) => kind !== 'uncounted',
  );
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
      <View accessible>
        <AppText variant="detail" color="secondaryText">
          {t('report.collected')}
        </AppText>
        <View style={styles.figures}>
          <AppText
            variant="keyFigure"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            style={styles.figure}>
            {formatWeightValue(localization, collected)}{' '}
            <AppText
              variant="header"
              maxFontSizeMultiplier={MAX_FIGURE_SCALE}
              style={styles.unit}>
              {collected.weight.unit}
            </AppText>
          </AppText>
          <AppText variant="detail" color="secondaryText" style={styles.figure}>
            {joinDetails(
              formatKilogramEquivalent(localization, collected),
              t('count.bags', {count: collected.bagCount}),
              formatPieceCount(localization, collected),
            )}
          </AppText>
        </View>
      </View>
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
      {caveats.length > 0 && (
        <View style={styles.pills}>
          {caveats.map(({kind, ...pill}) => (
            <Pill key={kind} {...pill} />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 8},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  figure: {flexShrink: 1},
  // On Android, the line height of nested text applies to the whole line.
  unit: {lineHeight: textStyles.keyFigure.lineHeight},
  split: {flexDirection: 'row', gap: 3},
  segment: {height: 10, minWidth: 10, borderRadius: 5},
  handedOver: {backgroundColor: colors.success},
  waiting: {backgroundColor: colors.chart},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4},
}));
