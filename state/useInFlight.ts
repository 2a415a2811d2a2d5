import {Mutex} from 'async-mutex';
import {useMemo} from 'react';

/** Keeps a control from starting its asynchronous work a second time. */
export function useInFlight() {
  return useMemo(() => {
    const mutex = new Mutex();
    /** Resolves with undefined, and does not start `task`, while one is running. */
    async function runOnce<Result>(task: () => Promise<Result>) {
      return mutex.isLocked() ? undefined : mutex.runExclusive(task);
    }
    return {runOnce, isInFlight: () => mutex.isLocked()};
  }, []);
}
