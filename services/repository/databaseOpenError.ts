export type DatabaseOpenFailure =
  'unreadable' | 'damaged' | 'newerVersion' | 'migrationFailed';

/** The database is closed and unchanged when this error is thrown. */
export class DatabaseOpenError extends Error {
  readonly failure: DatabaseOpenFailure;

  constructor(failure: DatabaseOpenFailure, detail: string) {
    super(`Database open failed (${failure}): ${detail}`);
    this.name = 'DatabaseOpenError';
    this.failure = failure;
  }
}
