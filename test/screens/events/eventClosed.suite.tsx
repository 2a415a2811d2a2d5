import {screen} from '@testing-library/react-native';

import {
  getControl,
  getInput,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

async function createFinishedCleanup(result = 'clean') {
  const cleanup = await createActiveCleanup();
  const {event, section} = cleanup;
  await cleanup.addHandover(event.id, {
    bagIds: [(await cleanup.addBag(section)).id],
    hazardIds: [(await cleanup.addHazard(section)).id],
  });
  await cleanup.addInspection(section.id, {result});
  return cleanup;
}

async function closeCleanup({services, repository, event}) {
  await repository.changeEventStatus(event.id, 'finish');
  await launchAtEvent(services);
  await pressControl(/^Close/);
  return services;
}

test('shows the result and an all-clear', async () => {
  await closeCleanup(await createFinishedCleanup());

  expect(screen.getByText('Cleanup closed · 18 Apr 2026')).toBeOnTheScreen();
  expect(screen.getByText('3.5')).toBeOnTheScreen();
  expect(screen.getByText('kg collected')).toBeOnTheScreen();
  expect(
    screen.getByText('1 bag · 40 pieces · 2 dangerous items'),
  ).toBeOnTheScreen();
  expect(screen.getByText('No open issues')).toBeOnTheScreen();
});

test('counts the issues that stay open', async () => {
  const cleanup = await createFinishedCleanup();
  const bag = await cleanup.addBag(cleanup.section);
  await cleanup.markLeft(cleanup.event.id, {bagIds: [bag.id]});
  await closeCleanup(cleanup);

  await pressControl('Close anyway');

  expect(screen.getByText('1 issue stays open')).toBeOnTheScreen();
  expect(screen.getByText('3.5 kg left uncollected')).toBeOnTheScreen();
});

test('states each kind of left item on its own line', async () => {
  const cleanup = await createFinishedCleanup();
  const bag = await cleanup.addBag(cleanup.section, {weight: null});
  const hazard = await cleanup.addHazard(cleanup.section, {count: 5});
  await cleanup.markLeft(cleanup.event.id, {
    bagIds: [bag.id],
    hazardIds: [hazard.id],
  });
  await closeCleanup(cleanup);

  await pressControl('Close anyway');

  expect(
    screen.getByText('5 dangerous items left uncollected'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Left uncollected: 1 bag, unweighed'),
  ).toBeOnTheScreen();
});

test('gives no all-clear while a section needs recleaning', async () => {
  await closeCleanup(await createFinishedCleanup('needs_recleaning'));

  expect(screen.getByText('Not fully cleaned')).toBeOnTheScreen();
  expect(screen.queryByText('No open issues')).toBeNull();
});

test('saves a backup, and then says so', async () => {
  const services = await closeCleanup(await createFinishedCleanup());
  expect(getControl('Save backup')).toHaveTextContent(/Not backed up/);

  await pressControl('Save backup');

  expect(services.fileDialogs.savedFiles).toHaveLength(1);
  expect(getControl('Save backup')).toHaveTextContent(/Backed up: 18 Apr/);
});

test('shares the PDF report', async () => {
  const cleanup = await createFinishedCleanup();
  await cleanup.repository.updateSettings({reporterName: 'Beach Friends'});
  const services = await closeCleanup(cleanup);

  await pressControl('PDF report');

  expect(services.sharing.sharedFiles).toMatchObject([
    {mimeType: 'application/pdf'},
  ]);
});

test('opens the form that repeats the cleanup', async () => {
  await closeCleanup(await createFinishedCleanup());

  await pressControl('Repeat this cleanup');

  expect(getInput('Name')).toHaveDisplayValue('Spring cleanup');
});

test('returns to the closed cleanup on Done', async () => {
  await closeCleanup(await createFinishedCleanup());

  await pressControl('Done');

  expect(getControl(/^Reopen/)).toBeOnTheScreen();
});
