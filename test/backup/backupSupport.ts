import {
  inspectBackup,
  type InspectedBackup,
} from '../../services/backup/inspectBackup';
import {restoreBackup, restoreCopy} from '../../services/backup/restoreBackup';
import {deleteTemporaryPath} from '../../services/backup/temporaryStorage';
import {writeBackup} from '../../services/backup/writeBackup';
import {
  createTestRepository,
  type TestRepository,
} from '../support/testRepository';
import {addSampleEvents} from './sampleEvents';

export async function createSampleDevice() {
  const device = await createTestRepository();
  return {...device, eventIds: await addSampleEvents(device)};
}

export async function saveBackupArchive(
  {services, repository}: TestRepository,
  eventId: string | null = null,
) {
  await writeBackup(services, repository, {
    eventId,
    documentName: 'backup',
    onProgress: jest.fn(),
  });
  return services.fileDialogs.savedFiles.at(-1)!.bytes;
}

export function inspectArchive(
  {services, repository}: TestRepository,
  archive: Uint8Array,
) {
  const path = services.files.writeTemporaryFile('picked.zip', archive);
  return inspectBackup(services, repository, path, jest.fn());
}

export function createRestoreContext(
  {services, repository}: TestRepository,
  backup: InspectedBackup,
) {
  return {services, repository, backup, onProgress: jest.fn()};
}

export async function restoreArchive(
  device: TestRepository,
  archive: Uint8Array,
) {
  const backup = await inspectArchive(device, archive);
  try {
    await restoreBackup(createRestoreContext(device, backup));
  } finally {
    await deleteTemporaryPath(device.services, backup.workDirectory);
  }
  return backup;
}

/** Adds a copy of the first event of `archive` that differs on `device`. */
export async function restoreArchiveCopy(
  device: TestRepository,
  archive: Uint8Array,
  name: string,
) {
  const backup = await inspectArchive(device, archive);
  const {records} = backup.differentEvents[0]!;
  try {
    await restoreCopy(createRestoreContext(device, backup), records, name);
  } finally {
    await deleteTemporaryPath(device.services, backup.workDirectory);
  }
  return records;
}

/**
 * Reads every photo and temporary file, and every table that a backup covers.
 * The raw rows expose a column that `getEventRecords` omits.
 */
export async function readDeviceState({services, repository}: TestRepository) {
  const {database, files} = services;
  const tables = await database.executeSql(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'settings'",
  );
  const paths = [files.photoDirectory, files.temporaryDirectory].flatMap(
    directory => files.listFiles(directory),
  );
  return {
    rows: await Promise.all(
      tables.map(({name}) =>
        database.executeSql(`SELECT * FROM ${name} ORDER BY 1`),
      ),
    ),
    events: await Promise.all(
      (await repository.listAllEventRecords()).map(({event}) =>
        repository.getEventRecords(event.id),
      ),
    ),
    files: Object.fromEntries(paths.map(path => [path, files.readBytes(path)])),
  };
}
