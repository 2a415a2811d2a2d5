import {screen, within} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchApp,
  launchAtEvent,
  pressControl,
} from '../support/app';
import {createFakeServices} from '../support/fakeServices';
import {createActiveCleanup} from '../support/testRepository';

async function addSection(name) {
  await pressControl('Add section');
  await enterText('Name', name);
  await pressControl('Save');
}

test('check 1: a fresh install shows the disclaimer, then the empty list', async () => {
  await launchApp(createFakeServices(), {isFirstLaunch: true});
  expect(screen.getByText(/documentation tool only/)).toBeOnTheScreen();

  await pressControl('I understand');

  expect(screen.getByText('No cleanups yet')).toBeOnTheScreen();
  expect(getControl('Create')).toBeOnTheScreen();
});

test('check 2: new sections are listed in order as not started', async () => {
  await launchApp(createFakeServices());
  await pressControl('Create');
  await enterText('Name', 'Spring cleanup');
  await pressControl('Save');

  await addSection('North cove');
  await addSection('Pier');

  const rows = screen.getAllByRole('button', {name: 'Not started'});
  expect(rows).toHaveLength(2);
  expect(within(rows[0]).getByText('North cove')).toBeOnTheScreen();
  expect(within(rows[1]).getByText('Pier')).toBeOnTheScreen();
});

test('check 3: without camera access the gallery is offered and the section saves', async () => {
  const {services} = await createActiveCleanup();
  services.camera.permission = 'denied';
  await launchAtEvent(services);
  await pressControl('Add section');
  await enterText('Name', 'Pier');

  await pressControl('Add photo');
  expect(screen.getByText(/in your phone’s settings/)).toBeOnTheScreen();
  expect(getControl('Choose from gallery')).toBeOnTheScreen();

  await pressControl('Dismiss');
  await pressControl('Save');
  expect(getControl('Pier')).toBeOnTheScreen();
});
