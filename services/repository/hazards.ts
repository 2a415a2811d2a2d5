import {
  hazardInputSchema,
  hazardSchema,
  type HazardCategoryTotal,
  type HazardInput,
  type HazardRow,
} from '../../models/hazard';
import {getNewBagDefaults} from './bags';
import type {Transaction} from './database';
import {deleteFormDraft} from './drafts';
import {parseInput} from './guards';
import {buildOpenIssueCondition} from './issues';
import {requireSavableItem, deleteItem, listItemNameColumns} from './items';
import {insertPhotos} from './photos';
import {updateStartedSections} from './sections';
import {
  insertRows,
  listColumns,
  requireRow,
  selectOptionalRow,
  selectRows,
  updateRows,
  type Queryable,
} from './sql';

const HAZARD_COLUMNS = listColumns('hazards', hazardSchema);

export async function selectHazardRows(
  database: Queryable,
  clauses: string,
  parameters: string[],
): Promise<HazardRow[]> {
  const rows = await selectRows<HazardRow>(
    database,
    `SELECT ${HAZARD_COLUMNS}, ${listItemNameColumns('hazards')},
       ${buildOpenIssueCondition('unsecured_hazard')} AS isUnsecuredIssueOpen
     FROM hazards ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    secured: Boolean(row.secured),
    isUnsecuredIssueOpen: Boolean(row.isUnsecuredIssueOpen),
  }));
}

export function listHazards(
  database: Queryable,
  eventId: string,
  sectionId: string | null,
) {
  const sectionCondition = sectionId ? 'AND sectionId = ?' : '';
  return selectHazardRows(
    database,
    `WHERE eventId = ? ${sectionCondition} ORDER BY rowid DESC`,
    sectionId ? [eventId, sectionId] : [eventId],
  );
}

export async function getHazard(database: Queryable, hazardId: string) {
  const [hazard] = await selectHazardRows(database, 'WHERE id = ?', [hazardId]);
  return requireRow(hazard);
}

export function listHazardCategoryTotals(database: Queryable, eventId: string) {
  return selectHazardCategoryTotals(database, 'eventId = ?', [eventId]);
}

export function selectHazardCategoryTotals(
  database: Queryable,
  condition: string,
  parameters: string[],
) {
  return selectRows<HazardCategoryTotal>(
    database,
    `SELECT category, SUM(hazards.count) AS count,
       SUM(hazards.count * (hazards.status = 'left_uncollected')) AS leftCount
     FROM hazards WHERE ${condition}
     GROUP BY category ORDER BY SUM(hazards.count) DESC, category`,
    parameters,
  );
}

/** The newest item tells where the recorder is working. */
export async function getNewHazardSectionId(
  database: Queryable,
  eventId: string,
) {
  const newestHazard = await selectOptionalRow<{sectionId: string}>(
    database,
    `SELECT sectionId FROM hazards
     WHERE rowid = (SELECT MAX(rowid) FROM hazards WHERE eventId = ?)
       AND julianday(createdAt) >= COALESCE((
         SELECT julianday(createdAt) FROM bags WHERE eventId = hazards.eventId
         ORDER BY rowid DESC LIMIT 1), 0)`,
    [eventId],
  );
  return (newestHazard ?? (await getNewBagDefaults(database, eventId)))
    .sectionId;
}

export async function saveHazard(transaction: Transaction, input: HazardInput) {
  const {newPhotos, ...hazard} = parseInput(hazardInputSchema, input);
  const {id, eventId, ...fields} = hazard;
  if (await requireSavableItem(transaction, 'hazard', hazard)) {
    await updateRows(
      transaction,
      'hazards',
      [id],
      fields.secured ? fields : {...fields, unsecuredResolvedAt: null},
    );
  } else {
    await insertRows(transaction, 'hazards', [
      {...hazard, status: 'recorded', createdAt: transaction.timestamp},
    ]);
  }
  await insertPhotos(
    transaction,
    {eventId, sectionId: hazard.sectionId, ownerType: 'hazard', ownerId: id},
    newPhotos.map(photo => ({...photo, kind: 'spot'})),
  );
  await updateStartedSections(transaction, eventId);
  await deleteFormDraft(transaction, 'hazard', id);
}

export function deleteHazard(transaction: Transaction, hazardId: string) {
  return deleteItem(transaction, 'hazard', hazardId);
}
