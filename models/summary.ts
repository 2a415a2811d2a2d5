import type {WasteType} from './bag';
import type {BagAmount} from './bagAmount';
import type {CleanupEvent} from './event';
import type {EventRecords} from './eventRecords';
import type {HandoverRow} from './handover';
import type {HazardCategoryTotal} from './hazard';
import type {Issue} from './issue';
import type {SectionRow} from './section';
import type {Reporter} from './settings';

export interface BagTotals {
  /** `handedOver` plus `waiting`. Excludes `left`. */
  collected: BagAmount;
  handedOver: BagAmount;
  waiting: BagAmount;
  left: BagAmount;
  /** Waiting bags without a weight or without a piece count. */
  unmeasuredCount: number;
}

/** The event header's data. */
export interface EventOverview {
  event: CleanupEvent;
  totals: BagTotals;
  openIssueCount: number;
}

/** The model that the Summary screen and every report render. */
export interface EventSummary extends EventOverview {
  /** Types with at least one collected bag, heaviest first. */
  wasteTypes: (BagAmount & {wasteType: WasteType})[];
  /** Every section, in order. */
  sections: SectionRow[];
  /** Sums of `count` for the categories present, largest first. */
  hazardCategories: HazardCategoryTotal[];
  openIssues: Issue[];
  /** The open issues of earlier visits, which `openIssueCount` leaves out. */
  earlierIssues: Issue[];
}

/** The summary and the records that it was computed from. */
export interface EventReport {
  summary: EventSummary;
  /** Oldest first. */
  handovers: HandoverRow[];
  resolvedIssues: Issue[];
  records: EventRecords;
  reporter: Reporter;
}
