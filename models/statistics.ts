import type {BagRow} from './bag';
import type {BagAmount} from './bagAmount';
import type {CleanupEvent} from './event';
import type {Handover} from './handover';
import type {HazardRow} from './hazard';
import type {Issue} from './issue';
import type {BoundedPeriod, BucketKey, Period, Timeline} from './period';
import type {SectionRow} from './section';
import type {Reporter} from './settings';
import type {EventSummary} from './summary';
import type {CalendarDate} from './time';

/** A place's folded text. Null stands for the events without a place. */
export type PlaceKey = string | null;

/** Selects the events of a period or a place, apart from planned ones. */
export type StatisticsScope = {period: Period} | {placeKey: PlaceKey};

/** An event with its collected bags, in the event's own unit. */
export interface Visit
  extends
    BagAmount,
    Pick<CleanupEvent, 'id' | 'name' | 'date' | 'place' | 'status'> {
  placeKey: PlaceKey;
}

/** What several events collected together. */
export interface GroupAmount extends BagAmount {
  eventCount: number;
}

/** The figures of a scope. Sums are in the unit of the latest event of all. */
export interface Statistics extends Pick<
  EventSummary,
  'totals' | 'wasteTypes' | 'hazardCategories'
> {
  /** Newest first. */
  visits: Visit[];
}

export interface PlaceAmount
  extends GroupAmount, Pick<Visit, 'place' | 'placeKey'> {}

export interface PeriodStatistics extends Statistics {
  period: Period;
  /** Null for all time. */
  previous: (Statistics & {period: BoundedPeriod}) | null;
  bucketSize: Timeline['bucketSize'];
  /** Oldest first, with the empty buckets. Empty when there is no event. */
  buckets: (GroupAmount & {bucketKey: BucketKey})[];
  /** Heaviest first, each as its latest event in the period spells it. */
  places: PlaceAmount[];
}

/**
 * The sections of one event that share a folded name: the first that was
 * started, with the collected bags and the highest pollution level of all.
 */
export interface SectionVisit extends SectionRow {
  date: CalendarDate;
}

export interface PlaceHistory extends Statistics {
  placeKey: PlaceKey;
  /** As its latest event spells it. */
  place: string | null;
  /** Newest first. */
  plannedEvents: Visit[];
  /**
   * Each section's visits, newest first, in the order of the latest visit.
   * Empty without a place, since nothing links those events' sections.
   */
  sections: SectionVisit[][];
  openIssues: Issue[];
}

/** "No place" is a row of `places`, but not a place. */
export function countPlaces(places: PlaceAmount[]): number {
  return places.filter(({placeKey}) => placeKey !== null).length;
}

/** What the documents of a period or a place render. */
export interface StatisticsReport {
  statistics: PeriodStatistics | PlaceHistory;
  reporter: Reporter;
}

/** The report and the records that it was computed from, in insertion order. */
export interface StatisticsRecords extends StatisticsReport {
  bags: BagRow[];
  hazards: HazardRow[];
  handovers: Handover[];
}
