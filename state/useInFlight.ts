import {useCallback, useRef} from 'react';

/** Keeps a control from starting its asynchronous work a second time. */
export function useInFlight() {
  const isRunning = useRef(false);
  /** Resolves with undefined, and does not start `task`, while one is running. */
  const runOnce = useCallback(async <Result>(task: () => Promise<Result>) => {
    if (isRunning.current) {
      return undefined;
    }
    isRunning.current = true;
    try {
      return await task();
    } finally {
      isRunning.current = false;
    }
  }, []);
  return {runOnce, isInFlight: () => isRunning.current};
}
