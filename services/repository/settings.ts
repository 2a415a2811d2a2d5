import {REPORTER_RECORD_ID} from '../../models/draft';
import {
  DEFAULT_SETTINGS,
  reporterSchema,
  settingsSchema,
  type Reporter,
  type Settings,
} from '../../models/settings';
import type {Transaction} from './database';
import {deleteFormDraft} from './drafts';
import {parseInput} from './guards';
import {insertRows, selectRows, type Queryable} from './sql';

export async function getSettings(database: Queryable): Promise<Settings> {
  const rows = await selectRows<{name: string; value: string | null}>(
    database,
    'SELECT name, value FROM settings',
  );
  const stored = Object.fromEntries(rows.map(row => [row.name, row.value]));
  return {...DEFAULT_SETTINGS, ...stored};
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
) {
  const settings = parseInput(settingsSchema, {
    ...(await getSettings(transaction)),
    ...changes,
  });
  await insertRows(
    transaction,
    'settings',
    Object.entries(settings).map(([name, value]) => ({name, value})),
    'INSERT OR REPLACE',
  );
}

export async function saveReporter(transaction: Transaction, input: Reporter) {
  await updateSettings(transaction, parseInput(reporterSchema, input));
  await deleteFormDraft(transaction, 'reporter', REPORTER_RECORD_ID);
}
