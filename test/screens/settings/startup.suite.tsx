import {screen} from '@testing-library/react-native';

import {createFixtureServices} from '../../fixtures/fixtureSupport';
import {buildDraft} from '../../support/builders';
import {getControl, killApp, launchApp, pressControl} from '../../support/app';
import {createFakeServices} from '../../support/fakeServices';
import {createActiveCleanup} from '../../support/testRepository';

describe('the disclaimer', () => {
  test('does not return after it is accepted', async () => {
    const services = createFakeServices();
    await launchApp(services, {isFirstLaunch: true});
    await pressControl('I understand');
    await killApp(services);

    await launchApp(services, {isFirstLaunch: true});

    expect(screen.getByText('No cleanups yet')).toBeOnTheScreen();
  });

  test('shows, and can be accepted, when its flag is unreadable', async () => {
    const services = createFakeServices();
    services.disclaimerFlag.error = new Error('Storage is unavailable');
    await launchApp(services);

    await pressControl('I understand');

    expect(screen.getByText('No cleanups yet')).toBeOnTheScreen();
  });
});

describe('a database failure', () => {
  test('opens the records on Retry', async () => {
    const {services} = await createActiveCleanup();
    services.database.openError = new Error('unable to open database file');
    await launchApp(services);
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
    services.database.openError = null;

    await pressControl('Retry');

    expect(getControl(/^Spring cleanup/)).toBeOnTheScreen();
  });

  test('names a damaged database and keeps the photos', async () => {
    const {services, section, addPhoto, listPhotoFiles} =
      await createActiveCleanup();
    const {fileUri} = await addPhoto(section.id);
    services.database.failStatement(/FROM events/, {
      error: new Error('database disk image is malformed'),
    });

    await launchApp(services);

    expect(screen.getByText('Your records are damaged')).toBeOnTheScreen();
    expect(listPhotoFiles()).toEqual([fileUri]);
  });

  test('names a failed migration and completes it on Retry', async () => {
    const services = createFakeServices();
    services.database.failStatement(/CREATE TABLE photos/);
    await launchApp(services);
    expect(screen.getByText(/could not be prepared/)).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByText('No cleanups yet')).toBeOnTheScreen();
  });

  test('saves a copy of a database from a newer version', async () => {
    const {services} = await createActiveCleanup();
    await services.database.executeSql('PRAGMA user_version = 99');
    await launchApp(services);
    expect(screen.getByText('Update Strandline')).toBeOnTheScreen();

    await pressControl('Save a copy of the database');

    expect(services.fileDialogs.savedFiles).toMatchObject([
      {fileName: 'Strandline-database-2026-04-18.zip'},
    ]);
    expect(screen.getByText(/^Copy saved/)).toBeOnTheScreen();
  });
});

test('starts at the events list when the screens of a draft are unreadable', async () => {
  const {services, repository} = await createActiveCleanup();
  await repository.saveDraft(buildDraft({navigationStateJson: '{"rou'}));

  await launchApp(services);

  expect(getControl(/^Spring cleanup/)).toBeOnTheScreen();
});

test('returns to the draft of a version 1 database', async () => {
  await launchApp(createFixtureServices('version1'));

  expect(screen.getByDisplayValue('Rope under the ledge')).toBeOnTheScreen();
});
