import {bagSchema, type Bag, type BagRow} from '../../models/bag';
import {getTenths} from '../../models/weight';
import type {SqlValue} from '../types';
import {getLabelColumns} from './bagLabels';
import {listItemNameColumns} from './items';
import {listColumns, selectRows, type Queryable} from './sql';
import {
  buildWeightUnitColumn,
  mapWeightColumns,
  type WithWeightColumns,
} from './weights';

const BAG_COLUMNS = `${listColumns('bags', bagSchema.omit({weight: true}))},
  weightTenths, ${buildWeightUnitColumn('bags')}`;

function mapBagColumns<Row extends WithWeightColumns<Bag>>(row: Row) {
  return {
    ...mapWeightColumns(row),
    isWeightEstimated: Boolean(row.isWeightEstimated),
    isPieceCountEstimated: Boolean(row.isPieceCountEstimated),
  };
}

/** Returns the columns of `bags` that store `bag`. */
export function toBagColumns<Fields extends Pick<Bag, 'label' | 'weight'>>({
  weight,
  ...fields
}: Fields) {
  return {
    ...fields,
    ...getLabelColumns(fields.label),
    weightTenths: weight && getTenths(weight, weight.unit),
  };
}

export async function selectBagRows(
  database: Queryable,
  clauses: string,
  parameters: SqlValue[],
): Promise<BagRow[]> {
  const rows = await selectRows<WithWeightColumns<BagRow>>(
    database,
    `SELECT ${BAG_COLUMNS}, ${listItemNameColumns('bags')} FROM bags ${clauses}`,
    parameters,
  );
  return rows.map(mapBagColumns);
}

/** A null `eventId` selects every event. */
export async function listBagRecords(
  database: Queryable,
  eventId: string | null,
): Promise<Bag[]> {
  const rows = await selectRows<WithWeightColumns<Bag>>(
    database,
    `SELECT ${BAG_COLUMNS} FROM bags
     ${eventId ? 'WHERE eventId = ?' : ''} ORDER BY rowid`,
    eventId ? [eventId] : [],
  );
  return rows.map(mapBagColumns);
}
