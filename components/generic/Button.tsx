import {useContext} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import type {ColorName} from '../../stylesheets/colors';
import {
  BUTTON_HEIGHT,
  CARD_RADIUS,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {StartGuardContext} from './DoubleTapGuard';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useHasDecoration} from './useIsNarrow';

const LABEL_COLORS = {
  primary: 'onPrimary',
  floating: 'onPrimary',
  secondary: 'primary',
  destructive: 'onError',
  text: 'primary',
  destructiveText: 'error',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** A second line, such as the selection that the button acts on. */
  detail?: string;
  /** Must start with `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  detail,
  accessibilityLabel = detail ? `${label}, ${detail}` : label,
  icon,
  variant = 'primary',
  onPress,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const startGuard = useContext(StartGuardContext);
  const color = LABEL_COLORS[variant];
  const isText = variant === 'text' || variant === 'destructiveText';
  const hasIcon = useHasDecoration() || isText || variant === 'floating';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => {
        startGuard();
        onPress();
      }}
      style={[styles.button, styles[variant], style]}>
      {icon && hasIcon && (
        <Icon name={icon} size={isText ? 18 : 22} color={color} />
      )}
      <View style={styles.labels}>
        <AppText
          variant={isText ? 'detailStrong' : 'rowTitle'}
          color={color}
          align="center"
          // A floating button must not outgrow the lists' bottom clearance.
          maxFontSizeMultiplier={variant === 'floating' ? 1.3 : undefined}>
          {label}
        </AppText>
        {detail ? (
          <AppText
            variant="captionStrong"
            color={color}
            align="center"
            maxFontSizeMultiplier={1.3}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const textButton = {
  minHeight: TOUCH_TARGET_SIZE,
  paddingHorizontal: 12,
  gap: 6,
};

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: CARD_RADIUS,
  },
  labels: {flexShrink: 1},
  primary: {backgroundColor: colors.primary},
  floating: {
    backgroundColor: colors.primary,
    paddingHorizontal: 22,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  secondary: {borderWidth: 1, borderColor: colors.primary},
  destructive: {backgroundColor: colors.error},
  text: textButton,
  destructiveText: textButton,
}));
