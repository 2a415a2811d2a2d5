import type {Services} from '../types';
import * as backups from './backups';
import * as bagBatches from './bagBatches';
import * as bagLabels from './bagLabels';
import * as bags from './bags';
import type {Transaction} from './database';
import * as drafts from './drafts';
import * as earlierIssues from './earlierIssues';
import * as earlierVisits from './earlierVisits';
import * as eventList from './eventList';
import * as eventRecords from './eventRecords';
import * as events from './events';
import * as handoverRows from './handoverRows';
import * as handovers from './handovers';
import * as hazards from './hazards';
import * as inspections from './inspections';
import * as issues from './issues';
import * as items from './items';
import * as leftItems from './leftItems';
import {openDatabase} from './openDatabase';
import {createPhotoFileQueue} from './photoFileQueue';
import * as photos from './photos';
import * as places from './places';
import * as sections from './sections';
import * as settings from './settings';
import type {Queryable} from './sql';
import * as statistics from './statistics';
import * as statisticsReports from './statisticsReports';
import * as summaries from './summaries';
import type {Repository} from './types';
import * as undoneHandovers from './undoneHandovers';
import * as weights from './weights';

/** Never rejects, because records can be saved without either directory. */
async function prepareDirectories({
  files,
  logError,
}: Pick<Services, 'files' | 'logError'>): Promise<void> {
  await files
    .deletePath(files.temporaryDirectory)
    .catch(error => logError('empty the temporary directory', error));
  for (const path of [files.temporaryDirectory, files.photoDirectory]) {
    await files
      .createDirectory(path)
      .catch(error => logError(`create ${path}`, error));
  }
}

/** Rejects with `DatabaseOpenError`, before any file is changed. */
export async function openRepository(
  services: Pick<
    Services,
    'database' | 'files' | 'clock' | 'generateId' | 'locale' | 'logError'
  >,
): Promise<Repository> {
  const database = await openDatabase(services);
  const fileQueue = createPhotoFileQueue(database, services);
  await prepareDirectories(services);
  await fileQueue.releaseAllPhotoFiles();

  function bindRead<Args extends unknown[], Result>(
    read: (queryable: Queryable, ...args: Args) => Promise<Result>,
  ) {
    return (...args: Args) =>
      database.runRead(queryable => read(queryable, ...args));
  }

  function bindWrite<Args extends unknown[], Result>(
    write: (transaction: Transaction, ...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      const result = await database.runTransaction(transaction =>
        write(transaction, ...args),
      );
      await fileQueue.deleteQueuedFiles();
      return result;
    };
  }

  return {
    listEvents: bindRead(eventList.listEvents),
    getEvent: bindRead(events.getEvent),
    getCloseBlockers: bindRead(events.getCloseBlockers),
    countEventRecords: bindRead(events.countEventRecords),
    getLatestWeightUnit: bindRead(weights.getLatestWeightUnit),
    hasWeighedBag: bindRead(weights.hasWeighedBag),
    isSamePlace: bindRead(earlierVisits.isSamePlace),
    saveEvent: bindWrite(events.saveEvent),
    repeatEvent: bindWrite(events.repeatEvent),
    changeEventStatus: bindWrite(events.changeEventStatus),
    deleteEvent: bindWrite(events.deleteEvent),

    getEventOverview: bindRead(summaries.getEventOverview),
    getEventSummary: bindRead(summaries.getEventSummary),
    getEventReport: bindRead(summaries.getEventReport),

    listCleanupYears: bindRead(statistics.listCleanupYears),
    getPeriodStatistics: bindRead(statistics.getPeriodStatistics),
    getPlaceHistory: bindRead(places.getPlaceHistory),
    listSectionVisits: bindRead(places.listSectionVisits),
    listPlaceSuggestions: bindRead(places.listPlaceSuggestions),
    getStatisticsReport: bindRead(statisticsReports.getStatisticsReport),
    getStatisticsRecords: bindRead(statisticsReports.getStatisticsRecords),

    listSections: bindRead(sections.listSections),
    listSectionRows: bindRead(sections.listSectionRows),
    getSectionRow: bindRead(sections.getSectionRow),
    countSectionItems: bindRead(sections.countSectionItems),
    saveSection: bindWrite(sections.saveSection),
    moveSection: bindWrite(sections.moveSection),
    markSectionCleaned: bindWrite(sections.markSectionCleaned),
    unmarkSectionCleaned: bindWrite(sections.unmarkSectionCleaned),
    deleteSection: bindWrite(sections.deleteSection),

    listBags: bindRead(bags.listBags),
    listMovableBagIds: bindRead(bags.listMovableBagIds),
    listUnmeasuredBagIds: bindRead(bags.listUnmeasuredBagIds),
    getBag: bindRead(bags.getBag),
    getNewBagDefaults: bindRead(bags.getNewBagDefaults),
    getNextCustomLabel: bindRead(bagLabels.getNextCustomLabel),
    saveBag: bindWrite(bags.saveBag),
    addBagBatch: bindWrite(bagBatches.addBagBatch),
    splitBag: bindWrite(bagBatches.splitBag),
    deleteBags: bindWrite(bags.deleteBags),
    deleteBag: bindWrite(bags.deleteBag),

    listHazards: bindRead(hazards.listHazards),
    getHazard: bindRead(hazards.getHazard),
    getNewHazardSectionId: bindRead(hazards.getNewHazardSectionId),
    saveHazard: bindWrite(hazards.saveHazard),
    deleteHazard: bindWrite(hazards.deleteHazard),

    saveItemNotes: bindWrite(items.saveItemNotes),
    moveItems: bindWrite(items.moveItems),

    getHandoverChecklist: bindRead(handoverRows.getHandoverChecklist),
    listHandovers: bindRead(handoverRows.listHandovers),
    getHandover: bindRead(handoverRows.getHandover),
    getHandoverDetail: bindRead(handoverRows.getHandoverDetail),
    listRecentRecipients: bindRead(handoverRows.listRecentRecipients),
    confirmHandover: bindWrite(handovers.confirmHandover),
    correctHandover: bindWrite(handovers.correctHandover),

    listUndoneHandovers: bindRead(handoverRows.listUndoneHandovers),
    getUndoneHandover: bindRead(handoverRows.getUndoneHandover),
    undoHandover: bindWrite(undoneHandovers.undoHandover),
    confirmHandoverAgain: bindWrite(undoneHandovers.confirmHandoverAgain),
    correctUndoneHandover: bindWrite(undoneHandovers.correctUndoneHandover),
    setUndoneHandoverItems: bindWrite(undoneHandovers.setUndoneHandoverItems),
    deleteUndoneHandover: bindWrite(undoneHandovers.deleteUndoneHandover),

    markLeftUncollected: bindWrite(leftItems.markLeftUncollected),
    unmarkLeftUncollected: bindWrite(leftItems.unmarkLeftUncollected),

    listInspections: bindRead(inspections.listInspections),
    saveInspection: bindWrite(inspections.saveInspection),
    deleteInspection: bindWrite(inspections.deleteInspection),

    listIssues: bindRead(issues.listIssues),
    getIssue: bindRead(issues.getIssue),
    resolveIssue: bindWrite(issues.resolveIssue),
    reopenIssue: bindWrite(issues.reopenIssue),
    listEarlierIssues: bindRead(earlierIssues.listEarlierIssues),
    resolveIssueOfClosedEvent: bindWrite(
      earlierIssues.resolveIssueOfClosedEvent,
    ),

    listSectionPhotos: bindRead(photos.listSectionPhotos),
    listOwnerPhotos: bindRead(photos.listOwnerPhotos),
    getAfterPhotoFileUri: bindRead(photos.getAfterPhotoFileUri),
    getPhoto: bindRead(photos.getPhoto),
    listPhotoDetails: bindRead(photos.listPhotoDetails),
    addSectionPhoto: bindWrite(photos.addSectionPhoto),
    retagPhoto: bindWrite(photos.retagPhoto),
    correctPhotoTime: bindWrite(photos.correctPhotoTime),
    deletePhoto: bindWrite(photos.deletePhoto),

    getDraft: bindRead(drafts.getDraft),
    getLatestDraft: bindRead(drafts.getLatestDraft),
    saveDraft: bindWrite(drafts.saveDraft),
    deleteDraft: bindWrite(drafts.deleteDraft),
    deletePhotoDrafts: bindWrite(drafts.deletePhotoDrafts),

    getSettings: bindRead(settings.getSettings),
    updateSettings: bindWrite(settings.updateSettings),
    saveReporter: bindWrite(settings.saveReporter),

    getEventRecords: bindRead(eventRecords.getEventRecords),
    listAllEventRecords: bindRead(eventRecords.listAllEventRecords),
    insertEventRecords: bindWrite(eventRecords.insertEventRecords),

    getBackupStatus: bindRead(backups.getBackupStatus),
    getEventBackupTime: bindRead(backups.getEventBackupTime),
    dismissBackupNotice: bindWrite(backups.dismissBackupNotice),
    beginBackup: bindWrite(backups.beginBackup),
    completeBackup: bindWrite(backups.completeBackup),
    restoreRecords: bindWrite(backups.restoreRecords),

    storePhotoFiles: fileQueue.storePhotoFiles,
    releasePhotoFiles: fileQueue.releasePhotoFiles,
    close: database.close,
  };
}
