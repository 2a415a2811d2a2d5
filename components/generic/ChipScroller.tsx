import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {SCREEN_MARGIN} from '../../stylesheets/metrics';

interface ChipScrollerProps {
  role: 'group' | 'radiogroup';
  /** The accessible name. */
  label: string;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** One line of chips inside `ScrollBody`, which scrolls to the screen's edges. */
export function ChipScroller({label, ...props}: ChipScrollerProps) {
  return (
    <ScrollView
      {...props}
      horizontal
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN},
  chips: {gap: 8, paddingHorizontal: SCREEN_MARGIN},
});
