import {useState} from 'react';

import type {NewPhoto} from '../../models/photo';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Each photo's width divided by its height, which is known once it loads. */
export function useAspectRatios() {
  const [ratios, setRatios] = useState<Record<string, number>>({});
  return {
    getRatio: ({id}: NewPhoto) => ratios[id] ?? DEFAULT_ASPECT_RATIO,
    setRatio: ({id}: NewPhoto, ratio: number) =>
      setRatios(knownRatios => ({...knownRatios, [id]: ratio})),
  };
}
