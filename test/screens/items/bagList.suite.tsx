import {act, screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchAtEvent,
  longPressControl,
  openTab,
  pressControl,
  pressElement,
} from '../../support/app';
import {showKeyboard} from '../../support/keyboard';
import {buildKilograms} from '../../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../../support/testRepository';

function listVisibleLabels() {
  return screen.queryAllByText(/^B-\d+$/).map(text => text.props.children);
}

/** B-001 is handed over, B-002 left, B-003 filled and B-004 open. */
async function openMixedList() {
  const context = await createActiveCleanup();
  const {event, section, addBag} = context;
  const pier = await context.addSection(event.id, {name: 'Pier'});
  await context.addHandover(event.id, {bagIds: [(await addBag(section)).id]});
  await context.markLeft(event.id, {bagIds: [(await addBag(section)).id]});
  await addBag(pier, {
    wasteType: 'metal',
    weight: buildKilograms(4),
    pieceCount: 1,
  });
  await addBag(pier, {weight: null, pieceCount: null});
  await launchAtEvent(context.services, 'Bags');
  return context;
}

async function chooseFilter(filterName: string, choiceName: string) {
  await pressControl(filterName);
  await pressElement(screen.getByRole('radio', {name: choiceName}));
}

describe('the list', () => {
  it('shows the newest bag first, with totals that exclude left bags', async () => {
    await openMixedList();

    expect(listVisibleLabels()).toEqual(['B-004', 'B-003', 'B-002', 'B-001']);
    expect(
      screen.getByText(
        '3 bags (1 unweighed) · 7.5 kg · 41 pieces (1 bag without a piece count)',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Not counting 1 bag left uncollected'),
    ).toBeOnTheScreen();
  });

  it('shows the notes of a bag that is left uncollected', async () => {
    const {services, event, section, addBag, markLeft} =
      await createActiveCleanup();
    const bag = await addBag(section, {notes: 'Ghost net'});
    await markLeft(event.id, {bagIds: [bag.id]});

    await launchAtEvent(services, 'Bags');

    expect(screen.getByText(/North cove · Ghost net$/)).toBeOnTheScreen();
  });

  it.each([
    ['Section', 'North cove', ['B-002', 'B-001']],
    ['Type', 'Metal', ['B-003']],
    ['Status', 'Handed over', ['B-001']],
    ['Status', 'Waiting for handover', ['B-004', 'B-003']],
  ])('filters by %s: %s', async (filterName, choiceName, expectedLabels) => {
    await openMixedList();

    await chooseFilter(filterName, choiceName);

    expect(listVisibleLabels()).toEqual(expectedLabels);
  });

  it('searches by label, ignoring case', async () => {
    await openMixedList();

    await pressControl('Search bags');
    await enterText('Search by label', 'b-003');

    expect(listVisibleLabels()).toEqual(['B-003']);
  });

  it('hides the filters and the add button while the keyboard is open', async () => {
    await openMixedList();
    await pressControl('Search bags');

    await showKeyboard();

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Status|Add bag)$/)).toBeNull();
  });

  it('offers to clear a filter without matches', async () => {
    await openMixedList();
    await chooseFilter('Type', 'Wood');
    expect(screen.getByText('No bags match')).toBeOnTheScreen();

    await pressControl('Show all bags');

    expect(listVisibleLabels()).toHaveLength(4);
  });

  it('ignores the filter of a deleted section', async () => {
    const {services, repository, event, section, addSection, addBag} =
      await createActiveCleanup();
    await addBag(section);
    const pier = await addSection(event.id, {name: 'Pier'});
    await launchAtEvent(services, 'Bags');
    await chooseFilter('Section', 'Pier');

    await repository.deleteSection(pier.id);
    await pressControl('More actions');
    await pressControl('Finish collection');

    expect(listVisibleLabels()).toEqual(['B-001']);
  });

  it('recovers from a failed read', async () => {
    const {services} = await openMixedList();
    services.database.failStatement(/FROM bags/);
    await chooseFilter('Type', 'Metal');

    await pressControl('Retry');

    expect(listVisibleLabels()).toEqual(['B-003']);
  });
});

describe('the add button', () => {
  it('offers to start a planned event', async () => {
    const {services, addEvent} = await createTestRepository();
    await addEvent();
    await launchAtEvent(services, 'Bags');
    expect(screen.getByText('No bags yet')).toBeOnTheScreen();

    await pressControl('Start cleaning first');
    await pressControl('Start cleaning');

    expect(getControl('Add bag')).toBeOnTheScreen();
  });

  it('offers to resume a finished collection', async () => {
    const {services, repository, event} = await createActiveCleanup();
    await repository.changeEventStatus(event.id, 'finish');
    await launchAtEvent(services, 'Bags');

    await pressControl('Resume cleaning first');
    await pressControl('Resume cleaning');

    expect(getControl('Add bag')).toBeOnTheScreen();
  });

  it('is absent in a closed event', async () => {
    const {services, event, closeEvent} = await createActiveCleanup();
    await closeEvent(event.id);

    await launchAtEvent(services, 'Bags');

    expect(
      screen.getByText('No bags were logged in this cleanup.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Add bag|cleaning first/)).toBeNull();
  });
});

describe('selection', () => {
  it('moves only the selected bags', async () => {
    await openMixedList();
    await pressControl('Select');
    await pressControl(/^B-004/);

    await pressControl('Move, 1 bag');
    await pressControl('North cove');

    expect(getControl(/^B-004/)).toHaveTextContent(/North cove/);
    expect(getControl(/^B-003/)).toHaveTextContent(/Pier/);
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('starts with a long press', async () => {
    await openMixedList();

    await longPressControl(/^B-003/);

    expect(getControl(/^B-003/)).toBeChecked();
  });

  it('explains why a handed-over bag cannot be selected', async () => {
    await openMixedList();
    await pressControl('Select');

    await pressControl(/^B-001/);

    expect(
      screen.getByText('Handed-over bags cannot be moved or deleted'),
    ).toBeOnTheScreen();
    expect(getControl('Move, 0 bags')).toBeOnTheScreen();
  });

  it('selects all matches that are not handed over', async () => {
    await openMixedList();
    await chooseFilter('Type', 'Plastic');

    await pressControl('Select');
    await pressControl('Select all');

    expect(getControl('Move, 2 bags')).toBeOnTheScreen();
  });

  it('ends on Back', async () => {
    const {services} = await openMixedList();
    await longPressControl(/^B-003/);

    await act(async () => services.backButton.press());

    expect(getControl('Select')).toBeOnTheScreen();
  });

  it('ends when another tab opens', async () => {
    await openMixedList();
    await longPressControl(/^B-003/);

    await openTab('Sections');
    await openTab('Bags');

    expect(getControl('Select')).toBeOnTheScreen();
  });
});
