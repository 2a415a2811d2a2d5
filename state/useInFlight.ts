import {useState} from 'react';

function createInFlightGuard() {
  let isRunning = false;

  /** Resolves with undefined, and does not start `task`, while one is running. */
  async function runOnce<Result>(
    task: () => Promise<Result>,
  ): Promise<Result | undefined> {
    if (isRunning) {
      return undefined;
    }
    isRunning = true;
    try {
      return await task();
    } finally {
      isRunning = false;
    }
  }

  return {runOnce, isInFlight: () => isRunning};
}

/** Keeps a control from starting its asynchronous work a second time. */
export function useInFlight() {
  const [guard] = useState(createInFlightGuard);
  return guard;
}
