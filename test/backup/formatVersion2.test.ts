import {createFixtureServices, readFixture} from '../fixtures/fixtureSupport';
import expected from '../fixtures/version2/expected.json';
import {createTestRepository} from '../support/testRepository';
import {inspectArchive, restoreArchive} from './backupSupport';

function openDatabaseFixture() {
  return createTestRepository(createFixtureServices('version2'));
}

async function restoreBackupFixture() {
  const device = await createTestRepository();
  await restoreArchive(device, readFixture('backup.zip', 'version2'));
  return device;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 2 %s', (_name, openFixture) => {
  test('yields every field of every record', async () => {
    const {repository} = await openFixture();

    // Later versions may add fields.
    expect(await repository.listAllEventRecords()).toMatchObject(
      expected.events,
    );
  });

  test('yields every photo byte', async () => {
    const {files} = (await openFixture()).services;

    for (const {fileUri} of expected.events.flatMap(({photos}) => photos)) {
      expect(files.readBytes(`${files.photoDirectory}/${fileUri}`)).toEqual(
        readFixture(`photos/${fileUri}`, 'version2'),
      );
    }
  });

  test('yields who reports', async () => {
    const {repository} = await openFixture();

    const {reporterName, reporterContact} = expected.settings;
    expect(await repository.getSettings()).toMatchObject({
      reporterName,
      reporterContact,
    });
  });

  test('counts every event as backed up', async () => {
    const {repository} = await openFixture();

    expect(await repository.getBackupStatus()).toMatchObject({
      eventCount: 4,
      changedCount: 0,
    });
  });
});

test('the version 2 backup is identical to its database', async () => {
  const backup = await inspectArchive(
    await openDatabaseFixture(),
    readFixture('backup.zip', 'version2'),
  );

  expect(backup.identicalEvents).toHaveLength(4);
});

// This fails when a released migration is edited.
test('the version 2 database opens with the schema of a fresh install', async () => {
  const readSchema = ({services}) =>
    services.database.executeSql(
      'SELECT name, sql FROM sqlite_master ORDER BY name',
    );

  expect(await readSchema(await openDatabaseFixture())).toEqual(
    await readSchema(await createTestRepository()),
  );
});
