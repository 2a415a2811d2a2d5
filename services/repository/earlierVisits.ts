/** A name that is used at two places does not tell which one `visit` is at. */
const IS_NAME_AMBIGUOUS = `visit.nameKey IN (
  SELECT nameKey FROM events GROUP BY nameKey
  HAVING COUNT(DISTINCT placeKey) > 1)`;

/**
 * The one definition of an earlier visit: `earlier` precedes `visit` in the
 * events list, and has the same place or, if `visit` has none, the same name.
 */
const IS_EARLIER_VISIT = `
  (earlier.placeKey = visit.placeKey
    OR (visit.placeKey IS NULL AND earlier.nameKey = visit.nameKey
      AND (earlier.placeKey IS NULL OR NOT ${IS_NAME_AMBIGUOUS})))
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
