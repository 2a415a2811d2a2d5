import {screen} from '@testing-library/react-native';

import {getControl, launchAtEvent, pressControl} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

/** Two entries, which are eight dangerous items on every screen. */
async function launchWithTwoEntries(tabName?: string) {
  const {services, repository, event, section, addHazard, addSection} =
    await createActiveCleanup();
  await addSection(event.id, {name: 'Pier'});
  await addHazard(section, {category: 'sharps', count: 5, secured: false});
  await addHazard(section, {category: 'battery', count: 3, secured: false});
  await repository.changeEventStatus(event.id, 'finish');
  await launchAtEvent(services, tabName);
}

test('the Close sheet counts 8', async () => {
  await launchWithTwoEntries();

  await pressControl('Close');

  expect(getControl('8 dangerous items not handed over')).toBeOnTheScreen();
});

test('Confirm handover counts 8', async () => {
  await launchWithTwoEntries('Handover');

  await pressControl('Sharps × 5');
  await pressControl('Batteries × 3');

  expect(getControl('Confirm handover, 8 dangerous items')).toBeOnTheScreen();
});

test('the Dangerous items tab counts 8 as not secured', async () => {
  await launchWithTwoEntries('Dangerous items');

  expect(screen.getByText('8 not secured')).toBeOnTheScreen();
});

test('deleting the cleanup counts 8', async () => {
  await launchWithTwoEntries();

  await pressControl('More actions');
  await pressControl('Delete');

  expect(screen.getByText(/8 dangerous items/)).toBeOnTheScreen();
});

test('deleting the section, and moving its items, count 8', async () => {
  await launchWithTwoEntries();
  await pressControl('North cove');

  await pressControl('Delete section');
  expect(screen.getByText(/still has 8 dangerous items/)).toBeOnTheScreen();
  await pressControl('Move items to another section');

  expect(screen.getByText('8 dangerous items')).toBeOnTheScreen();
});
