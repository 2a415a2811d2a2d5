import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type {NewPhoto} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {BUTTON_HEIGHT, TILE_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles, useColors} from '../../stylesheets/theme';
import {formatPhotoName} from '../../translation/photoText';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {PhotoCaption} from './PhotoCaption';
import {PhotoImage} from './PhotoImage';

const GAP = 8;
const WIDE_WINDOW_WIDTH = 600;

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
  const localization = useLocalization();
  const {t} = localization;
  const columnCount = useWindowDimensions().width < WIDE_WINDOW_WIDTH ? 3 : 5;
  // Just under 100%, so that floating-point error cannot wrap a full row.
  const cellStyle = [styles.cell, {width: `${99.9 / columnCount}%` as const}];
  return (
    <View style={styles.grid}>
      {photos.map(photo => (
        <View key={photo.id} style={cellStyle}>
          <Touchable
            aria-label={formatPhotoName(localization, photo)}
            onPress={() => onOpenPhoto(photo)}
            style={styles.tile}>
            <PhotoImage
              fileUri={photo.fileUri}
              isThumbnail
              style={StyleSheet.absoluteFill}
            />
            <PhotoCaption text={t(`photoKind.${photo.kind}`)} />
          </Touchable>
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
      {onAddPhoto && (
        <View style={[styles.cell, styles.addCell]}>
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
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {padding: GAP / 2},
  tile: {aspectRatio: 1, borderRadius: TILE_RADIUS},
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  addCell: {width: '100%'},
  addButton: {
    flexDirection: 'row',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    padding: 8,
  },
  addLabel: {flexShrink: 1},
}));
