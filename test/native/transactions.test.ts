import {NativeModules} from 'react-native';

import {openSqliteConnection} from '../../services/native/sqliteConnection';
import {createDatabase} from '../../services/repository/database';
import {systemClock} from '../../services/systemClock';
import {fakeAndroidSqlite} from './fakeAndroidSqlite';

NativeModules.SQLite = fakeAndroidSqlite;

const MAX_PAGE_COUNT = 20;
const OVERSIZED_TEXT = 'x'.repeat(100_000);

async function openSmallDatabase() {
  const connection = await openSqliteConnection(
    `${expect.getState().currentTestName}.db`,
  );
  await connection.execute('CREATE TABLE note (text)');
  await connection.execute(`PRAGMA max_page_count = ${MAX_PAGE_COUNT}`);
  return createDatabase(connection, {
    clock: systemClock,
    generateId: String,
    logError: jest.fn(),
  });
}

function insertNotes(database, texts) {
  return database.runTransaction(async transaction => {
    for (const text of texts) {
      await transaction.execute('INSERT INTO note VALUES (?)', [text]);
    }
  });
}

async function listNotes(database) {
  const rows = await database.runRead(connection =>
    connection.execute('SELECT text FROM note ORDER BY rowid'),
  );
  return rows.map(row => row.text);
}

it('commits nothing when the disk fills in mid-transaction', async () => {
  const database = await openSmallDatabase();

  const result = insertNotes(database, ['before', OVERSIZED_TEXT, 'after']);

  await expect(result).rejects.toThrow('database or disk is full');
  expect(await listNotes(database)).toEqual([]);
});

it('commits the next transaction after a full disk', async () => {
  const database = await openSmallDatabase();
  await expect(insertNotes(database, [OVERSIZED_TEXT])).rejects.toThrow();

  await insertNotes(database, ['retry']);

  expect(await listNotes(database)).toEqual(['retry']);
});

it('keeps overlapping transactions apart when one fails', async () => {
  const database = await openSmallDatabase();

  await Promise.allSettled([
    insertNotes(database, ['a1', 'a2']),
    insertNotes(database, ['b1', OVERSIZED_TEXT]),
    insertNotes(database, ['c1', 'c2']),
  ]);

  expect(await listNotes(database)).toEqual(['a1', 'a2', 'c1', 'c2']);
});

it('hides uncommitted rows from an overlapping read', async () => {
  const database = await openSmallDatabase();
  let notes;

  const result = database.runTransaction(async transaction => {
    await transaction.execute("INSERT INTO note VALUES ('uncommitted')");
    notes = listNotes(database);
    await transaction.execute('SELECT * FROM missing');
  });

  await expect(result).rejects.toThrow('no such table');
  expect(await notes).toEqual([]);
});
