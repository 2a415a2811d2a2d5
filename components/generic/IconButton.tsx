import {StyleSheet} from 'react-native';

import type {ColorName} from '../../stylesheets/colors';
import {TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = 'secondaryText',
  disabled,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
});
