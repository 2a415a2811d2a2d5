import {useWindowDimensions} from 'react-native';

import {useIsNarrow} from '../generic/useIsNarrow';

/** The window height, divided by the font scale, that the full header needs. */
const MIN_EXPANDED_HEIGHT = 700;

/** True on a short or narrow window, and at a large font scale. */
export function useIsHeaderCompact(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return useIsNarrow() || height / fontScale < MIN_EXPANDED_HEIGHT;
}
