import {fireEvent} from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  getControl,
  launchAtEvent,
  pressControl,
  waitUntilTouchable,
} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

/** Presses `firstName`, and 300 ms later the control that has replaced it. */
async function doubleTapControl(firstName: string, secondName: string) {
  await pressControl(firstName);
  await advanceTime(240);
  fireEvent.press(getControl(secondName));
  await flushUpdates();
}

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
