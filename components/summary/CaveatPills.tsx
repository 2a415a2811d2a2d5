import {StyleSheet, View} from 'react-native';

import type {Caveat} from '../../translation/totalsText';
import {Pill} from '../generic/Pill';

export function CaveatPills({caveats}: {caveats: Caveat[]}) {
  if (caveats.length === 0) {
    return null;
  }
  return (
    <View style={styles.pills}>
      {caveats.map(({kind, ...pill}) => (
        <Pill key={kind} {...pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
