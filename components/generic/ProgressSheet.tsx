import {View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/theme';
import {Sheet} from './Sheet';

interface ProgressSheetProps {
  title: string;
  message?: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressSheet({title, message, fraction}: ProgressSheetProps) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <Sheet title={title} message={message}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}>
        <View style={[styles.bar, {width: `${percentage}%`}]} />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 12,
    marginBottom: 24,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.divider,
  },
  bar: {
    height: '100%',
    minWidth: 12,
    borderRadius: 6,
    backgroundColor: colors.primary,
  },
}));
