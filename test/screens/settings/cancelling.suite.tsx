import {screen} from '@testing-library/react-native';

import {
  createSampleDevice,
  saveBackupArchive,
} from '../../backup/backupSupport';
import {createRecordedCleanup} from '../../export/exportFixtures';
import {
  flushUpdates,
  launchApp,
  launchAtEvent,
  pressBackButton,
  pressControl,
} from '../../support/app';
import {createFakeServices} from '../../support/fakeServices';

/** Holds the next matching call until the returned function is awaited. */
function pauseMethod(service, methodName, isMatch = () => true) {
  const method = service[methodName];
  let resolvePause;
  const pause = new Promise(resolve => (resolvePause = resolve));
  service[methodName] = async (...args) => {
    if (isMatch(...args)) {
      service[methodName] = method;
      await pause;
    }
    return method(...args);
  };
  return async function resumeMethod() {
    resolvePause();
    await flushUpdates();
  };
}

describe('an export whose printer does not answer', () => {
  async function startExport() {
    const {services} = await createRecordedCleanup();
    const resumePrinter = pauseMethod(services.printer, 'printToPdf');
    await launchAtEvent(services, 'Summary');
    await pressControl('Export');
    await pressControl(/^PDF report/);
    return {services, resumePrinter};
  }

  it('closes on Cancel without an error', async () => {
    await startExport();

    await pressControl('Cancel');

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('closes on Back', async () => {
    const {services} = await startExport();

    await pressBackButton(services);

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('shares nothing when the printer answers after Cancel', async () => {
    const {services, resumePrinter} = await startExport();
    await pressControl('Cancel');

    await resumePrinter();

    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('can be repeated after Cancel', async () => {
    const {services} = await startExport();
    await pressControl('Cancel');

    await pressControl('Export');
    await pressControl(/^PDF report/);

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });
});

it('saves no file and leaves none behind when a backup is cancelled', async () => {
  const {services} = await createSampleDevice();
  const {files, fileDialogs} = services;
  await launchApp(services);
  await pressControl('Settings');
  const resumeCopy = pauseMethod(files, 'copyFile');
  await pressControl('Save backup');

  await pressControl('Cancel');
  expect(screen.getByText('Cancelling…')).toBeOnTheScreen();
  await resumeCopy();

  expect(fileDialogs.savedFiles).toEqual([]);
  expect(files.listFiles(files.temporaryDirectory)).toEqual([]);
  expect(screen.getByText('No full backup yet')).toBeOnTheScreen();
});

describe('a restore', () => {
  async function chooseBackup(services) {
    services.fileDialogs.pickedBytes = await saveBackupArchive(
      await createSampleDevice(),
    );
    await launchApp(services);
    await pressControl('Settings');
    await pressControl('Restore from backup');
    await pressControl('Choose backup file');
  }

  async function cancelRestore() {
    const services = createFakeServices();
    await chooseBackup(services);
    const resumeCopy = pauseMethod(services.files, 'copyFile');
    await pressControl('Restore 4 cleanups');
    await pressControl('Cancel');
    await resumeCopy();
    return services;
  }

  it('adds no record and no photo when cancelled', async () => {
    const {database, files} = await cancelRestore();

    expect(await database.executeSql('SELECT id FROM events')).toEqual([]);
    expect(files.listFiles(files.photoDirectory)).toEqual([]);
  });

  it('can be repeated after Cancel', async () => {
    await cancelRestore();

    await pressControl('Restore 4 cleanups');

    expect(screen.getByText('4 cleanups restored')).toBeOnTheScreen();
  });

  it('cannot be cancelled once it writes its records', async () => {
    const services = createFakeServices();
    const openDatabase = services.database.open;
    let resumeInsert;
    services.database.open = async () => {
      const connection = {...(await openDatabase())};
      resumeInsert = pauseMethod(connection, 'execute', sql =>
        /^INSERT INTO events/.test(sql),
      );
      return connection;
    };
    await chooseBackup(services);
    await pressControl('Restore 4 cleanups');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressBackButton(services);
    await resumeInsert();

    expect(screen.getByText('4 cleanups restored')).toBeOnTheScreen();
  });
});
