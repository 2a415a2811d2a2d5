import {fireEvent, screen} from '@testing-library/react-native';

import {getNewRecordDraftKey} from '../../models/draft';
import {
  enterText,
  flushUpdates,
  getControl,
  getInput,
  killApp,
  launchApp,
  launchAtEvent,
  pressControl,
} from '../support/app';
import {buildDraft, buildKilograms} from '../support/builders';
import {createActiveCleanup} from '../support/testRepository';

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

async function undoHandover() {
  await pressControl('Undo handover');
  await pressControl('Undo handover');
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
    await pressControl('Cancel');
    await pressControl('Back');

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

    await pressControl('Sharps × 2');
    await pressControl(/^Confirm handover/);

    expect(getControl(SECOND_HANDOVER)).not.toHaveTextContent(/dangerous/);
  });

  test('can be repeated, newest first', async () => {
    await openHandover(SECOND_HANDOVER);
    await undoHandover();

    await pressControl(FIRST_HANDOVER);
    await undoHandover();

    expect(getInput('Recipient')).toHaveDisplayValue('Municipal crew');
    expect(getControl('B-001')).toBeChecked();
    expect(getControl('B-002')).not.toBeChecked();
  });
});

describe('entries that an undo replaces', () => {
  async function undoBothHandovers() {
    const cleanup = await openHandover(SECOND_HANDOVER);
    await undoHandover();
    await pressControl(FIRST_HANDOVER);
    await undoHandover();
    return cleanup;
  }

  test('are confirmed again with their original order and values', async () => {
    const {services, repository, event} = await createTwoHandovers();
    const handovers = await repository.listHandovers(event.id);
    services.clock.setTimestamp('2026-04-18T18:00:00.000+02:00');
    await launchAtEvent(services, 'Handover');
    for (const name of [SECOND_HANDOVER, FIRST_HANDOVER]) {
      await pressControl(name);
      await undoHandover();
    }

    await pressControl(/^Confirm handover/);
    await pressControl(/^Confirm handover/);

    expect(await repository.listHandovers(event.id)).toEqual(
      handovers.map(handover => ({...handover, id: expect.any(String)})),
    );
  });

  test('survive a kill before and after the first confirmation', async () => {
    const {services} = await undoBothHandovers();

    await killApp(services);
    await launchApp(services);
    expect(screen.getByText('1 more handover is kept')).toBeOnTheScreen();
    await pressControl(/^Confirm handover/);
    await killApp(services);
    await launchApp(services);

    expect(getInput('Recipient')).toHaveDisplayValue('Harbour office');
  });

  test('are not confirmed by a double tap', async () => {
    const {repository, event} = await undoBothHandovers();

    await pressControl(/^Confirm handover/);
    fireEvent.press(getControl(/^Confirm handover/));
    await flushUpdates();

    expect(await repository.listHandovers(event.id)).toHaveLength(1);
  });

  test('return when the current entries are discarded', async () => {
    await undoBothHandovers();

    await pressControl('Discard the handover below');
    await pressControl(/^Discard$/);

    expect(getInput('Recipient')).toHaveDisplayValue('Harbour office');
  });

  test('include a stored draft that the form had not yet loaded', async () => {
    const {services, repository, event, section, addBag} =
      await createTwoHandovers();
    await addBag(section);
    await launchAtEvent(services, 'Bags');
    await repository.saveDraft(
      buildDraft({
        key: getNewRecordDraftKey('handover', event.id),
        formName: 'handover',
        valuesJson: JSON.stringify({recipientName: 'Dave'}),
      }),
    );
    await pressControl(/^B-002/);
    await pressControl('View handover');

    await undoHandover();
    await pressControl(/^Confirm handover/);

    expect(getInput('Recipient')).toHaveDisplayValue('Dave');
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

  test('requires a recipient', async () => {
    await openHandover(FIRST_HANDOVER);

    await pressControl('Correct details');
    await enterText('Recipient', '');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
  });
});
