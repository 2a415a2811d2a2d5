import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchAtEvent,
  openTab,
  pressControl,
} from '../../support/app';
import {buildSpot} from '../../support/builders';
import {createActiveCleanup} from '../../support/testRepository';

const LEFT_BAG = 'B-001 left uncollected';

async function createLeftBag() {
  const cleanup = await createActiveCleanup();
  const bag = await cleanup.addBag(cleanup.section);
  await cleanup.markLeft(cleanup.event.id, {bagIds: [bag.id]});
  return cleanup;
}

async function openLeftBagIssue() {
  const {services} = await createLeftBag();
  await launchAtEvent(services, 'Issues');
  await pressControl(LEFT_BAG);
  return services;
}

describe('list', () => {
  test('says when there is no issue', async () => {
    const {services} = await createActiveCleanup();

    await launchAtEvent(services, 'Issues');

    expect(screen.getByText('No open issues')).toBeOnTheScreen();
  });

  test('says beside the all-clear that a section is not inspected', async () => {
    const {services} = await createActiveCleanup();

    await launchAtEvent(services, 'Issues');

    expect(screen.getByText(/^1 section not inspected/)).toBeOnTheScreen();
  });

  test('shows a section with a spot as not fully cleaned', async () => {
    const {services, section, addInspection} = await createActiveCleanup();
    await addInspection(section.id, {spots: [buildSpot()]});

    await launchAtEvent(services, 'Issues');

    expect(screen.getByText('Not fully cleaned')).toBeOnTheScreen();
    expect(getControl('North cove')).toHaveTextContent(/1 spot left/);
  });

  test('shows no all-clear beside a section that needs recleaning', async () => {
    const {services, section, addInspection} = await createActiveCleanup();
    await addInspection(section.id, {result: 'needs_recleaning'});

    await launchAtEvent(services, 'Issues');

    expect(screen.getByText('Not fully cleaned')).toBeOnTheScreen();
    expect(screen.queryByText('No open issues')).toBeNull();
  });

  test('names the section of every kind, and the notes of a left bag', async () => {
    const {services, event, section, ...cleanup} = await createActiveCleanup();
    const bag = await cleanup.addBag(section, {notes: 'Ghost net'});
    const hazard = await cleanup.addHazard(section, {secured: false});
    await cleanup.markLeft(event.id, {
      bagIds: [bag.id],
      hazardIds: [hazard.id],
    });
    await cleanup.addInspection(section.id, {spots: [buildSpot()]});

    await launchAtEvent(services, 'Issues');

    expect(getControl(LEFT_BAG)).toHaveTextContent(/North cove · Ghost net/);
    for (const title of [
      'Sharps × 2',
      'Sharps × 2 left uncollected',
      /^Scattered/,
    ]) {
      expect(getControl(title)).toHaveTextContent(/North cove/);
    }
  });

  test('resolves the two issues of one dangerous item separately', async () => {
    const {services, event, section, addHazard, markLeft} =
      await createActiveCleanup();
    const hazard = await addHazard(section, {secured: false});
    await markLeft(event.id, {hazardIds: [hazard.id]});
    await launchAtEvent(services, 'Issues');

    await pressControl('Sharps × 2');
    await pressControl('Mark resolved');

    expect(getControl('Sharps × 2 left uncollected')).toBeOnTheScreen();
    expect(getControl('Resolved (1)')).toBeCollapsed();
    expect(screen.queryByText('Sharps × 2')).toBeNull();
  });
});

describe('spot', () => {
  async function openSpotIssue() {
    const cleanup = await createActiveCleanup();
    const pier = await cleanup.addSection(cleanup.event.id, {
      name: 'Pier',
      accessNotes: 'Gate code 1234',
    });
    const newPhotos = [await cleanup.storePhoto({kind: 'spot'})];
    await cleanup.addInspection(pier.id, {spots: [buildSpot({newPhotos})]});
    await launchAtEvent(cleanup.services, 'Issues');
    await pressControl('Scattered small litter');
  }

  test('shows what, where, the access notes and the photo', async () => {
    await openSpotIssue();

    expect(screen.getByText('Pellets along the tide line')).toBeOnTheScreen();
    expect(screen.getByText('Pier')).toBeOnTheScreen();
    expect(screen.getByText('Gate code 1234')).toBeOnTheScreen();
    expect(getControl(/^Spot/)).toBeOnTheScreen();
  });

  test('resolves without a note', async () => {
    await openSpotIssue();

    await pressControl('Mark resolved');

    expect(getControl('Resolved (1)')).toBeOnTheScreen();
    expect(screen.queryByText('Open issues')).toBeNull();
  });
});

describe('left item', () => {
  async function resolveWithNote() {
    await openLeftBagIssue();
    await enterText('Resolution note', 'The council will fetch it');
    await pressControl('Mark resolved');
    await pressControl('Resolved (1)');
    await pressControl(LEFT_BAG);
  }

  test('requires a note to resolve', async () => {
    await openLeftBagIssue();

    await pressControl('Mark resolved');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
  });

  test('shows its note once resolved', async () => {
    await resolveWithNote();

    expect(screen.getByText('The council will fetch it')).toBeOnTheScreen();
  });

  test('reopens after saying that the note will be deleted', async () => {
    await resolveWithNote();

    await pressControl('Reopen issue');
    expect(screen.getByText(/note will be deleted/)).toBeOnTheScreen();
    await pressControl('Reopen issue');

    expect(getControl('Mark resolved')).toBeOnTheScreen();
  });

  test('waits for handover again after it is taken back', async () => {
    await openLeftBagIssue();
    await enterText('Resolution note', 'The council');

    await pressControl(/^Take back/);
    await pressControl('Take back');
    await openTab('Handover');

    expect(getControl('B-001')).toHaveTextContent(/3.5 kg/);
  });

  test('says that the issue is gone after a change to its bag', async () => {
    await openLeftBagIssue();

    await pressControl('View bag');
    await pressControl('Take back');
    await pressControl('Take back');
    await pressControl('Close');

    expect(screen.getByText('This is no longer an issue')).toBeOnTheScreen();
  });

  test('is read-only in a closed event', async () => {
    const {services, event, closeEvent} = await createLeftBag();
    await closeEvent(event.id);
    await launchAtEvent(services, 'Issues');

    await pressControl(LEFT_BAG);

    expect(screen.getByText('This cleanup is closed')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /Mark resolved|Take back/}),
    ).toBeNull();
  });
});

test('names the recipient of an unsecured item that is handed over', async () => {
  const {services, event, section, addHazard, addHandover} =
    await createActiveCleanup();
  const {id} = await addHazard(section, {secured: false});
  await addHandover(event.id, {hazardIds: [id]});
  await launchAtEvent(services, 'Issues');
  expect(getControl(/^Sharps × 2/)).toHaveTextContent(
    /Handed over to Municipal crew/,
  );

  await pressControl(/^Sharps × 2/);

  expect(screen.getByText('Handed over to Municipal crew')).toBeOnTheScreen();
});

test('does not offer to reopen an item that was handed over as secured', async () => {
  const {services, repository, event, section, addHazard, addHandover} =
    await createActiveCleanup();
  const {id} = await addHazard(section, {secured: false});
  await repository.resolveIssue({kind: 'unsecured_hazard', recordId: id}, null);
  await addHandover(event.id, {hazardIds: [id]});
  await launchAtEvent(services, 'Issues');
  await pressControl('Resolved (1)');

  await pressControl('Sharps × 2');

  expect(screen.getByText(/^Resolved .*2026/)).toBeOnTheScreen();
  expect(screen.queryByText('Reopen issue')).toBeNull();
});
