/** A violated rule, with the values that its message needs. */
export type RuleViolation =
  | {code: 'notFound'}
  | {code: 'invalidInput'; fieldPath: string}
  | {code: 'eventClosed'}
  /** The write needs an event that has left `planned`. */
  | {code: 'eventNotStarted'}
  /** A new bag or dangerous item in an event that is `collection_done`. */
  | {code: 'collectionFinished'}
  | {code: 'invalidStatusChange'}
  | {
      code: 'closeBlocked';
      bagCount: number;
      hazardCount: number;
      sectionCount: number;
    }
  | {
      code: 'sectionNotEmpty';
      bagCount: number;
      hazardCount: number;
      handedOverCount: number;
    }
  | {code: 'sectionNotCleaned'}
  | {code: 'sectionHasInspection'}
  | {code: 'duplicateLabel'}
  /** A change of the unit of an event that has a weighed bag. */
  | {code: 'weightUnitFixed'}
  /** A weight in another unit than that of its event. */
  | {code: 'weightUnitMismatch'}
  | {code: 'itemHandedOver'}
  | {code: 'noItemsSelected'}
  | {code: 'measurementsRequired'; bags: {id: string; label: string}[]}
  | {code: 'timeAhead'}
  | {code: 'handoverNotLatest'}
  | {code: 'inspectionNotLatest'}
  | {code: 'inspectionBeforePrevious'}
  | {code: 'resolutionNoteRequired'};

export class RuleError extends Error {
  readonly violation: RuleViolation;

  constructor(violation: RuleViolation) {
    super(`Rule violation: ${JSON.stringify(violation)}`);
    this.name = 'RuleError';
    this.violation = violation;
  }
}

/** Returns null for an error that is not a rule violation. */
export function getViolation(error: unknown): RuleViolation | null {
  return error instanceof RuleError ? error.violation : null;
}
