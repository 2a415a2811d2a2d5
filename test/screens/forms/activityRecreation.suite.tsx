import {screen} from '@testing-library/react-native';

import {
  getControl,
  launchApp,
  launchAtEvent,
  pressControl,
  recreateActivity,
} from '../../support/app';
import {createFakeServices} from '../../support/fakeServices';
import {createActiveCleanup} from '../../support/testRepository';

test('keeps the one repository', async () => {
  const {services} = await createActiveCleanup();
  const openDatabase = jest.spyOn(services.database, 'open');
  await launchApp(services);

  await recreateActivity();

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('returns to the open tab', async () => {
  const {services} = await createActiveCleanup();
  await launchAtEvent(services, 'Bags');

  await recreateActivity();

  expect(getControl('Add bag')).toBeOnTheScreen();
});

test('does not repeat the accepted disclaimer', async () => {
  await launchApp(createFakeServices(), {isFirstLaunch: true});
  await pressControl('I understand');

  await recreateActivity();

  expect(screen.getByText('No cleanups yet')).toBeOnTheScreen();
});

test('withdraws an open question without acting on it', async () => {
  const {services} = await createActiveCleanup();
  await launchAtEvent(services);
  await pressControl('North cove');
  await pressControl('Delete section');

  await recreateActivity();

  expect(getControl('Delete section')).toBeOnTheScreen();
});

test('keeps the date range of the statistics', async () => {
  await launchApp((await createActiveCleanup()).services);
  await pressControl('Statistics');
  await pressControl('Other dates');

  await recreateActivity();

  expect(getControl('Other dates')).toBeChecked();
});
