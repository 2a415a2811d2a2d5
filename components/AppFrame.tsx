import {useEffect, useMemo, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  useColorScheme,
  View,
} from 'react-native';
import {Portal, ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../state/contexts';
import {useFeedbackState, useSettings} from '../state/stores';
import {COLORS} from '../stylesheets/colors';
import {createPaperTheme} from '../stylesheets/theme';
import {DialogOutlet} from './generic/DialogOutlet';
import {useToastLifetime} from './generic/useToastLifetime';

function ScreenLayer({children}: {children: ReactNode}) {
  const isCovered = useFeedbackState(state => state.overlayIds.length > 0);
  useToastLifetime('success');
  useToastLifetime('warning');
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

/** The theme, keyboard avoidance and the layer of sheets above the screens. */
export function AppFrame({children}: {children: ReactNode}) {
  const {appearance} = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const insets = useSafeAreaInsets();
  const services = useServices();

  useEffect(() => {
    services.setNativeAppearance(appearance);
  }, [services, appearance]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle="light-content" />
      {/* Android needs padding too: edge-to-edge windows do not resize. The
          offset lets the keyboard cover the screens' bottom inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, {backgroundColor: COLORS[scheme].background}]}>
        <View style={styles.fill}>
          <Portal.Host>
            <ScreenLayer>{children}</ScreenLayer>
            <DialogOutlet />
          </Portal.Host>
        </View>
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
