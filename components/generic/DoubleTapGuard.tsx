import {
  createContext,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

export const DOUBLE_TAP_GUARD_MS = 400;

/** Starts the guard of the enclosing screen or sheet. */
export const StartGuardContext = createContext(() => {});

interface DoubleTapGuardProps {
  /** Identifies the content. Each change starts the guard again. */
  contentKey?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Absorbs touches just after `children` appear and just after a `Button` among
 * them is pressed, so that a double tap is one action. Screen readers and
 * keyboards are not affected.
 */
export function DoubleTapGuard({
  contentKey,
  style,
  children,
}: DoubleTapGuardProps) {
  const [isGuarded, setIsGuarded] = useState(true);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const startGuard = useCallback(() => {
    setIsGuarded(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
  }, []);

  useLayoutEffect(() => {
    startGuard();
    return () => clearTimeout(timer.current);
  }, [contentKey, startGuard]);

  // View flattening would reparent a focused input when the guard ends.
  return (
    <View collapsable={false} style={[style, isGuarded && styles.guarded]}>
      <StartGuardContext value={startGuard}>{children}</StartGuardContext>
    </View>
  );
}

const styles = StyleSheet.create({guarded: {pointerEvents: 'box-only'}});
