import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import type {ColorName} from '../../stylesheets/colors';
import {useColors} from '../../stylesheets/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({name, size = 24, color = 'text'}: IconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
    />
  );
}
