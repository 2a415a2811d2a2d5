import type {ReactNode} from 'react';
import type {AccessibilityProps, StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  onLongPress?(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * The base of every button, chip and row. Paper's own Button and Chip cut
 * their label to one line, which fails at large font sizes.
 */
export function Touchable({
  role = 'button',
  onPress,
  children,
  ...props
}: TouchableProps) {
  return (
    <TouchableRipple
      {...props}
      role={role}
      borderless
      onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
