import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  DRAFT_DEADLINE_MS,
  enterText,
  flushUpdates,
  getControl,
  getInput,
  killApp,
  launchApp,
  launchAtEvent,
  pressControl,
  waitUntilTouchable,
} from '../../support/app';
import {makeDatabasePausable} from '../../support/slowDatabase';
import {createActiveCleanup} from '../../support/testRepository';

const RETYPE_MESSAGE = 'After saving, retype:';

async function openForm(tab, buttonLabel: string, unweighedCount = 0) {
  const context = await createActiveCleanup();
  for (let index = 0; index < unweighedCount; index += 1) {
    await context.addBag(context.section, {weight: null});
  }
  const pauseStatements = makeDatabasePausable(context.services);
  await launchAtEvent(context.services, tab);
  await pressControl(buttonLabel);

  async function listWeights() {
    const {bags} = await context.repository.getEventRecords(context.event.id);
    return bags.map(bag => bag.weight?.tenths ?? null);
  }
  return {...context, pauseStatements, listWeights};
}

async function typeKeys(label: string, keys: string) {
  await enterText(label, getInput(label).props.value + keys);
}

describe.each([
  ['new bag', 'Bags', 'Add bag', 0, 'Weight', 'Save and new'],
  ['weighing', 'Bags', 'Weigh now', 2, 'Weight', 'Save and next'],
  ['section', undefined, 'Add section', 0, 'Name', 'Save and new'],
])('the %s form', (_form, tab, opener, unweighedCount, label, save) => {
  test('gives keys typed during the write to the next record', async () => {
    const {pauseStatements} = await openForm(tab, opener, unweighedCount);
    await enterText(label, '3.5');
    const resume = pauseStatements(/^COMMIT/);

    await pressControl(save);
    await typeKeys(label, '1');
    resume();
    await flushUpdates();
    await typeKeys(label, '2.5');

    expect(getInput(label)).toHaveDisplayValue('12.5');
  });

  test('brings the submitted values back when the write fails', async () => {
    const {services} = await openForm(tab, opener, unweighedCount);
    await enterText(label, '3.5');
    services.database.failStatement(/^COMMIT/, {isPersistent: true});

    await pressControl(save);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.queryByText(RETYPE_MESSAGE, {exact: false})).toBeNull();
    expect(getInput(label)).toHaveDisplayValue('3.5');
  });

  test('quotes the keys typed during a write that fails', async () => {
    const {services, pauseStatements} = await openForm(
      tab,
      opener,
      unweighedCount,
    );
    await enterText(label, '3.5');
    const resume = pauseStatements(/^COMMIT/);
    services.database.failStatement(/^COMMIT/, {isPersistent: true});

    await pressControl(save);
    await typeKeys(label, '12.5');
    resume();
    await flushUpdates();

    expect(getInput(label)).toHaveDisplayValue('3.5');
    expect(
      screen.getByText(new RegExp(`${RETYPE_MESSAGE} ${label} 12\\.5$`)),
    ).toBeOnTheScreen();
  });

  test('stays open while its write can still fail', async () => {
    const {pauseStatements} = await openForm(tab, opener, unweighedCount);
    await enterText(label, '3.5');
    pauseStatements(/^COMMIT/);
    await pressControl(save);

    await pressControl('Close');

    expect(getControl(save)).toBeOnTheScreen();
  });
});

test('quotes the keys typed before a duplicate label is refused', async () => {
  const {pauseStatements} = await openForm('Bags', 'Add bag', 1);
  await enterText('Label', 'B-001');
  const resume = pauseStatements(/^BEGIN/);

  await pressControl('Save and new');
  await typeKeys('Weight', '12.5');
  await typeKeys('Pieces', '40');
  resume();
  await flushUpdates();

  expect(
    screen.getByText('Label already used in this event'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(`${RETYPE_MESSAGE} Weight 12.5 · Pieces 40`),
  ).toBeOnTheScreen();
});

test('keeps the draft until the write when its timer is overdue', async () => {
  const {services, pauseStatements} = await openForm('Bags', 'Add bag');
  await waitUntilTouchable(getControl('Save and new'));
  await enterText('Weight', '4.2');
  await advanceTime(DRAFT_DEADLINE_MS);
  await enterText('Notes', 'Wet');
  const resume = pauseStatements(/^INSERT INTO bags/);

  // Advances the clock without running timers, as a busy JavaScript thread does.
  jest.setSystemTime(Date.now() + DRAFT_DEADLINE_MS);
  fireEvent.press(getControl('Save and new'));
  await flushUpdates();
  services.database.failStatement(/^(?!ROLLBACK)/, {isPersistent: true});
  resume();
  await killApp(services);
  await launchApp(services);

  expect(getInput('Weight')).toHaveDisplayValue('4.2');
});

test('ignores Skip during the write of Save and next', async () => {
  const {pauseStatements} = await openForm('Bags', 'Weigh now', 3);
  await enterText('Weight', '3.5');
  const resume = pauseStatements(/^COMMIT/);
  await pressControl('Save and next');

  await pressControl('Skip');
  resume();
  await flushUpdates();

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('saves six empty bags 750 ms apart', async () => {
  const {listWeights} = await openForm('Bags', 'Add bag');
  await waitUntilTouchable(getControl('Save and new'));

  for (let count = 0; count < 6; count += 1) {
    fireEvent.press(getControl('Save and new'));
    await advanceTime(375);
    await advanceTime(375);
  }

  expect(await listWeights()).toHaveLength(6);
});

describe('Save on the untouched form after Save and new', () => {
  async function saveAfterBag(weight: string) {
    const context = await openForm('Bags', 'Add bag');
    await enterText('Weight', weight);
    await pressControl('Save and new');
    await pressControl('Save');
    return context;
  }

  test('can finish without an empty bag after a weighed one', async () => {
    const {listWeights} = await saveAfterBag('3.5');
    expect(screen.getByText('Save B-002 as an empty bag?')).toBeOnTheScreen();

    await pressControl('Finish without it');

    expect(getControl('Add bag')).toBeOnTheScreen();
    expect(await listWeights()).toEqual([35]);
  });

  test('can store the empty bag after a weighed one', async () => {
    const {listWeights} = await saveAfterBag('3.5');

    await pressControl('Save empty bag');

    expect(await listWeights()).toEqual([35, null]);
  });

  test('stores an empty bag after an empty one without a question', async () => {
    const {listWeights} = await saveAfterBag('');

    expect(await listWeights()).toEqual([null, null]);
  });

  test('closes the section form', async () => {
    await openForm(undefined, 'Add section');
    await enterText('Name', 'Pier');
    await pressControl('Save and new');

    await pressControl('Save');

    expect(getControl('Add section')).toBeOnTheScreen();
  });
});
