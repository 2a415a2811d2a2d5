import {screen} from '@testing-library/react-native';

import {
  flushUpdates,
  killApp,
  launchApp,
  pressControl,
} from '../../support/app';
import {
  createFakeServices,
  type FakeServices,
} from '../../support/fakeServices';
import {createActiveCleanup} from '../../support/testRepository';

async function openSettings(services: FakeServices) {
  await launchApp(services);
  await pressControl('Settings');
}

test('confirms a saved backup', async () => {
  const {services} = await createActiveCleanup();
  await openSettings(services);

  await pressControl('Save backup');

  expect(services.fileDialogs.savedFiles).toHaveLength(1);
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  expect(screen.getByText(/^Last full backup/)).toBeOnTheScreen();
});

test('shows the time of the last backup after a relaunch', async () => {
  const {services} = await createActiveCleanup();
  await openSettings(services);
  await pressControl('Save backup');
  await killApp(services);

  await openSettings(services);

  expect(
    screen.getByText('Last full backup: 18 Apr 2026, 09:00'),
  ).toBeOnTheScreen();
});

test('shows progress until the archive is written', async () => {
  const {services} = await createActiveCleanup();
  let finishZip = () => {};
  jest
    .spyOn(services.archiver, 'zipDirectory')
    .mockImplementation((_source, _archive, onProgress) => {
      onProgress(0.5);
      return new Promise(resolve => (finishZip = resolve));
    });
  services.fileDialogs.isCancellingSave = true;
  await openSettings(services);

  await pressControl('Save backup');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 75});
  finishZip();
  await flushUpdates();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('does not report a cancelled dialog as a backup', async () => {
  const {services} = await createActiveCleanup();
  services.fileDialogs.isCancellingSave = true;
  await openSettings(services);

  await pressControl('Save backup');

  expect(screen.queryByText('Backup saved')).toBeNull();
  expect(screen.getByText('No full backup yet')).toBeOnTheScreen();
});

test('names the cause of a failed backup and saves it on Retry', async () => {
  const {services} = await createActiveCleanup();
  services.files.getFreeSpace.mockResolvedValue(0);
  await openSettings(services);
  await pressControl('Save backup');
  expect(screen.getByText(/not enough storage/)).toBeOnTheScreen();
  services.files.getFreeSpace.mockResolvedValue(1e9);

  await pressControl('Retry');

  expect(services.fileDialogs.savedFiles).toHaveLength(1);
});

test('reports a photo that is not in the backup', async () => {
  const {services, section, addPhoto} = await createActiveCleanup();
  const {fileUri} = await addPhoto(section.id);
  await services.files.deletePath(
    `${services.files.photoDirectory}/${fileUri}`,
  );
  await openSettings(services);

  await pressControl('Save backup');

  expect(screen.getByText(/^1 photo is not in the backup/)).toBeOnTheScreen();
});

test('shows a backup as current only until the next change', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  await openSettings(services);
  await pressControl('Save backup');
  expect(screen.getByText('Every cleanup is backed up')).toBeOnTheScreen();
  await killApp(services);
  await addBag(section);

  await openSettings(services);

  expect(screen.queryByText('Every cleanup is backed up')).toBeNull();
  expect(
    screen.getByText('1 cleanup has changes that are not backed up'),
  ).toBeOnTheScreen();
});

test('does not send a single cleanup that is too large to its menu', async () => {
  const {services, section, addPhoto} = await createActiveCleanup();
  await addPhoto(section.id);
  jest.spyOn(services.files, 'getFileSize').mockResolvedValue(5e9);
  await openSettings(services);

  await pressControl('Save backup');

  expect(
    screen.getByText(/^This cleanup is more than one backup/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/its own menu|^Retry$/)).toBeNull();
});

describe('the notice in the events list', () => {
  const NOTICE = '1 finished cleanup has changes that are not backed up.';

  async function launchWithFinishedCleanup() {
    const cleanup = await createActiveCleanup();
    await cleanup.repository.changeEventStatus(cleanup.event.id, 'finish');
    await launchApp(cleanup.services);
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    return cleanup;
  }

  test('is absent while the cleanup is active', async () => {
    await launchApp((await createActiveCleanup()).services);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('ends with a backup', async () => {
    await launchWithFinishedCleanup();

    await pressControl('Save backup');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('stays dismissed after a relaunch', async () => {
    const {services} = await launchWithFinishedCleanup();

    await pressControl('Not now');
    await killApp(services);
    await launchApp(services);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

test('writes no backup without an event', async () => {
  const services = createFakeServices();
  await openSettings(services);

  await pressControl('Save backup');

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  expect(services.fileDialogs.savedFiles).toEqual([]);
});
