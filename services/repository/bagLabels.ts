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
 * Returns the highest `B-<number>` plus one. Where that would be too long, it
 * continues from the highest number whose successor is free.
 */
export async function getNextLabel(database: Queryable, eventId: string) {
  const row = await selectOptionalRow<{digits: string}>(
    database,
    `SELECT CAST(labelNumber + 1 AS TEXT) AS digits FROM bags
     WHERE eventId = ? AND labelNumber < ${MAX_LABEL_NUMBER} AND NOT EXISTS (
       SELECT 1 FROM bags AS successor
       WHERE successor.eventId = bags.eventId
         AND successor.labelNumber = bags.labelNumber + 1)
     ORDER BY labelNumber DESC LIMIT 1`,
    [eventId],
  );
  return `B-${(row?.digits ?? '1').padStart(3, '0')}`;
}

export async function assertLabelFree(
  database: Queryable,
  bag: {id: string; eventId: string; label: string},
) {
  const otherBagIds = await selectIds(
    database,
    'SELECT id FROM bags WHERE eventId = ? AND labelKey = ? AND id <> ?',
    [bag.eventId, toLabelKey(bag.label), bag.id],
  );
  if (otherBagIds.length > 0) {
    throw new RuleError({code: 'duplicateLabel'});
  }
}
