import {screen} from '@testing-library/react-native';

import {flushUpdates, killApp, launchApp, pressControl} from '../support/app';
import {createFakeServices, type FakeServices} from '../support/fakeServices';
import {createActiveCleanup} from '../support/testRepository';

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
  services.files.getFreeSpace.mockResolvedValueOnce(0);
  await openSettings(services);
  await pressControl('Save backup');
  expect(screen.getByText(/not enough storage/)).toBeOnTheScreen();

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

test('writes no backup without an event', async () => {
  const services = createFakeServices();
  await openSettings(services);

  await pressControl('Save backup');

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  expect(services.fileDialogs.savedFiles).toEqual([]);
});
