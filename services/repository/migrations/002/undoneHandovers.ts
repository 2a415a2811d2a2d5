import type {Queryable} from '../../sql';

/** The columns are those of `handovers`; a row keeps its values in both. */
export async function createUndoneHandovers(database: Queryable) {
  await database.execute(`CREATE TABLE undoneHandovers (
    id TEXT NOT NULL PRIMARY KEY,
    eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    sequenceNumber INTEGER NOT NULL CHECK (sequenceNumber >= 1),
    recipientName TEXT NOT NULL CHECK (length(recipientName) BETWEEN 1 AND 80),
    recipientRole TEXT,
    handedAt TEXT NOT NULL,
    notes TEXT,
    UNIQUE (eventId, id),
    UNIQUE (eventId, sequenceNumber)
  )`);
}
