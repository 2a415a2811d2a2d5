import {useCallback} from 'react';
import {Animated, Easing} from 'react-native';

import {useReducedMotion} from '../generic/useReducedMotion';

const DURATION_MS = 200;

/** Returns a function that eases a value which a gesture also sets. */
export function useAnimateValue() {
  const duration = useReducedMotion() ? 0 : DURATION_MS;
  return useCallback(
    (value: Animated.Value, toValue: number) =>
      Animated.timing(value, {
        toValue,
        duration,
        easing: Easing.out(Easing.cubic),
        // The gestures set the same value from JavaScript.
        useNativeDriver: false,
      }).start(),
    [duration],
  );
}
