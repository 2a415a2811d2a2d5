import {create} from 'zustand';

import type {ProgressListener} from '../services/types';

interface ProgressState {
  /** Null while no task is running. */
  title: string | null;
  percentage: number;
}

export const useProgressStore = create<ProgressState>(() => ({
  title: null,
  percentage: 0,
}));

/**
 * Covers the app with a progress sheet during `task`. Resolves with undefined,
 * and does not start `task`, while another task is running.
 */
export async function runWithProgress<Result>(
  title: string,
  task: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result | undefined> {
  if (useProgressStore.getState().title !== null) {
    return undefined;
  }
  useProgressStore.setState({title, percentage: 0});
  try {
    // Rounding limits the renders to 100, however many photos there are.
    return await task(fraction =>
      useProgressStore.setState({percentage: Math.round(fraction * 100)}),
    );
  } finally {
    useProgressStore.setState({title: null});
  }
}
