import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import type {Photo} from '../../models/photo';
import {useLocalization} from '../../state/contexts';
import {CARD_RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/metrics';
import {createThemedStyles} from '../../stylesheets/theme';
import {Icon} from '../generic/Icon';
import {PhotoCaption} from './PhotoCaption';
import {PhotoImage} from './PhotoImage';

const ACCESSIBILITY_STEP = 0.25;

/** Horizontal travel that starts the drag; a vertical swipe still scrolls. */
const DRAG_THRESHOLD = 8;

interface SwipeComparisonProps {
  beforePhoto: Photo;
  afterPhoto: Photo;
  height: number;
}

/** The before photo covers the after photo, up to a divider that the user moves. */
export function SwipeComparison({
  beforePhoto,
  afterPhoto,
  height,
}: SwipeComparisonProps) {
  const styles = useStyles();
  const {t} = useLocalization();
  const [width, setWidth] = useState(0);
  const [fraction, setFraction] = useState(0.5);

  function moveDivider(newFraction: number) {
    setFraction(Math.min(1, Math.max(0, newFraction)));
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

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={t('photos.swipeLabel')}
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
        style={[styles.frame, {height}]}>
        <View style={styles.layers}>
          <PhotoImage
            fileUri={afterPhoto.fileUri}
            style={StyleSheet.absoluteFill}
          />
          <PhotoCaption text={t('photoKind.after')} side="right" />
          <View style={[styles.beforeClip, {width: dividerOffset}]}>
            <View style={{width, height}}>
              <PhotoImage
                fileUri={beforePhoto.fileUri}
                style={StyleSheet.absoluteFill}
              />
              <PhotoCaption text={t('photoKind.before')} />
            </View>
          </View>
          <View style={[styles.divider, {left: dividerOffset - 1}]}>
            <View style={styles.handle}>
              <Icon name="arrow-left-right" color="onBarIndicator" />
            </View>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {overflow: 'hidden', borderRadius: CARD_RADIUS},
  layers: {flex: 1, pointerEvents: 'none'},
  beforeClip: {overflow: 'hidden'},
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
