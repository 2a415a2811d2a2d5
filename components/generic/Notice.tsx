import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {TONES, type Tone} from '../../stylesheets/colors';
import {CARD_RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {useColors} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {LeadingIcon} from './LeadingIcon';

/** An action that wraps below the text moves up into the text's padding. */
const ACTION_OVERLAP = 12;

/** A title without a message wraps beside the action, down to this width. */
const MIN_TITLE_WIDTH = 170;

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  action?: {label: string; onPress(): void};
}

export function Notice({tone, icon, title, message, action}: NoticeProps) {
  const {foreground, background} = TONES[tone];
  const {fontScale} = useWindowDimensions();
  const flexBasis = message ? 'auto' : MIN_TITLE_WIDTH * fontScale;
  return (
    <View style={[styles.notice, {backgroundColor: useColors()[background]}]}>
      <View style={[styles.content, {flexBasis}]}>
        <LeadingIcon
          textVariant="bodyStrong"
          name={icon}
          size={22}
          color={foreground}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
          {message ? <AppText variant="detail">{message}</AppText> : null}
        </View>
      </View>
      {action && <Button variant="text" {...action} style={styles.action} />}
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
    paddingTop: ACTION_OVERLAP,
    paddingHorizontal: 4,
    borderRadius: CARD_RADIUS,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 10,
    paddingHorizontal: 10,
    paddingBottom: ACTION_OVERLAP,
  },
  action: {marginTop: -ACTION_OVERLAP},
  text: {flexShrink: 1, gap: 2},
});
