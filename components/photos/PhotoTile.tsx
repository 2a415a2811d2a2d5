import {StyleSheet, View} from 'react-native';

import type {NewPhoto} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {TILE_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {formatPhotoName} from '../../translation/photoText';
import {AppText} from '../generic/AppText';
import {Touchable} from '../generic/Touchable';
import {PhotoImage} from './PhotoImage';

export const TILE_GAP = 8;

export function PhotoTile({
  photo,
  onPress,
}: {
  photo: NewPhoto;
  onPress(): void;
}) {
  const styles = useStyles();
  const localization = useLocalization();
  return (
    <Touchable
      aria-label={formatPhotoName(localization, photo)}
      onPress={onPress}
      style={styles.tile}>
      <PhotoImage
        fileUri={photo.fileUri}
        isThumbnail
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.tag}>
        <AppText
          variant="captionStrong"
          color="onOverlay"
          maxFontSizeMultiplier={1.3}>
          {localization.t(`photoKind.${photo.kind}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {aspectRatio: 1, borderRadius: TILE_RADIUS},
  tag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '92%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}));
