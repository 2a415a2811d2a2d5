import {useWindowDimensions} from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 340;
const MIN_DECORATED_WIDTH = 200;

/** True when the window is too narrow, at its font scale, for two columns. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

/** False when words, at the window's font scale, need the room of an icon. */
export function useHasDecoration(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= MIN_DECORATED_WIDTH;
}
