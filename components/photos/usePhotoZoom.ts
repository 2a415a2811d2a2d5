import {useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';

import {useAnimateValue} from './useAnimateValue';
import {
  clampOffset,
  NO_ZOOM,
  scaleAround,
  type Point,
  type Size,
  type Zoom,
} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 16;
const ZOOM_FIELDS = ['scale', 'x', 'y'] as const;

/** The zoom of the photo `photoId` in `frame`. A change of either resets it. */
export function usePhotoZoom(
  photoId: string,
  frame: Size,
  aspectRatio: number,
) {
  const animateValue = useAnimateValue();
  const zoom = useRef(NO_ZOOM);
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));
  const [isZoomed, setIsZoomed] = useState(false);

  function setZoom(newZoom: Zoom, {isAnimated = false} = {}) {
    zoom.current = clampOffset(newZoom, frame, aspectRatio);
    for (const field of ZOOM_FIELDS) {
      if (isAnimated) {
        animateValue(values[field], zoom.current[field]);
      } else {
        values[field].setValue(zoom.current[field]);
      }
    }
    setIsZoomed(zoom.current.scale > 1);
  }

  const resetZoom = useEffectEvent(() => setZoom(NO_ZOOM));
  useLayoutEffect(() => resetZoom(), [photoId, frame.width, frame.height]);

  function toggleZoom(focus: Point) {
    setZoom(
      zoom.current.scale > 1
        ? NO_ZOOM
        : scaleAround(NO_ZOOM, DOUBLE_TAP_SCALE, focus, frame),
      {isAnimated: true},
    );
  }

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(toggleZoom);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange, focalX: x, focalY: y}) =>
      setZoom(scaleAround(zoom.current, scaleChange, {x, y}, frame)),
    );
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = zoom.current;
      setZoom({scale, x: x + changeX, y: y + changeY});
    });

  return {
    isZoomed,
    toggleZoom: () => toggleZoom({x: frame.width / 2, y: frame.height / 2}),
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    transform: [
      {translateX: values.x},
      {translateY: values.y},
      {scale: values.scale},
    ],
  };
}

export type PhotoZoom = ReturnType<typeof usePhotoZoom>;
