import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {
  advanceTime,
  DRAFT_DEADLINE_MS,
  changeAppState,
  doubleTapControl,
  enterText,
  getControl,
  getInput,
  killApp,
  launchApp,
  launchAtEvent,
  openTab,
  pressControl,
  pressElement,
  waitUntilTouchable,
} from '../../support/app';
import {buildKilograms} from '../../support/builders';
import {createActiveCleanup} from '../../support/testRepository';

async function relaunchApp(services) {
  await killApp(services);
  await launchApp(services);
}

async function openNewBagForm() {
  const context = await createActiveCleanup();
  await context.addBag(context.section, {
    label: 'B-001',
    weight: buildKilograms(3.5),
  });
  await launchAtEvent(context.services, 'Bags');
  await pressControl('Add bag');
  return context;
}

async function startInspectionWithSpotPhoto() {
  const context = await createActiveCleanup();
  await context.repository.markSectionCleaned(context.section.id);
  await launchAtEvent(context.services);
  await pressControl('North cove');
  await pressControl('Start follow-up inspection');
  await pressControl('Add spot');
  await enterText('Description', 'Rope');
  await pressElement(screen.getAllByRole('button', {name: 'Add photo'})[0]);
  await pressControl('Take photo');
  await advanceTime(DRAFT_DEADLINE_MS);
  return context;
}

test('stores continuous typing within half a second', async () => {
  const {repository} = await openNewBagForm();

  for (const text of ['a', 'ab', 'abc', 'abcd']) {
    await enterText('Notes', text);
    await advanceTime(60);
  }

  expect((await repository.getLatestDraft()).valuesJson).toContain('"abc');
});

test('stores the draft at once when the app goes to the background', async () => {
  const {services} = await openNewBagForm();
  await enterText('Weight', '4,2');

  await changeAppState('background');
  await relaunchApp(services);

  expect(getInput('Weight')).toHaveDisplayValue('4,2');
});

test('stores the draft before the camera opens', async () => {
  const {services} = await createActiveCleanup();
  services.camera.takePhoto = () => new Promise(() => {});
  await launchAtEvent(services, 'Dangerous');
  await pressControl('Add dangerous item');
  await pressControl('Sharps');
  await enterText('Count', '2');

  await pressControl('Add photo');
  await pressControl('Take photo');
  await relaunchApp(services);

  expect(getControl('Sharps')).toBeChecked();
  expect(getInput('Count')).toHaveDisplayValue('2');
});

test('returns to the form beneath when two were open', async () => {
  const {services} = await openNewBagForm();
  await enterText('Weight', '4.2');
  await pressControl('Add dangerous item');
  await pressControl('Sharps');
  await enterText('Count', '2');
  await advanceTime(DRAFT_DEADLINE_MS);

  await relaunchApp(services);
  expect(getInput('Count')).toHaveDisplayValue('2');
  await pressControl('Save');

  expect(getInput('Weight')).toHaveDisplayValue('4.2');
});

test('restores spots and their photos, which then save', async () => {
  const {services, repository, event, listPhotoFiles} =
    await startInspectionWithSpotPhoto();

  await relaunchApp(services);
  await pressControl('Save');

  const {spots, photos} = await repository.getEventRecords(event.id);
  expect(spots).toMatchObject([{description: 'Rope'}]);
  expect(photos).toMatchObject([
    {ownerId: spots[0].id, fileUri: listPhotoFiles()[0]},
  ]);
});

test('discarding a restored draft deletes its photo file', async () => {
  const {services, listPhotoFiles} = await startInspectionWithSpotPhoto();
  await relaunchApp(services);

  await pressControl('Close');
  await pressControl('Discard');

  expect(listPhotoFiles()).toEqual([]);
});

test('drops a draft whose section is gone, with its photos', async () => {
  const {services, repository, section, listPhotoFiles} =
    await startInspectionWithSpotPhoto();
  await killApp(services);

  await repository.deleteSection(section.id);
  await launchApp(services);

  expect(getControl(/^Spring cleanup/)).toBeOnTheScreen();
  expect(listPhotoFiles()).toEqual([]);
});

test('drops the draft of a new bag whose chosen section is gone', async () => {
  const {services, repository, section} = await createActiveCleanup();
  await launchAtEvent(services, 'Bags');
  await pressControl('Add bag');
  await enterText('Weight', '4.2');
  await advanceTime(DRAFT_DEADLINE_MS);
  await killApp(services);

  await repository.deleteSection(section.id);

  expect(await repository.getLatestDraft()).toBeNull();
});

test('a draft of a new bag does not appear in the edit form of another', async () => {
  const {repository} = await openNewBagForm();
  await enterText('Weight', '9.9');
  await advanceTime(DRAFT_DEADLINE_MS);
  const draft = await repository.getLatestDraft();
  await pressControl('Close');
  await pressControl('Discard');
  await repository.saveDraft(draft);

  await pressControl('B-001');

  expect(getInput('Weight')).toHaveDisplayValue('3.5');
});

test('a discarded form does not return after a kill', async () => {
  const {services} = await openNewBagForm();
  await enterText('Weight', '4.2');
  await advanceTime(DRAFT_DEADLINE_MS);
  await pressControl('Close');
  await pressControl('Discard');

  await relaunchApp(services);

  expect(getControl(/^Spring cleanup/)).toBeOnTheScreen();
});

test('a change just before a failed save returns after a kill', async () => {
  const {services} = await openNewBagForm();
  await waitUntilTouchable(getControl('Save'));
  await enterText('Label', 'B-001');
  await pressControl('Save');

  await relaunchApp(services);

  expect(getInput('Label')).toHaveDisplayValue('B-001');
});

test('an untouched form closes without a question', async () => {
  await openNewBagForm();

  await pressControl('Close');

  expect(getControl('Add bag')).toBeOnTheScreen();
});

test('a just-saved form closes without a question', async () => {
  await openNewBagForm();
  await enterText('Weight', '4.2');
  await pressControl('Save and new');

  await pressControl('Close');

  expect(getControl('Add bag')).toBeOnTheScreen();
});

test('a second tap on Save and new after the first has finished adds no empty bag', async () => {
  const {repository, event} = await openNewBagForm();
  await enterText('Weight', '4.2');

  await doubleTapControl('Save and new');

  expect((await repository.getEventRecords(event.id)).bags).toHaveLength(2);
});

test('Android Back on a changed form asks before discarding', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openNewBagForm();
  await enterText('Weight', '4.2');

  await act(async () => addListener.mock.lastCall[1]());

  expect(screen.getByText('Discard the new bag B-002?')).toBeOnTheScreen();
});

test('returns to the tab of the draft, not to a tab that a link opened earlier', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  for (let count = 0; count < 5; count += 1) {
    await addBag(section);
  }
  await launchAtEvent(services);
  await pressControl('North cove');
  await pressControl(/^Show all/);
  await openTab('Handover');
  await enterText('Recipient', 'Harbour office');
  await advanceTime(DRAFT_DEADLINE_MS);

  await relaunchApp(services);

  expect(getInput('Recipient')).toHaveDisplayValue('Harbour office');
});

test('returns to a restored form after a second kill', async () => {
  const {services} = await openNewBagForm();
  await enterText('Weight', '4.2');
  await advanceTime(DRAFT_DEADLINE_MS);
  await relaunchApp(services);

  await relaunchApp(services);

  expect(getInput('Weight')).toHaveDisplayValue('4.2');
});

test('a draft whose form no longer appears redirects only one launch', async () => {
  const {services, event, section, addBag, addHandover} =
    await createActiveCleanup();
  const bag = await addBag(section);
  await launchAtEvent(services, 'Bags');
  await pressControl('B-001');
  await enterText('Weight', '4.2');
  await advanceTime(DRAFT_DEADLINE_MS);
  await killApp(services);
  await addHandover(event.id, {bagIds: [bag.id]});
  await launchApp(services);

  await relaunchApp(services);

  expect(getControl(/^Spring cleanup/)).toBeOnTheScreen();
});
