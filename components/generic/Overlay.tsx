import {useEffectEvent, useLayoutEffect, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

import {useServices} from '../../state/contexts';
import {changeOverlayCount} from '../../state/feedbackStore';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

/**
 * Covers the app while mounted. It is a portal, not a native modal, because
 * iOS cannot present the camera or a share sheet while a modal is closing.
 * `children` render outside the navigator and cannot use its hooks.
 */
export function Overlay({label, onDismiss, children}: OverlayProps) {
  const {backButton} = useServices();
  const handleBack = useEffectEvent(onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    changeOverlayCount(1);
    const removeListener = backButton.addListener(() => handleBack());
    return () => {
      removeListener();
      changeOverlayCount(-1);
    };
  }, [backButton]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
