import {StyleSheet} from 'react-native';

import {TILE_RADIUS} from '../../stylesheets/metrics';
import {IconTile} from '../generic/IconTile';
import {PhotoImage} from './PhotoImage';

const SIZE = 56;

export function SectionThumbnail({fileUri}: {fileUri: string | null}) {
  return fileUri ? (
    <PhotoImage fileUri={fileUri} isThumbnail style={styles.photo} />
  ) : (
    <IconTile icon="beach" size={SIZE} />
  );
}

const styles = StyleSheet.create({
  photo: {width: SIZE, height: SIZE, borderRadius: TILE_RADIUS},
});
