import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  flushUpdates,
  getControl,
  getInput,
  launchAtEvent,
  pressControl,
  pressElement,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

async function takePhoto() {
  await pressControl('Add photo');
  await pressControl('Take photo');
}

async function openSectionFormWithPendingPhoto() {
  const context = await createActiveCleanup();
  await context.addPhoto(context.section.id);
  await launchAtEvent(context.services);
  await pressControl('North cove');
  await pressControl('Edit');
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

    await pressControl('Close');

    expect(
      screen.getByText('Discard your changes to “North cove”?'),
    ).toBeOnTheScreen();
  });

  test('Close during a save neither asks nor closes a second screen', async () => {
    const {finishImport} = await openSectionFormWithPendingPhoto();
    await enterText('Name', 'Pier');
    await pressControl('Save');

    await pressControl('Close');
    await finishImport();

    expect(screen.queryByText(/^Discard/)).toBeNull();
    expect(getControl('Mark cleaned')).toBeOnTheScreen();
  });

  test('a save closes its form, not a screen opened since', async () => {
    const {finishImport} = await openSectionFormWithPendingPhoto();
    await pressControl('Save');
    await pressControl(/^Before/);

    await finishImport();
    await pressControl('Back');

    expect(getControl('Mark cleaned')).toBeOnTheScreen();
  });
});

test('a failed photo is not reported again for the next record', async () => {
  const {services} = await createActiveCleanup();
  services.imageResizer.error = new Error('Failed');
  await launchAtEvent(services);
  await pressControl('Add section');
  await enterText('Name', 'Pier');
  await takePhoto();
  await pressControl('Save and new');
  await advanceTime(1000);

  await enterText('Name', 'Dunes');
  await pressControl('Save and new');

  expect(screen.getByText('Dunes saved')).toBeOnTheScreen();
  expect(screen.queryByText(/^Photo not saved/)).toBeNull();
});

test('a form whose route changes to another record shows that record', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section);
  await addBag(section);
  await launchAtEvent(services, 'Bags');
  const secondRow = getControl('B-002');

  await pressControl('B-001');
  await pressElement(secondRow);

  expect(getInput('Label')).toHaveDisplayValue('B-002');
});

test('a form shows the notes that a second form saved above it', async () => {
  const {services, event, section, addBag, addHandover} =
    await createActiveCleanup();
  const bag = await addBag(section);
  await addHandover(event.id, {bagIds: [bag.id]});
  await launchAtEvent(services, 'Bags');
  await pressControl('B-001');
  await pressControl('View handover');
  await pressControl('B-001');
  await enterText('Notes', 'Wet');
  await pressControl('Save notes');

  await pressControl('Back');

  expect(getInput('Notes')).toHaveDisplayValue('Wet');
});
