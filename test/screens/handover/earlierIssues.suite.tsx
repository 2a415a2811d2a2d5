import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  DRAFT_DEADLINE_MS,
  enterText,
  getControl,
  killApp,
  launchApp,
  launchAtEvent,
  openTab,
  pressControl,
  recreateActivity,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

const LEFT_NET = 'B-001 left uncollected';

/** Opens today's cleanup. January's visit has left a net in North cove. */
async function launchAfterEarlierVisit({isClosed = true} = {}) {
  const cleanup = await createActiveCleanup();
  const {repository, event} = cleanup;
  await repository.saveEvent({...event, place: 'Gull Bay'});
  await cleanup.addBag(cleanup.section);
  const january = await cleanup.addActiveEvent({
    name: 'Winter cleanup',
    place: 'Gull Bay',
    date: '2026-01-17',
  });
  const section = await cleanup.addSection(january.id);
  const bag = await cleanup.addBag(section, {notes: 'Ghost net'});
  await cleanup.markLeft(january.id, {bagIds: [bag.id]});
  if (isClosed) {
    await cleanup.closeEvent(january.id);
  }
  await launchAtEvent(cleanup.services);
  return {...cleanup, january};
}

async function openEarlierIssue() {
  await openTab('Issues');
  await pressControl(LEFT_NET);
}

test('lists them with section, date and notes, outside the count', async () => {
  await launchAfterEarlierVisit();

  await openTab('Issues');

  expect(screen.getByText('Left from earlier visits')).toBeOnTheScreen();
  expect(getControl(LEFT_NET)).toHaveTextContent(
    /North cove · .*Jan.*2026.* · Ghost net/,
  );
  expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Issues',
  );
});

test.each(['Issues', 'Summary'])('%s shows no all-clear', async tabName => {
  await launchAfterEarlierVisit();

  await openTab(tabName);

  expect(screen.queryByText('No open issues')).toBeNull();
  expect(screen.getByText(/from earlier visits/)).toBeOnTheScreen();
});

test('the Sections tab counts them and leads to them', async () => {
  await launchAfterEarlierVisit();
  expect(
    screen.getByText('1 issue left from earlier visits'),
  ).toBeOnTheScreen();

  await pressControl('View');

  expect(getControl(LEFT_NET)).toBeOnTheScreen();
});

test('the section of the same name lists them', async () => {
  await launchAfterEarlierVisit();

  await pressControl('North cove');

  expect(getControl(LEFT_NET)).toBeOnTheScreen();
});

test('resolves one in a closed cleanup in at most 4 presses', async () => {
  const {repository, january} = await launchAfterEarlierVisit();
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await openEarlierIssue();
  await enterText('Resolution note', 'Dug out');
  await pressControl('Mark resolved');
  expect(
    screen.getByText(/will be reopened .* and closed again/),
  ).toBeOnTheScreen();
  await pressControl('Resolve and close again');

  expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(4);
  pressSpy.mockRestore();
  expect(screen.getByText('No open issues')).toBeOnTheScreen();
  expect((await repository.getEvent(january.id)).status).toBe('closed');
});

test('asks for the note before it asks about reopening', async () => {
  await launchAfterEarlierVisit();
  await openEarlierIssue();

  await pressControl('Mark resolved');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
});

test('asks nothing when the earlier cleanup is not closed', async () => {
  await launchAfterEarlierVisit({isClosed: false});
  await openEarlierIssue();

  await enterText('Resolution note', 'Dug out');
  await pressControl('Mark resolved');

  expect(screen.getByText('No open issues')).toBeOnTheScreen();
});

test.each([
  ['a kill', services => killApp(services).then(() => launchApp(services))],
  ['an activity recreation', () => recreateActivity()],
])('resolves one with the note typed before %s', async (_name, interrupt) => {
  const {services, repository, january} = await launchAfterEarlierVisit();
  await openEarlierIssue();
  await enterText('Resolution note', 'Dug out');
  await advanceTime(DRAFT_DEADLINE_MS);

  await interrupt(services);
  await pressControl('Mark resolved');
  await pressControl('Resolve and close again');

  expect(await repository.listIssues(january.id)).toMatchObject([
    {resolutionNote: 'Dug out'},
  ]);
});
