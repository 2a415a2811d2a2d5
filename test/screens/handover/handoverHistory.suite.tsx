import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {buildKilograms} from '../../support/builders';
import {pickTime} from '../../support/pickTime';
import {createActiveCleanup} from '../../support/testRepository';

const FIRST_HANDOVER = '1 bag · 3.5 kg';
const SECOND_HANDOVER = '1 bag · 4.0 kg';

async function createTwoHandovers() {
  const cleanup = await createActiveCleanup();
  const {event, section, addBag, addHazard, addHandover} = cleanup;
  await addHandover(event.id, {
    recipientName: 'Municipal crew',
    bagIds: [(await addBag(section, {weight: buildKilograms(3.5)})).id],
  });
  await addHandover(event.id, {
    recipientName: 'Harbour office',
    recipientRole: 'Port authority',
    notes: 'Second truck',
    bagIds: [(await addBag(section, {weight: buildKilograms(4)})).id],
    hazardIds: [(await addHazard(section)).id],
  });
  return cleanup;
}

async function openHandover(name: string) {
  const cleanup = await createTwoHandovers();
  await launchAtEvent(cleanup.services, 'Handover');
  await pressControl(name);
  return cleanup;
}

test('shows the facts and only the items of that handover', async () => {
  await openHandover(SECOND_HANDOVER);

  expect(screen.getByText('Port authority')).toBeOnTheScreen();
  expect(screen.getByText('Second truck')).toBeOnTheScreen();
  expect(getControl('B-002')).toBeOnTheScreen();
  expect(getControl('Sharps × 2')).toBeOnTheScreen();
  expect(screen.queryByText('B-001')).toBeNull();
});

test('offers only the receipt in a closed event', async () => {
  const {services, event, closeEvent} = await createTwoHandovers();
  await closeEvent(event.id);
  await launchAtEvent(services, 'Handover');

  await pressControl(SECOND_HANDOVER);

  expect(getControl('Share receipt')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Undo|Correct/})).toBeNull();
});

describe('undo', () => {
  test('is replaced by a reason on an older handover', async () => {
    await openHandover(FIRST_HANDOVER);

    expect(screen.queryByRole('button', {name: 'Undo handover'})).toBeNull();
    expect(screen.getByText(/^Only the most recent/)).toBeOnTheScreen();
  });

  test('says that the items will count as waiting again', async () => {
    await openHandover(SECOND_HANDOVER);

    await pressControl('Undo handover');

    expect(screen.getByText(/will count as waiting again/)).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    await openHandover(SECOND_HANDOVER);

    await pressControl('Undo handover');
    await pressControl('Keep handover');
    await pressControl('Back');

    expect(screen.getByText('Everything is handed over')).toBeOnTheScreen();
  });
});

describe('correction', () => {
  test('changes the recipient of an older handover', async () => {
    await openHandover(FIRST_HANDOVER);

    await pressControl('Correct details');
    await enterText('Recipient', 'County crew');
    await pressControl('Save');

    expect(screen.getByText('County crew')).toBeOnTheScreen();
  });

  test('offers the date of a past cleanup', async () => {
    const {services, repository, event} = await createTwoHandovers();
    await repository.saveEvent({...event, date: '2025-10-07'});
    await launchAtEvent(services, 'Handover');
    await pressControl(FIRST_HANDOVER);
    await pressControl('Correct details');

    await pressControl('Use the cleanup’s date, 7 Oct 2025');
    await pressControl('Save');

    expect(screen.getByText(/^7 Oct 2025, /)).toBeOnTheScreen();
  });

  test('refuses a time ahead, beside the time', async () => {
    await openHandover(FIRST_HANDOVER);

    await pressControl('Correct details');
    await pickTime('23:50');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
  });

  test('requires a recipient', async () => {
    await openHandover(FIRST_HANDOVER);

    await pressControl('Correct details');
    await enterText('Recipient', '');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
  });
});
