import {Children, cloneElement, isValidElement, type ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/**
 * Puts buttons side by side at equal height, or stacks them at large font
 * sizes. Each child must pass its `style` prop on to its `Button`.
 */
export function ButtonRow({children}: {children: ReactNode}) {
  const {fontScale} = useWindowDimensions();
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) {
    return <View style={styles.column}>{children}</View>;
  }
  const buttons = Children.toArray(children).filter(isValidElement<ViewProps>);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={index}
          style={index === buttons.length - 1 ? styles.lastCell : styles.cell}>
          {cloneElement(button, {style: styles.button})}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: 8},
  row: {flexDirection: 'row', gap: 10},
  cell: {flex: 3},
  lastCell: {flex: 4},
  button: {flexGrow: 1, paddingHorizontal: 8},
});
