import type {Queryable} from '../../sql';
import {executeStatements, listColumnNames} from '../rebuildTable';

const EVENT_CHILD_TABLES = [
  'sections',
  'handovers',
  'undoneHandovers',
  'bags',
  'hazards',
  'inspections',
  'spots',
  'photos',
];

function buildTrigger(
  table: string,
  operation: 'Insert' | 'Update' | 'Delete',
  eventId: string,
  whenClause = '',
) {
  return `CREATE TRIGGER ${table}After${operation}
    AFTER ${operation} ON ${table} ${whenClause} BEGIN
      DELETE FROM backupMarkers WHERE eventId = ${eventId};
    END`;
}

/** Saving a record unchanged is no change, although it sets `updatedAt`. */
async function buildChangeClause(database: Queryable, table: string) {
  const comparisons = (await listColumnNames(database, table))
    .filter(column => column !== 'updatedAt')
    .map(column => `OLD.${column} IS NOT NEW.${column}`);
  return `WHEN ${comparisons.join(' OR ')}`;
}

/** An event's marker lasts until the next change to any of its records. */
export async function addBackupMarkers(database: Queryable) {
  await executeStatements(database, [
    `CREATE TABLE backupMarkers (
      eventId TEXT NOT NULL PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
      backedUpAt TEXT,
      isNoticeDismissed INTEGER NOT NULL DEFAULT 0
        CHECK (isNoticeDismissed IN (0, 1))
    )`,
    // Version 1 dates only a closed event's last change: closing was that change.
    `INSERT INTO backupMarkers (eventId, backedUpAt)
     SELECT events.id, settings.value FROM events, settings
     WHERE settings.name = 'lastBackupAt' AND status = 'closed'
       AND julianday(updatedAt) <= julianday(settings.value)`,
    buildTrigger(
      'events',
      'Update',
      'OLD.id',
      await buildChangeClause(database, 'events'),
    ),
  ]);
  for (const table of EVENT_CHILD_TABLES) {
    const changeClause = await buildChangeClause(database, table);
    await executeStatements(database, [
      buildTrigger(table, 'Insert', 'NEW.eventId'),
      buildTrigger(table, 'Update', 'OLD.eventId', changeClause),
      buildTrigger(table, 'Delete', 'OLD.eventId'),
    ]);
  }
}
