import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {buildSpot} from '../../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../../support/testRepository';

async function openSection(services) {
  await launchAtEvent(services);
  await pressControl('North cove');
}

async function startInspection() {
  const context = await createActiveCleanup();
  await context.repository.markSectionCleaned(context.section.id);
  await openSection(context.services);
  await pressControl('Start follow-up inspection');
  return context;
}

async function startSecondInspection() {
  const context = await createActiveCleanup();
  await context.addInspection(context.section.id, {
    spots: [buildSpot({description: 'Rope'}), buildSpot({description: 'Net'})],
  });
  await openSection(context.services);
  await pressControl('Start follow-up inspection');
  return context;
}

test('saves a clean result at the time of saving', async () => {
  const {services, repository, section} = await startInspection();
  services.clock.setTimestamp('2026-04-18T14:05:00.000+02:00');

  await pressControl('Save');

  expect(await repository.listInspections(section.id)).toMatchObject([
    {result: 'clean', inspectedAt: expect.stringContaining('T14:05')},
  ]);
});

test('saves an edited inspection time', async () => {
  const {repository, section} = await startInspection();

  await pressControl('Time, Now');
  await enterText('Time', '07:30');
  await pressControl('Done');
  await pressControl('Save');

  const [inspection] = await repository.listInspections(section.id);
  expect(inspection.inspectedAt).toBe('2026-04-18T07:30:00.000+02:00');
});

test('a spot selects needs recleaning and disables Clean with the reason', async () => {
  await startInspection();

  await pressControl('Add spot');

  expect(getControl('Needs recleaning')).toBeChecked();
  expect(getControl('Clean')).toBeDisabled();
  expect(screen.getByText(/spots cannot be clean/)).toBeOnTheScreen();
});

test('blocks a spot without a description', async () => {
  await startInspection();

  await pressControl('Add spot');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
});

test('removing a spot keeps the values of the next one', async () => {
  const {repository, section} = await startInspection();
  await pressControl('Add spot');
  await enterText('Description', 'Rope');
  await pressControl('Add spot');

  await pressControl('Remove spot 1');
  await enterText('Description', 'Net');
  await pressControl('Save');

  const [inspection] = await repository.listInspections(section.id);
  expect(inspection.spots).toMatchObject([{description: 'Net'}]);
});

test.each(['Clean', 'Needs recleaning'])(
  'removing the only spot returns to the earlier choice %s',
  async result => {
    await startInspection();
    await pressControl(result);
    await pressControl('Add spot');

    await pressControl('Remove spot 1');

    expect(getControl(result)).toBeChecked();
  },
);

test.each([
  ['08:30', /^The previous inspection was on 18 Apr 2026, 09:00/],
  ['23:50', /in the future/],
])('refuses the time %s with the cause', async (time, message) => {
  const {repository, section} = await startSecondInspection();
  await pressControl('Time, Now');
  await enterText('Time', time);
  await pressControl('Done');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await repository.listInspections(section.id)).toHaveLength(1);
});

test("offers a past cleanup's date in one tap", async () => {
  const {services, repository, addActiveEvent, addSection} =
    await createTestRepository();
  const section = await addSection(
    (await addActiveEvent({date: '2025-10-04'})).id,
  );
  await openSection(services);
  await pressControl('Mark cleaned and inspect');

  await pressControl(/4 Oct 2025/);
  await pressControl('Save');

  const [{inspectedAt}] = await repository.listInspections(section.id);
  expect(inspectedAt).toMatch(/^2025-10-04/);
});

test('inspects six clean sections in 14 presses', async () => {
  const {services, repository, event, addSection} = await createActiveCleanup();
  for (const name of ['Pier', 'Dunes', 'Slipway', 'Rock pools', 'Estuary']) {
    await addSection(event.id, {name});
  }
  await launchAtEvent(services);
  const presses = [
    'North cove',
    ...Array(5).fill(['Mark cleaned and inspect', 'Save and next']).flat(),
    'Mark cleaned and inspect',
    'Save',
    'Back',
  ];

  for (const name of presses) {
    await pressControl(name);
  }

  expect(presses).toHaveLength(14);
  expect(screen.getByText('6 inspected')).toBeOnTheScreen();
  const sections = await repository.listSections(event.id);
  expect(sections.map(({status}) => status)).toEqual(
    Array(6).fill('inspected_clean'),
  );
});

test('Save and next skips inspected sections and wraps around', async () => {
  const {services, event, addSection, addInspection} =
    await createActiveCleanup();
  await addSection(event.id, {name: 'Pier'});
  await addInspection((await addSection(event.id, {name: 'Dunes'})).id);
  await launchAtEvent(services);
  await pressControl('Pier');
  await pressControl('Mark cleaned and inspect');

  await pressControl('Save and next');

  expect(screen.getByRole('heading', {name: 'North cove'})).toBeOnTheScreen();
});

test('resolves only the earlier spots that are selected', async () => {
  const {repository, event} = await startSecondInspection();

  await pressControl('Rope');
  await pressControl('Save');

  const {openIssues} = await repository.getEventSummary(event.id);
  expect(openIssues).toMatchObject([{description: 'Net'}]);
});

test('presets needs recleaning for a section with that status', async () => {
  await startSecondInspection();

  expect(getControl('Needs recleaning')).toBeChecked();
  expect(screen.queryByText(/stays? open/)).toBeNull();
});

test('counts the unselected earlier spots while Clean is chosen', async () => {
  await startSecondInspection();

  await pressControl('Clean');
  await pressControl('Rope');

  expect(screen.getByText('1 earlier spot stays open')).toBeOnTheScreen();
});

test('shows the before photo and the hazard notes', async () => {
  const {services, repository, section, addPhoto} = await createActiveCleanup();
  await repository.saveSection({...section, hazardNotes: 'Slippery rocks'});
  await addPhoto(section.id, {kind: 'before'});
  await repository.markSectionCleaned(section.id);
  await openSection(services);

  await pressControl('Start follow-up inspection');

  expect(getControl(/^Before photo/)).toBeOnTheScreen();
  expect(screen.getByText('Slippery rocks')).toBeOnTheScreen();
});

test('deletes the latest inspection after confirmation', async () => {
  const {services, repository, section, addInspection} =
    await createActiveCleanup();
  const first = await addInspection(section.id, {spots: [buildSpot()]});
  await addInspection(section.id);
  await openSection(services);

  await pressControl('Delete inspection');
  await pressControl('Delete');

  expect(await repository.listInspections(section.id)).toMatchObject([
    {id: first.id},
  ]);
});

test('deleting an inspection announces and reopens the spot that it resolved', async () => {
  const {services, section, addInspection} = await createActiveCleanup();
  const spot = buildSpot();
  await addInspection(section.id, {spots: [spot]});
  await addInspection(section.id, {resolvedSpotIds: [spot.id]});
  await openSection(services);
  await pressControl('Delete inspection');
  expect(screen.getByText(/1 earlier spot that it resolved/)).toBeOnTheScreen();

  await pressControl('Delete');

  expect(screen.getByText('1 spot left')).toBeOnTheScreen();
});
