import {strToU8} from 'fflate';

import {createTestRepository} from '../support/testRepository';
import {
  readManifest,
  renameEntries,
  replaceManifestText,
  rezipArchive,
} from './archiveSupport';
import {
  createSampleDevice,
  inspectArchive,
  readDeviceState,
  restoreArchive,
  saveBackupArchive,
} from './backupSupport';

const METADATA = strToU8('metadata');
const DIRECTORY = new Uint8Array();

test('reproduces every column and every photo byte in an empty install', async () => {
  const source = await createSampleDevice();
  const target = await createTestRepository();

  await restoreArchive(target, await saveBackupArchive(source));

  const state = await readDeviceState(target);
  expect(state).toEqual(await readDeviceState(source));
  expect(Object.keys(state.files)).toHaveLength(6);
});

// Without this, the test above would pass for a column that no backup holds.
test('the sample events give every column a value other than its default', async () => {
  const {executeSql} = (await createSampleDevice()).services.database;
  const tables = await executeSql(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN
       ('settings', 'drafts', 'draftFiles', 'fileDeletionQueue', 'backupMarkers')`,
  );

  const unusedColumns = [];
  for (const {name: table} of tables) {
    for (const column of await executeSql(`PRAGMA table_info(${table})`)) {
      const rows = await executeSql(
        `SELECT 1 FROM ${table} WHERE ${column.name} IS NOT ${column.dflt_value}`,
      );
      if (rows.length === 0) {
        unusedColumns.push(`${table}.${column.name}`);
      }
    }
  }

  expect(unusedColumns).toEqual([]);
});

describe('who reports', () => {
  const REPORTER = {reporterName: 'Beach Friends', reporterContact: '555 0100'};

  async function restoreReporter(deviceReporter: object) {
    const source = await createSampleDevice();
    await source.repository.updateSettings(REPORTER);
    const target = await createTestRepository();
    await target.repository.updateSettings(deviceReporter);
    await restoreArchive(target, await saveBackupArchive(source));
    return target.repository.getSettings();
  }

  test('is restored where none is set', async () => {
    expect(await restoreReporter({})).toMatchObject(REPORTER);
  });

  test('is not mixed into the one that is set', async () => {
    expect(await restoreReporter({reporterName: 'Dune Watch'})).toMatchObject({
      reporterName: 'Dune Watch',
      reporterContact: null,
    });
  });
});

test('restores a deleted event from its own backup', async () => {
  const device = await createSampleDevice();
  const {active: eventId} = device.eventIds;
  const expectedRecords = await device.repository.getEventRecords(eventId);
  const {files: expectedFiles} = await readDeviceState(device);
  const archive = await saveBackupArchive(device, eventId);
  await device.repository.deleteEvent(eventId);

  await restoreArchive(device, archive);

  expect(await device.repository.getEventRecords(eventId)).toEqual(
    expectedRecords,
  );
  expect((await readDeviceState(device)).files).toEqual(expectedFiles);
});

test('changes no record during inspection', async () => {
  const archive = await saveBackupArchive(await createSampleDevice());
  const target = await createTestRepository();

  const backup = await inspectArchive(target, archive);

  expect(backup.newEvents).toHaveLength(4);
  expect(await target.repository.listAllEventRecords()).toEqual([]);
});

test('skips and names an existing event without overwriting it', async () => {
  const device = await createSampleDevice();
  const {repository, eventIds} = device;
  const archive = await saveBackupArchive(device);
  const event = await repository.getEvent(eventIds.active);
  await repository.saveEvent({...event, name: 'Renamed'});
  await repository.deleteEvent(eventIds.closed);

  const backup = await restoreArchive(device, archive);

  expect(
    backup.differentEvents.map(({records}) => records.event.name),
  ).toContain(event.name);
  expect(backup.newEvents.map(({records}) => records.event.id)).toEqual([
    eventIds.closed,
  ]);
  expect((await repository.getEvent(event.id)).name).toBe('Renamed');
});

const DESKTOP_VARIANTS: Record<string, (archive: Uint8Array) => Uint8Array> = {
  'a wrapper directory and directory entries': archive =>
    rezipArchive(archive, files => ({
      'Tràigh backup (1)/': DIRECTORY,
      'Tràigh backup (1)/photos/': DIRECTORY,
      ...renameEntries(files, path => `Tràigh backup (1)/${path}`),
    })),
  'macOS metadata': archive =>
    rezipArchive(archive, files => ({
      '__MACOSX/backup/._backup.json': METADATA,
      'backup/._backup.json': METADATA,
      'backup/.DS_Store': METADATA,
      ...renameEntries(files, path => `backup/${path}`),
    })),
  'a Windows thumbnail cache': archive =>
    rezipArchive(archive, files => ({...files, 'photos/Thumbs.db': METADATA})),
  'backslash separators': archive =>
    rezipArchive(archive, files =>
      renameEntries(files, path => `backup/${path}`.replaceAll('/', '\\')),
    ),
  'a ./ prefix': archive =>
    rezipArchive(archive, files => renameEntries(files, path => `./${path}`)),
  'a byte-order mark and CRLF in the manifest': archive =>
    replaceManifestText(
      archive,
      `\ufeff${JSON.stringify(readManifest(archive), null, 2)}`.replaceAll(
        '\n',
        '\r\n',
      ),
    ),
};

test.each(Object.entries(DESKTOP_VARIANTS))(
  'restores a backup zipped again with %s',
  async (_name, createVariant) => {
    const source = await createSampleDevice();
    const target = await createTestRepository();

    await restoreArchive(
      target,
      createVariant(await saveBackupArchive(source)),
    );

    expect(await readDeviceState(target)).toEqual(
      await readDeviceState(source),
    );
  },
);
