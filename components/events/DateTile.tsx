import {View} from 'react-native';

import type {CalendarDate} from '../../models/time';
import {useLocalization} from '../../state/contexts';
import {TILE_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';

export function DateTile({date}: {date: CalendarDate}) {
  const styles = useStyles();
  const {formatInteger, formatMonth} = useLocalization();
  return (
    <View style={styles.tile}>
      <AppText variant="title" color="onPrimary">
        {formatInteger(Number(date.slice(-2)))}
      </AppText>
      <AppText variant="small" color="onPrimary" style={styles.month}>
        {formatMonth(date)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: 60,
    padding: 4,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.primary,
  },
  month: {marginTop: -2, marginBottom: 2, textTransform: 'uppercase'},
}));
