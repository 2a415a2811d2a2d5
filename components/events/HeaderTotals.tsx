import {StyleSheet, View} from 'react-native';

import type {EventOverview} from '../../models/summary';
import {useLocalization} from '../../state/contexts';
import {
  formatMarkedPieceValue,
  formatMarkedWeightValue,
} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';

/** The characters of all figures that fit one line at the large size. */
const MAX_LARGE_CHARACTER_COUNT = 16;

export function HeaderTotals({overview}: {overview: EventOverview}) {
  const localization = useLocalization();
  const {t, formatInteger} = localization;
  const {collected} = overview.totals;
  const {weight, bagCount, pieceCount} = collected;
  const {openIssueCount} = overview;
  const figures = [
    {
      value: formatMarkedWeightValue(localization, collected),
      unit: weight.unit,
    },
    {value: formatInteger(bagCount), unit: t('unit.bags', {count: bagCount})},
    {
      value: formatMarkedPieceValue(localization, collected),
      unit: t('unit.pieces', {count: pieceCount}),
    },
    {
      value: formatInteger(openIssueCount),
      unit: t('unit.openIssues', {count: openIssueCount}),
    },
  ];
  const characterCount = figures.map(({value}) => value).join('').length;
  const variant =
    characterCount > MAX_LARGE_CHARACTER_COUNT ? 'header' : 'title';
  return (
    <View style={styles.totals}>
      {figures.map(({value, unit}) => (
        <View
          key={unit}
          accessible
          role="group"
          aria-label={`${value} ${unit}`}>
          <AppText variant={variant} color="onBar">
            {value}
          </AppText>
          <AppText variant="caption" color="onBarSecondary">
            {unit}
          </AppText>
        </View>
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
