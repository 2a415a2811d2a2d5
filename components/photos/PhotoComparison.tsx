import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {Photo} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {TILE_RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {ChoiceGroup} from '../forms/ChoiceGroup';
import {Touchable} from '../generic/Touchable';
import {ComparedPhoto, type CompareSide} from './ComparedPhoto';
import {PhotoImage} from './PhotoImage';
import {SwipeComparison} from './SwipeComparison';

const SIDES: CompareSide[] = ['before', 'after'];

interface PhotoComparisonProps {
  /** All photos of one section. */
  photos: Photo[];
  /** Omit when the event is read-only. */
  onCapture?(side: CompareSide): void;
}

export function PhotoComparison({photos, onCapture}: PhotoComparisonProps) {
  const styles = useStyles();
  const {t} = useLocalization();
  const height = Math.max(220, useWindowDimensions().height * 0.4);
  const [mode, setMode] = useState<'sideBySide' | 'swipe'>('sideBySide');
  const [chosenIds, setChosenIds] = useState({before: '', after: ''});

  function listPhotos(side: CompareSide): Photo[] {
    return photos.filter(photo => photo.kind === side);
  }

  /** Defaults to the first before photo and the latest after photo. */
  function getShownPhoto(side: CompareSide): Photo | undefined {
    const candidates = listPhotos(side);
    return (
      candidates.find(photo => photo.id === chosenIds[side]) ??
      candidates.at(side === 'before' ? 0 : -1)
    );
  }

  const beforePhoto = getShownPhoto('before');
  const afterPhoto = getShownPhoto('after');
  const hasAlternatives = SIDES.some(side => listPhotos(side).length > 1);

  return (
    <>
      {beforePhoto && afterPhoto && (
        <ChoiceGroup<typeof mode>
          label={t('photos.modeLabel')}
          choices={[
            {
              value: 'sideBySide',
              label: t('photos.sideBySide'),
              icon: 'view-split-vertical',
            },
            {
              value: 'swipe',
              label: t('photos.swipe'),
              icon: 'gesture-swipe-horizontal',
            },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      {mode === 'swipe' && beforePhoto && afterPhoto ? (
        <SwipeComparison
          beforePhoto={beforePhoto}
          afterPhoto={afterPhoto}
          height={height}
        />
      ) : (
        <View style={styles.sides}>
          {SIDES.map(side => (
            <ComparedPhoto
              key={side}
              side={side}
              photo={getShownPhoto(side)}
              onCapture={onCapture && (() => onCapture(side))}
              style={[styles.side, {minHeight: height}]}
            />
          ))}
        </View>
      )}
      {hasAlternatives && (
        <View style={styles.sides}>
          {SIDES.map(side => (
            <View key={side} style={[styles.side, styles.thumbnails]}>
              {listPhotos(side).map((photo, index) => {
                const isShown = photo === getShownPhoto(side);
                return (
                  <Touchable
                    key={photo.id}
                    role="radio"
                    aria-checked={isShown}
                    aria-label={t(`photos.show.${side}`, {number: index + 1})}
                    onPress={() =>
                      setChosenIds({...chosenIds, [side]: photo.id})
                    }
                    style={[styles.thumbnail, isShown && styles.shown]}>
                    <PhotoImage
                      fileUri={photo.fileUri}
                      isThumbnail
                      style={styles.side}
                    />
                  </Touchable>
                );
              })}
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  sides: {flexDirection: 'row', gap: 6},
  side: {flex: 1},
  thumbnails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: 6,
  },
  thumbnail: {
    width: TOUCH_TARGET_SIZE + 4,
    height: TOUCH_TARGET_SIZE + 4,
    borderRadius: TILE_RADIUS,
  },
  shown: {borderWidth: 3, borderColor: colors.primary},
}));
