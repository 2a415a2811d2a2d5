import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {View} from 'react-native';

import {useFeedbackState, useStores} from '../../state/stores';
import type {ToastTone} from '../../state/stores/feedbackStore';
import {TILE_RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {useIsNarrow} from './useIsNarrow';

/** Above this, three lines beside an action hold too few words. */
const MAX_FONT_SCALE = 1.5;
/** At this scale, two lines still fit the header. */
const MAX_COMPACT_FONT_SCALE = 1.2;

interface ToastOutletProps {
  /** Fits the toasts into the header. */
  isCompact?: boolean;
}

function Toast({tone, isCompact}: ToastOutletProps & {tone: ToastTone}) {
  const styles = useStyles();
  const {hideToast} = useStores().feedback;
  const toast = useFeedbackState(state => state.toasts[tone]);
  const isNarrow = useIsNarrow();
  if (!toast) {
    return null;
  }
  const {message, action} = toast;
  const isWarning = tone === 'warning';
  // Beside an action, long words need the icon's room.
  const hasIcon = !action || !isNarrow;
  const maxFontScale = isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <View
      role="status"
      style={[styles.toast, isCompact && styles.compactToast]}>
      {hasIcon && (
        <Icon
          name={isWarning ? 'alert' : 'check-circle'}
          size={18}
          color={isWarning ? 'barWarning' : 'barSuccess'}
        />
      )}
      <AppText
        variant={isCompact ? 'detail' : 'body'}
        color="onOverlay"
        numberOfLines={isCompact ? undefined : 3}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.message, !isCompact && styles.paddedMessage]}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={[styles.action, isCompact && styles.compactAction]}
          onPress={() => {
            hideToast(tone);
            action.onPress();
          }}>
          <AppText
            variant={isCompact ? 'detailStrong' : 'bodyStrong'}
            color="overlayAction"
            maxFontSizeMultiplier={maxFontScale}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function CurrentToasts(props: ToastOutletProps) {
  return (
    <>
      <Toast {...props} tone="success" />
      <Toast {...props} tone="warning" />
    </>
  );
}

function FocusedScreenToasts(props: ToastOutletProps) {
  return useIsFocused() ? <CurrentToasts {...props} /> : null;
}

/** Shows the toasts in the focused screen, so that they clear its bars. */
export function ToastOutlet(props: ToastOutletProps) {
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return isInNavigator ? (
    <FocusedScreenToasts {...props} />
  ) : (
    <CurrentToasts {...props} />
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 16,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.overlay,
  },
  compactToast: {flexGrow: 1, gap: 6, paddingLeft: 10},
  message: {flex: 1},
  paddedMessage: {paddingVertical: 8, paddingRight: 8},
  action: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    borderRadius: TILE_RADIUS,
  },
  compactAction: {minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: 8},
}));
