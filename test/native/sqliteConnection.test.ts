import {NativeModules} from 'react-native';

import {openSqliteConnection} from '../../services/native/sqliteConnection';
import {databaseFiles, fakeAndroidSqlite} from './fakeAndroidSqlite';

NativeModules.SQLite = fakeAndroidSqlite;

function getDatabaseName() {
  return `${expect.getState().currentTestName}.db`;
}

async function openWithTable() {
  const connection = await openSqliteConnection(getDatabaseName());
  await connection.execute('CREATE TABLE bag (label TEXT UNIQUE, weight)');
  return connection;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('is tested on a SQLite older than that of Android 7', async () => {
  const connection = await openWithTable();

  const [row] = await connection.execute('SELECT sqlite_version() AS version');

  expect(row.version).toMatch(/^3\.8\./);
});

it('returns inserted values with their types', async () => {
  const connection = await openWithTable();

  await connection.execute('INSERT INTO bag VALUES (?, ?), (?, ?)', [
    ...["Ä'1", 35],
    ...['B-2', null],
  ]);

  expect(await connection.execute('SELECT * FROM bag')).toEqual([
    {label: "Ä'1", weight: 35},
    {label: 'B-2', weight: null},
  ]);
});

it('binds the parameters of a query as text, as Android does', async () => {
  const connection = await openWithTable();

  const rows = await connection.execute('SELECT ? AS a, ? AS b', [7, null]);

  expect(rows).toEqual([{a: '7', b: ''}]);
});

it('rejects a failed statement with an Error and stays usable', async () => {
  const connection = await openWithTable();

  const result = connection.execute('SELECT * FROM missing');

  await expect(result).rejects.toStrictEqual(
    new Error('no such table: missing'),
  );
  expect(await connection.execute('SELECT * FROM bag')).toEqual([]);
});

it('keeps a transaction open across awaits until ROLLBACK', async () => {
  const connection = await openWithTable();
  await connection.execute('BEGIN');
  await connection.execute('INSERT INTO bag VALUES (?, 1)', ['B-1']);
  await new Promise(resolve => setTimeout(resolve));

  await connection.execute('ROLLBACK');

  expect(await connection.execute('SELECT * FROM bag')).toEqual([]);
});

it('rejects a statement after close', async () => {
  const connection = await openWithTable();
  await connection.close();

  await expect(connection.execute('SELECT 1')).rejects.toThrow('is closed');
});

it('rejects with the cause when the file is not a database', async () => {
  databaseFiles.set(getDatabaseName(), new Uint8Array(4096).fill(65));

  await expect(openSqliteConnection(getDatabaseName())).rejects.toThrow(
    'not a database',
  );
});

it('opens on a retry after a failed open', async () => {
  jest
    .spyOn(fakeAndroidSqlite, 'open')
    .mockImplementationOnce((_options, _onSuccess, onError) => onError('I/O'));
  await expect(openSqliteConnection(getDatabaseName())).rejects.toThrow();

  const connection = await openSqliteConnection(getDatabaseName());

  expect(await connection.execute('SELECT 1 AS one')).toEqual([{one: 1}]);
});

it('rejects when the native open never calls back', async () => {
  jest.useFakeTimers();
  jest.spyOn(fakeAndroidSqlite, 'open').mockImplementationOnce(() => {});

  const result = openSqliteConnection(getDatabaseName());
  jest.runAllTimers();

  await expect(result).rejects.toThrow('exceeded');
});
