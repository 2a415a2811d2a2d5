import {restoreBackup} from '../../services/backup/restoreBackup';
import {expectAtomicWrite} from '../support/faultInjection';
import {createTestRepository} from '../support/testRepository';
import {
  createSampleDevice,
  inspectArchive,
  readDeviceState,
  restoreArchive,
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

test('succeeds when a failed restore is repeated', async () => {
  const source = await createSampleDevice();
  const target = await createTestRepository();
  const {database, files} = target.services;
  const backup = await inspectArchive(target, await saveBackupArchive(source));
  database.failStatement(/INSERT INTO spots/);
  await expect(
    restoreBackup(files, target.repository, backup, jest.fn()),
  ).rejects.toThrow('disk is full');

  await restoreBackup(files, target.repository, backup, jest.fn());

  await files.deletePath(backup.workDirectory);
  expect(await readDeviceState(target)).toEqual(await readDeviceState(source));
});
