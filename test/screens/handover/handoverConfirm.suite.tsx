import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  flushUpdates,
  getControl,
  getInput,
  killApp,
  launchApp,
  launchAtEvent,
  openTab,
  pressControl,
  waitUntilTouchable,
} from '../../support/app';
import {pickTime} from '../../support/pickTime';
import {createActiveCleanup} from '../../support/testRepository';

const CONFIRM = /^Confirm handover/;
const DETAILS = 'Role, time, notes';

/** Opens the tab with B-001 selected, B-002 unselected and a recipient typed. */
async function fillHandoverForm() {
  const cleanup = await createActiveCleanup();
  await cleanup.addBag(cleanup.section);
  await cleanup.addBag(cleanup.section);
  await launchAtEvent(cleanup.services, 'Handover');
  await pressControl('B-001');
  await enterText('Recipient', 'Harbour office');
  return cleanup;
}

describe('with 140 ready bags', () => {
  async function launchWithManyBags() {
    const cleanup = await createActiveCleanup();
    const {event, section, addBag} = cleanup;
    await cleanup.addHandover(event.id, {
      bagIds: [(await addBag(section)).id],
      recipientRole: 'Waste services',
    });
    for (let index = 0; index < 140; index += 1) {
      await addBag(section);
    }
    await launchAtEvent(cleanup.services);
    return cleanup;
  }

  test('hands them over in at most 4 presses', async () => {
    const {repository, event} = await launchWithManyBags();
    const pressSpy = jest.spyOn(fireEvent, 'press');

    await openTab('Handover');
    await pressControl('Select all ready');
    await pressControl('Municipal crew · Waste services');
    await pressControl('Confirm handover, 140 bags · 490.0 kg');

    expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(4);
    pressSpy.mockRestore();
    expect((await repository.listHandovers(event.id))[0]).toMatchObject({
      recipientName: 'Municipal crew',
      recipientRole: 'Waste services',
      bagCount: 140,
    });
  });

  test('links to the past handovers above the checklist', async () => {
    await launchWithManyBags();

    await openTab('Handover');

    expect(getControl('Past handovers')).toBeOnTheScreen();
  });
});

test('moves the selected items to a past handover and clears the form', async () => {
  await fillHandoverForm();

  await pressControl(CONFIRM);

  expect(getControl('1 bag · 3.5 kg')).toHaveTextContent(/Harbour office/);
  expect(screen.getByRole('checkbox')).toHaveTextContent(/B-002/);
  expect(getInput('Recipient')).toHaveDisplayValue('');
});

test('stores the role, time and notes', async () => {
  const {repository, event} = await fillHandoverForm();
  await pressControl(DETAILS);
  await enterText('Role', 'Port authority');
  await enterText('Notes', 'Second truck');
  await pickTime('08:15');
  await pressControl('Done');

  await pressControl(CONFIRM);

  expect(await repository.listHandovers(event.id)).toMatchObject([
    {
      recipientRole: 'Port authority',
      handedAt: '2026-04-18T08:15:00.000+02:00',
      notes: 'Second truck',
    },
  ]);
});

test('offers the recent recipients after a name is typed', async () => {
  const {services, event, section, addBag, addHandover} =
    await createActiveCleanup();
  await addHandover(event.id, {
    bagIds: [(await addBag(section)).id],
    recipientRole: 'Driver',
  });
  await addBag(section);
  await launchAtEvent(services, 'Handover');
  await enterText('Recipient', 'Dave');

  await pressControl('Recent recipients');
  await pressControl('Municipal crew');

  expect(getInput('Recipient')).toHaveDisplayValue('Municipal crew');
  expect(getControl(DETAILS)).toHaveTextContent(/^Driver · Now/);
});

describe('a time more than five minutes ahead', () => {
  async function pickTimeAhead() {
    const cleanup = await fillHandoverForm();
    cleanup.services.clock.setTimestamp('2026-04-19T00:10:00.000+02:00');
    await pressControl(DETAILS);
    await pickTime('23:50');
    return cleanup;
  }

  test('is refused as soon as it is picked', async () => {
    await pickTimeAhead();

    expect(screen.getByRole('alert')).toHaveTextContent(/Check the date/);
  });

  test('is not stored', async () => {
    const {repository, event} = await pickTimeAhead();
    await pressControl('Done');

    await pressControl(CONFIRM);

    expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
    expect(await repository.listHandovers(event.id)).toEqual([]);
  });
});

describe('the date of a past cleanup', () => {
  async function fillFormOn(date: string) {
    const cleanup = await createActiveCleanup();
    await cleanup.addBag(cleanup.section);
    cleanup.services.clock.setTimestamp(`${date}T10:00:00.000+02:00`);
    await launchAtEvent(cleanup.services, 'Handover');
    await pressControl('B-001');
    await enterText('Recipient', 'Harbour office');
    return cleanup;
  }

  test('is not offered on the day after', async () => {
    await fillFormOn('2026-04-19');

    expect(screen.queryByText(/^Dated today|^Use /)).toBeNull();
  });

  test('is offered beside the date that would be recorded', async () => {
    await fillFormOn('2026-04-20');

    expect(screen.getByText(/^Dated today, .*20,? /)).toBeOnTheScreen();
  });

  test('is recorded after one press', async () => {
    const {repository, event} = await fillFormOn('2026-04-20');

    await pressControl(/^Use .*18/);
    await pressControl(CONFIRM);

    expect(await repository.listHandovers(event.id)).toMatchObject([
      {handedAt: expect.stringMatching(/^2026-04-18T10:00/)},
    ]);
  });
});

test.each([0, 100])(
  'a second tap after %i ms creates no second handover and no error',
  async delay => {
    const {repository, event} = await fillHandoverForm();
    const button = getControl(CONFIRM);
    await waitUntilTouchable(button);

    fireEvent.press(button);
    if (delay > 0) {
      await advanceTime(delay);
    }
    fireEvent.press(button);
    await flushUpdates();

    expect(screen.queryByRole('alert')).toBeNull();
    expect(await repository.listHandovers(event.id)).toHaveLength(1);
  },
);

test('stores two handovers in a row separately', async () => {
  const {repository, event} = await fillHandoverForm();
  await pressControl(CONFIRM);

  await pressControl('B-002');
  await enterText('Recipient', 'Second truck');
  await pressControl(CONFIRM);

  expect(await repository.listHandovers(event.id)).toHaveLength(2);
});

test('requires a recipient', async () => {
  await fillHandoverForm();
  await enterText('Recipient', '  ');

  await pressControl(CONFIRM);

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
});

test('requires a selected item until one is selected', async () => {
  await fillHandoverForm();
  await pressControl('B-001');

  await pressControl(CONFIRM);
  expect(screen.getByRole('alert')).toHaveTextContent(/^Tick at least one/);

  await pressControl('B-002');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('ignores a selected bag that has been deleted since', async () => {
  const {repository, event} = await fillHandoverForm();
  await pressControl('B-002');
  await openTab('Bags');
  await pressControl('B-002');
  await pressControl(/^Delete/);
  await pressControl(/^Delete/);
  await openTab('Handover');

  await pressControl('Confirm handover, 1 bag · 3.5 kg');

  expect(await repository.listHandovers(event.id)).toMatchObject([
    {bagCount: 1},
  ]);
});

test('restores the recipient and the selection after a kill', async () => {
  const {services} = await fillHandoverForm();
  await advanceTime(500);

  await killApp(services);
  await launchApp(services);

  expect(getInput('Recipient')).toHaveDisplayValue('Harbour office');
  expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(
    /B-001/,
  );
});

describe('with a selected bag that lacks a weight', () => {
  async function confirmWithUnweighedBag() {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section, {weight: null});
    await addBag(section, {weight: null});
    await addBag(section);
    await launchAtEvent(services, 'Handover');
    await pressControl('B-002');
    await pressControl('B-003');
    await enterText('Recipient', 'Harbour office');
    await pressControl(CONFIRM);
  }

  test('names the bag', async () => {
    await confirmWithUnweighedBag();

    expect(
      screen.getByText('Weight and piece count required'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/missing values for: B-002$/)).toBeOnTheScreen();
  });

  test('Weigh now returns to the form with its values intact', async () => {
    await confirmWithUnweighedBag();

    await pressControl('Weigh now');
    await enterText('Weight', '2');
    await pressControl(/^Save/);
    await pressControl('Done');

    expect(getInput('Recipient')).toHaveDisplayValue('Harbour office');
    expect(getControl('Confirm handover, 2 bags · 5.5 kg')).toBeOnTheScreen();
  });

  test('can deselect only that bag', async () => {
    await confirmWithUnweighedBag();

    await pressControl('Untick this bag');

    expect(getControl('Confirm handover, 1 bag · 3.5 kg')).toBeOnTheScreen();
  });
});
