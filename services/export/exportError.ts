type ExportFailure =
  | {code: 'readFailed' | 'printFailed' | 'writeFailed' | 'shareFailed'}
  | {code: 'notEnoughStorage'; requiredBytes: number}
  | {code: 'noPhotos'};

export class ExportError extends Error {
  constructor(
    readonly failure: ExportFailure,
    cause?: unknown,
  ) {
    super(cause instanceof Error ? cause.message : failure.code);
    this.name = 'ExportError';
  }
}

/** Rejects with `failure`, unless `step` has rejected with a more specific one. */
export async function runExportStep<Result>(
  failure: ExportFailure,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    throw error instanceof ExportError
      ? error
      : new ExportError(failure, error);
  }
}
