import {createHash} from 'node:crypto';

import {unzipSync} from 'fflate';

import {MAX_UNPACKED_BYTES} from '../../services/backup/archiveLayout';
import {saveDatabaseCopy} from '../../services/backup/databaseCopy';
import {writeBackup} from '../../services/backup/writeBackup';
import {createTestRepository} from '../support/testRepository';
import {readManifest} from './archiveSupport';
import {
  createSampleDevice,
  restoreArchive,
  saveBackupArchive,
} from './backupSupport';

let device: Awaited<ReturnType<typeof createSampleDevice>>;

beforeEach(async () => {
  device = await createSampleDevice();
});

afterEach(() => {
  const {files} = device.services;
  expect(files.listFiles(files.temporaryDirectory)).toEqual([]);
});

function runBackup(eventId: string | null = null, onProgress = jest.fn()) {
  return writeBackup(device.services, device.repository, {
    eventId,
    documentName: 'backup',
    onProgress,
  });
}

async function getLastBackupAt() {
  return (await device.repository.getSettings()).lastBackupAt;
}

async function deleteFirstPhotoFile() {
  const {files} = device.services;
  await files.deletePath(files.listFiles(files.photoDirectory)[0]!);
}

test('saves one zip file named after the date', async () => {
  await runBackup();

  expect(device.services.fileDialogs.savedFiles).toMatchObject([
    {fileName: 'Strandline-backup-2026-04-18.zip', mimeType: 'application/zip'},
  ]);
});

test('includes only the selected event and its photos', async () => {
  const archive = await saveBackupArchive(device, device.eventIds.closed);

  const {events} = readManifest(archive);
  expect(events).toMatchObject([{event: {id: device.eventIds.closed}}]);
  expect(Object.keys(unzipSync(archive))).toEqual([
    'backup.json',
    `photos/${events[0].photos[0].fileUri}`,
  ]);
});

test('stores the time of a backup of all events', async () => {
  const archive = await saveBackupArchive(device);

  expect(await getLastBackupAt()).toBe(readManifest(archive).createdAt);
});

test('does not store the time of a backup of one event', async () => {
  await runBackup(device.eventIds.active);

  expect(await getLastBackupAt()).toBeNull();
});

test('does not count a cancelled dialog as a backup', async () => {
  device.services.fileDialogs.isCancellingSave = true;

  expect(await runBackup()).toBeNull();
  expect(await getLastBackupAt()).toBeNull();
});

test('does not count a failed dialog as a backup', async () => {
  device.services.fileDialogs.error = new Error('Write failed');

  await expect(runBackup()).rejects.toThrow('Write failed');
  expect(await getLastBackupAt()).toBeNull();
});

test('reports increasing progress up to 1', async () => {
  const onProgress = jest.fn();

  await runBackup(null, onProgress);

  const fractions = onProgress.mock.calls.flat();
  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('reads no photo into memory', async () => {
  const {operations} = device.services.files;

  await runBackup();

  expect(operations.filter(({name}) => name.startsWith('read'))).toEqual([]);
});

test('counts a photo whose file is missing', async () => {
  await deleteFirstPhotoFile();

  expect(await runBackup()).toMatchObject({missingPhotoCount: 1});
});

test('counts a photo whose file is empty', async () => {
  const {files} = device.services;
  files.writeBytes(files.listFiles(files.photoDirectory)[0]!, new Uint8Array());

  expect(await runBackup()).toMatchObject({missingPhotoCount: 1});
});

test('records the size and the SHA-256 of each photo', async () => {
  const archive = await saveBackupArchive(device, device.eventIds.closed);

  const [{fileUri, size, sha256}] = readManifest(archive).photoFiles;
  const bytes = unzipSync(archive)[`photos/${fileUri}`]!;
  expect(size).toBe(bytes.length);
  expect(sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
});

test('saves a backup of a database that cannot be written', async () => {
  device.services.database.failStatement(/^(INSERT|UPDATE)/, {
    isPersistent: true,
  });

  expect(await runBackup()).not.toBeNull();
});

test('writes a restorable backup when a photo file is missing', async () => {
  await deleteFirstPhotoFile();
  const target = await createTestRepository();

  const backup = await restoreArchive(target, await saveBackupArchive(device));

  expect(backup.newEvents.flatMap(({records}) => records.photos)).toHaveLength(
    5,
  );
});

test('refuses to write a backup over the size limit', async () => {
  const {files, fileDialogs} = device.services;
  jest
    .spyOn(files, 'getFileSize')
    .mockImplementation(async path =>
      path.endsWith('.jpg') ? MAX_UNPACKED_BYTES / 2 : 1,
    );

  await expect(runBackup()).rejects.toMatchObject({
    failure: {code: 'overLimit', eventCount: 4},
  });
  expect(fileDialogs.savedFiles).toEqual([]);
});

test('refuses to write a record that restore would reject', async () => {
  await device.services.database.executeSql(
    "UPDATE events SET date = '2026-02-30'",
  );

  await expect(runBackup()).rejects.toMatchObject({
    failure: {
      code: 'invalidField',
      location: {jsonPath: 'events[0].event.date'},
    },
  });
});

test('names insufficient storage', async () => {
  device.services.files.getFreeSpace.mockResolvedValue(100);

  await expect(runBackup()).rejects.toMatchObject({
    failure: {code: 'notEnoughStorage'},
  });
});

test('copies the database files unchanged', async () => {
  const {database, files, fileDialogs} = device.services;
  await device.repository.close();

  await saveDatabaseCopy(device.services, 'database', jest.fn());

  const [path] = await database.listFilePaths();
  expect(unzipSync(fileDialogs.savedFiles[0]!.bytes)).toEqual({
    'strandline.db': files.readBytes(path!),
  });
});
