import type {EventRecords} from './eventRecords';
import type {Reporter} from './settings';
import type {Timestamp} from './time';

/** An event is "changed" while it has changes that no backup holds. */
export interface BackupStatus {
  eventCount: number;
  changedCount: number;
  /** Changed events whose collection is done, or that are closed. */
  changedFinishedCount: number;
  /** True when one of those has changed since the notice was dismissed. */
  isNoticeDue: boolean;
}

/** What a restore takes from a backup that was made at `createdAt`. */
export interface RestoredRecords {
  createdAt: Timestamp;
  events: EventRecords[];
  reporter: Reporter;
}
