import {inspectBackup} from '../../services/backup/inspectBackup';
import {restoreBackup} from '../../services/backup/restoreBackup';
import {expectAtomicWrite} from '../support/faultInjection';
import {createTestRepository} from '../support/testRepository';
import {
  createRestoreContext,
  createSampleDevice,
  inspectArchive,
  readDeviceState,
  restoreArchive,
  restoreArchiveCopy,
  saveBackupArchive,
} from './backupSupport';

test('restores everything or nothing when any statement or file operation fails', async () => {
  const archive = await saveBackupArchive(await createSampleDevice());

  await expectAtomicWrite(async device => {
    const event = await device.addEvent({name: 'Existing cleanup'});
    await device.addPhoto((await device.addSection(event.id)).id);
    return () => restoreArchive(device, archive);
  });
});

test('adds a whole copy or nothing when any statement or file operation fails', async () => {
  await expectAtomicWrite(async device => {
    const event = await device.addActiveEvent();
    const section = await device.addSection(event.id);
    await device.addPhoto(section.id);
    const archive = await saveBackupArchive(device);
    await device.addBag(section);
    return () => restoreArchiveCopy(device, archive, 'Copy');
  });
});

test('succeeds when a failed restore is repeated', async () => {
  const source = await createSampleDevice();
  const target = await createTestRepository();
  const {database, files} = target.services;
  const backup = await inspectArchive(target, await saveBackupArchive(source));
  database.failStatement(/INSERT INTO spots/);
  await expect(
    restoreBackup(createRestoreContext(target, backup)),
  ).rejects.toThrow('disk is full');

  await restoreBackup(createRestoreContext(target, backup));

  await files.deletePath(backup.workDirectory);
  expect(await readDeviceState(target)).toEqual(await readDeviceState(source));
});

test('leaves no row and no file after a cancel at any progress report', async () => {
  const archive = await saveBackupArchive(await createSampleDevice());
  const device = await createTestRepository();
  const {services, repository} = device;
  const initialState = await readDeviceState(device);

  async function restoreWithProgress(onProgress) {
    const path = services.files.writeTemporaryFile('picked.zip', archive);
    const backup = await inspectBackup(services, repository, path, onProgress);
    await restoreBackup({services, repository, backup, onProgress}).finally(
      () => services.files.deletePath(backup.workDirectory),
    );
  }
  const countReports = jest.fn();
  await restoreWithProgress(countReports);
  for (const {event} of await repository.listAllEventRecords()) {
    await repository.deleteEvent(event.id);
  }

  for (const cancelIndex of countReports.mock.calls.keys()) {
    let reportCount = 0;
    await expect(
      restoreWithProgress(() => {
        reportCount += 1;
        if (reportCount > cancelIndex) {
          throw new Error('Cancelled');
        }
      }),
    ).rejects.toThrow('Cancelled');
    expect(await readDeviceState(device)).toEqual(initialState);
  }
});
