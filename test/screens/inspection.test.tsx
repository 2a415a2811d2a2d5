import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchAtEvent,
  pressControl,
} from '../support/app';
import {buildSpot} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';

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

test('resolves only the earlier spots that are ticked', async () => {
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

test('counts the unticked earlier spots while Clean is chosen', async () => {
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
