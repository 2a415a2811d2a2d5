import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {
  changeAppState,
  enterText,
  flushUpdates,
  getControl,
  killApp,
  launchAtEvent,
  pressControl,
  pressBackButton,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

async function openSection(services) {
  await launchAtEvent(services);
  await pressControl('North cove');
}

async function openSectionForm() {
  const context = await createActiveCleanup();
  await launchAtEvent(context.services);
  await pressControl('Add section');
  await enterText('Name', 'Pier');
  return context;
}

async function openSectionWithPhoto() {
  const context = await createActiveCleanup();
  const photo = await context.addPhoto(context.section.id, {kind: 'before'});
  await openSection(context.services);
  return {...context, photo};
}

async function takePhoto() {
  await pressControl('Add photo');
  await pressControl('Take photo');
}

describe('capture', () => {
  test('stores a photo under the chosen tag', async () => {
    const {services, repository, section} = await createActiveCleanup();
    await openSection(services);

    await pressControl('Add photo');
    await pressControl('After');
    await pressControl('Take photo');

    expect(await repository.listSectionPhotos(section.id)).toMatchObject([
      {kind: 'after'},
    ]);
  });

  test('resizes to 2048 px at quality 70', async () => {
    const {services} = await openSectionForm();

    await takePhoto();

    expect(services.imageResizer.calls).toMatchObject([
      {options: {maxSide: 2048, quality: 70}},
    ]);
  });

  test('leaves no temporary file', async () => {
    const {services} = await openSectionForm();

    await takePhoto();

    expect(services.files.listFiles(services.files.temporaryDirectory)).toEqual(
      [],
    );
  });

  test('the permission notice opens the system settings', async () => {
    const {services} = await openSectionForm();
    services.camera.permission = 'denied';

    await pressControl('Add photo');
    await pressControl('Open settings');

    expect(services.camera.openSettingsCount).toBe(1);
  });

  test('rechecks the permission on return to the app', async () => {
    const {services} = await openSectionForm();
    services.camera.permission = 'denied';
    await pressControl('Add photo');

    services.camera.permission = 'granted';
    await changeAppState('active');

    expect(getControl('Take photo')).toBeOnTheScreen();
  });

  test('Android Back closes the sheet and keeps the form', async () => {
    const {services} = await openSectionForm();
    await pressControl('Add photo');

    await pressBackButton(services);

    expect(screen.getByDisplayValue('Pier')).toBeOnTheScreen();
  });
});

describe('in a form', () => {
  test('Save waits for a photo that is still being resized', async () => {
    const {services, repository, event} = await openSectionForm();
    const resumeResize = services.imageResizer.pause();
    await takePhoto();

    await pressControl('Save');
    resumeResize();
    await flushUpdates();

    expect((await repository.getEventRecords(event.id)).photos).toHaveLength(1);
  });

  test.each([
    ['resize', services => (services.imageResizer.error = new Error('Failed'))],
    ['copy', services => services.files.failOperation(/^copyFile/)],
  ])(
    'saves the record with "Photo not saved" after a failed %s',
    async (_step, injectFault) => {
      const {services} = await openSectionForm();
      injectFault(services);
      await takePhoto();

      await pressControl('Save');

      expect(getControl('Pier')).toBeOnTheScreen();
      expect(screen.getByText('Photo not saved')).toBeOnTheScreen();
    },
  );

  test('discarding the form deletes its photo file', async () => {
    const {listPhotoFiles} = await openSectionForm();
    await takePhoto();
    expect(listPhotoFiles()).toHaveLength(1);

    await pressControl('Close');
    await pressControl('Discard');

    expect(listPhotoFiles()).toEqual([]);
  });

  test('a photo removed before saving leaves no file', async () => {
    const {listPhotoFiles} = await openSectionForm();
    await takePhoto();

    await pressControl(/^Before photo/);
    await pressControl('Delete photo');
    await pressControl('Delete');
    await pressControl('Save');

    expect(listPhotoFiles()).toEqual([]);
  });

  test('a photo removed before closing the emptied form leaves no file', async () => {
    const {listPhotoFiles} = await openSectionForm();
    await takePhoto();

    await pressControl(/^Before photo/);
    await pressControl('Delete photo');
    await pressControl('Delete');
    await enterText('Name', '');
    await pressControl('Close');

    expect(listPhotoFiles()).toEqual([]);
  });

  test('a photo stored after its form is discarded leaves no file', async () => {
    const {services, listPhotoFiles} = await openSectionForm();
    const resumeResize = services.imageResizer.pause();
    await takePhoto();

    await pressControl('Close');
    await pressControl('Discard');
    resumeResize();
    await flushUpdates();

    expect(listPhotoFiles()).toEqual([]);
  });
});

describe('stored photos', () => {
  test('the viewer retags a photo', async () => {
    const {repository, photo} = await openSectionWithPhoto();

    await pressControl(/^Before photo/);
    await pressControl('After');

    expect((await repository.getPhoto(photo.id)).kind).toBe('after');
  });

  test('the viewer shares a photo', async () => {
    const {services} = await openSectionWithPhoto();

    await pressControl(/^Before photo/);
    await pressControl('Share photo');

    expect(services.sharing.sharedFiles).toMatchObject([
      {mimeType: 'image/jpeg'},
    ]);
  });

  test('the viewer offers no changes in a closed event', async () => {
    const {services, event, section, addPhoto, closeEvent} =
      await createActiveCleanup();
    await addPhoto(section.id, {kind: 'before'});
    await closeEvent(event.id);
    await openSection(services);

    await pressControl(/^Before photo/);

    expect(screen.queryByRole('button', {name: 'Delete photo'})).toBeNull();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('a missing file shows a placeholder', async () => {
    await openSectionWithPhoto();
    await pressControl(/^Before photo/);

    fireEvent(screen.UNSAFE_getAllByType(Image).at(-1), 'error');

    expect(screen.getByText('Photo file is missing')).toBeOnTheScreen();
  });

  test('the viewer names a missing file to a screen reader', async () => {
    await openSectionWithPhoto();
    await pressControl(/^Before photo/);

    fireEvent(screen.UNSAFE_getAllByType(Image).at(-1), 'error');

    expect(
      screen.getByLabelText(/^Before photo.*, Photo file is missing$/),
    ).toBeOnTheScreen();
  });

  test('a photo loads from the new directory after the storage path changes', async () => {
    const {services, photo} = await openSectionWithPhoto();
    await killApp(services);

    services.files.movePhotoDirectory('/updated/photos');
    await openSection(services);

    expect(screen.UNSAFE_getAllByType(Image).at(-1).props.source.uri).toContain(
      `/updated/photos/${photo.fileUri}`,
    );
  });
});

describe('comparison', () => {
  test('the after side includes inspection photos', async () => {
    const {services, section, storePhoto, addInspection} =
      await createActiveCleanup();
    await addInspection(section.id, {
      newPhotos: [await storePhoto({kind: 'after'})],
    });
    await openSection(services);

    await pressControl('Compare');

    expect(getControl(/^After · /)).toBeOnTheScreen();
  });

  test('captures the missing side', async () => {
    await openSectionWithPhoto();
    await pressControl('Compare');

    await pressControl('Add after photo');
    await pressControl('Take photo');

    expect(getControl(/^After · /)).toBeOnTheScreen();
  });

  test('the swipe divider moves with an accessibility action', async () => {
    const {section, addPhoto} = await openSectionWithPhoto();
    await addPhoto(section.id, {kind: 'after'});
    await pressControl('Compare');
    await pressControl('Swipe');

    fireEvent(screen.getByLabelText(/^Divider/), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(screen.getByLabelText(/^Divider/)).toHaveAccessibilityValue({
      now: 75,
    });
  });
});
