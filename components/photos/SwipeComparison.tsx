import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import type {Photo} from '../../models/photo';
import {TOUCH_TARGET_SIZE, WHOLE_PHOTO_RADIUS} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {Icon} from '../generic/Icon';
import {PhotoImage} from './PhotoImage';
import {clampValue} from './zoomGeometry';

const ACCESSIBILITY_STEP = 0.25;
const MAX_WINDOW_HEIGHT_SHARE = 0.58;

/** Horizontal travel that starts the drag; a vertical swipe still scrolls. */
const DRAG_THRESHOLD = 8;

interface SwipeComparisonProps {
  leftPhoto: Photo;
  rightPhoto: Photo;
  /** The accessible name of the divider. */
  label: string;
  /** The aspect ratio of the frame, in which both photos are shown whole. */
  frameRatio: number;
  onLoad(photo: Photo, aspectRatio: number): void;
}

/** The left photo covers the right photo, up to a divider that the user moves. */
export function SwipeComparison({
  leftPhoto,
  rightPhoto,
  label,
  frameRatio,
  onLoad,
}: SwipeComparisonProps) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  const [width, setWidth] = useState(0);
  const [fraction, setFraction] = useState(0.5);

  function moveDivider(newFraction: number) {
    setFraction(clampValue(newFraction, 0, 1));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(event => moveDivider(event.x / width));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(event => moveDivider(event.x / width));
  const dividerOffset = width * fraction;

  function renderPhoto(photo: Photo) {
    return (
      <PhotoImage
        fileUri={photo.fileUri}
        fit="contain"
        onLoad={aspectRatio => onLoad(photo, aspectRatio)}
        style={[styles.photo, {width}]}
      />
    );
  }

  return (
    // Yoga applies `aspectRatio` before `maxWidth`, so each has its own view.
    <View style={[styles.column, {maxWidth: maxHeight * frameRatio}]}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(fraction * 100)}
          accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
          onAccessibilityAction={({nativeEvent: {actionName}}) =>
            moveDivider(
              fraction +
                (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP,
            )
          }
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={[styles.frame, {aspectRatio: frameRatio}]}>
          <View style={styles.layers}>
            {renderPhoto(rightPhoto)}
            <View style={[styles.leftClip, {width: dividerOffset}]}>
              {renderPhoto(leftPhoto)}
            </View>
            <View style={[styles.divider, {left: dividerOffset - 1}]}>
              <View style={styles.handle}>
                <Icon name="arrow-left-right" color="onBarIndicator" />
              </View>
            </View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {width: '100%', alignSelf: 'center'},
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: WHOLE_PHOTO_RADIUS,
  },
  layers: {flex: 1, pointerEvents: 'none'},
  photo: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.neutralContainer,
  },
  leftClip: {flex: 1, overflow: 'hidden'},
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.barIndicator,
  },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.barIndicator,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
