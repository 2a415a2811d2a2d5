import {View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/theme';

/** A horizontal chart bar. `ratio` is from 0 to 1, and 0 renders nothing. */
export function RatioBar({ratio}: {ratio: number}) {
  const styles = useStyles();
  return ratio > 0 ? (
    <View style={[styles.bar, {width: `${100 * ratio}%`}]} />
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    height: 8,
    minWidth: 4,
    marginVertical: 3,
    borderRadius: 4,
    backgroundColor: colors.chart,
  },
}));
