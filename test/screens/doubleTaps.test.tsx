import {fireEvent} from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  getControl,
  launchAtEvent,
  press,
  waitUntilTouchable,
} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

/** Presses `firstName`, and 300 ms later the control that has replaced it. */
async function doubleTap(firstName: string, secondName: string) {
  await press(firstName);
  await advanceTime(240);
  fireEvent.press(getControl(secondName));
  await flushUpdates();
}

async function openSection() {
  const context = await createActiveCleanup();
  await launchAtEvent(context.services);
  await press('North cove');
  return context;
}

test('does not confirm a deletion', async () => {
  const {repository, event} = await openSection();

  await doubleTap('Delete section', 'Delete');

  expect(await repository.listSections(event.id)).toHaveLength(1);
});

test('does not save the form that it opens', async () => {
  const {repository, event} = await openSection();

  await doubleTap('Add bag', 'Save and new');

  expect((await repository.getEventRecords(event.id)).bags).toEqual([]);
});

test('does not press the screen beneath a saved form', async () => {
  await openSection();
  await press('Mark cleaned');
  await press('Start follow-up inspection');
  await press('Needs recleaning');

  await doubleTap('Save', 'Start follow-up inspection');

  expect(getControl('Delete section')).toBeOnTheScreen();
});

test('does not press the screen beneath a closed sheet', async () => {
  await openSection();
  await press('Delete section');

  await doubleTap('Cancel', 'Mark cleaned');

  expect(getControl('Mark cleaned')).toBeOnTheScreen();
});

test('does not press the next action of a section', async () => {
  await openSection();

  await doubleTap('Mark cleaned', 'Start follow-up inspection');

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
