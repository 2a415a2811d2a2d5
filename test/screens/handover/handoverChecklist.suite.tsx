import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  getInput,
  launchAtEvent,
  openTab,
  pressControl,
} from '../../support/app';
import {buildKilograms} from '../../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../../support/testRepository';

describe('selection', () => {
  test('Select all ready skips open bags, left bags and dangerous items', async () => {
    const {services, event, section, addBag, addHazard, markLeft} =
      await createActiveCleanup();
    await addBag(section);
    await addBag(section, {weight: null});
    await markLeft(event.id, {bagIds: [(await addBag(section)).id]});
    await addHazard(section);
    await launchAtEvent(services, 'Handover');

    await pressControl('Select all ready');

    expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(
      /B-001/,
    );
  });

  test('shows the running count and weight on Confirm handover', async () => {
    const {services, section, addBag, addHazard} = await createActiveCleanup();
    await addBag(section, {weight: buildKilograms(3.5)});
    await addBag(section, {weight: buildKilograms(4)});
    await addHazard(section, {count: 2});
    await launchAtEvent(services, 'Handover');

    await pressControl('B-001');
    await pressControl('B-002');
    await pressControl('Sharps × 2');

    expect(
      getControl('Confirm handover, 2 bags · 7.5 kg 2 dangerous items'),
    ).toBeOnTheScreen();
  });

  test('selects the ready bags of one section', async () => {
    const {services, event, section, addBag, addSection} =
      await createActiveCleanup();
    const pier = await addSection(event.id, {name: 'Pier'});
    await addBag(section);
    await addBag(pier, {weight: buildKilograms(2)});
    await addBag(pier, {pieceCount: null});
    await launchAtEvent(services, 'Handover');

    await pressControl('By section');
    await pressControl('Pier');
    await pressControl(/^Done/);

    expect(getControl('Confirm handover, 1 bag · 2.0 kg')).toBeOnTheScreen();
  });

  test('Clear selection deselects every item', async () => {
    const {services, section, addBag, addHazard} = await createActiveCleanup();
    await addBag(section);
    await addHazard(section);
    await launchAtEvent(services, 'Handover');
    await pressControl('Sharps × 2');
    await pressControl('Select all ready');

    await pressControl('Clear selection');

    expect(screen.queryByRole('checkbox', {checked: true})).toBeNull();
  });

  test('names the missing measurement of an open bag', async () => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section, {weight: null});
    await addBag(section, {pieceCount: null});

    await launchAtEvent(services, 'Handover');

    expect(getControl('B-001')).toHaveTextContent(/Needs weighing/);
    expect(getControl('B-002')).toHaveTextContent(/Needs counting/);
  });

  test('keeps the selection while another tab is shown', async () => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section);
    await launchAtEvent(services, 'Handover');
    await pressControl('B-001');

    await openTab('Issues');
    await openTab('Handover');

    expect(getControl('B-001')).toBeChecked();
  });
});

describe('layout', () => {
  async function launchWithNotes() {
    const {services, section, addBag, addHazard} = await createActiveCleanup();
    await addHazard(section, {description: 'Syringes by the steps'});
    await addBag(section, {notes: 'Car tyre'});
    await launchAtEvent(services, 'Handover');
  }

  test('lists dangerous items first, and each row with its notes', async () => {
    await launchWithNotes();

    const [hazardRow, bagRow] = screen.getAllByRole('checkbox');
    expect(hazardRow).toHaveTextContent(/North cove · Syringes by the steps/);
    expect(bagRow).toHaveTextContent(/Plastic · North cove · Car tyre/);
  });

  test('starts with the header collapsed', async () => {
    await launchWithNotes();

    expect(screen.getByText('Active · 3.5 kg · 1 bag')).toBeOnTheScreen();
  });
});

test('keeps the focused input mounted while typing and selecting', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section);
  await launchAtEvent(services, 'Handover');
  const input = getInput('Recipient');

  await enterText('Recipient', 'The harbour office at the north quay');
  await pressControl('B-001');

  expect(input).toBeOnTheScreen();
});

describe('without a checklist', () => {
  test('offers to start a planned event', async () => {
    const {services, addEvent} = await createTestRepository();
    await addEvent();
    await launchAtEvent(services, 'Handover');

    await pressControl('Start cleaning first');
    await pressControl('Start cleaning');

    expect(screen.getByText('Nothing to hand over yet')).toBeOnTheScreen();
  });

  test('says when everything is handed over', async () => {
    const {services, event, section, addBag, addHandover} =
      await createActiveCleanup();
    await addHandover(event.id, {bagIds: [(await addBag(section)).id]});

    await launchAtEvent(services, 'Handover');

    expect(screen.getByText('Everything is handed over')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm handover')).toBeNull();
  });

  test('lists only the past handovers of a closed event', async () => {
    const cleanup = await createActiveCleanup();
    const {event, section, addBag} = cleanup;
    await cleanup.addHandover(event.id, {bagIds: [(await addBag(section)).id]});
    await cleanup.markLeft(event.id, {bagIds: [(await addBag(section)).id]});
    await cleanup.closeEvent(event.id);

    await launchAtEvent(cleanup.services, 'Handover');

    expect(screen.getByText('This cleanup is closed')).toBeOnTheScreen();
    expect(getControl('Municipal crew')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
