import {RuleError} from '../../models/ruleError';
import {
  canMarkCleaned,
  sectionInputSchema,
  sectionSchema,
  type Section,
  type SectionInput,
  type SectionRow,
  type SectionStatus,
} from '../../models/section';
import {toNameKey} from '../../models/textKeys';
import {BAG_AMOUNT_COLUMNS, IS_COLLECTED} from './bagTotals';
import type {Transaction} from './database';
import {deleteFormDraft, deleteRecordWithDrafts} from './drafts';
import {
  assertEventEditable,
  assertInEvent,
  getEditableSection,
  getEventStatus,
  parseInput,
} from './guards';
import {buildOpenIssueCount} from './issues';
import {buildIsReadOnly} from './itemStatus';
import {insertPhotos, OLDEST_PHOTO_FIRST} from './photos';
import {
  executeWithInList,
  hasRow,
  insertRows,
  listColumns,
  requireRow,
  selectRow,
  selectRows,
  updateRows,
  type Queryable,
} from './sql';
import {
  buildWeightUnitColumn,
  mapWeightColumns,
  type WithWeightColumns,
} from './weights';

const SECTION_COLUMNS = listColumns('sections', sectionSchema);

/** Matches the leading columns of the indexes on a section's records. */
const IN_SECTION = 'eventId = sections.eventId AND sectionId = sections.id';

/** The status of a row of `sections` that is not marked cleaned. */
const UNCLEANED_STATUS = `CASE
  WHEN EXISTS (SELECT 1 FROM bags WHERE ${IN_SECTION})
    OR EXISTS (SELECT 1 FROM hazards WHERE ${IN_SECTION})
  THEN 'cleaning' ELSE 'not_started' END`;

export function listSections(database: Queryable, eventId: string) {
  return selectRows<Section>(
    database,
    `SELECT ${SECTION_COLUMNS} FROM sections
     WHERE eventId = ? ORDER BY sortOrder`,
    [eventId],
  );
}

export async function selectSectionRows(
  database: Queryable,
  condition: string,
  parameters: string[],
): Promise<SectionRow[]> {
  const rows = await selectRows<WithWeightColumns<SectionRow>>(
    database,
    `SELECT ${SECTION_COLUMNS}, ${BAG_AMOUNT_COLUMNS},
       ${buildWeightUnitColumn('sections')},
       (SELECT COUNT(*) FROM bags WHERE ${IN_SECTION}
          AND bags.status = 'left_uncollected') AS leftBagCount,
       (SELECT COALESCE(SUM(hazards.count), 0) FROM hazards WHERE ${IN_SECTION}
          AND hazards.status = 'left_uncollected') AS leftHazardCount,
       ${buildOpenIssueCount('spot', IN_SECTION)} AS unresolvedSpotCount,
       (SELECT fileUri FROM photos WHERE ${IN_SECTION}
          AND (kind = 'before' OR ownerType = 'section')
        ORDER BY kind <> 'before', ${OLDEST_PHOTO_FIRST} LIMIT 1
       ) AS coverFileUri,
       (SELECT inspectedAt FROM inspections WHERE sectionId = sections.id
        ORDER BY sequenceNumber DESC LIMIT 1) AS lastInspectedAt
     FROM sections
     LEFT JOIN bags ON bags.eventId = sections.eventId
       AND bags.sectionId = sections.id AND ${IS_COLLECTED}
     WHERE ${condition}
     GROUP BY sections.id ORDER BY sortOrder`,
    parameters,
  );
  return rows.map(mapWeightColumns);
}

export function listSectionRows(database: Queryable, eventId: string) {
  return selectSectionRows(database, 'sections.eventId = ?', [eventId]);
}

export async function getSectionRow(database: Queryable, sectionId: string) {
  const [section] = await selectSectionRows(database, 'sections.id = ?', [
    sectionId,
  ]);
  return requireRow(section);
}

export function countSectionItems(database: Queryable, sectionId: string) {
  return selectRow<{
    bagCount: number;
    hazardCount: number;
    handedOverCount: number;
  }>(
    database,
    `SELECT
       (SELECT COUNT(*) FROM bags WHERE ${IN_SECTION}) AS bagCount,
       (SELECT COALESCE(SUM(count), 0) FROM hazards WHERE ${IN_SECTION})
         AS hazardCount,
       (SELECT COUNT(*) FROM bags
        WHERE ${IN_SECTION} AND ${buildIsReadOnly('bags')}) +
       (SELECT COALESCE(SUM(count), 0) FROM hazards
        WHERE ${IN_SECTION} AND ${buildIsReadOnly('hazards')})
         AS handedOverCount
     FROM sections WHERE id = ?`,
    [sectionId],
  );
}

/** Numbers the event's sections from 1, with `moved` at its new index. */
async function renumberSections(
  transaction: Transaction,
  eventId: string,
  moved?: Pick<Section, 'id' | 'sortOrder'>,
) {
  const sections = await listSections(transaction, eventId);
  if (moved) {
    const index = sections.findIndex(section => section.id === moved.id);
    sections.splice(moved.sortOrder - 1, 0, ...sections.splice(index, 1));
  }
  // Adjacent sections move by the same offset, so they share one statement.
  const changes = sections
    .map(({id, sortOrder}, index) => ({id, offset: index + 1 - sortOrder}))
    .filter(change => change.offset !== 0);
  for (const offset of new Set(changes.map(change => change.offset))) {
    await executeWithInList(
      transaction,
      'UPDATE sections SET sortOrder = sortOrder + ? WHERE id IN',
      [offset],
      changes.filter(change => change.offset === offset).map(({id}) => id),
    );
  }
}

export async function saveSection(
  transaction: Transaction,
  input: SectionInput,
) {
  const {newPhotos, ...section} = parseInput(sectionInputSchema, input);
  const {id, eventId, ...fields} = section;
  const nameKey = toNameKey(section.name);
  if (await hasRow(transaction, 'sections', id)) {
    assertInEvent(await getEditableSection(transaction, id), eventId);
    await updateRows(transaction, 'sections', [id], {...fields, nameKey});
  } else {
    assertEventEditable(await getEventStatus(transaction, eventId));
    await insertRows(transaction, 'sections', [
      {...section, nameKey, status: 'not_started'},
    ]);
  }
  await renumberSections(transaction, eventId, section);
  await insertPhotos(
    transaction,
    {eventId, sectionId: id, ownerType: 'section', ownerId: id},
    newPhotos,
  );
  await deleteFormDraft(transaction, 'section', id);
}

export async function copySections(
  transaction: Transaction,
  sourceEventId: string,
  targetEventId: string,
) {
  const sections = await listSections(transaction, sourceEventId);
  await insertRows(
    transaction,
    'sections',
    sections.map(({name, sortOrder, accessNotes, hazardNotes}) => ({
      id: transaction.generateId(),
      eventId: targetEventId,
      name,
      nameKey: toNameKey(name),
      sortOrder,
      accessNotes,
      hazardNotes,
      status: 'not_started',
    })),
  );
}

export async function moveSection(
  transaction: Transaction,
  sectionId: string,
  sortOrder: number,
) {
  const moved = parseInput(sectionSchema.pick({id: true, sortOrder: true}), {
    id: sectionId,
    sortOrder,
  });
  const {eventId} = await getEditableSection(transaction, sectionId);
  await renumberSections(transaction, eventId, moved);
}

export function setSectionStatus(
  transaction: Transaction,
  sectionId: string,
  status: SectionStatus,
) {
  return updateRows(transaction, 'sections', [sectionId], {status});
}

/** Call after an item of the event is added, moved or deleted. */
export async function updateStartedSections(
  transaction: Transaction,
  eventId: string,
) {
  await transaction.execute(
    `UPDATE sections SET status = ${UNCLEANED_STATUS}
     WHERE eventId = ? AND status IN ('not_started', 'cleaning')
       AND status <> ${UNCLEANED_STATUS}`,
    [eventId],
  );
}

export async function markSectionCleaned(
  transaction: Transaction,
  sectionId: string,
) {
  const {status} = await getEditableSection(transaction, sectionId);
  if (!canMarkCleaned(status)) {
    throw new RuleError({code: 'invalidStatusChange'});
  }
  await setSectionStatus(transaction, sectionId, 'cleaned');
}

export async function unmarkSectionCleaned(
  transaction: Transaction,
  sectionId: string,
) {
  const {status} = await getEditableSection(transaction, sectionId);
  if (status !== 'cleaned') {
    throw new RuleError({
      code: canMarkCleaned(status)
        ? 'invalidStatusChange'
        : 'sectionHasInspection',
    });
  }
  await transaction.execute(
    `UPDATE sections SET status = ${UNCLEANED_STATUS} WHERE id = ?`,
    [sectionId],
  );
}

export async function deleteSection(
  transaction: Transaction,
  sectionId: string,
) {
  const {eventId} = await getEditableSection(transaction, sectionId);
  const counts = await countSectionItems(transaction, sectionId);
  if (counts.bagCount + counts.hazardCount > 0) {
    throw new RuleError({code: 'sectionNotEmpty', ...counts});
  }
  await deleteRecordWithDrafts(transaction, 'sections', sectionId);
  await renumberSections(transaction, eventId);
}
