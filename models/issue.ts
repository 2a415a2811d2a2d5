import type {WasteType} from './bag';
import type {HazardCategory} from './hazard';
import type {SpotType} from './inspection';
import type {CalendarDate, Timestamp} from './time';
import type {Weight} from './weight';

interface IssueFields {
  /** The ID of the spot, bag or dangerous item. */
  recordId: string;
  eventId: string;
  eventDate: CalendarDate;
  sectionId: string;
  sectionName: string;
  accessNotes: string | null;
  /** Null while the issue is open. */
  resolvedAt: Timestamp | null;
}

interface LeftItemFields {
  leftReason: string;
  resolutionNote: string | null;
}

interface HazardFields {
  category: HazardCategory;
  count: number;
  description: string | null;
}

export type Issue = IssueFields &
  (
    | ({
        kind: 'unsecured_hazard';
        /** Null until the item is handed over. */
        recipientName: string | null;
        secured: boolean;
      } & HazardFields)
    | ({kind: 'left_hazard'} & HazardFields & LeftItemFields)
    | ({
        kind: 'left_bag';
        label: string;
        wasteType: WasteType;
        weight: Weight | null;
        isWeightEstimated: boolean;
        notes: string | null;
      } & LeftItemFields)
    | {kind: 'spot'; spotType: SpotType; description: string}
  );

export type IssueKind = Issue['kind'];

/** One dangerous item can be two issues, so `recordId` alone is not unique. */
export interface IssueKey {
  kind: IssueKind;
  recordId: string;
}

/** `key` as one string, for list keys and draft keys. */
export function getIssueId({kind, recordId}: IssueKey): string {
  return `${kind}:${recordId}`;
}

/** Reopening clears `secured`, which a handover has made read-only. */
export function canReopenIssue(issue: Issue): boolean {
  return !(
    issue.kind === 'unsecured_hazard' &&
    issue.secured &&
    issue.recipientName !== null
  );
}

export function requiresResolutionNote(kind: IssueKind): boolean {
  return kind === 'left_bag' || kind === 'left_hazard';
}

/** Only a handover takes an unsecured item away while its issue is open. */
export function isStillOnBeach(issue: Issue): boolean {
  const isHandedOver =
    issue.kind === 'unsecured_hazard' && issue.recipientName !== null;
  return issue.resolvedAt === null && !isHandedOver;
}
