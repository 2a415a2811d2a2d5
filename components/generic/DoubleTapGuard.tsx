import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

export const DOUBLE_TAP_GUARD_MS = 400;

interface DoubleTapGuardProps {
  /** Identifies the content. Each change starts the guard again. */
  contentKey?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Absorbs touches just after `children` appear, so that the second tap of a
 * double tap cannot press a control that the user has not seen. Screen readers
 * and keyboards are not affected.
 */
export function DoubleTapGuard({
  contentKey = '',
  style,
  children,
}: DoubleTapGuardProps) {
  const [touchableKey, setTouchableKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setTouchableKey(contentKey),
      DOUBLE_TAP_GUARD_MS,
    );
    return () => clearTimeout(timer);
  }, [contentKey]);

  // View flattening would reparent a focused input when the guard ends.
  return (
    <View
      collapsable={false}
      style={[style, touchableKey !== contentKey && styles.guarded]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({guarded: {pointerEvents: 'box-only'}});
