import type {CleanupEvent} from '../../models/event';
import {toNameKey} from '../../models/textKeys';
import {selectRows, type Queryable} from './sql';

/** A name that is used at two places does not tell which one `visit` is at. */
const IS_NAME_AMBIGUOUS = `visit.nameKey IN (
  SELECT nameKey FROM events GROUP BY nameKey
  HAVING COUNT(DISTINCT placeKey) > 1)`;

/** `earlier` has the same place or, if `visit` has none, the same name. */
const IS_SAME_PLACE = `
  (earlier.placeKey = visit.placeKey
    OR (visit.placeKey IS NULL AND earlier.nameKey = visit.nameKey
      AND (earlier.placeKey IS NULL OR NOT ${IS_NAME_AMBIGUOUS})))`;

/** The one definition of an earlier visit, in the order of the events list. */
const IS_EARLIER_VISIT = `${IS_SAME_PLACE}
  AND earlier.date <= visit.date
  AND (earlier.date < visit.date
    OR julianday(earlier.createdAt) < julianday(visit.createdAt)
    OR (julianday(earlier.createdAt) = julianday(visit.createdAt)
      AND earlier.rowid < visit.rowid))`;

/** A subquery for `IN`. Its one parameter is the ID of an event. */
export const EARLIER_VISIT_IDS = `(
  SELECT earlier.id FROM events AS visit
  JOIN events AS earlier ON ${IS_EARLIER_VISIT}
  WHERE visit.id = ?)`;

/**
 * A subquery for `IN`: the sections of earlier visits that have the same folded
 * name. Its one parameter is the ID of a section.
 */
export const EARLIER_SECTION_IDS = `(
  SELECT earlierSection.id FROM sections AS section
  JOIN events AS visit ON visit.id = section.eventId
  JOIN events AS earlier ON ${IS_EARLIER_VISIT}
  JOIN sections AS earlierSection ON earlierSection.eventId = earlier.id
    AND earlierSection.nameKey = section.nameKey
  WHERE section.id = ?)`;

export async function isSamePlace(
  database: Queryable,
  {name, place}: Pick<CleanupEvent, 'name' | 'place'>,
  earlierEventId: string,
): Promise<boolean> {
  const rows = await selectRows(
    database,
    `SELECT 1 FROM (SELECT ? AS nameKey, NULLIF(?, '') AS placeKey) AS visit
     JOIN events AS earlier ON ${IS_SAME_PLACE}
     WHERE earlier.id = ?`,
    [toNameKey(name.trim()), toNameKey(place?.trim() ?? ''), earlierEventId],
  );
  return rows.length > 0;
}
