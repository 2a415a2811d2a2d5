import {fireEvent, screen} from '@testing-library/react-native';

import {
  doubleTapControl,
  flushUpdates,
  getControl,
  launchAtEvent,
  pressControl,
  waitUntilTouchable,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

async function openSection() {
  const context = await createActiveCleanup();
  await launchAtEvent(context.services);
  await pressControl('North cove');
  return context;
}

test('does not confirm a deletion', async () => {
  const {repository, event} = await openSection();

  await doubleTapControl('Delete section', 'Delete');

  expect(await repository.listSections(event.id)).toHaveLength(1);
});

test('does not save the form that it opens', async () => {
  const {repository, event} = await openSection();

  await doubleTapControl('Add bag', 'Save and new');

  expect((await repository.getEventRecords(event.id)).bags).toEqual([]);
});

test('does not press the screen beneath a saved form', async () => {
  await openSection();
  await pressControl('Mark cleaned');
  await pressControl('Start follow-up inspection');
  await pressControl('Needs recleaning');

  await doubleTapControl('Save', 'Start follow-up inspection');

  expect(getControl('Delete section')).toBeOnTheScreen();
});

test('does not press the screen beneath a closed sheet', async () => {
  await openSection();
  await pressControl('Delete section');

  await doubleTapControl('Cancel', 'Mark cleaned');

  expect(getControl('Mark cleaned')).toBeOnTheScreen();
});

test('does not press the next action of a section', async () => {
  await openSection();

  await doubleTapControl('Mark cleaned', 'Start follow-up inspection');

  expect(getControl('Delete section')).toBeOnTheScreen();
});

test('does not repeat a write that is still running', async () => {
  await openSection();
  const button = getControl('Mark cleaned');
  await waitUntilTouchable(button);

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(getControl('Start follow-up inspection')).toBeOnTheScreen();
});

test('removes one spot', async () => {
  await openSection();
  await pressControl('Mark cleaned');
  await pressControl('Start follow-up inspection');
  await pressControl('Add spot');
  await pressControl('Add spot');

  await doubleTapControl('Remove spot 1');

  expect(screen.getAllByLabelText('Description')).toHaveLength(1);
});

test('keeps the selection of Select all ready', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section);
  await launchAtEvent(services, 'Handover');

  await doubleTapControl('Select all ready', /^Clear/);

  expect(getControl(/^B-001/)).toBeChecked();
});

test('does not reopen the export menu', async () => {
  const {services} = await createActiveCleanup();
  await launchAtEvent(services, 'Summary');
  await pressControl('Export');

  await doubleTapControl(/^Share text report/, 'Export');

  expect(screen.queryByText('Share text report')).toBeNull();
});

describe('in the weighing queue', () => {
  async function openQueue(bagCount: number) {
    const {services, section, addBag} = await createActiveCleanup();
    for (let index = 0; index < bagCount; index += 1) {
      await addBag(section, {pieceCount: null});
    }
    await launchAtEvent(services, 'Bags');
    await pressControl('Count now');
  }

  test('skips one bag', async () => {
    await openQueue(3);

    await doubleTapControl('Skip');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('leaves the result open after the last bag', async () => {
    await openQueue(1);

    await doubleTapControl('Save and next', 'Done');

    expect(getControl('Done')).toBeOnTheScreen();
  });
});
