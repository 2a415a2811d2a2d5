import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  flushUpdates,
  getControl,
  getInput,
  launchAtEvent,
  press,
  pressElement,
} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

async function takePhoto() {
  await press('Add photo');
  await press('Take photo');
}

async function openSectionFormWithPendingPhoto() {
  const context = await createActiveCleanup();
  await context.addPhoto(context.section.id);
  await launchAtEvent(context.services);
  await press('North cove');
  await press('Edit');
  const resumeResize = context.services.imageResizer.pause();
  await takePhoto();

  async function finishImport() {
    resumeResize();
    await flushUpdates();
  }
  return {...context, finishImport};
}

describe('while a photo is being imported', () => {
  test('an otherwise untouched form asks before discarding', async () => {
    await openSectionFormWithPendingPhoto();

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Close during a save neither asks nor closes a second screen', async () => {
    const {finishImport} = await openSectionFormWithPendingPhoto();
    await enterText('Name', 'Pier');
    await press('Save');

    await press('Close');
    await finishImport();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(getControl('Mark cleaned')).toBeOnTheScreen();
  });

  test('a save closes its form, not a screen opened since', async () => {
    const {finishImport} = await openSectionFormWithPendingPhoto();
    await press('Save');
    await press(/^Before/);

    await finishImport();
    await press('Back');

    expect(getControl('Mark cleaned')).toBeOnTheScreen();
  });
});

test('a failed photo is not reported again for the next record', async () => {
  const {services} = await createActiveCleanup();
  services.imageResizer.error = new Error('Failed');
  await launchAtEvent(services);
  await press('Add section');
  await enterText('Name', 'Pier');
  await takePhoto();
  await press('Save and new');
  await advanceTime(1000);

  await enterText('Name', 'Dunes');
  await press('Save and new');

  expect(screen.getByText('Dunes saved')).toBeOnTheScreen();
  expect(screen.queryByText(/^Photo not saved/)).toBeNull();
});

test('a form whose route changes to another record shows that record', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section);
  await addBag(section);
  await launchAtEvent(services, 'Bags');
  const secondRow = getControl('B-002');

  await press('B-001');
  await pressElement(secondRow);

  expect(getInput('Label')).toHaveDisplayValue('B-002');
});

test('a form shows the notes that a second form saved above it', async () => {
  const {services, event, section, addBag, addHandover} =
    await createActiveCleanup();
  const bag = await addBag(section);
  await addHandover(event.id, {bagIds: [bag.id]});
  await launchAtEvent(services, 'Bags');
  await press('B-001');
  await press('View handover');
  await press('B-001');
  await enterText('Notes', 'Wet');
  await press('Save notes');

  await press('Back');

  expect(getInput('Notes')).toHaveDisplayValue('Wet');
});
