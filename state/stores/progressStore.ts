import {createStore} from 'zustand';

import type {ProgressListener} from '../../services/types';

export interface ProgressState {
  /** Null while no task is running. */
  title: string | null;
  percentage: number;
  /** The user has cancelled, and the task has not stopped yet. */
  isCancelling: boolean;
}

/**
 * After a cancel, `onProgress` throws and `signal` is aborted. A task reports 1
 * before a step that cannot be undone, which withdraws the offer to cancel.
 */
type ProgressTask<Result> = (
  onProgress: ProgressListener,
  signal: AbortSignal,
) => Promise<Result>;

const IDLE_STATE = {title: null, percentage: 0, isCancelling: false};

export function createProgressStore() {
  const store = createStore<ProgressState>(() => IDLE_STATE);
  let abortController: AbortController | undefined;

  /**
   * Covers the app with a progress sheet until `task` settles. Resolves with
   * undefined when a cancel stops `task`, or when another task is running.
   */
  async function runWithProgress<Result>(
    title: string,
    task: ProgressTask<Result>,
  ): Promise<Result | undefined> {
    if (store.getState().title !== null) {
      return undefined;
    }
    abortController = new AbortController();
    const {signal} = abortController;

    function reportProgress(fraction: number) {
      if (signal.aborted) {
        throw new Error('The task was cancelled');
      }
      const percentage = Math.round(fraction * 100);
      // This limits the renders to 100, however many photos there are.
      if (percentage !== store.getState().percentage) {
        store.setState({percentage});
      }
    }

    store.setState({title});
    try {
      return await task(reportProgress, signal);
    } catch (error) {
      if (signal.aborted) {
        return undefined;
      }
      throw error;
    } finally {
      store.setState(IDLE_STATE);
    }
  }

  function cancelTask() {
    if (canCancelTask(store.getState())) {
      store.setState({isCancelling: true});
      abortController?.abort();
    }
  }

  return {store, runWithProgress, cancelTask};
}

export function canCancelTask(state: ProgressState): boolean {
  return state.title !== null && state.percentage < 100 && !state.isCancelling;
}
