import * as z from 'zod';

import type {CleanupEvent} from '../../models/event';
import {eventRecordsSchema, type EventRecords} from '../../models/eventRecords';
import {handoverSchema} from '../../models/handover';
import {hazardSchema} from '../../models/hazard';
import {inspectionSchema, spotSchema} from '../../models/inspection';
import {photoSchema} from '../../models/photo';
import {RuleError} from '../../models/ruleError';
import {sectionSchema} from '../../models/section';
import {toNameKey} from '../../models/textKeys';
import {groupBy} from '../groupBy';
import {listBagRecords, toBagColumns} from './bagRows';
import type {Transaction} from './database';
import {EVENT_COLUMNS, getEvent, getEventKeyColumns} from './events';
import {parseInput} from './guards';
import {toPhotoColumns} from './photos';
import {
  insertRows,
  listColumns,
  selectRows,
  type ColumnValues,
  type Queryable,
} from './sql';
import {assertWeightUnit} from './weights';

/** Android reports no error codes, so only the message identifies the cause. */
const CONSTRAINT_ERROR_PATTERN = /constraint/i;

/** The records of one table by event. A null `eventId` selects every event. */
async function selectRecords<Schema extends z.ZodObject>(
  database: Queryable,
  eventId: string | null,
  table: string,
  schema: Schema,
  orderColumn = 'rowid',
) {
  const rows = await selectRows<Record<string, unknown>>(
    database,
    `SELECT eventId AS parentId, ${listColumns(table, schema)} FROM ${table}
     ${eventId ? 'WHERE eventId = ?' : ''} ORDER BY ${orderColumn}`,
    eventId ? [eventId] : [],
  );
  const booleanFields = Object.keys(schema.shape).filter(
    field => schema.shape[field] instanceof z.ZodBoolean,
  );
  const rowsByEvent = groupBy(rows, row => row.parentId);
  return (id: string) =>
    (rowsByEvent.get(id) ?? []).map(({parentId: _parentId, ...record}) => {
      booleanFields.forEach(field => (record[field] = Boolean(record[field])));
      return record as z.output<Schema>;
    });
}

/** Takes one statement for each table. Returns a function of the event. */
async function selectChildRecords(database: Queryable, eventId: string | null) {
  const select = <Schema extends z.ZodObject>(
    table: string,
    schema: Schema,
    orderColumn?: string,
  ) => selectRecords(database, eventId, table, schema, orderColumn);
  const getSections = await select('sections', sectionSchema, 'sortOrder');
  const bagsByEvent = groupBy(
    await listBagRecords(database, eventId),
    bag => bag.eventId,
  );
  const getHazards = await select('hazards', hazardSchema);
  const getHandovers = await select(
    'handovers',
    handoverSchema,
    'sequenceNumber',
  );
  const getUndoneHandovers = await select(
    'undoneHandovers',
    handoverSchema,
    'sequenceNumber',
  );
  const getInspections = await select('inspections', inspectionSchema);
  const getSpots = await select('spots', spotSchema);
  const getPhotos = await select('photos', photoSchema);
  return (event: CleanupEvent): EventRecords => ({
    event,
    sections: getSections(event.id),
    bags: bagsByEvent.get(event.id) ?? [],
    hazards: getHazards(event.id),
    handovers: getHandovers(event.id),
    undoneHandovers: getUndoneHandovers(event.id),
    inspections: getInspections(event.id),
    spots: getSpots(event.id),
    photos: getPhotos(event.id),
  });
}

export async function getEventRecords(database: Queryable, eventId: string) {
  const event = await getEvent(database, eventId);
  const addChildRecords = await selectChildRecords(database, eventId);
  return addChildRecords(event);
}

export async function listAllEventRecords(database: Queryable) {
  const events = await selectRows<CleanupEvent>(
    database,
    `SELECT ${EVENT_COLUMNS} FROM events ORDER BY rowid`,
  );
  return events.map(await selectChildRecords(database, null));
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
async function insertValidatedRows(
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
    await insertValidatedRows(transaction, 'events', [
      {...event, ...getEventKeyColumns(event)},
    ]);
    for (const [table, rows] of Object.entries(toTableRows(records))) {
      // The foreign keys would accept a row of any other stored event.
      if (rows.some(row => row.eventId !== event.id)) {
        throw new RuleError({code: 'invalidInput', fieldPath: table});
      }
      await insertValidatedRows(transaction, table, rows);
    }
  }
}
