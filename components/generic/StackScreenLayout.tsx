import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useFeedbackState} from '../../state/stores';
import {DoubleTapGuard} from './DoubleTapGuard';

/** Guards a screen when it opens, and when a screen or sheet above it closes. */
export function StackScreenLayout({children}: {children: ReactNode}) {
  const isFocused = useIsFocused();
  const isCovered = useFeedbackState(state => state.overlayIds.length > 0);
  return (
    <DoubleTapGuard
      contentKey={isFocused && !isCovered ? 'visible' : 'hidden'}
      style={styles.fill}>
      {children}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
