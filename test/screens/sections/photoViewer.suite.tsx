import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {getControl, launchAtEvent, pressControl} from '../../support/app';
import {pickTime} from '../../support/pickTime';
import {createActiveCleanup} from '../../support/testRepository';

const ADDED_PHOTO = {timeSource: 'added'};
const AFTER_PHOTO = {kind: 'after', takenAt: '2026-04-18T12:30:00.000+02:00'};

/** Opens the first of `photos` in the viewer. */
async function openViewer(...photos) {
  const context = await createActiveCleanup();
  for (const photo of photos) {
    await context.addPhoto(context.section.id, photo);
  }
  await launchAtEvent(context.services);
  await pressControl('North cove');
  await pressControl(/^Before photo/);
  return context;
}

async function openUnsavedPhoto() {
  const context = await createActiveCleanup();
  await launchAtEvent(context.services);
  await pressControl('North cove');
  await pressControl('Edit');
  await pressControl('Add photo');
  await pressControl('Choose from gallery');
  await pressControl(/^Before photo/);
  return context;
}

async function correctTime(time) {
  await pressControl('Correct the time');
  await pickTime(time);
  await pressControl('Save');
}

describe('stored photos', () => {
  test("Next photo shows the section's next photo", async () => {
    await openViewer({}, AFTER_PHOTO);

    await pressControl('Next photo');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('After · 18 Apr 2026, 12:30')).toBeOnTheScreen();
    expect(getControl('Next photo')).toBeDisabled();
  });

  test('Delete removes the shown photo, not the opened one', async () => {
    const {repository, section} = await openViewer({}, AFTER_PHOTO);
    await pressControl('Next photo');

    await pressControl('Delete photo');
    await pressControl('Delete');

    expect(await repository.listSectionPhotos(section.id)).toMatchObject([
      {kind: 'before'},
    ]);
  });

  test('the next photo is not zoomed', async () => {
    await openViewer({}, AFTER_PHOTO);
    await pressControl('Zoom in');
    expect(getControl('Zoom out')).toBeOnTheScreen();

    await pressControl('Next photo');

    expect(getControl('Zoom in')).toBeOnTheScreen();
  });

  test('decodes the photo at its full resolution', async () => {
    await openViewer({});

    const image = screen.UNSAFE_getAllByType(Image).at(-1);

    expect(image.props.allowDownscaling).toBe(false);
  });

  test('a corrected time replaces "Added"', async () => {
    await openViewer(ADDED_PHOTO);
    expect(
      screen.getByText('Before · Added 18 Apr 2026, 09:00'),
    ).toBeOnTheScreen();

    await correctTime('07:15');

    expect(screen.getByText('Before · 18 Apr 2026, 07:15')).toBeOnTheScreen();
  });

  test('keeps the picked time for a retry after a failed write', async () => {
    const {services} = await openViewer(ADDED_PHOTO);
    services.database.failStatement(/^COMMIT/, {isPersistent: true});
    await correctTime('07:15');
    await pressControl('OK');

    services.database.clearFaults();
    await pressControl('Save');

    expect(screen.getByText('Before · 18 Apr 2026, 07:15')).toBeOnTheScreen();
  });

  test('refuses a time ahead with the cause', async () => {
    await openViewer(ADDED_PHOTO);

    await correctTime('23:50');

    expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
  });
});

describe('dismissing the time sheet', () => {
  async function dismissSheet(time?: string) {
    await openViewer(ADDED_PHOTO);
    await pressControl('Correct the time');
    if (time) {
      await pickTime(time);
    }
    await pressControl('Dismiss');
  }

  test('asks nothing while the time is unchanged', async () => {
    await dismissSheet();

    expect(screen.queryByText(/^Discard|^When was/)).toBeNull();
  });

  test('keeps a changed time on Keep editing', async () => {
    await dismissSheet('07:15');
    expect(screen.getByText('Discard the photo’s new time?')).toBeOnTheScreen();

    await pressControl('Keep editing');

    expect(getControl('Time, 07:15')).toBeOnTheScreen();
  });

  test('drops a changed time on Discard', async () => {
    await dismissSheet('07:15');

    await pressControl('Discard');

    expect(screen.queryByText(/^When was/)).toBeNull();
    expect(
      screen.getByText('Before · Added 18 Apr 2026, 09:00'),
    ).toBeOnTheScreen();
  });
});

describe('an unsaved photo', () => {
  test('stays when its deletion is cancelled', async () => {
    await openUnsavedPhoto();

    await pressControl('Delete photo');
    await pressControl('Cancel');
    await pressControl('Back');

    expect(getControl(/^Before photo/)).toBeOnTheScreen();
  });

  test('is saved with its corrected time', async () => {
    const {repository, section} = await openUnsavedPhoto();

    await correctTime('07:15');
    await pressControl('Back');
    await pressControl('Save');

    expect(await repository.listSectionPhotos(section.id)).toMatchObject([
      {takenAt: '2026-04-18T07:15:00.000+02:00', timeSource: 'taken'},
    ]);
  });
});
