import type {Queryable} from '../../sql';
import {executeStatements} from '../rebuildTable';

/**
 * Version 1 did not store which inspection resolved a spot. One that kept its
 * default time has the same timestamp as the spots that it resolved, to the
 * millisecond. Any other spot gets no inspection.
 */
export function addResolvingInspections(database: Queryable) {
  return executeStatements(database, [
    `ALTER TABLE spots ADD COLUMN resolvedByInspectionId TEXT
     REFERENCES inspections (id) ON DELETE SET NULL
     CHECK (resolvedByInspectionId IS NULL OR resolved = 1)`,
    `UPDATE spots SET resolvedByInspectionId = (
       SELECT NULLIF(id, spots.inspectionId) FROM inspections
       WHERE sectionId = spots.sectionId AND inspectedAt = spots.resolvedAt
       ORDER BY rowid DESC LIMIT 1)
     WHERE resolved = 1`,
    'CREATE INDEX spotsByResolvingInspection ON spots (resolvedByInspectionId)',
  ]);
}
