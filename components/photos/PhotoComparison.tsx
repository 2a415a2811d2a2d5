import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Photo, PhotoKind} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {ChoiceGroup} from '../forms/ChoiceGroup';
import {AppText} from '../generic/AppText';
import {ComparedPhoto, MissingPhoto} from './ComparedPhoto';
import type {Comparison, ComparisonSide} from './comparisonSides';
import {PhotoChoiceStrip} from './PhotoChoiceStrip';
import {SwipeComparison} from './SwipeComparison';
import {useAspectRatios} from './useAspectRatios';
import {clampValue} from './zoomGeometry';

type Mode = 'sideBySide' | 'swipe';

/** A more extreme photo is letterboxed, so that the other keeps some width. */
const MIN_FRAME_RATIO = 9 / 16;
const MAX_FRAME_RATIO = 16 / 9;

const PAIR_GAP = 2;

const MODE_ICONS = {
  sideBySide: 'view-split-vertical',
  swipe: 'gesture-swipe-horizontal',
} as const;

interface SideCaptionProps {
  side: ComparisonSide;
  photo: Photo | undefined;
  align?: 'right';
}

function SideCaption({side, photo, align}: SideCaptionProps) {
  return (
    <View style={styles.half}>
      <AppText variant="detailStrong" align={align}>
        {side.title}
      </AppText>
      {photo && (
        <AppText variant="caption" color="secondaryText" align={align}>
          {side.describePhoto(photo)}
        </AppText>
      )}
    </View>
  );
}

interface PhotoComparisonProps extends Comparison {
  /** Omit when the event is read-only. */
  onCapture?(kind: PhotoKind): void;
}

/** Shows two photos whole, whatever their proportions. */
export function PhotoComparison({
  sides,
  dividerLabel,
  onCapture,
}: PhotoComparisonProps) {
  const {t} = useLocalization();
  const {getRatio, setRatio} = useAspectRatios();
  const [mode, setMode] = useState<Mode>('sideBySide');
  // By the title of the side.
  const [chosenIds, setChosenIds] = useState<Record<string, string>>({});

  function getShownPhoto({title, photos, defaultPhoto}: ComparisonSide) {
    return photos.find(({id}) => id === chosenIds[title]) ?? defaultPhoto;
  }

  function getFrameRatio(photo: Photo): number {
    return clampValue(getRatio(photo), MIN_FRAME_RATIO, MAX_FRAME_RATIO);
  }

  const [leftPhoto, rightPhoto] = sides.map(getShownPhoto);
  const isPair = leftPhoto !== undefined && rightPhoto !== undefined;

  function renderSide(side: ComparisonSide) {
    const photo = getShownPhoto(side);
    // Widths in proportion to the ratios give both photos the same height.
    const flex = isPair && photo ? getFrameRatio(photo) : 1;
    return (
      <View key={side.title} style={[styles.side, {flex}]}>
        {photo ? (
          <ComparedPhoto
            side={side}
            photo={photo}
            frameRatio={getFrameRatio(photo)}
            onLoad={ratio => setRatio(photo, ratio)}
          />
        ) : (
          <MissingPhoto side={side} onCapture={onCapture} />
        )}
      </View>
    );
  }

  function renderChoices(side: ComparisonSide) {
    const shownPhoto = getShownPhoto(side);
    return (
      shownPhoto &&
      side.photos.length > 1 && (
        <PhotoChoiceStrip
          key={side.photos[0]?.id}
          side={side}
          shownPhoto={shownPhoto}
          onChoose={({id}) => setChosenIds({...chosenIds, [side.title]: id})}
        />
      )
    );
  }

  return (
    <>
      {isPair && (
        <ChoiceGroup<Mode>
          label={t('photos.modeLabel')}
          choices={(['sideBySide', 'swipe'] as const).map(value => ({
            value,
            label: t(`photos.${value}`),
            icon: MODE_ICONS[value],
          }))}
          value={mode}
          onChange={setMode}
        />
      )}
      <View style={styles.figure}>
        {mode === 'swipe' && isPair ? (
          <SwipeComparison
            leftPhoto={leftPhoto}
            rightPhoto={rightPhoto}
            label={dividerLabel}
            frameRatio={Math.min(
              getFrameRatio(leftPhoto),
              getFrameRatio(rightPhoto),
            )}
            onLoad={setRatio}
          />
        ) : (
          <View style={[styles.row, isPair && styles.pair]}>
            {sides.map(renderSide)}
          </View>
        )}
        <View style={styles.row}>
          <SideCaption side={sides[0]} photo={leftPhoto} />
          <SideCaption side={sides[1]} photo={rightPhoto} align="right" />
        </View>
      </View>
      {sides.map(renderChoices)}
    </>
  );
}

const styles = StyleSheet.create({
  figure: {gap: 6},
  row: {flexDirection: 'row', gap: 6},
  // Two photos also take the screen's margins.
  pair: {gap: PAIR_GAP, marginHorizontal: PAIR_GAP - SCREEN_MARGIN},
  side: {justifyContent: 'flex-end'},
  half: {flex: 1, paddingHorizontal: 2},
});
