/** Writes to the system log: logcat on Android, the unified log on iOS. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
