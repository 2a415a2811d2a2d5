import {useState} from 'react';
import {ActivityIndicator, useWindowDimensions, View} from 'react-native';

import type {NewPhoto} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {BUTTON_HEIGHT, TILE_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles, useColors} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {AllPhotosSheet} from './AllPhotosSheet';
import {PhotoTile, TILE_GAP} from './PhotoTile';

const WIDE_WINDOW_WIDTH = 600;
const NARROW_GRID = {columnCount: 3, maxTileCount: 9};
const WIDE_GRID = {columnCount: 5, maxTileCount: 10};

interface PhotoGridProps {
  photos: NewPhoto[];
  isImporting?: boolean;
  onOpenPhoto(photo: NewPhoto): void;
  /** Omit when the record is read-only. */
  onAddPhoto?(): void;
}

export function PhotoGrid({
  photos,
  isImporting,
  onOpenPhoto,
  onAddPhoto,
}: PhotoGridProps) {
  const styles = useStyles();
  const colors = useColors();
  const {t} = useLocalization();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const {columnCount, maxTileCount} =
    useWindowDimensions().width < WIDE_WINDOW_WIDTH ? NARROW_GRID : WIDE_GRID;
  const hasHiddenPhotos = photos.length > maxTileCount;
  // The first row has the before photos, and the rest has the newest ones.
  const shownPhotos = hasHiddenPhotos
    ? [
        ...photos.slice(0, columnCount),
        ...photos.slice(columnCount - maxTileCount),
      ]
    : photos;
  // Just under 100%, so that floating-point error cannot wrap a full row.
  const cellStyle = [styles.cell, {width: `${99.9 / columnCount}%` as const}];
  return (
    <View style={styles.grid}>
      {shownPhotos.map(photo => (
        <View key={photo.id} style={cellStyle}>
          <PhotoTile photo={photo} onPress={() => onOpenPhoto(photo)} />
        </View>
      ))}
      {isImporting && (
        <View style={cellStyle}>
          <View style={[styles.tile, styles.action]}>
            <ActivityIndicator
              aria-label={t('photos.saving')}
              color={colors.primary}
            />
          </View>
        </View>
      )}
      {hasHiddenPhotos && (
        <Button
          variant="text"
          label={t('photos.showAll', {count: photos.length})}
          onPress={() => setIsShowingAll(true)}
          style={styles.fullRow}
        />
      )}
      {isShowingAll && (
        <AllPhotosSheet
          photos={photos}
          onOpenPhoto={onOpenPhoto}
          onDismiss={() => setIsShowingAll(false)}
        />
      )}
      {onAddPhoto && (
        <View style={[styles.cell, styles.fullRow]}>
          <Touchable
            aria-label={t('photos.add')}
            onPress={onAddPhoto}
            style={[styles.action, styles.addButton]}>
            <Icon name="camera-plus-outline" color="primary" />
            <AppText
              variant="detailStrong"
              color="primary"
              align="center"
              style={styles.addLabel}>
              {t('photos.add')}
            </AppText>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2},
  cell: {padding: TILE_GAP / 2},
  tile: {aspectRatio: 1, borderRadius: TILE_RADIUS},
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  fullRow: {width: '100%'},
  addButton: {
    flexDirection: 'row',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    padding: 8,
  },
  addLabel: {flexShrink: 1},
}));
