import {StyleSheet, View} from 'react-native';

import type {BagAmount} from '../../models/bagAmount';
import {useLocalization} from '../../state/contexts';
import {textStyles} from '../../stylesheets/typography';
import {formatWeightValue} from '../../translation/totalsText';
import {AppText} from '../generic/AppText';

const MAX_FIGURE_SCALE = 1.25;

interface WeightFigureProps {
  title: string;
  amount: BagAmount;
  /** Beside the figure, or below it where it does not fit. */
  detail: string | null;
}

/** The weight of `amount` as a screen's key figure. */
export function WeightFigure({title, amount, detail}: WeightFigureProps) {
  const localization = useLocalization();
  return (
    <View accessible>
      <AppText variant="detail" color="secondaryText">
        {title}
      </AppText>
      <View style={styles.figures}>
        <AppText
          variant="keyFigure"
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          style={styles.figure}>
          {formatWeightValue(localization, amount)}{' '}
          <AppText
            variant="header"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            style={styles.unit}>
            {amount.weight.unit}
          </AppText>
        </AppText>
        {detail ? (
          <AppText variant="detail" color="secondaryText" style={styles.figure}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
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
});
