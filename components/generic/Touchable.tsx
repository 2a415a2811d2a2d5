import type {ReactNode} from 'react';
import type {AccessibilityProps, StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {useColors} from '../../stylesheets/theme';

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
  const colors = useColors();
  return (
    <TouchableRipple
      {...props}
      role={role}
      // Clips the ripple to the rounded corners.
      borderless
      // Below API 28, Paper's default is a borderless background ripple, which
      // moves the view's background behind its parent's.
      background={{color: colors.ripple, foreground: true}}
      onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
