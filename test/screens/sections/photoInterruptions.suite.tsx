import {screen} from '@testing-library/react-native';

import {
  enterText,
  flushUpdates,
  getControl,
  killApp,
  launchApp,
  launchAtEvent,
  pressControl,
  pressElement,
  recreateActivity,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

const STORAGE_FAILURE = /Free up some space/;
const UNREADABLE_FAILURE = /^The image could not be read/;

async function openScreen(steps: string[]) {
  const context = await createActiveCleanup();
  await context.repository.markSectionCleaned(context.section.id);
  await launchAtEvent(context.services);
  for (const step of steps) {
    await pressControl(step);
  }
  return context;
}

async function takePhoto() {
  await pressControl('Add photo');
  await pressControl('Take photo');
}

/** The camera stays open until the returned function is called. */
async function openCamera({camera}) {
  const {takePhoto: returnPhoto} = camera;
  let closeCamera = () => {};
  camera.takePhoto = () =>
    new Promise(resolve => (closeCamera = () => resolve(returnPhoto())));
  await takePhoto();
  return () => closeCamera();
}

/** `marker` is a control that only this screen has. */
const SCREENS = [
  {name: 'section screen', steps: ['North cove'], marker: 'Delete section'},
  {name: 'Compare', steps: ['North cove', 'Compare'], marker: /^Section,/},
  {name: 'section form', steps: ['North cove', 'Edit'], marker: 'Save'},
  {
    name: 'inspection form',
    steps: ['North cove', 'Start follow-up inspection'],
    marker: 'Add spot',
  },
];

describe.each(SCREENS)(
  'while the camera covers the $name',
  ({name, steps, marker}) => {
    test('a recreated activity receives the photo', async () => {
      const {services, repository, event} = await openScreen(steps);
      const closeCamera = await openCamera(services);

      await recreateActivity(closeCamera);
      expect(getControl(marker)).toBeOnTheScreen();
      if (name.endsWith('form')) {
        await pressControl('Save');
      }

      expect((await repository.getEventRecords(event.id)).photos).toHaveLength(
        1,
      );
    });

    test('a kill returns there and reports the photo', async () => {
      const {services} = await openScreen(steps);
      await openCamera(services);

      await killApp(services);
      await launchApp(services);

      expect(getControl(marker)).toBeOnTheScreen();
      expect(screen.getByText('Photo not saved')).toBeOnTheScreen();
    });
  },
);

test('a photo that arrives after the recreation reaches its spot', async () => {
  const {services, repository, event} = await openScreen([
    'North cove',
    'Start follow-up inspection',
    'Add spot',
  ]);
  await enterText('Description', 'Rope');
  const resumeResize = services.imageResizer.pause();
  await pressElement(screen.getAllByRole('button', {name: 'Add photo'})[0]);
  await pressControl('Take photo');

  await recreateActivity();
  await pressControl('Save');
  resumeResize();
  await flushUpdates();

  const {spots, photos} = await repository.getEventRecords(event.id);
  expect(photos).toMatchObject([{ownerId: spots[0].id}]);
});

describe('an activity recreation while Save waits for a photo', () => {
  async function saveDuringImport() {
    const context = await openScreen(['North cove', 'Edit']);
    const resumeResize = context.services.imageResizer.pause();
    await takePhoto();
    await pressControl('Save');
    return {...context, resumeResize};
  }

  test('keeps a photo that is stored before the form returns', async () => {
    const {repository, section, resumeResize} = await saveDuringImport();

    await recreateActivity(resumeResize);
    await pressControl('Save');

    expect(await repository.listSectionPhotos(section.id)).toHaveLength(1);
  });

  test('keeps the file of a photo that is stored afterwards', async () => {
    const {repository, section, listPhotoFiles, resumeResize} =
      await saveDuringImport();

    await recreateActivity();
    resumeResize();
    await flushUpdates();
    await pressControl('Save');

    const [photo] = await repository.listSectionPhotos(section.id);
    expect(listPhotoFiles()).toEqual([photo.fileUri]);
  });
});

test('a kill after a stored photo reports nothing', async () => {
  const {services} = await openScreen(['North cove']);
  await takePhoto();

  await killApp(services);
  await launchApp(services);

  expect(screen.queryByText('Photo not saved')).toBeNull();
});

describe('a failed photo', () => {
  async function failPhoto(steps: string[]) {
    const context = await openScreen(steps);
    context.services.files.failOperation(/^copyFile/);
    await takePhoto();
    return context;
  }

  test('is reported beside the section that Save and new stored', async () => {
    await failPhoto(['Add section']);
    await enterText('Name', 'Pier');

    await pressControl('Save and new');

    expect(screen.getByText('Pier saved')).toBeOnTheScreen();
    expect(screen.getByText('Photo not saved')).toBeOnTheScreen();
    expect(screen.queryByText(STORAGE_FAILURE)).toBeNull();
  });

  test.each(SCREENS)('ends with a retry on the $name', async ({steps}) => {
    await failPhoto(steps);
    expect(screen.getByText(STORAGE_FAILURE)).toBeOnTheScreen();

    await takePhoto();

    expect(screen.queryByText(STORAGE_FAILURE)).toBeNull();
    expect(screen.queryByText('Photo not saved')).toBeNull();
  });

  test('leaves no file when its row cannot be written', async () => {
    const {services, listPhotoFiles} = await openScreen(['North cove']);
    services.database.failStatement(/^INSERT .*INTO photos/);

    await takePhoto();

    expect(screen.getByText(STORAGE_FAILURE)).toBeOnTheScreen();
    expect(listPhotoFiles()).toEqual([]);
  });

  test('does not blame storage for an unreadable image', async () => {
    const {services} = await openScreen(['Add section']);
    services.imageResizer.error = new Error('Cannot decode');

    await takePhoto();

    expect(screen.getByText(UNREADABLE_FAILURE)).toBeOnTheScreen();
  });

  test('blames storage when the resizer has no space', async () => {
    const {services} = await openScreen(['Add section']);
    services.imageResizer.error = new Error('Cannot write');
    services.files.getFreeSpace.mockResolvedValue(0);

    await takePhoto();

    expect(screen.getByText(STORAGE_FAILURE)).toBeOnTheScreen();
  });
});
