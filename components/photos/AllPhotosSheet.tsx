import {FlashList} from '@shopify/flash-list';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {NewPhoto} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {Sheet} from '../generic/Sheet';
import {PhotoTile, TILE_GAP} from './PhotoTile';

const COLUMN_COUNT = 3;
const LIST_HEIGHT_SHARE = 0.62;
const DRAW_DISTANCE = 40;

interface AllPhotosSheetProps {
  photos: NewPhoto[];
  onOpenPhoto(photo: NewPhoto): void;
  onDismiss(): void;
}

/** A virtualized grid. Dismisses itself before it opens a photo. */
export function AllPhotosSheet({
  photos,
  onOpenPhoto,
  onDismiss,
}: AllPhotosSheetProps) {
  const {t} = useLocalization();
  const height = useWindowDimensions().height * LIST_HEIGHT_SHARE;

  function renderTile({item}: {item: NewPhoto}) {
    return (
      <View style={styles.cell}>
        <PhotoTile
          photo={item}
          onPress={() => {
            onDismiss();
            onOpenPhoto(item);
          }}
        />
      </View>
    );
  }

  return (
    <Sheet
      title={t('count.photos', {count: photos.length})}
      onDismiss={onDismiss}>
      <View style={[styles.grid, {height}]}>
        <FlashList
          data={photos}
          numColumns={COLUMN_COUNT}
          keyExtractor={photo => photo.id}
          renderItem={renderTile}
          drawDistance={DRAW_DISTANCE}
          nestedScrollEnabled
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {marginHorizontal: -TILE_GAP / 2},
  cell: {padding: TILE_GAP / 2},
});
