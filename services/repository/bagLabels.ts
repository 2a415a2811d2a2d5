import {incrementLabel, MAX_LABEL_LENGTH} from '../../models/bagLabel';
import {RuleError} from '../../models/ruleError';
import {toLabelKey, toSearchKey} from '../../models/textKeys';
import {selectIds, selectOptionalRow, type Queryable} from './sql';

/** A label of 20 characters has at most 18 digits, which fit a SQLite integer. */
const NUMBERED_LABEL_PATTERN = /^b-(\d{1,18})$/;
const MAX_LABEL_NUMBER = '9'.repeat(18);

/** `labelNumber` stays text in JavaScript, where 18 digits would be rounded. */
export function getLabelColumns(label: string) {
  const labelKey = toLabelKey(label);
  return {
    labelKey,
    labelNumber: NUMBERED_LABEL_PATTERN.exec(labelKey)?.[1] ?? null,
    searchKey: toSearchKey(label),
  };
}

/**
 * Returns the highest `B-<number>` plus one, the first of `labelCount` free
 * labels in a row. Where those would be too long, it continues from the highest
 * number that has as many free successors.
 */
export async function getNextLabel(
  database: Queryable,
  eventId: string,
  labelCount = 1,
) {
  const row = await selectOptionalRow<{digits: string}>(
    database,
    `SELECT CAST(labelNumber + 1 AS TEXT) AS digits FROM bags
     WHERE eventId = ? AND labelNumber <= ${MAX_LABEL_NUMBER} - ${labelCount}
     AND NOT EXISTS (
       SELECT 1 FROM bags AS successor
       WHERE successor.eventId = bags.eventId
         AND successor.labelNumber
           BETWEEN bags.labelNumber + 1 AND bags.labelNumber + ${labelCount})
     ORDER BY labelNumber DESC LIMIT 1`,
    [eventId],
  );
  return `B-${(row?.digits ?? '1').padStart(3, '0')}`;
}

/** Returns undefined when `label` is free. */
async function findBagId(database: Queryable, eventId: string, label: string) {
  const [bagId] = await selectIds(
    database,
    'SELECT id FROM bags WHERE eventId = ? AND labelKey = ?',
    [eventId, toLabelKey(label)],
  );
  return bagId;
}

/**
 * Continues the newest label that is not `B-<number>`: `N-015` after `N-014`.
 * Returns null if there is no such label, or it has no number.
 */
export async function getNextCustomLabel(database: Queryable, eventId: string) {
  const newestBag = await selectOptionalRow<{label: string}>(
    database,
    `SELECT label FROM bags WHERE eventId = ? AND labelNumber IS NULL
     ORDER BY rowid DESC LIMIT 1`,
    [eventId],
  );
  if (!newestBag || !/\d/.test(newestBag.label)) {
    return null;
  }
  let label = incrementLabel(newestBag.label);
  while (await findBagId(database, eventId, label)) {
    label = incrementLabel(label);
  }
  return [...label].length <= MAX_LABEL_LENGTH ? label : null;
}

export async function assertLabelFree(
  database: Queryable,
  bag: {id: string; eventId: string; label: string},
) {
  const bagId = await findBagId(database, bag.eventId, bag.label);
  if (bagId !== undefined && bagId !== bag.id) {
    throw new RuleError({code: 'duplicateLabel'});
  }
}
