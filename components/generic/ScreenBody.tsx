import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {ToastOutlet} from './ToastOutlet';

export interface ScreenBodyProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** False above the tab bar, which covers the bottom inset itself. */
  hasBottomInset: boolean;
  /** False where the header shows the toasts. */
  hasToasts?: boolean;
}

/** Everything below the header: content, toast, floating button and footer. */
export function ScreenBody({
  children,
  footer,
  floatingButton,
  hasBottomInset,
  hasToasts = true,
}: ScreenBodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sidePadding = {paddingLeft: insets.left, paddingRight: insets.right};
  const bottomPadding = {paddingBottom: hasBottomInset ? insets.bottom : 0};
  return (
    <View style={styles.screen}>
      <View style={[styles.fill, sidePadding, !footer && bottomPadding]}>
        <View style={[styles.fill, styles.column]}>
          {children}
          <View style={styles.floating}>
            {hasToasts && <ToastOutlet />}
            {floatingButton}
          </View>
        </View>
      </View>
      {footer ? (
        <View style={[styles.footer, sidePadding, bottomPadding]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  floating: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 12,
    alignItems: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerContent: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
}));
