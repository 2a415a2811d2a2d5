import {COLLECTION_NAMES} from '../../services/backup/collections';
import {
  createSampleDevice,
  restoreArchive,
  restoreArchiveCopy,
  saveBackupArchive,
} from '../backup/backupSupport';
import {createFixtureServices} from '../fixtures/fixtureSupport';
import {
  createActiveCleanup,
  createTestRepository,
} from '../support/testRepository';

async function getChangedCount({repository}) {
  return (await repository.getBackupStatus()).changedCount;
}

async function createBackedUpCleanup() {
  const cleanup = await createActiveCleanup();
  const bag = await cleanup.addBag(cleanup.section);
  const photo = await cleanup.addPhoto(cleanup.section.id);
  await saveBackupArchive(cleanup);
  return {...cleanup, bag, photo};
}

test('counts events that were never backed up', async () => {
  const {repository} = await createSampleDevice();

  expect(await repository.getBackupStatus()).toEqual({
    eventCount: 4,
    changedCount: 4,
    changedFinishedCount: 2,
    isNoticeDue: true,
  });
});

test('counts no event after a backup of all events', async () => {
  const device = await createSampleDevice();

  await saveBackupArchive(device);

  expect(await device.repository.getBackupStatus()).toEqual({
    eventCount: 4,
    changedCount: 0,
    changedFinishedCount: 0,
    isNoticeDue: false,
  });
});

test('counts the other events after a backup of one', async () => {
  const device = await createSampleDevice();

  await saveBackupArchive(device, device.eventIds.closed);

  expect(await getChangedCount(device)).toBe(3);
});

test('counts an event whose backup was cancelled', async () => {
  const cleanup = await createBackedUpCleanup();
  await cleanup.addBag(cleanup.section);
  cleanup.services.fileDialogs.isCancellingSave = true;

  await saveBackupArchive(cleanup);

  expect(await getChangedCount(cleanup)).toBe(1);
});

test('counts an event that changed while its backup was written', async () => {
  const cleanup = await createBackedUpCleanup();
  const {fileDialogs} = cleanup.services;
  jest.spyOn(fileDialogs, 'saveFile').mockImplementation(async () => {
    await cleanup.addPhoto(cleanup.section.id);
    return true;
  });

  await saveBackupArchive(cleanup);

  expect(await getChangedCount(cleanup)).toBe(1);
});

test('does not count restored events', async () => {
  const archive = await saveBackupArchive(await createSampleDevice());
  const target = await createTestRepository();

  await restoreArchive(target, archive);

  expect(await getChangedCount(target)).toBe(0);
});

test('counts a copy, and the event that differs from the backup', async () => {
  const cleanup = await createBackedUpCleanup();
  const archive = await saveBackupArchive(cleanup);
  await cleanup.repository.deleteBag(cleanup.bag.id);

  await restoreArchiveCopy(cleanup, archive, 'Copy');

  expect(await getChangedCount(cleanup)).toBe(2);
});

test.each(
  Object.entries({
    'an insert': ({addHazard, section}) => addHazard(section),
    'an update': ({repository, photo}) =>
      repository.retagPhoto(photo.id, 'after'),
    'a delete': ({repository, photo}) => repository.deletePhoto(photo.id),
    'a status change': ({repository, event}) =>
      repository.changeEventStatus(event.id, 'finish'),
  }),
)('counts an event after %s', async (_name, write) => {
  const cleanup = await createBackedUpCleanup();

  await write(cleanup);

  expect(await getChangedCount(cleanup)).toBe(1);
});

test('does not count records that were saved unchanged', async () => {
  const cleanup = await createBackedUpCleanup();

  await cleanup.repository.saveEvent(cleanup.event);
  await cleanup.repository.saveBag(cleanup.bag);

  expect(await getChangedCount(cleanup)).toBe(0);
});

test.each(COLLECTION_NAMES)(
  'has triggers on every column of %s',
  async table => {
    const {executeSql} = (await createTestRepository()).services.database;

    const triggers = await executeSql(
      `SELECT sql FROM sqlite_master
     WHERE type = 'trigger' AND tbl_name = ? AND sql LIKE '%backupMarkers%'`,
      [table],
    );

    const sql = triggers.map(trigger => trigger.sql).join();
    const columns = await executeSql(`PRAGMA table_info(${table})`);
    expect(sql.match(/AFTER \w+/g)).toHaveLength(3);
    expect(
      columns.filter(({name}) => !sql.includes(`OLD.${name} IS NOT`)),
    ).toEqual([]);
  },
);

describe('a dismissed notice', () => {
  async function dismissNotice() {
    const device = await createSampleDevice();
    await device.repository.dismissBackupNotice();
    return device;
  }

  test('is not due, although the events still count', async () => {
    const {repository} = await dismissNotice();

    expect(await repository.getBackupStatus()).toMatchObject({
      changedFinishedCount: 2,
      isNoticeDue: false,
    });
  });

  test('is due again when another event is finished', async () => {
    const {repository, eventIds} = await dismissNotice();

    await repository.changeEventStatus(eventIds.active, 'finish');

    expect((await repository.getBackupStatus()).isNoticeDue).toBe(true);
  });
});

describe('after the upgrade from version 1', () => {
  async function listBackedUpStatuses(lastBackupAt: string) {
    const services = createFixtureServices('version1');
    const {executeSql} = services.database;
    await executeSql(
      "INSERT OR REPLACE INTO settings VALUES ('lastBackupAt', ?)",
      [lastBackupAt],
    );
    await createTestRepository(services);
    return executeSql(
      'SELECT status FROM events JOIN backupMarkers ON eventId = id',
    );
  }

  test('only an event that was closed before the last backup is backed up', async () => {
    expect(await listBackedUpStatuses('2027-01-01T00:00:00.000+00:00')).toEqual(
      [{status: 'closed'}],
    );
  });

  test('an event that was closed after the last backup is not', async () => {
    expect(await listBackedUpStatuses('2020-01-01T00:00:00.000+00:00')).toEqual(
      [],
    );
  });
});
