import {screen} from '@testing-library/react-native';

import {
  flushUpdates,
  getControl,
  launchAtEvent,
  pressControl,
  recreateActivity,
} from '../../support/app';
import {buildExifJpeg} from '../../support/exifJpeg';
import {createActiveCleanup} from '../../support/testRepository';

const FIVE_FILES = [1, 2, 3, 4, 5].map(day => ({
  name: `IMG_${day}.jpg`,
  bytes: buildExifJpeg({
    DateTimeOriginal: `2025:10:0${day} 08:15:00`,
    OffsetTimeOriginal: '+01:00',
  }),
}));

async function openSection() {
  const context = await createActiveCleanup();
  await launchAtEvent(context.services);
  await pressControl('North cove');
  return context;
}

async function chooseFromGallery(services, galleryFiles) {
  services.camera.galleryFiles = galleryFiles;
  await pressControl('Add photo');
  await pressControl('Choose from gallery');
}

function failResizing({imageResizer}, fileName) {
  const {resizeImage} = imageResizer;
  imageResizer.resizeImage = (path, options) =>
    path.endsWith(fileName)
      ? Promise.reject(new Error('Cannot decode'))
      : resizeImage(path, options);
}

describe.each([
  ['on the section screen', [], []],
  ['in the section form', ['Edit'], ['Save']],
])('five photos %s', (_name, openingPresses, savingPresses) => {
  async function pressControls(names) {
    for (const name of names) {
      await pressControl(name);
    }
  }

  test('are added in one selection, with progress', async () => {
    const {services, repository, section} = await openSection();
    await pressControls(openingPresses);
    const resumeResize = services.imageResizer.pause();

    await chooseFromGallery(services, FIVE_FILES);
    expect(screen.getByText('Saving photo 1 of 5')).toBeOnTheScreen();
    resumeResize();
    await flushUpdates();
    await pressControls(savingPresses);

    expect(await repository.listSectionPhotos(section.id)).toHaveLength(5);
  });

  test('keep the other four and name the one that fails', async () => {
    const {services, repository, section} = await openSection();
    await pressControls(openingPresses);
    failResizing(services, 'IMG_3.jpg');

    await chooseFromGallery(services, FIVE_FILES);
    expect(screen.getByText(/^IMG_3\.jpg/)).toBeOnTheScreen();
    await pressControls(savingPresses);

    expect(await repository.listSectionPhotos(section.id)).toHaveLength(4);
  });
});

test('photos stored while the activity is destroyed reach their form once, in order', async () => {
  const {services, repository} = await openSection();
  await pressControl('Edit');
  const resumeResize = services.imageResizer.pause();
  await chooseFromGallery(services, FIVE_FILES.slice(0, 3));

  await recreateActivity(resumeResize);

  const {newPhotos} = JSON.parse(
    (await repository.getLatestDraft()).valuesJson,
  );
  expect(newPhotos.map(photo => photo.takenAt.slice(0, 10))).toEqual([
    '2025-10-01',
    '2025-10-02',
    '2025-10-03',
  ]);
});

test('the confirmation counts the photos that are saved', async () => {
  const {services} = await openSection();
  failResizing(services, 'IMG_3.jpg');

  await chooseFromGallery(services, FIVE_FILES);

  expect(screen.getByText('4 photos saved')).toBeOnTheScreen();
});

test('Compare and the viewer give the EXIF time', async () => {
  const {services} = await openSection();
  await chooseFromGallery(services, [FIVE_FILES[2]]);

  await pressControl('Compare');
  expect(screen.getByText('3 Oct 2025, 08:15')).toBeOnTheScreen();
  await pressControl(/^Before · /);

  expect(screen.getByText('Before · 3 Oct 2025, 08:15')).toBeOnTheScreen();
});

test('Compare says "Added" for a photo without an EXIF time', async () => {
  const {services} = await openSection();
  await chooseFromGallery(services, [{name: null, bytes: buildExifJpeg({})}]);

  await pressControl('Compare');

  expect(getControl(/^Before · Added 18 Apr 2026, 09:00/)).toBeOnTheScreen();
});
