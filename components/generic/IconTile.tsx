import {StyleSheet, View} from 'react-native';

import {TONES, type Tone} from '../../stylesheets/colors';
import {TILE_RADIUS} from '../../stylesheets/metrics';
import {useColors} from '../../stylesheets/theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'primary', size = 48}: IconTileProps) {
  const {foreground, background} = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_RADIUS,
  },
});
