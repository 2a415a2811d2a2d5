import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';

interface LabeledValueProps {
  label: string;
  /** Nothing renders when this is null. */
  children: ReactNode;
}

export function LabeledValue({label, children}: LabeledValueProps) {
  if (children === null) {
    return null;
  }
  return (
    <View style={styles.container}>
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
      {typeof children === 'string' ? <AppText>{children}</AppText> : children}
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: 2}});
