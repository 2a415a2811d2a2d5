import {screen} from '@testing-library/react-native';

import {editManifest} from '../backup/archiveSupport';
import {createSampleDevice, saveBackupArchive} from '../backup/backupSupport';
import {getControl, launchApp, pressControl} from '../support/app';
import {createFakeServices, type FakeServices} from '../support/fakeServices';

async function chooseArchive(services: FakeServices, bytes: Uint8Array | null) {
  services.fileDialogs.pickedBytes = bytes;
  await launchApp(services);
  await pressControl('Settings');
  await pressControl('Restore from backup');
  await pressControl('Choose backup file');
}

async function createArchive() {
  return saveBackupArchive(await createSampleDevice());
}

function listTemporaryFiles({files}: FakeServices) {
  return files.listFiles(files.temporaryDirectory);
}

test('shows the contents before it changes anything', async () => {
  const services = createFakeServices();

  await chooseArchive(services, await createArchive());

  expect(screen.getByText('Backup from 18 Apr 2026, 09:00')).toBeOnTheScreen();
  expect(screen.getByText('Spring cleanup')).toBeOnTheScreen();
  expect(screen.getByText(/4 sections · 10 bags · 5 photos/)).toBeOnTheScreen();
  expect(await services.database.executeSql('SELECT id FROM events')).toEqual(
    [],
  );
});

test('lists the restored events on the start screen', async () => {
  await chooseArchive(createFakeServices(), await createArchive());

  await pressControl('Restore 4 cleanups');
  expect(screen.getByText('4 cleanups restored')).toBeOnTheScreen();
  await pressControl('Show cleanups');

  expect(getControl(/^After the storm/)).toBeOnTheScreen();
});

test('names the skipped events in the result', async () => {
  const device = await createSampleDevice();
  const archive = await saveBackupArchive(device);
  await device.repository.deleteEvent(device.eventIds.closed);
  await chooseArchive(device.services, archive);

  await pressControl('Restore 1 cleanup');

  expect(screen.getByText('1 cleanup restored')).toBeOnTheScreen();
  expect(screen.getByText('Skipped: already on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Spring cleanup')).toBeOnTheScreen();
});

test('offers no restore when every event exists', async () => {
  const device = await createSampleDevice();

  await chooseArchive(device.services, await saveBackupArchive(device));

  expect(screen.getByText(/nothing new in this backup/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Restore \d/})).toBeNull();
});

test('keeps the first step when the picker is cancelled', async () => {
  await chooseArchive(createFakeServices(), null);

  expect(getControl('Choose backup file')).toBeOnTheScreen();
});

test('names a file that the picker cannot read', async () => {
  const services = createFakeServices();
  services.fileDialogs.error = new Error('No data was copied');

  await chooseArchive(services, null);

  expect(screen.getByText(/This file could not be read/)).toBeOnTheScreen();
});

test('names a truncated file', async () => {
  const archive = await createArchive();

  await chooseArchive(createFakeServices(), archive.slice(0, 500));

  expect(screen.getByText(/cut off while being copied/)).toBeOnTheScreen();
  expect(getControl('Choose another file')).toBeOnTheScreen();
});

test('names the record and the field of an invalid value', async () => {
  const archive = editManifest(await createArchive(), ({events}) => {
    events[0].bags[1].weight.tenths = 600;
  });

  await chooseArchive(createFakeServices(), archive);

  expect(
    screen.getByText(/Spring cleanup · B-002 · .*weight$/),
  ).toBeOnTheScreen();
});

test('restores on Retry after a failed write', async () => {
  const services = createFakeServices();
  await chooseArchive(services, await createArchive());
  services.database.failStatement(/INSERT INTO bags/);
  await pressControl('Restore 4 cleanups');
  expect(screen.getByText('Nothing was restored')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(screen.getByText('4 cleanups restored')).toBeOnTheScreen();
});

test.each(['Back', 'Restore 4 cleanups'])(
  'deletes the unpacked files after %s',
  async buttonName => {
    const services = createFakeServices();
    await chooseArchive(services, await createArchive());
    expect(listTemporaryFiles(services)).not.toEqual([]);

    await pressControl(buttonName);

    expect(listTemporaryFiles(services)).toEqual([]);
  },
);
