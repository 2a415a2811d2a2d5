import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Puts buttons side by side, or stacks them at large font sizes. */
export function ButtonRow({children}: {children: ReactNode}) {
  const {fontScale} = useWindowDimensions();
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) {
    return <View style={styles.column}>{children}</View>;
  }
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={index}
          style={index === buttons.length - 1 ? styles.lastCell : styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  cell: {flex: 3},
  lastCell: {flex: 4},
});
