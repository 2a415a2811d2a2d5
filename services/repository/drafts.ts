import type {Draft, FormName} from '../../models/draft';
import {RuleError} from '../../models/ruleError';
import type {Transaction} from './database';
import {
  hasRow,
  insertRows,
  selectOptionalRow,
  selectRows,
  type Queryable,
} from './sql';

async function selectDraft(
  database: Queryable,
  clauses: string,
  parameters: string[],
): Promise<Draft | null> {
  const draft = await selectOptionalRow<Omit<Draft, 'fileUris'>>(
    database,
    `SELECT * FROM drafts ${clauses}`,
    parameters,
  );
  if (!draft) {
    return null;
  }
  const files = await selectRows<{fileUri: string}>(
    database,
    'SELECT fileUri FROM draftFiles WHERE draftKey = ? ORDER BY rowid',
    [draft.key],
  );
  return {...draft, fileUris: files.map(file => file.fileUri)};
}

export function getDraft(database: Queryable, key: string) {
  return selectDraft(database, 'WHERE key = ?', [key]);
}

export function getLatestDraft(database: Queryable) {
  return selectDraft(database, 'ORDER BY rowid DESC LIMIT 1', []);
}

export async function deleteDraft(transaction: Transaction, key: string) {
  await transaction.execute('DELETE FROM drafts WHERE key = ?', [key]);
}

export async function saveDraft(
  transaction: Transaction,
  {fileUris, ...draft}: Draft,
) {
  const {key, eventId, sectionId} = draft;
  if (
    (eventId && !(await hasRow(transaction, 'events', eventId))) ||
    (sectionId && !(await hasRow(transaction, 'sections', sectionId)))
  ) {
    throw new RuleError({code: 'notFound'});
  }
  // Reinserting gives the draft the highest rowid, which makes it the latest.
  await deleteDraft(transaction, key);
  await insertRows(transaction, 'drafts', [draft]);
  await insertRows(
    transaction,
    'draftFiles',
    fileUris.map(fileUri => ({draftKey: key, fileUri})),
  );
}

export async function deleteFormDraft(
  transaction: Transaction,
  formName: FormName,
  recordId: string,
) {
  await transaction.execute(
    'DELETE FROM drafts WHERE formName = ? AND recordId = ?',
    [formName, recordId],
  );
}

/** Resolves with the number of photos that a kill has interrupted. */
export async function deletePhotoDrafts(transaction: Transaction) {
  const clauses = "FROM drafts WHERE formName = 'photo'";
  const rows = await transaction.execute(`SELECT key ${clauses}`);
  await transaction.execute(`DELETE ${clauses}`);
  return rows.length;
}

/** Deletes the row with `id` and the drafts of every form for that record. */
export async function deleteRecordWithDrafts(
  transaction: Transaction,
  table: string,
  id: string,
) {
  await transaction.execute('DELETE FROM drafts WHERE recordId = ?', [id]);
  await transaction.execute(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
