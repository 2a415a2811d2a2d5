import type {StyleProp, ViewStyle} from 'react-native';

import {TILE_RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  /** Empty for a chip that shows only its icon. */
  label: string;
  /** Must start with `label`. */
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  /** `tile` puts the icon above the label. */
  layout?: 'inline' | 'tile';
  /** Only for a record's own text, which may end in an ellipsis. */
  maxLineCount?: number;
  isSelected?: boolean;
  disabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role = 'button',
  icon,
  trailingIcon,
  layout = 'inline',
  maxLineCount,
  isSelected = false,
  disabled,
  onPress,
  style,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const isTile = layout === 'tile';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        styles[layout],
        isTile && label !== '' && styles.labelledTile,
        isSelected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}>
      {icon && <Icon name={icon} size={isTile ? 26 : 18} color={color} />}
      {label !== '' && (
        <AppText
          variant={isTile ? 'captionStrong' : 'bodyMedium'}
          color={color}
          align="center"
          numberOfLines={maxLineCount}
          style={styles.label}>
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    borderRadius: TILE_RADIUS,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  inline: {
    flexDirection: 'row',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  tile: {minHeight: 72, paddingHorizontal: 2, paddingVertical: 6},
  // The icons of a row stay level when one label wraps.
  labelledTile: {justifyContent: 'flex-start', paddingTop: 11},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1, maxWidth: '100%'},
}));
