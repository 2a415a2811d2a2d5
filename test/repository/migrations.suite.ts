import {createDatabase} from '../../services/repository/database';
import {rebuildTable} from '../../services/repository/migrations/rebuildTable';
import {
  runMigrations,
  setForeignKeys,
} from '../../services/repository/migrations/runMigrations';
import {createFixtureServices} from '../fixtures/fixtureSupport';
import {createFakeServices} from '../support/fakeServices';
import {createTestRepository} from '../support/testRepository';

const VERSION_1_TABLES = [
  'events',
  'sections',
  'handovers',
  'bags',
  'hazards',
  'inspections',
  'spots',
  'photos',
  'fileDeletionQueue',
  'drafts',
  'draftFiles',
  'settings',
];
const SCHEMA_SQL = 'SELECT type, name, sql FROM sqlite_master ORDER BY name';

async function readTables({database}, tables = VERSION_1_TABLES) {
  const rowsByTable = {};
  for (const table of tables) {
    rowsByTable[table] = await database.executeSql(
      `SELECT rowid AS rowNumber, * FROM ${table} ORDER BY rowid`,
    );
  }
  return rowsByTable;
}

/** Applies `migration` to the version 1 fixture, in place of migration 2. */
async function migrateFixture(services, migration) {
  const database = createDatabase(await services.database.open(), services);
  await database.runRead(queryable => setForeignKeys(queryable, true));
  await runMigrations(database, [jest.fn(), migration], 1, services.locale);
}

describe('rebuilding a table', () => {
  async function rebuildUnchanged(services, table) {
    await migrateFixture(services, async transaction => {
      const [{sql}] = await transaction.execute(
        'SELECT sql FROM sqlite_master WHERE name = ?',
        [table],
      );
      await rebuildTable(transaction, table, sql.replace(/^[^(]*\(|\)$/g, ''));
    });
  }

  test.each(VERSION_1_TABLES)('%s keeps every row and rowid', async table => {
    const services = createFixtureServices('version1');
    const expectedRows = await readTables(services);

    await rebuildUnchanged(services, table);

    expect(await readTables(services)).toEqual(expectedRows);
  });

  test('keeps the indexes and triggers', async () => {
    const services = createFixtureServices('version1');
    const listDependents = async () =>
      (await services.database.executeSql(SCHEMA_SQL)).filter(
        ({type}) => type !== 'table',
      );
    const expectedDependents = await listDependents();

    await rebuildUnchanged(services, 'photos');

    expect(await listDependents()).toEqual(expectedDependents);
  });
});

test('rolls back a migration that breaks a foreign key', async () => {
  const services = createFixtureServices('version1');
  const expectedRows = await readTables(services);

  await expect(
    migrateFixture(services, transaction =>
      transaction.execute('DELETE FROM hazards'),
    ),
  ).rejects.toThrow(/Foreign key violation.*photos/);

  expect(await readTables(services)).toEqual(expectedRows);
});

describe('migration 2', () => {
  const RECORD_TABLES = VERSION_1_TABLES.slice(0, 8);

  async function queryMigrated(sql: string) {
    const services = createFixtureServices('version1Queues');
    await createTestRepository(services);
    return services.database.executeSql(sql);
  }

  test.each([
    ['version1', RECORD_TABLES],
    // The migration resets the section of this fixture that has lost its bag.
    ['version1Queues', RECORD_TABLES.filter(table => table !== 'sections')],
  ] as const)(
    'keeps every record and photo file of %s',
    async (name, tables) => {
      const services = createFixtureServices(name);
      const {files} = services;
      const expectedRows = await readTables(services, tables);
      const expectedPaths = files.listFiles(files.photoDirectory);

      await createTestRepository(services);

      expect(await readTables(services, tables)).toMatchObject(expectedRows);
      expect(files.listFiles(files.photoDirectory)).toEqual(expectedPaths);
    },
  );

  test('yields the schema of a fresh install', async () => {
    const {services} = await createTestRepository(createFakeServices());

    expect(await queryMigrated(SCHEMA_SQL)).toEqual(
      await services.database.executeSql(SCHEMA_SQL),
    );
  });

  test('leaves cascades and the file queue working', async () => {
    const {repository, listPhotoFiles} = await createTestRepository(
      createFixtureServices('version1Queues'),
    );

    for (const {event} of await repository.listAllEventRecords()) {
      await repository.deleteEvent(event.id);
    }

    expect(listPhotoFiles()).toEqual([]);
  });

  test.each([/^DROP TABLE hazards/, /^PRAGMA foreign_key_check/, /^COMMIT/])(
    'changes nothing when it fails at %s',
    async pattern => {
      const services = createFixtureServices('version1Queues');
      const expectedRows = await readTables(services);
      services.database.failStatement(pattern);

      await expect(createTestRepository(services)).rejects.toMatchObject({
        failure: 'migrationFailed',
      });

      expect(await readTables(services)).toEqual(expectedRows);
    },
  );

  test('folds the places and names of events', async () => {
    expect(
      await queryMigrated('SELECT placeKey, nameKey FROM events LIMIT 3'),
    ).toEqual([
      {placeKey: 'seal cove', nameKey: 'spring cleanup'},
      {placeKey: 'seal cove', nameKey: 'summer cleanup'},
      {placeKey: null, nameKey: 'autumn cleanup'},
    ]);
  });

  test('folds the names of sections', async () => {
    expect(
      await queryMigrated('SELECT nameKey FROM sections WHERE sortOrder = 2'),
    ).toEqual([{nameKey: 'jetee sud'}]);
  });

  test('links a spot only to an inspection with its resolution time', async () => {
    expect(
      await queryMigrated(
        `SELECT description, sequenceNumber FROM spots
         JOIN inspections ON inspections.id = resolvedByInspectionId`,
      ),
    ).toEqual([
      {description: 'Resolved by the second inspection', sequenceNumber: 2},
    ]);
  });
});
