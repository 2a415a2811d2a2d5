import {toNameKey} from '../../../../models/textKeys';
import {groupBy} from '../../../groupBy';
import {selectRows, updateRows, type Queryable} from '../../sql';
import {executeStatements} from '../rebuildTable';

/** Sets `<column>Key`, with one statement for all rows that share a key. */
async function fillKeys(database: Queryable, table: string, column: string) {
  const rows = await selectRows<{id: string; text: string}>(
    database,
    `SELECT id, ${column} AS text FROM ${table} WHERE ${column} IS NOT NULL`,
  );
  for (const [key, group] of groupBy(rows, row => toNameKey(row.text))) {
    const ids = group.map(row => row.id);
    await updateRows(database, table, ids, {[`${column}Key`]: key});
  }
}

export async function addNameKeys(database: Queryable) {
  await executeStatements(database, [
    'ALTER TABLE events ADD COLUMN placeKey TEXT',
    "ALTER TABLE events ADD COLUMN nameKey TEXT NOT NULL DEFAULT ''",
    "ALTER TABLE sections ADD COLUMN nameKey TEXT NOT NULL DEFAULT ''",
  ]);
  await fillKeys(database, 'events', 'place');
  await fillKeys(database, 'events', 'name');
  await fillKeys(database, 'sections', 'name');
  await executeStatements(database, [
    'CREATE INDEX eventsByPlace ON events (placeKey, date)',
    'CREATE INDEX eventsByName ON events (nameKey, date)',
    'CREATE INDEX sectionsByName ON sections (eventId, nameKey)',
  ]);
}
