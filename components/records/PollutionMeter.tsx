import {StyleSheet, View} from 'react-native';

import {POLLUTION_LEVELS, type PollutionLevel} from '../../models/section';
import {useLocalization} from '../../state/contexts';
import type {ColorName} from '../../stylesheets/colors';
import {useColors} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';

const LEVEL_COLORS: Record<PollutionLevel, ColorName> = {
  1: 'success',
  2: 'success',
  3: 'warning',
  4: 'error',
  5: 'error',
};

export function PollutionMeter({level}: {level: PollutionLevel}) {
  const colors = useColors();
  const {t} = useLocalization();
  return (
    <View style={styles.meter}>
      <View style={styles.bars}>
        {POLLUTION_LEVELS.map(barLevel => (
          <View
            key={barLevel}
            style={[
              styles.bar,
              {
                height: 4 + barLevel * 2,
                backgroundColor:
                  colors[barLevel <= level ? LEVEL_COLORS[level] : 'divider'],
              },
            ]}
          />
        ))}
      </View>
      <AppText variant="detail" color="secondaryText" style={styles.label}>
        {t(`pollutionLevel.${level}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', alignItems: 'center', gap: 6},
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 5, borderRadius: 2},
  label: {flexShrink: 1},
});
