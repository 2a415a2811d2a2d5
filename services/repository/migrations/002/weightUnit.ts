import type {Queryable} from '../../sql';

export async function addWeightUnit(database: Queryable) {
  await database.execute(
    `ALTER TABLE events ADD COLUMN weightUnit TEXT NOT NULL DEFAULT 'kg'
     CHECK (weightUnit IN ('kg', 'lb'))`,
  );
}
