import {createStore} from 'zustand';

import type {ProgressListener} from '../../services/types';

export interface ProgressState {
  /** Null while no task is running. */
  title: string | null;
  percentage: number;
}

export function createProgressStore() {
  const store = createStore<ProgressState>(() => ({
    title: null,
    percentage: 0,
  }));

  /**
   * Covers the app with a progress sheet during `task`. Resolves with undefined,
   * and does not start `task`, while another task is running.
   */
  async function runWithProgress<Result>(
    title: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result | undefined> {
    if (store.getState().title !== null) {
      return undefined;
    }
    store.setState({title, percentage: 0});
    try {
      // Rounding limits the renders to 100, however many photos there are.
      return await task(fraction =>
        store.setState({percentage: Math.round(fraction * 100)}),
      );
    } finally {
      store.setState({title: null});
    }
  }

  return {store, runWithProgress};
}
