/** A number selects the Nth operation from now, starting at 1. */
type FaultSelector = number | RegExp;

interface FaultOptions {
  error?: Error;
  /** Keeps failing until the faults are cleared. The default is to fail once. */
  isPersistent?: boolean;
}

export function createFaultInjector(defaultMessage: string) {
  const faults = new Set<
    FaultOptions & {matches(description: string): boolean}
  >();
  let operationCount = 0;

  return {
    addFault(selector: FaultSelector, options: FaultOptions = {}) {
      const initialCount = operationCount;
      faults.add({
        ...options,
        matches: description =>
          typeof selector === 'number'
            ? operationCount - initialCount >= selector
            : selector.test(description),
      });
    },
    clearFaults: () => faults.clear(),
    /** Counts one operation and throws if a fault selects it. */
    countOperation(description: string) {
      operationCount += 1;
      const fault = [...faults].find(({matches}) => matches(description));
      if (!fault) {
        return;
      }
      if (!fault.isPersistent) {
        faults.delete(fault);
      }
      throw fault.error ?? new Error(defaultMessage);
    },
  };
}
