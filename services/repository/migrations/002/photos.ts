import type {Queryable} from '../../sql';

/** Version 1 stored the import time of every photo, hence the default. */
export async function addPhotoTimeSource(database: Queryable) {
  await database.execute(
    `ALTER TABLE photos ADD COLUMN timeSource TEXT NOT NULL DEFAULT 'added'
     CHECK (timeSource IN ('taken', 'added'))`,
  );
}
