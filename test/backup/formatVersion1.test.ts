import expected from '../fixtures/version1/expected.json';
import {createFixtureServices, readFixture} from '../fixtures/fixtureSupport';
import {buildKilograms} from '../support/builders';
import {
  createTestRepository,
  type TestRepository,
} from '../support/testRepository';
import {restoreArchive} from './backupSupport';

function openDatabaseFixture() {
  return createTestRepository(createFixtureServices('version1'));
}

async function restoreBackupFixture() {
  const device = await createTestRepository();
  await restoreArchive(device, readFixture('backup.zip'));
  return device;
}

function expectPhotoBytes({services}: TestRepository, fileUris: string[]) {
  const {files} = services;
  expect(
    fileUris.map(uri => files.readBytes(`${files.photoDirectory}/${uri}`)),
  ).toEqual(fileUris.map(uri => readFixture(`photos/${uri}`)));
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_name, openFixture) => {
  test('yields every field of every record', async () => {
    const {repository} = await openFixture();

    const events = await repository.listAllEventRecords();

    // Later versions may add fields.
    expect(events).toMatchObject(
      expected.events.map(records => ({
        ...records,
        bags: records.bags.map(({weightTenths, ...bag}) => ({
          ...bag,
          weight: weightTenths && {tenths: weightTenths, unit: 'kg'},
        })),
      })),
    );
  });

  test('yields every photo byte', async () => {
    expectPhotoBytes(
      await openFixture(),
      expected.events.flatMap(({photos}) => photos.map(({fileUri}) => fileUri)),
    );
  });

  test('yields the totals of its records', async () => {
    const {repository} = await openFixture();

    const overview = await repository.getEventOverview(
      expected.events[0]!.event.id,
    );

    expect(overview).toMatchObject({
      totals: {
        handedOver: {bagCount: 3, weight: buildKilograms(6.3), pieceCount: 30},
        waiting: {bagCount: 5, weight: buildKilograms(30.4), pieceCount: 260},
        left: {bagCount: 2, weight: buildKilograms(9.2), pieceCount: 70},
        collected: {unweighedCount: 1},
      },
      openIssueCount: 5,
    });
  });
});

test('the version 1 database yields its settings', async () => {
  const {repository} = await openDatabaseFixture();

  expect(await repository.getSettings()).toMatchObject(expected.settings);
});

test('the version 1 database yields its draft with the photo', async () => {
  const device = await openDatabaseFixture();

  const draft = await device.repository.getLatestDraft();

  expect(draft).toMatchObject({
    ...expected.draft,
    valuesJson: expect.any(String),
  });
  expect(JSON.parse(draft.valuesJson)).toMatchObject(
    JSON.parse(expected.draft.valuesJson),
  );
  expectPhotoBytes(device, expected.draft.fileUris);
});
