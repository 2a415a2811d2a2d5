import type {BackupStatus, RestoredRecords} from '../../models/backup';
import type {
  BagFilter,
  BagInput,
  BagList,
  BagRow,
  NewBagDefaults,
} from '../../models/bag';
import type {BagBatchInput} from '../../models/bagBatch';
import type {Draft} from '../../models/draft';
import type {
  CleanupEvent,
  CloseBlockers,
  EventInput,
  EventList,
  EventRecordCounts,
  EventTransition,
} from '../../models/event';
import type {EventRecords} from '../../models/eventRecords';
import type {
  HandoverChecklist,
  HandoverCorrection,
  HandoverDetail,
  HandoverInput,
  HandoverRow,
  HandoverWithAmount,
  LeftItemsInput,
  Recipient,
} from '../../models/handover';
import type {HazardInput, HazardRow} from '../../models/hazard';
import type {InspectionDetail, InspectionInput} from '../../models/inspection';
import type {Issue, IssueKey} from '../../models/issue';
import type {ItemSelection, ItemType} from '../../models/item';
import type {Period} from '../../models/period';
import type {NewPhoto, Photo, PhotoDetail, PhotoKind} from '../../models/photo';
import type {Section, SectionInput, SectionRow} from '../../models/section';
import type {Reporter, Settings} from '../../models/settings';
import type {
  PeriodStatistics,
  PlaceHistory,
  PlaceKey,
  SectionVisit,
  StatisticsRecords,
  StatisticsReport,
  StatisticsScope,
} from '../../models/statistics';
import type {
  EventOverview,
  EventReport,
  EventSummary,
} from '../../models/summary';
import type {Timestamp} from '../../models/time';
import type {WeightUnit} from '../../models/weight';
import type {ProgressListener} from '../types';

interface EventMethods {
  /**
   * Newest first. Each word of `search` must match the name, the place or the
   * date. `monthNames` are as for `parseEventSearch`.
   */
  listEvents(
    search: string,
    limit: number,
    monthNames?: string[],
  ): Promise<EventList>;
  getEvent(eventId: string): Promise<CleanupEvent>;
  getEventOverview(eventId: string): Promise<EventOverview>;
  getEventSummary(eventId: string): Promise<EventSummary>;
  getEventReport(eventId: string): Promise<EventReport>;
  getCloseBlockers(eventId: string): Promise<CloseBlockers>;
  countEventRecords(eventId: string): Promise<EventRecordCounts>;
  /** The unit of the latest event, or kg when there is none. */
  getLatestWeightUnit(): Promise<WeightUnit>;
  /** Whether the event's weight unit is fixed. */
  hasWeighedBag(eventId: string): Promise<boolean>;
  /** Whether a new event with this name and place would be linked to that event. */
  isSamePlace(
    visit: Pick<CleanupEvent, 'name' | 'place'>,
    earlierEventId: string,
  ): Promise<boolean>;
  saveEvent(input: EventInput): Promise<void>;
  /** Also copies the sections' names, order, access notes and hazard notes. */
  repeatEvent(sourceEventId: string, input: EventInput): Promise<void>;
  changeEventStatus(
    eventId: string,
    transition: EventTransition,
  ): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
}

/** Planned events count toward none of these figures. */
interface StatisticsMethods {
  /** Newest first. */
  listCleanupYears(): Promise<number[]>;
  getPeriodStatistics(period: Period): Promise<PeriodStatistics>;
  getPlaceHistory(placeKey: PlaceKey): Promise<PlaceHistory>;
  /** The section of the same name in each earlier visit, newest first. */
  listSectionVisits(sectionId: string): Promise<SectionVisit[]>;
  /** The places that contain each word of `text`, most recent first. */
  listPlaceSuggestions(text: string, limit: number): Promise<string[]>;
  getStatisticsReport(scope: StatisticsScope): Promise<StatisticsReport>;
  getStatisticsRecords(scope: StatisticsScope): Promise<StatisticsRecords>;
}

interface SectionMethods {
  /** In order, without totals. */
  listSections(eventId: string): Promise<Section[]>;
  /** In order, with totals. */
  listSectionRows(eventId: string): Promise<SectionRow[]>;
  getSectionRow(sectionId: string): Promise<SectionRow>;
  /** Renumbers the other sections around `input.sortOrder`. */
  saveSection(input: SectionInput): Promise<void>;
  moveSection(sectionId: string, sortOrder: number): Promise<void>;
  markSectionCleaned(sectionId: string): Promise<void>;
  /** Returns to `cleaning` if the section has items, else to `not_started`. */
  unmarkSectionCleaned(sectionId: string): Promise<void>;
  /** Counts the items that block deletion, including left ones. */
  countSectionItems(
    sectionId: string,
  ): Promise<{bagCount: number; hazardCount: number; handedOverCount: number}>;
  deleteSection(sectionId: string): Promise<void>;
}

interface ItemMethods {
  /** Newest first. `filter.search` matches the label. */
  listBags(eventId: string, filter: BagFilter, limit: number): Promise<BagList>;
  /** The IDs of all matches that are not handed over. */
  listMovableBagIds(eventId: string, filter: BagFilter): Promise<string[]>;
  /**
   * Bags without a weight or a piece count, oldest first: those among
   * `requestedIds`, or else all that are not left uncollected.
   */
  listUnmeasuredBagIds(
    eventId: string,
    requestedIds?: string[],
  ): Promise<string[]>;
  getBag(bagId: string): Promise<BagRow>;
  getNewBagDefaults(eventId: string): Promise<NewBagDefaults>;
  /** `N-015` after `N-014`, or null when every label is a `B-<number>`. */
  getNextCustomLabel(eventId: string): Promise<string | null>;
  saveBag(input: BagInput): Promise<void>;
  /** Adds `bagCount` bags with the next free labels, which share the totals. */
  addBagBatch(input: BagBatchInput): Promise<void>;
  /** Saves a bag over the weight limit as several, and returns their count. */
  splitBag(input: BagInput): Promise<number>;
  deleteBags(eventId: string, bagIds: string[]): Promise<void>;
  deleteBag(bagId: string): Promise<void>;
  /** Newest first. A null `sectionId` matches every section. */
  listHazards(eventId: string, sectionId: string | null): Promise<HazardRow[]>;
  getHazard(hazardId: string): Promise<HazardRow>;
  /** The section of the newest item, or else the only section, or else null. */
  getNewHazardSectionId(eventId: string): Promise<string | null>;
  saveHazard(input: HazardInput): Promise<void>;
  deleteHazard(hazardId: string): Promise<void>;
  /** The only edit that a handed-over item allows. */
  saveItemNotes(
    itemType: ItemType,
    itemId: string,
    notes: string | null,
  ): Promise<void>;
  moveItems(selection: ItemSelection, sectionId: string): Promise<void>;
}

interface HandoverMethods {
  getHandoverChecklist(eventId: string): Promise<HandoverChecklist>;
  /** Most recent first. */
  listHandovers(eventId: string): Promise<HandoverRow[]>;
  getHandover(handoverId: string): Promise<HandoverRow>;
  /** Items are oldest first. */
  getHandoverDetail(
    handoverId: string,
    bagLimit: number,
  ): Promise<HandoverDetail>;
  /** Distinct recipients across all events, most recent first. */
  listRecentRecipients(limit: number): Promise<Recipient[]>;
  confirmHandover(input: HandoverInput): Promise<void>;
  correctHandover(correction: HandoverCorrection): Promise<void>;
  /** Oldest first. */
  listUndoneHandovers(eventId: string): Promise<HandoverWithAmount[]>;
  getUndoneHandover(handoverId: string): Promise<HandoverWithAmount>;
  /** Stores an undone handover with the same ID, number and items. */
  undoHandover(handoverId: string): Promise<void>;
  confirmHandoverAgain(handoverId: string): Promise<void>;
  correctUndoneHandover(correction: HandoverCorrection): Promise<void>;
  /** Adds or removes waiting items. An added one leaves any other undone handover. */
  setUndoneHandoverItems(
    handoverId: string,
    selection: ItemSelection,
    isIncluded: boolean,
  ): Promise<void>;
  deleteUndoneHandover(handoverId: string): Promise<void>;
  markLeftUncollected(input: LeftItemsInput): Promise<void>;
  unmarkLeftUncollected(itemType: ItemType, itemId: string): Promise<void>;
}

interface InspectionMethods {
  /** Latest first. */
  listInspections(sectionId: string): Promise<InspectionDetail[]>;
  saveInspection(input: InspectionInput): Promise<void>;
  /** Also reopens the earlier spots that the inspection resolved. */
  deleteInspection(inspectionId: string): Promise<void>;
  /** Open and resolved issues: unsecured items, left items, then spots. */
  listIssues(eventId: string): Promise<Issue[]>;
  getIssue(key: IssueKey): Promise<Issue>;
  resolveIssue(key: IssueKey, note: string | null): Promise<void>;
  reopenIssue(key: IssueKey): Promise<void>;
  /** The open issues of earlier visits. A null `sectionId` matches all. */
  listEarlierIssues(
    eventId: string,
    sectionId: string | null,
  ): Promise<Issue[]>;
  /** Reopens the issue's event, resolves the issue and closes the event. */
  resolveIssueOfClosedEvent(key: IssueKey, note: string | null): Promise<void>;
}

interface PhotoMethods {
  /** The photos of every owner in the section, oldest first. */
  listSectionPhotos(sectionId: string): Promise<Photo[]>;
  /** Oldest first. */
  listOwnerPhotos(ownerId: string): Promise<Photo[]>;
  /** The event's most recently added after photo. */
  getAfterPhotoFileUri(eventId: string): Promise<string | null>;
  getPhoto(photoId: string): Promise<PhotoDetail>;
  /** `listSectionPhotos` with what the viewer needs. */
  listPhotoDetails(sectionId: string): Promise<PhotoDetail[]>;
  addSectionPhoto(sectionId: string, photo: NewPhoto): Promise<void>;
  retagPhoto(photoId: string, kind: PhotoKind): Promise<void>;
  /** `takenAt` then counts as the time of taking. */
  correctPhotoTime(photoId: string, takenAt: Timestamp): Promise<void>;
  deletePhoto(photoId: string): Promise<void>;
  /**
   * Queues the files for deletion, then copies them into the photo directory.
   * They are retained until `releasePhotoFiles` or the next startup. Rejects,
   * and leaves no copy, if a copy fails or a photo row has the same `fileUri`.
   */
  storePhotoFiles(
    photoFiles: {sourcePath: string; fileUri: string}[],
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** Deletes those files that no photo row or draft refers to. Never rejects. */
  releasePhotoFiles(fileUris: string[]): Promise<void>;
}

interface AppDataMethods {
  getDraft(key: string): Promise<Draft | null>;
  /** The most recently written draft. */
  getLatestDraft(): Promise<Draft | null>;
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(key: string): Promise<void>;
  /** Call at startup. Resolves with the number of interrupted photos. */
  deletePhotoDrafts(): Promise<number>;
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  saveReporter(reporter: Reporter): Promise<void>;
  getEventRecords(eventId: string): Promise<EventRecords>;
  /** In insertion order. */
  listAllEventRecords(): Promise<EventRecords[]>;
  /** Inserts all `events` or none. Their photo files must be stored first. */
  insertEventRecords(events: EventRecords[]): Promise<void>;
  close(): Promise<void>;
}

interface BackupMethods {
  getBackupStatus(): Promise<BackupStatus>;
  /** Null when the event has changes that no backup holds. */
  getEventBackupTime(eventId: string): Promise<Timestamp | null>;
  dismissBackupNotice(): Promise<void>;
  /** Call before reading the records of a backup. */
  beginBackup(): Promise<void>;
  /** Marks the events as backed up, except those changed since `beginBackup`. */
  completeBackup(eventIds: string[], createdAt: Timestamp): Promise<void>;
  /**
   * Inserts the events as backed up, and the reporter if none is set. Resolves
   * with the resulting settings.
   */
  restoreRecords(records: RestoredRecords): Promise<Settings>;
}

/**
 * The only access to stored records.
 *
 * Each write validates its input, checks its rules and commits in one
 * transaction, which also deletes the draft of the form that made the write.
 * `save…` methods insert or update by `input.id`, and repeating a write with
 * the same ID never creates a second record. A violated rule, or an ID that
 * does not exist, rejects with `RuleError`.
 */
export interface Repository
  extends
    EventMethods,
    StatisticsMethods,
    SectionMethods,
    ItemMethods,
    HandoverMethods,
    BackupMethods,
    InspectionMethods,
    PhotoMethods,
    AppDataMethods {}
