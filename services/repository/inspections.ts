import {
  inspectionInputSchema,
  inspectionSchema,
  isBeforePrevious,
  spotSchema,
  type Inspection,
  type InspectionDetail,
  type InspectionInput,
  type RemainingSpot,
} from '../../models/inspection';
import {RuleError} from '../../models/ruleError';
import {canInspect, getCleanedStatus} from '../../models/section';
import type {Transaction} from './database';
import {deleteFormDraft, deleteRecordWithDrafts} from './drafts';
import {assertTimeNotAhead, getEditableSection, parseInput} from './guards';
import {insertPhotos} from './photos';
import {setSectionStatus} from './sections';
import {
  hasRow,
  insertRows,
  listColumns,
  requireRow,
  selectRow,
  selectRows,
  updateRows,
  type Queryable,
} from './sql';

const INSPECTION_COLUMNS = listColumns('inspections', inspectionSchema);

async function selectSpots(
  database: Queryable,
  condition: string,
  parameters: string[],
): Promise<RemainingSpot[]> {
  const rows = await selectRows<RemainingSpot>(
    database,
    `SELECT ${listColumns('spots', spotSchema)} FROM spots
     WHERE ${condition} ORDER BY rowid`,
    parameters,
  );
  return rows.map(row => ({...row, resolved: Boolean(row.resolved)}));
}

export async function listInspections(
  database: Queryable,
  sectionId: string,
): Promise<InspectionDetail[]> {
  const inspections = await selectRows<Inspection>(
    database,
    `SELECT ${INSPECTION_COLUMNS} FROM inspections
     WHERE sectionId = ? ORDER BY sequenceNumber DESC`,
    [sectionId],
  );
  const spots = await selectSpots(database, 'sectionId = ?', [sectionId]);
  return inspections.map(inspection => ({
    ...inspection,
    spots: spots.filter(spot => spot.inspectionId === inspection.id),
  }));
}

/** A spot that is already resolved keeps its resolution. */
async function resolveEarlierSpots(
  transaction: Transaction,
  earlierInspections: InspectionDetail[],
  {id, resolvedSpotIds}: InspectionInput,
) {
  const spots = earlierInspections.flatMap(inspection => inspection.spots);
  const openSpotIds = resolvedSpotIds.filter(
    spotId => !requireRow(spots.find(spot => spot.id === spotId)).resolved,
  );
  await updateRows(transaction, 'spots', openSpotIds, {
    resolved: true,
    resolvedAt: transaction.timestamp,
    resolvedByInspectionId: id,
  });
}

async function insertInspection(
  transaction: Transaction,
  eventId: string,
  input: InspectionInput,
) {
  const {id, sectionId, result, notes, newPhotos, spots} = input;
  const inspectedAt = input.inspectedAt ?? transaction.timestamp;
  const earlierInspections = await listInspections(transaction, sectionId);
  const [previous] = earlierInspections;
  assertTimeNotAhead(transaction, inspectedAt);
  if (previous && isBeforePrevious(inspectedAt, previous.inspectedAt)) {
    throw new RuleError({code: 'inspectionBeforePrevious'});
  }
  const sequenceNumber = (previous?.sequenceNumber ?? 0) + 1;
  await insertRows(transaction, 'inspections', [
    {id, eventId, sectionId, result, notes, inspectedAt, sequenceNumber},
  ]);
  await resolveEarlierSpots(transaction, earlierInspections, input);
  await insertPhotos(
    transaction,
    {eventId, sectionId, ownerType: 'inspection', ownerId: id},
    newPhotos,
  );
  for (const {newPhotos: spotPhotos, ...spot} of spots) {
    await insertRows(transaction, 'spots', [
      {...spot, eventId, sectionId, inspectionId: id, resolved: false},
    ]);
    await insertPhotos(
      transaction,
      {eventId, sectionId, ownerType: 'spot', ownerId: spot.id},
      spotPhotos,
    );
  }
  await setSectionStatus(transaction, sectionId, getCleanedStatus(input));
}

export async function saveInspection(
  transaction: Transaction,
  input: InspectionInput,
) {
  const inspection = parseInput(inspectionInputSchema, input);
  const section = await getEditableSection(transaction, inspection.sectionId);
  if (!(await hasRow(transaction, 'inspections', inspection.id))) {
    if (!canInspect(section.status)) {
      throw new RuleError({code: 'sectionNotCleaned'});
    }
    await insertInspection(transaction, section.eventId, inspection);
  }
  await deleteFormDraft(transaction, 'inspection', inspection.id);
}

export async function deleteInspection(
  transaction: Transaction,
  inspectionId: string,
) {
  const {sectionId} = await selectRow<{sectionId: string}>(
    transaction,
    'SELECT sectionId FROM inspections WHERE id = ?',
    [inspectionId],
  );
  await getEditableSection(transaction, sectionId);
  const [latest, previous] = await listInspections(transaction, sectionId);
  if (latest?.id !== inspectionId) {
    throw new RuleError({code: 'inspectionNotLatest'});
  }
  await transaction.execute(
    `UPDATE spots
     SET resolved = 0, resolvedAt = NULL, resolvedByInspectionId = NULL
     WHERE resolvedByInspectionId = ?`,
    [inspectionId],
  );
  for (const spot of latest.spots) {
    await deleteRecordWithDrafts(transaction, 'spots', spot.id);
  }
  await deleteRecordWithDrafts(transaction, 'inspections', inspectionId);
  await setSectionStatus(transaction, sectionId, getCleanedStatus(previous));
}
