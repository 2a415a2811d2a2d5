export type FormName =
  | 'event'
  | 'section'
  | 'bag'
  | 'bagBatch'
  | 'hazard'
  | 'itemNotes'
  | 'handover'
  | 'handoverCorrection'
  | 'leftItems'
  | 'inspection'
  | 'issue'
  | 'reporter'
  /** Not a form: marks a photo between its picker and its record. */
  | 'photo';

/** The reporter is a pair of settings, so it has no ID of its own. */
export const REPORTER_RECORD_ID = 'reporter';

/** The unsaved values of one open form. */
export interface Draft {
  /** Identifies the form: its record type, `new` or `edit`, and its target. */
  key: string;
  formName: FormName;
  /** Saving this record through `formName` deletes the draft. */
  recordId: string;
  /** Deleting this event or section deletes the draft. */
  eventId: string | null;
  sectionId: string | null;
  /** All values of a new record, or the changed values of a stored one. */
  valuesJson: string;
  /** The navigation state that shows the form after a restart. */
  navigationStateJson: string;
  /** Photo files that must outlive a restart. */
  fileUris: string[];
}

/** `parentId` is the event or section that the new record belongs to. */
export function getNewRecordDraftKey(
  formName: FormName,
  parentId: string,
): string {
  return `${formName}:new:${parentId}`;
}

export function getEditDraftKey(formName: FormName, recordId: string): string {
  return `${formName}:edit:${recordId}`;
}

export function isEditDraftKey(key: string): boolean {
  return key.includes(':edit:');
}
