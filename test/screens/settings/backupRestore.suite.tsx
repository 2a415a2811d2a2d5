import {screen} from '@testing-library/react-native';

import {
  editManifest,
  readManifest,
  rezipArchive,
} from '../../backup/archiveSupport';
import {
  createSampleDevice,
  saveBackupArchive,
} from '../../backup/backupSupport';
import {getControl, launchApp, pressControl} from '../../support/app';
import {
  createFakeServices,
  type FakeServices,
} from '../../support/fakeServices';
import {createActiveCleanup} from '../../support/testRepository';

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
  expect(screen.getByText('Skipped: the same on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Spring cleanup')).toBeOnTheScreen();
});

test('offers no restore when every event exists', async () => {
  const device = await createSampleDevice();

  await chooseArchive(device.services, await saveBackupArchive(device));

  expect(screen.getByText(/nothing new in this backup/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Restore \d/})).toBeNull();
});

describe('a cleanup that differs', () => {
  async function chooseBackupWithDeletedBag(name = 'Spring cleanup') {
    const cleanup = await createActiveCleanup();
    const {repository, event, section, addBag} = cleanup;
    await repository.saveEvent({...event, name});
    await addBag(section);
    const bag = await addBag(section);
    const archive = await saveBackupArchive(cleanup);
    await repository.deleteBag(bag.id);
    await chooseArchive(cleanup.services, archive);
    return cleanup;
  }

  test('shows the figures of both versions, and what differs', async () => {
    await chooseBackupWithDeletedBag();

    expect(screen.queryByText(/nothing new/)).toBeNull();
    expect(screen.getByText('7.0 kg collected')).toBeOnTheScreen();
    expect(screen.getByText('3.5 kg collected')).toBeOnTheScreen();
    expect(screen.getByText('Only in the backup')).toBeOnTheScreen();
    expect(screen.getByText('1 bag (B-002)')).toBeOnTheScreen();
  });

  test('is added as a copy beside the version on the phone', async () => {
    await chooseBackupWithDeletedBag();

    await pressControl(/^Add as a copy/);
    expect(screen.queryByText('Add as a copy')).toBeNull();
    await pressControl('Show cleanups');

    expect(screen.getByText('Spring cleanup (copy)')).toBeOnTheScreen();
    expect(screen.getByText('Spring cleanup')).toBeOnTheScreen();
  });

  test('keeps the mark of a copy within the length of a name', async () => {
    await chooseBackupWithDeletedBag('🐚'.repeat(80));

    await pressControl(/^Add as a copy/);

    expect(
      screen.getByText(`Added as “${'🐚'.repeat(73)} (copy)”`),
    ).toBeOnTheScreen();
  });

  test('numbers a second copy', async () => {
    await chooseBackupWithDeletedBag();
    await pressControl(/^Add as a copy/);
    await pressControl('Choose another file');

    await pressControl(/^Add as a copy/);

    expect(
      screen.getByText('Added as “Spring cleanup (copy 2)”'),
    ).toBeOnTheScreen();
  });

  test('does not give the copy of a copy with the longest name that name', async () => {
    await chooseBackupWithDeletedBag(`${'a'.repeat(73)} (copy)`);

    await pressControl(/^Add as a copy/);

    expect(
      screen.getByText(`Added as “${'a'.repeat(71)} (copy 2)”`),
    ).toBeOnTheScreen();
  });

  test('can be added again after a failed write', async () => {
    const {services} = await chooseBackupWithDeletedBag();
    services.database.failStatement(/INSERT INTO bags/);
    await pressControl(/^Add as a copy/);
    expect(screen.getByText('Nothing was restored')).toBeOnTheScreen();
    await pressControl('OK');

    await pressControl(/^Add as a copy/);

    expect(screen.getByText(/^Added as/)).toBeOnTheScreen();
  });
});

test('names the cleanup and section of a missing photo, and restores the rest', async () => {
  const archive = await createArchive();
  const {fileUri} = readManifest(archive).events[1].photos[0];
  await chooseArchive(
    createFakeServices(),
    rezipArchive(archive, files => {
      delete files[`photos/${fileUri}`];
      return files;
    }),
  );
  expect(
    screen.getByText(/^After the storm · 21 Feb 2026 · Harbour wall · Before/),
  ).toBeOnTheScreen();

  await pressControl('Restore 4 cleanups, without 1 photo');

  expect(screen.getByText('4 cleanups restored')).toBeOnTheScreen();
});

test('replaces a valid file with another one', async () => {
  const services = createFakeServices();
  await chooseArchive(services, await createArchive());
  services.fileDialogs.pickedBytes = await saveBackupArchive(
    await createActiveCleanup(),
  );

  await pressControl('Choose another file');

  expect(getControl('Restore 1 cleanup')).toBeOnTheScreen();
  expect(listTemporaryFiles(services)).toHaveLength(1);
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
