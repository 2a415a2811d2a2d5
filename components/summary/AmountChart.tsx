import {StyleSheet, View} from 'react-native';

import type {BagAmount} from '../../models/bagAmount';
import {listRatiosToHeaviest} from '../../models/weight';
import {useLocalization} from '../../state/contexts';
import {joinDetails} from '../../translation/recordText';
import {formatAmountWeight, formatCounts} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {RatioBar} from './RatioBar';

/** Keeps a word of 16 letters on one line at 320 dp. */
const MAX_NAME_SCALE = 1.75;

interface ChartRow extends BagAmount {
  name: string;
  /** Replaces the counts of bags and pieces. */
  details?: string;
}

/**
 * Bars show the weight, and each row gives all of its figures as text. The name
 * has a line of its own, so that no word of it is broken.
 */
export function AmountChart({rows}: {rows: ChartRow[]}) {
  const localization = useLocalization();
  const ratios = listRatiosToHeaviest(rows.map(row => row.weight));

  return (
    <Card style={styles.card}>
      {rows.map((row, index) => {
        const weight =
          row.bagCount > 0 && formatAmountWeight(localization, row);
        const details = row.details ?? formatCounts(localization, row);
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${row.name}, ${joinDetails(weight, details)}`}>
            <View style={styles.line}>
              <AppText
                maxFontSizeMultiplier={MAX_NAME_SCALE}
                style={styles.name}>
                {row.name}
              </AppText>
              {weight && (
                <AppText variant="bodyStrong" style={styles.weight}>
                  {weight}
                </AppText>
              )}
            </View>
            <RatioBar ratio={ratios[index] ?? 0} />
            <AppText variant="caption" color="secondaryText">
              {details}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, paddingVertical: 12},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  name: {flexShrink: 1},
  weight: {marginLeft: 'auto'},
});
