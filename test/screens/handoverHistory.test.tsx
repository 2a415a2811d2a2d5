import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  getInput,
  launchAtEvent,
  press,
} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

const FIRST_HANDOVER = '1 bag · 3.5 kg';
const SECOND_HANDOVER = '1 bag · 4.0 kg';

async function createTwoHandovers() {
  const cleanup = await createActiveCleanup();
  const {event, section, addBag, addHazard, addHandover} = cleanup;
  await addHandover(event.id, {
    recipientName: 'Municipal crew',
    bagIds: [(await addBag(section, {weightTenths: 35})).id],
  });
  await addHandover(event.id, {
    recipientName: 'Harbour office',
    recipientRole: 'Port authority',
    notes: 'Second truck',
    bagIds: [(await addBag(section, {weightTenths: 40})).id],
    hazardIds: [(await addHazard(section)).id],
  });
  return cleanup;
}

async function openHandover(name: string) {
  const cleanup = await createTwoHandovers();
  await launchAtEvent(cleanup.services, 'Handover');
  await press(name);
  return cleanup;
}

async function undoHandover() {
  await press('Undo handover');
  await press('Undo handover');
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

  await press(SECOND_HANDOVER);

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

    await press('Undo handover');

    expect(screen.getByText(/will count as waiting again/)).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    await openHandover(SECOND_HANDOVER);

    await press('Undo handover');
    await press('Cancel');
    await press('Back');

    expect(screen.getByText('Everything is handed over')).toBeOnTheScreen();
  });

  test('refills the form with the recipient and the selection', async () => {
    await openHandover(SECOND_HANDOVER);

    await undoHandover();

    expect(getInput('Recipient')).toHaveDisplayValue('Harbour office');
    expect(getInput('Role')).toHaveDisplayValue('Port authority');
    expect(getControl('B-002')).toBeChecked();
    expect(getControl('Sharps × 2')).toBeChecked();
  });

  test('leaves a form that can be confirmed with other items', async () => {
    await openHandover(SECOND_HANDOVER);
    await undoHandover();

    await press('Sharps × 2');
    await press(/^Confirm handover/);

    expect(getControl(SECOND_HANDOVER)).not.toHaveTextContent(/dangerous/);
  });

  test('can be repeated, newest first', async () => {
    await openHandover(SECOND_HANDOVER);
    await undoHandover();

    await press(FIRST_HANDOVER);
    await undoHandover();

    expect(getInput('Recipient')).toHaveDisplayValue('Municipal crew');
    expect(getControl('B-001')).toBeChecked();
    expect(getControl('B-002')).not.toBeChecked();
  });
});

describe('correction', () => {
  test('changes the recipient of an older handover', async () => {
    await openHandover(FIRST_HANDOVER);

    await press('Correct details');
    await enterText('Recipient', 'County crew');
    await press('Save');

    expect(screen.getByText('County crew')).toBeOnTheScreen();
  });

  test('requires a recipient', async () => {
    await openHandover(FIRST_HANDOVER);

    await press('Correct details');
    await enterText('Recipient', '');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
  });
});
