import {openRepository} from '../../services/repository';
import {MIGRATIONS} from '../../services/repository/migrations';
import {createFakeServices} from '../support/fakeServices';
import {
  createActiveCleanup,
  createTestRepository,
} from '../support/testRepository';

/** An install with a saved photo, a queued photo and a temporary file. */
async function createInstall() {
  const cleanup = await createActiveCleanup();
  await cleanup.addPhoto(cleanup.section.id);
  await cleanup.storePhoto();
  cleanup.services.files.writeTemporaryFile('report.pdf', Uint8Array.of(1));
  return cleanup;
}

/** Also checks that no connection stays open and that no file is touched. */
async function expectOpenFailure(services, failure) {
  const connections = [];
  const database = {
    ...services.database,
    async open() {
      connections.push(await services.database.open());
      return connections[0];
    },
  };
  services.files.operations.length = 0;
  await expect(openRepository({...services, database})).rejects.toMatchObject({
    name: 'DatabaseOpenError',
    failure,
  });
  services.database.clearFaults();
  expect(services.files.operations).toEqual([]);
  for (const connection of connections) {
    await expect(connection.execute('SELECT 1')).rejects.toThrow();
  }
}

describe('fails as', () => {
  test('unreadable when the database does not open', async () => {
    const {services} = await createInstall();
    services.database.openError = new Error('unable to open database file');
    await expectOpenFailure(services, 'unreadable');
  });

  test('unreadable when foreign keys stay off', async () => {
    const services = createFakeServices();
    const {open} = services.database;
    services.database.open = async () => {
      const connection = await open();
      return {
        ...connection,
        execute: (sql, parameters) =>
          connection.execute(sql.replace('= ON', '= OFF'), parameters),
      };
    };
    await expectOpenFailure(services, 'unreadable');
  });

  test('damaged when the schema is corrupt', async () => {
    const {services} = await createInstall();
    await services.database.executeSql('PRAGMA writable_schema = ON');
    await services.database.executeSql(
      "UPDATE sqlite_master SET sql = 'CREATE TABLE (' WHERE name = 'bags'",
    );
    await expectOpenFailure(services, 'damaged');
  });

  test('damaged when a page is corrupt', async () => {
    const {services} = await createInstall();
    services.database.failStatement(/FROM events/, {
      error: new Error('database disk image is malformed'),
    });
    await expectOpenFailure(services, 'damaged');
  });

  test('newerVersion, and keeps the version and the records', async () => {
    const {services, event} = await createInstall();
    const {executeSql} = services.database;
    const version = MIGRATIONS.length + 1;
    await executeSql(`PRAGMA user_version = ${version}`);
    await expectOpenFailure(services, 'newerVersion');
    expect(await executeSql('PRAGMA user_version')).toEqual([
      {user_version: version},
    ]);
    expect(await executeSql('SELECT id FROM events')).toEqual([{id: event.id}]);
  });
});

test.each([
  /^BEGIN/,
  /^CREATE TABLE bags/,
  /^CREATE TRIGGER/,
  /^PRAGMA user_version =/,
  /^COMMIT/,
])('a migration that fails at %s changes nothing', async pattern => {
  const services = createFakeServices();
  services.database.failStatement(pattern);
  await expectOpenFailure(services, 'migrationFailed');
  expect(
    await services.database.executeSql(
      "SELECT name FROM sqlite_master WHERE name <> 'android_metadata'",
    ),
  ).toEqual([]);
  const {repository} = await createTestRepository(services);
  expect(await repository.listAllEventRecords()).toEqual([]);
});

test('empties the temporary directory', async () => {
  const {services} = await createInstall();
  const {files} = services;
  await openRepository(services);
  await files.writeText(`${files.temporaryDirectory}/new.txt`, 'text');
  expect(files.listFiles(files.temporaryDirectory)).toHaveLength(1);
});

test('creates a missing photo directory', async () => {
  const services = createFakeServices();
  await services.files.deletePath(services.files.photoDirectory);
  const {storePhoto, listPhotoFiles} = await createTestRepository(services);
  const {fileUri} = await storePhoto();
  expect(listPhotoFiles()).toEqual([fileUri]);
});

test('keeps photo files that an empty database does not know', async () => {
  const services = createFakeServices();
  const {files} = services;
  files.writeBytes(`${files.photoDirectory}/a.jpg`, Uint8Array.of(1));
  const {listPhotoFiles} = await createTestRepository(services);
  expect(listPhotoFiles()).toEqual(['a.jpg']);
});

test('opens for reading when every write and file operation fails', async () => {
  const {services, event} = await createInstall();
  services.files.failOperation(1, {isPersistent: true});
  services.database.failStatement(/^(UPDATE|DELETE)/, {isPersistent: true});
  const repository = await openRepository(services);
  expect(await repository.listAllEventRecords()).toMatchObject([
    {event: {id: event.id}},
  ]);
});
