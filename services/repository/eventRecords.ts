import {eventRecordsSchema, type EventRecords} from '../../models/eventRecords';
import type {Inspection} from '../../models/inspection';
import type {Photo} from '../../models/photo';
import {RuleError} from '../../models/ruleError';
import {toNameKey} from '../../models/textKeys';
import {listBagRecords, toBagColumns} from './bagRows';
import type {Transaction} from './database';
import {getEvent, getEventKeyColumns} from './events';
import {parseInput} from './guards';
import {listHandoverRecords} from './handoverRows';
import {listHazardRecords} from './hazards';
import {INSPECTION_COLUMNS, selectSpots} from './inspections';
import {PHOTO_COLUMNS, toPhotoColumns} from './photos';
import {listSections} from './sections';
import {insertRows, selectRows, type ColumnValues, type Queryable} from './sql';
import {assertWeightUnit} from './weights';

/** Android reports no error codes, so only the message identifies the cause. */
const CONSTRAINT_ERROR_PATTERN = /constraint/i;

export async function getEventRecords(
  database: Queryable,
  eventId: string,
): Promise<EventRecords> {
  function selectRecords<Row>(table: string, columns: string) {
    return selectRows<Row>(
      database,
      `SELECT ${columns} FROM ${table} WHERE eventId = ? ORDER BY rowid`,
      [eventId],
    );
  }

  return {
    event: await getEvent(database, eventId),
    sections: await listSections(database, eventId),
    bags: await listBagRecords(database, eventId),
    hazards: await listHazardRecords(database, eventId),
    handovers: await listHandoverRecords(database, 'handovers', eventId),
    undoneHandovers: await listHandoverRecords(
      database,
      'undoneHandovers',
      eventId,
    ),
    inspections: await selectRecords<Inspection>(
      'inspections',
      INSPECTION_COLUMNS,
    ),
    spots: await selectSpots(database, 'eventId = ?', [eventId]),
    photos: await selectRecords<Photo>('photos', PHOTO_COLUMNS),
  };
}

/** Returns the rows by table name, with parent tables first. */
function toTableRows({event, ...records}: EventRecords) {
  const eventId = event.id;
  return {
    sections: records.sections.map(section => ({
      ...section,
      nameKey: toNameKey(section.name),
    })),
    handovers: records.handovers,
    undoneHandovers: records.undoneHandovers,
    bags: records.bags.map(toBagColumns),
    hazards: records.hazards,
    inspections: records.inspections.map(row => ({...row, eventId})),
    spots: records.spots.map(spot => ({...spot, eventId})),
    photos: records.photos.map(toPhotoColumns),
  };
}

/** Rejects with `invalidInput` and the table name if a constraint fails. */
async function insertCheckedRows(
  transaction: Transaction,
  table: string,
  rows: ColumnValues[],
) {
  try {
    await insertRows(transaction, table, rows);
  } catch (error) {
    throw CONSTRAINT_ERROR_PATTERN.test(String(error))
      ? new RuleError({code: 'invalidInput', fieldPath: table})
      : error;
  }
}

export async function insertEventRecords(
  transaction: Transaction,
  events: EventRecords[],
) {
  for (const input of events) {
    const records = parseInput(eventRecordsSchema, input);
    const {event} = records;
    records.bags.forEach(bag => assertWeightUnit(bag.weight, event.weightUnit));
    await insertCheckedRows(transaction, 'events', [
      {...event, ...getEventKeyColumns(event)},
    ]);
    for (const [table, rows] of Object.entries(toTableRows(records))) {
      // The foreign keys would accept a row of any other stored event.
      if (rows.some(row => row.eventId !== event.id)) {
        throw new RuleError({code: 'invalidInput', fieldPath: table});
      }
      await insertCheckedRows(transaction, table, rows);
    }
  }
}
