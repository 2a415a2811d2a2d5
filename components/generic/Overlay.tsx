import {useEffectEvent, useId, useLayoutEffect, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

import {useServices} from '../../state/contexts';
import {useFeedbackState, useStores} from '../../state/stores';
import {DoubleTapGuard} from './DoubleTapGuard';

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
  const {addOverlay} = useStores().feedback;
  const id = useId();
  const isCovered = useFeedbackState(state => state.overlayIds.at(-1) !== id);
  const handleBack = useEffectEvent(onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    const removeOverlay = addOverlay(id);
    const removeListener = backButton.addListener(() => handleBack());
    return () => {
      removeListener();
      removeOverlay();
    };
  }, [addOverlay, backButton, id]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-hidden={isCovered}
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}>
        <DoubleTapGuard style={StyleSheet.absoluteFill}>
          {children}
        </DoubleTapGuard>
      </View>
    </Portal>
  );
}
