/** Rejects if `operation` has not settled in time. It is not cancelled. */
export function rejectAfterTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${operationName} exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
