import type {Queryable} from '../../sql';

const AMOUNT_COLUMNS =
  'weightTenths, pieceCount, isWeightEstimated, isPieceCountEstimated';

const INDEX_COLUMNS = {
  bagsByStatus: `eventId, status, wasteType, ${AMOUNT_COLUMNS}, searchKey`,
  bagsBySection: `eventId, sectionId, status, ${AMOUNT_COLUMNS}`,
  bagsByHandover: `eventId, handoverId, ${AMOUNT_COLUMNS}`,
};

/** Adds the estimate flags, so that the totals still read no table rows. */
export async function extendTotalsIndexes(database: Queryable) {
  for (const [name, columns] of Object.entries(INDEX_COLUMNS)) {
    await database.execute(`DROP INDEX ${name}`);
    await database.execute(`CREATE INDEX ${name} ON bags (${columns})`);
  }
}
