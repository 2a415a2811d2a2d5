import {View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';

interface PhotoCaptionProps {
  text: string;
  side?: 'left' | 'right';
}

/** A label in a bottom corner of a photo. */
export function PhotoCaption({text, side = 'left'}: PhotoCaptionProps) {
  const styles = useStyles();
  return (
    <View style={[styles.caption, styles[side]]}>
      <AppText
        variant="captionStrong"
        color="onOverlay"
        maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  caption: {
    position: 'absolute',
    bottom: 6,
    maxWidth: '92%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  left: {left: 6},
  right: {right: 6},
}));
