import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';

import type {Photo} from '../../models/photo';
import {TILE_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {GroupHeading} from '../generic/GroupHeading';
import {Touchable} from '../generic/Touchable';
import type {ComparisonSide} from './comparisonSides';
import {PhotoImage} from './PhotoImage';

const THUMBNAIL_SIZE = 72;

interface PhotoChoiceStripProps {
  side: ComparisonSide;
  shownPhoto: Photo;
  onChoose(photo: Photo): void;
}

/** A virtualized row of the photos that one side can show. */
export function PhotoChoiceStrip({
  side,
  shownPhoto,
  onChoose,
}: PhotoChoiceStripProps) {
  const styles = useStyles();

  function renderThumbnail({item, index}: {item: Photo; index: number}) {
    const isShown = item.id === shownPhoto.id;
    return (
      <Touchable
        role="radio"
        aria-checked={isShown}
        aria-label={side.nameChoice(item, index)}
        onPress={() => onChoose(item)}
        style={[styles.thumbnail, isShown && styles.shown]}>
        <PhotoImage
          fileUri={item.fileUri}
          isThumbnail
          style={[styles.photo, isShown && styles.shownPhoto]}
        />
      </Touchable>
    );
  }

  return (
    <View>
      <GroupHeading title={side.title} />
      <View role="radiogroup" aria-label={side.title} style={styles.strip}>
        <FlashList
          horizontal
          data={side.photos}
          keyExtractor={photo => photo.id}
          renderItem={renderThumbnail}
          initialScrollIndex={side.photos.indexOf(shownPhoto)}
          drawDistance={THUMBNAIL_SIZE}
          showsHorizontalScrollIndicator={false}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {height: THUMBNAIL_SIZE},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginRight: 6,
    borderRadius: TILE_RADIUS,
  },
  photo: {flex: 1},
  // The padding sets the border off from a photo of the same colour.
  shown: {padding: 3, borderWidth: 3, borderColor: colors.primary},
  shownPhoto: {borderRadius: TILE_RADIUS / 2},
}));
