import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchAtEvent,
  openTab,
  pressControl,
} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

test('check 9: a remaining spot lists the section as not fully cleaned', async () => {
  const {services, repository, section} = await createActiveCleanup();
  await repository.markSectionCleaned(section.id);
  await launchAtEvent(services);
  await pressControl('North cove');

  await pressControl('Start follow-up inspection');
  await pressControl('Add spot');
  await pressControl('Scattered small litter');
  await enterText('Description', 'Foam beads along the tide line');
  await pressControl('Save');
  await pressControl('Back');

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
  await pressControl('North cove');

  await pressControl('Compare');
  expect(getControl(/^Before · /)).toBeOnTheScreen();
  await pressControl(/^After · /);
  await pressControl('Delete photo');
  await pressControl('Delete');

  expect(getControl(/^Before · /)).toBeOnTheScreen();
  expect(screen.getByText('After photo missing')).toBeOnTheScreen();
  expect(getControl('Add after photo')).toBeOnTheScreen();
});

test('check 11: Close is blocked by a section without an inspection', async () => {
  const {services, repository, event} = await createActiveCleanup();
  await repository.changeEventStatus(event.id, 'finish');
  await launchAtEvent(services);

  await pressControl('Close');

  expect(screen.getByText('1 section not inspected')).toBeOnTheScreen();
  expect((await repository.getEvent(event.id)).status).toBe('collection_done');
});
