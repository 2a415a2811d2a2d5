/** Stops waiting for `operation` when `signal` aborts. It keeps running. */
export function rejectOnAbort<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('The operation was aborted'));
    signal.addEventListener('abort', handleAbort);
    operation.then(resolve, reject);
    if (signal.aborted) {
      handleAbort();
    }
  });
}
