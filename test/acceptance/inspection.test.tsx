import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchAtEvent,
  openTab,
  press,
} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

test('check 9: a remaining spot lists the section as not fully cleaned', async () => {
  const {services, repository, section} = await createActiveCleanup();
  await repository.markSectionCleaned(section.id);
  await launchAtEvent(services);
  await press('North cove');

  await press('Start follow-up inspection');
  await press('Add spot');
  await press('Scattered small litter');
  await enterText('Description', 'Foam beads along the tide line');
  await press('Save');
  await press('Back');

  expect(getControl('North cove')).toHaveTextContent(/Needs recleaning/);
  await openTab('Issues');
  expect(screen.getByText('Not fully cleaned')).toBeOnTheScreen();
  expect(getControl(/^1 spot left/)).toHaveTextContent(/North cove/);
});

test('check 10: Compare shows both photos, and reports a deleted one as missing', async () => {
  const {services, section, addPhoto} = await createActiveCleanup();
  await addPhoto(section.id, {kind: 'before'});
  await addPhoto(section.id, {kind: 'after'});
  await launchAtEvent(services);
  await press('North cove');

  await press('Compare');
  expect(getControl(/^Before · /)).toBeOnTheScreen();
  await press(/^After · /);
  await press('Delete photo');
  await press('Delete');

  expect(getControl(/^Before · /)).toBeOnTheScreen();
  expect(screen.getByText('After photo missing')).toBeOnTheScreen();
  expect(getControl('Add after photo')).toBeOnTheScreen();
});

test('check 11: Close is blocked by a section without an inspection', async () => {
  const {services, repository, event} = await createActiveCleanup();
  await repository.changeEventStatus(event.id, 'finish');
  await launchAtEvent(services);

  await press('Close');

  expect(screen.getByText('1 section not inspected')).toBeOnTheScreen();
  expect((await repository.getEvent(event.id)).status).toBe('collection_done');
});
