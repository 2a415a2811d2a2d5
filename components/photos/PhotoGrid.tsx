import {ActivityIndicator, View} from 'react-native';

import type {NewPhoto} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {TILE_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles, useColors} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {PhotoCaption} from './PhotoCaption';
import {PhotoImage} from './PhotoImage';

const TILE_SIZE = 104;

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
  const {t, format} = useLocalization();
  return (
    <View style={styles.grid}>
      {photos.map(photo => (
        <Touchable
          key={photo.id}
          aria-label={t(`photos.name.${photo.kind}`, {
            time: format.time(photo.takenAt),
          })}
          onPress={() => onOpenPhoto(photo)}
          style={styles.tile}>
          <PhotoImage fileUri={photo.fileUri} isThumbnail style={styles.tile} />
          <PhotoCaption text={t(`photoKind.${photo.kind}`)} />
        </Touchable>
      ))}
      {isImporting && (
        <View style={styles.actionTile}>
          <ActivityIndicator
            aria-label={t('photos.saving')}
            color={colors.primary}
          />
        </View>
      )}
      {onAddPhoto && (
        <Touchable
          aria-label={t('photos.add')}
          onPress={onAddPhoto}
          style={styles.actionTile}>
          <Icon name="camera-plus-outline" size={28} color="primary" />
          <AppText variant="captionStrong" color="primary" align="center">
            {t('photos.add')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {width: TILE_SIZE, height: TILE_SIZE, borderRadius: TILE_RADIUS},
  actionTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    maxWidth: '100%',
    padding: 6,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
}));
