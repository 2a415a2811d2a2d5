import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

const MIN_ROW_WIDTH = 260;

interface FieldRowProps {
  /** Relative widths, one per child. Equal by default. */
  weights?: number[];
  /** Gives each field the full width, for an error message or a long value. */
  isStacked?: boolean;
  children: ReactNode;
}

/** Puts fields side by side, or stacks them at large font sizes. */
export function FieldRow({weights, isStacked, children}: FieldRowProps) {
  const {width, fontScale} = useWindowDimensions();
  const isRow = !isStacked && width / fontScale >= MIN_ROW_WIDTH;
  return (
    <View style={[styles.fields, isRow && styles.row]}>
      {Children.map(children, (field, index) => (
        <View style={isRow && {flex: weights?.[index] ?? 1}}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 10},
  row: {flexDirection: 'row'},
});
