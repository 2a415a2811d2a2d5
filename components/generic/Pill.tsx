import {StyleSheet, View} from 'react-native';

import {TONES, type Tone} from '../../stylesheets/colors';
import {useColors} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({label, tone, icon}: PillProps) {
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.pill, {backgroundColor: useColors()[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 12,
  },
  label: {flexShrink: 1},
});
