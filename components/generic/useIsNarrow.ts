import {useWindowDimensions} from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 340;

/** True when the window is too narrow, at its font scale, for two columns. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
