import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  getControl,
  getInput,
  killApp,
  launchApp,
  launchAtEvent,
  openTab,
  pressControl,
  pressElement,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

const MARK_LEFT = 'Mark as left uncollected';

async function openLeftSheet() {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section, {weight: null});
  await launchAtEvent(services, 'Handover');
  await pressControl('B-001');
  await pressControl(MARK_LEFT);
  return services;
}

test('needs neither a recipient nor a weight', async () => {
  await openLeftSheet();

  await enterText('Reason', 'Buried in the sand');
  await pressControl(MARK_LEFT);
  await openTab('Issues');

  expect(getControl('B-001 left uncollected')).toHaveTextContent(
    /Buried in the sand/,
  );
});

test('leaves no unsaved values behind', async () => {
  await openLeftSheet();
  await enterText('Reason', 'Buried in the sand');
  await pressControl(MARK_LEFT);

  await pressControl('Back');

  expect(screen.queryByText(/^Discard/)).toBeNull();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('requires a reason', async () => {
  await openLeftSheet();

  await pressControl(MARK_LEFT);

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
});

test('requires a selected item', async () => {
  await openLeftSheet();
  await pressControl('Dismiss');
  await pressControl('B-001');

  await pressControl(MARK_LEFT);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Tick at least one/);
});

test('hides the sheet from screen readers beneath the discard question', async () => {
  await openLeftSheet();
  await enterText('Reason', 'Buried');

  await pressControl('Dismiss');

  expect(getControl('Keep editing')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reason')).toBeNull();
});

test('keeps the selection when the reason is discarded', async () => {
  await openLeftSheet();
  await enterText('Reason', 'Buried');

  await pressControl('Dismiss');
  await pressControl('Discard');

  expect(getControl('B-001')).toBeChecked();
});

test('restores the sheet with its reason and items after a kill', async () => {
  const services = await openLeftSheet();
  await enterText('Reason', 'Buried');
  await advanceTime(500);

  await killApp(services);
  await launchApp(services);

  expect(getInput('Reason')).toHaveDisplayValue('Buried');
  await pressControl(MARK_LEFT);
  expect(getControl('B-001')).toHaveTextContent(/Left uncollected/);
});

describe('a photo', () => {
  async function takePhoto(fieldIndex = 0) {
    await pressElement(
      screen.getAllByRole('button', {name: 'Add photo'})[fieldIndex],
    );
    await pressControl('Take photo');
  }

  test('shows in the issue of the left bag', async () => {
    await openLeftSheet();
    await enterText('Reason', 'Buried');
    await takePhoto();
    await pressControl(MARK_LEFT);

    await openTab('Issues');
    await pressControl('B-001 left uncollected');

    expect(screen.getByText('Spot photos of this section')).toBeOnTheScreen();
  });

  test('cannot be discarded once its save has started', async () => {
    const services = await openLeftSheet();
    await enterText('Reason', 'Buried');
    services.imageResizer.pause();
    await takePhoto();
    await pressControl(MARK_LEFT);

    await pressControl('Dismiss');

    expect(screen.queryByText(/^Discard/)).toBeNull();
  });

  test('is a spot photo of the section that it was added under', async () => {
    const {services, repository, event, section, addBag, addSection} =
      await createActiveCleanup();
    const pier = await addSection(event.id, {name: 'Pier'});
    await addBag(section);
    await addBag(pier);
    await launchAtEvent(services, 'Handover');
    await pressControl('Select all ready');
    await pressControl(MARK_LEFT);
    await enterText('Reason', 'Tide came in');

    await takePhoto(1);
    await pressControl(MARK_LEFT);

    expect((await repository.getEventRecords(event.id)).photos).toMatchObject([
      {sectionId: pier.id, ownerType: 'section', kind: 'spot'},
    ]);
  });

  test('is deleted when the sheet is discarded', async () => {
    const {files} = await openLeftSheet();
    await takePhoto();
    expect(files.listFiles(files.photoDirectory)).toHaveLength(1);

    await pressControl('Dismiss');
    await pressControl('Discard');

    expect(files.listFiles(files.photoDirectory)).toEqual([]);
  });

  test('survives a kill', async () => {
    const services = await openLeftSheet();
    await enterText('Reason', 'Buried');
    await takePhoto();
    await advanceTime(500);

    await killApp(services);
    await launchApp(services);
    await pressControl(MARK_LEFT);

    expect(
      await services.database.executeSql('SELECT kind FROM photos'),
    ).toEqual([{kind: 'spot'}]);
  });
});
