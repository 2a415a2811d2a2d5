import {View} from 'react-native';

import type {BagAmount} from '../../models/summary';
import {listRatiosToHeaviest} from '../../models/weight';
import {formatAmount, formatCounts} from '../../translation/totalsText';
import {useLocalization} from '../../state/contexts';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {useIsNarrow} from '../generic/useIsNarrow';

interface ChartRow extends BagAmount {
  name: string;
}

/** Bars show the weight. Each row also gives all of its figures as text. */
export function AmountChart({rows}: {rows: ChartRow[]}) {
  const styles = useStyles();
  const localization = useLocalization();
  const isNarrow = useIsNarrow();
  const ratios = listRatiosToHeaviest(rows.map(row => row.weight));

  return (
    <Card style={styles.card}>
      {rows.map((row, index) => {
        const weight = localization.formatWeight(row.weight);
        const counts = formatCounts(localization, row);
        const ratio = ratios[index] ?? 0;
        const bar = ratio > 0 && (
          <View style={[styles.bar, {width: `${100 * ratio}%`}]} />
        );
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${row.name}, ${formatAmount(localization, row)}`}>
            <View style={[styles.line, isNarrow && styles.wrappingLine]}>
              <AppText style={isNarrow ? styles.flexibleText : styles.name}>
                {row.name}
              </AppText>
              {!isNarrow && <View style={styles.track}>{bar}</View>}
              <AppText
                variant="bodyStrong"
                align="right"
                style={!isNarrow && styles.weight}>
                {weight}
              </AppText>
            </View>
            {isNarrow && bar}
            <AppText variant="caption" color="secondaryText">
              {counts}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 8, paddingVertical: 12},
  line: {flexDirection: 'row', alignItems: 'center', columnGap: 8},
  wrappingLine: {flexWrap: 'wrap', justifyContent: 'space-between'},
  flexibleText: {flexShrink: 1},
  name: {width: '34%'},
  track: {flex: 1},
  weight: {minWidth: '24%'},
  bar: {
    height: 12,
    minWidth: 4,
    marginVertical: 4,
    borderRadius: 6,
    backgroundColor: colors.chart,
  },
}));
