import {StyleSheet, View} from 'react-native';

import {AppText} from '../generic/AppText';
import {useIsNarrow} from '../generic/useIsNarrow';

export interface Figure {
  value: string;
  label: string;
  /** The figure of the previous period. */
  comparison?: string;
  /** Replaces the three texts for screen readers. */
  accessibilityLabel?: string;
}

/** Key figures side by side, which wrap where they do not fit. */
export function FigureRow({figures}: {figures: Figure[]}) {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      {figures.map(({value, label, comparison, accessibilityLabel}, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={accessibilityLabel ?? `${value} ${label}`}
          style={[styles.figure, isNarrow && styles.halfWidth]}>
          <AppText variant="header">{value}</AppText>
          <AppText variant="detail" color="secondaryText">
            {label}
          </AppText>
          {comparison ? (
            <AppText variant="caption" color="secondaryText">
              {comparison}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 12,
  },
  figure: {maxWidth: '100%'},
  halfWidth: {minWidth: '45%'},
});
