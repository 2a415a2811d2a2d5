import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import type {NewPhoto} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {formatPhotoName} from '../../translation/photoText';
import {PhotoImage} from './PhotoImage';
import {useMissingFiles} from './useMissingFiles';
import {useAnimateValue} from './useAnimateValue';
import type {PhotoZoom} from './usePhotoZoom';
import {clampValue, type Size} from './zoomGeometry';

/** Horizontal travel that starts a swipe. */
const SWIPE_THRESHOLD = 12;
/** The share of the width that a swipe must cover, including its momentum. */
const PAGE_CHANGE_SHARE = 0.3;
const MOMENTUM_SECONDS = 0.15;
/** How far the first and the last page can be pulled, in pages. */
const OVERSCROLL = 0.1;

interface PhotoPagerProps {
  photos: NewPhoto[];
  index: number;
  frame: Size;
  zoom: PhotoZoom;
  onChangeIndex(index: number): void;
  onLayout(frame: Size): void;
  onLoad(photo: NewPhoto, aspectRatio: number): void;
}

/** Mounts the photo at `index` and its two neighbours. */
export function PhotoPager({
  photos,
  index,
  frame,
  zoom,
  onChangeIndex,
  onLayout,
  onLoad,
}: PhotoPagerProps) {
  const localization = useLocalization();
  const {markMissing, getAccessibleName} = useMissingFiles();
  const animateValue = useAnimateValue();
  // A fractional index while the pages move.
  const [position] = useState(() => new Animated.Value(index));
  const pageWidth = frame.width + SCREEN_MARGIN;
  const lastIndex = photos.length - 1;

  useEffect(() => {
    animateValue(position, index);
  }, [animateValue, position, index]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(!zoom.isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onUpdate(({translationX}) =>
      position.setValue(
        clampValue(
          index - translationX / pageWidth,
          -OVERSCROLL,
          lastIndex + OVERSCROLL,
        ),
      ),
    )
    .onEnd(({translationX, velocityX}, isCompleted) => {
      const travel = (translationX + velocityX * MOMENTUM_SECONDS) / pageWidth;
      const newIndex = clampValue(index - Math.sign(travel), 0, lastIndex);
      if (
        isCompleted &&
        Math.abs(travel) > PAGE_CHANGE_SHARE &&
        newIndex !== index
      ) {
        onChangeIndex(newIndex);
      } else {
        animateValue(position, index);
      }
    });

  function renderPage(pageIndex: number) {
    const photo = photos[pageIndex];
    if (!photo) {
      return null;
    }
    const isShown = pageIndex === index;
    const translateX = position.interpolate({
      inputRange: [pageIndex, pageIndex + 1],
      outputRange: [0, -pageWidth],
    });
    return (
      <Animated.View
        key={photo.id}
        accessible={isShown}
        role="img"
        aria-hidden={!isShown}
        aria-label={getAccessibleName(
          photo,
          formatPhotoName(localization, photo),
        )}
        style={[
          styles.page,
          {transform: [{translateX}, ...(isShown ? zoom.transform : [])]},
        ]}>
        <PhotoImage
          fileUri={photo.fileUri}
          fit="contain"
          isZoomable
          onLoad={aspectRatio => onLoad(photo, aspectRatio)}
          onError={() => markMissing(photo)}
          style={styles.photo}
        />
      </Animated.View>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Race(swipe, zoom.gesture)}>
      <View
        collapsable={false}
        onLayout={event => onLayout(event.nativeEvent.layout)}
        style={styles.frame}>
        {[index - 1, index, index + 1].map(renderPage)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  page: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  photo: {flex: 1},
});
