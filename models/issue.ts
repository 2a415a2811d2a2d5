import type {WasteType} from './bag';
import type {HazardCategory} from './hazard';
import type {SpotType} from './inspection';
import type {Timestamp} from './time';
import type {Weight} from './weight';

interface IssueFields {
  /** The ID of the spot, bag or dangerous item. */
  recordId: string;
  eventId: string;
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
      } & HazardFields)
    | ({kind: 'left_hazard'} & HazardFields & LeftItemFields)
    | ({
        kind: 'left_bag';
        label: string;
        wasteType: WasteType;
        weight: Weight | null;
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

export function requiresResolutionNote(kind: IssueKind): boolean {
  return kind === 'left_bag' || kind === 'left_hazard';
}

export function isStillOnBeach(issue: Issue): boolean {
  return issue.resolvedAt === null && issue.kind !== 'unsecured_hazard';
}
