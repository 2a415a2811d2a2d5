/** Identifies one value in the manifest. */
export interface FieldLocation {
  /** For example `events[0].bags[2].pieceCount`. */
  jsonPath: string;
  /** The names of the enclosing event and record, where they have one. */
  recordNames: string[];
}

export const LIMIT_CODES = [
  'tooManyEntries',
  'archiveTooLarge',
  'manifestTooLarge',
  'tooManyValues',
] as const;

/** Why a backup cannot be written or restored, with its message's values. */
export type BackupFailure =
  /** The file picker could not copy the file. */
  | {code: 'unreadableFile'}
  /** The file is truncated or is not a zip file. */
  | {code: 'unreadableArchive'}
  /** The entry list is readable, but the manifest or many other entries are not. */
  | {code: 'extractionFailed'}
  | {code: 'notBackup'}
  | {code: 'multipleBackups'}
  | {code: 'unreadableManifest'}
  | {code: 'newerFormat'}
  | {
      code: 'invalidField' | 'brokenReference' | 'duplicateValue';
      location: FieldLocation;
    }
  | {code: 'constraintViolation'}
  | {code: 'unsafePath'; path: string}
  | {code: (typeof LIMIT_CODES)[number]}
  /** The events to back up exceed one of the limits. */
  | {code: 'overLimit'; eventCount: number}
  | {code: 'notEnoughStorage'; requiredBytes: number};

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure) {
    super(`Backup failure: ${JSON.stringify(failure)}`);
    this.name = 'BackupError';
    this.failure = failure;
  }
}
