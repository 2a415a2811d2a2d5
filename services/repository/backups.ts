import type {BackupStatus, RestoredRecords} from '../../models/backup';
import {hasReporter, type Settings} from '../../models/settings';
import type {Timestamp} from '../../models/time';
import type {Transaction} from './database';
import {insertEventRecords} from './eventRecords';
import {getSettings, updateSettings} from './settings';
import {
  executeWithInList,
  insertRows,
  selectOptionalRow,
  selectRow,
  type Queryable,
} from './sql';

// Triggers delete an event's row in `backupMarkers` whenever one of its records
// changes. What a marker says therefore holds for the event as it is now.

const INSERT_MARKERS =
  'INSERT OR IGNORE INTO backupMarkers (eventId) SELECT id FROM events';
const IS_FINISHED = "status IN ('collection_done', 'closed')";

export async function getBackupStatus(
  database: Queryable,
): Promise<BackupStatus> {
  const {isNoticeDue, ...counts} = await selectRow<BackupStatus>(
    database,
    `SELECT (SELECT COUNT(*) FROM events) AS eventCount,
       COUNT(*) AS changedCount,
       TOTAL(${IS_FINISHED}) AS changedFinishedCount,
       MAX(${IS_FINISHED} AND isNoticeDismissed IS NOT 1) AS isNoticeDue
     FROM events LEFT JOIN backupMarkers ON eventId = id
     WHERE backedUpAt IS NULL`,
  );
  return {...counts, isNoticeDue: Boolean(isNoticeDue)};
}

export async function getEventBackupTime(database: Queryable, eventId: string) {
  const marker = await selectOptionalRow<{backedUpAt: Timestamp | null}>(
    database,
    'SELECT backedUpAt FROM backupMarkers WHERE eventId = ?',
    [eventId],
  );
  return marker?.backedUpAt ?? null;
}

export async function dismissBackupNotice(transaction: Transaction) {
  await transaction.execute(INSERT_MARKERS);
  await transaction.execute('UPDATE backupMarkers SET isNoticeDismissed = 1');
}

export async function beginBackup(transaction: Transaction) {
  await transaction.execute(INSERT_MARKERS);
}

export async function completeBackup(
  transaction: Transaction,
  eventIds: string[],
  backedUpAt: Timestamp,
) {
  await executeWithInList(
    transaction,
    'UPDATE backupMarkers SET backedUpAt = ? WHERE eventId IN',
    [backedUpAt],
    eventIds,
  );
}

export async function restoreRecords(
  transaction: Transaction,
  {createdAt, events, reporter}: RestoredRecords,
): Promise<Settings> {
  await insertEventRecords(transaction, events);
  await insertRows(
    transaction,
    'backupMarkers',
    events.map(({event}) => ({eventId: event.id, backedUpAt: createdAt})),
  );
  // One group's name must not be paired with another group's contact.
  if (!hasReporter(await getSettings(transaction))) {
    await updateSettings(transaction, reporter);
  }
  return getSettings(transaction);
}
