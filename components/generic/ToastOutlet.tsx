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

/** Above this, three lines beside an action hold too few words. */
const MAX_FONT_SCALE = 1.5;

function Toast({tone}: {tone: ToastTone}) {
  const styles = useStyles();
  const {hideToast} = useStores().feedback;
  const toast = useFeedbackState(state => state.toasts[tone]);
  if (!toast) {
    return null;
  }
  const {message, action} = toast;
  const isWarning = tone === 'warning';
  return (
    <View style={styles.toast}>
      <Icon
        name={isWarning ? 'alert' : 'check-circle'}
        size={18}
        color={isWarning ? 'barWarning' : 'barSuccess'}
      />
      <AppText
        color="onOverlay"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast(tone);
            action.onPress();
          }}>
          <AppText
            variant="bodyStrong"
            color="overlayAction"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function CurrentToasts() {
  return (
    <>
      <Toast tone="success" />
      <Toast tone="warning" />
    </>
  );
}

function FocusedScreenToasts() {
  return useIsFocused() ? <CurrentToasts /> : null;
}

/** Shows the toasts in the focused screen, so that they clear its bars. */
export function ToastOutlet() {
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return isInNavigator ? <FocusedScreenToasts /> : <CurrentToasts />;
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
  message: {flex: 1, paddingVertical: 8, paddingRight: 8},
  action: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    borderRadius: TILE_RADIUS,
  },
}));
