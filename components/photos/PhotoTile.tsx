import {StyleSheet} from 'react-native';

import type {NewPhoto} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {TILE_RADIUS} from '../../stylesheets/metrics';
import {formatPhotoName} from '../../translation/photoText';
import {Touchable} from '../generic/Touchable';
import {PhotoCaption} from './PhotoCaption';
import {PhotoImage} from './PhotoImage';

export const TILE_GAP = 8;

export function PhotoTile({
  photo,
  onPress,
}: {
  photo: NewPhoto;
  onPress(): void;
}) {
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
      <PhotoCaption text={localization.t(`photoKind.${photo.kind}`)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {aspectRatio: 1, borderRadius: TILE_RADIUS},
});
