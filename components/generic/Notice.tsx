import {StyleSheet, View} from 'react-native';

import {TONES, type Tone} from '../../stylesheets/colors';
import {CARD_RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {useColors} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  action?: {label: string; onPress(): void};
}

export function Notice({tone, icon, title, message, action}: NoticeProps) {
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.notice, {backgroundColor: useColors()[background]}]}>
      <View style={styles.content}>
        <Icon name={icon} size={22} color={foreground} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
          {message ? <AppText variant="detail">{message}</AppText> : null}
        </View>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 4,
    borderRadius: CARD_RADIUS,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 12,
  },
  text: {flexShrink: 1, gap: 2},
});
