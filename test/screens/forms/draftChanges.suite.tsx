import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  changeAppState,
  DRAFT_DEADLINE_MS,
  enterText,
  flushUpdates,
  getControl,
  getInput,
  killApp,
  launchApp,
  launchAtEvent,
  openTab,
  pressControl,
} from '../../support/app';
import {makeDatabasePausable} from '../../support/slowDatabase';
import {createActiveCleanup} from '../../support/testRepository';

const RESTORED_MESSAGE = 'Your unsaved entries are back';

describe('an untouched form that went to the background', () => {
  test('has the date of the next launch, and no message', async () => {
    const {services, repository} = await createActiveCleanup();
    await launchApp(services);
    await pressControl('Create');
    await changeAppState('background');
    await killApp(services);
    services.clock.setTimestamp('2026-04-24T09:00:00.000+02:00');

    await launchApp(services);
    expect(screen.queryByText(RESTORED_MESSAGE)).toBeNull();
    await enterText('Name', 'Autumn cleanup');
    await pressControl('Save');

    const {rows} = await repository.listEvents('Autumn cleanup', 10);
    expect(rows).toMatchObject([{date: '2026-04-24'}]);
  });

  test('does not reopen once it has been closed', async () => {
    const {services} = await createActiveCleanup();
    await launchApp(services);
    await pressControl('Create');
    await changeAppState('background');
    await changeAppState('active');
    await pressControl('Close');
    await killApp(services);

    await launchApp(services);

    expect(getControl(/^Spring cleanup/)).toBeOnTheScreen();
  });

  test('leaves no draft if another screen covers it on return', async () => {
    const {services, repository} = await createActiveCleanup();
    await launchAtEvent(services, 'Bags');
    await pressControl('Add bag');
    await changeAppState('background');
    await pressControl('Add dangerous item');

    await changeAppState('active');

    expect(await repository.getLatestDraft()).toBeNull();
  });

  test('returns to its bag of the weighing queue, with no message', async () => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section, {weight: null});
    await addBag(section, {weight: null});
    await launchAtEvent(services, 'Bags');
    await pressControl('Weigh now');
    await pressControl('Skip');
    await changeAppState('background');
    await killApp(services);

    await launchApp(services);

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.queryByText(RESTORED_MESSAGE)).toBeNull();
  });
});

test.each([
  ['bag', 'B-001', 'Save'],
  ['weighing', 'Weigh now', 'Save and next'],
])('saving a %s draft keeps a later move', async (_form, opener, save) => {
  const {services, repository, event, section, addSection, addBag} =
    await createActiveCleanup();
  const pier = await addSection(event.id, {name: 'Pier'});
  const bag = await addBag(section, {weight: null});
  await launchAtEvent(services, 'Bags');
  await pressControl(opener);
  await enterText('Weight', '4.2');
  await advanceTime(DRAFT_DEADLINE_MS);
  await killApp(services);
  await repository.moveItems({bagIds: [bag.id], hazardIds: []}, pier.id);

  await launchApp(services);
  await pressControl(save);

  expect(await repository.getBag(bag.id)).toMatchObject({
    sectionId: pier.id,
    weight: {tenths: 42},
  });
});

test('a form takes no input until its draft has loaded', async () => {
  const {services} = await createActiveCleanup();
  const pauseStatements = makeDatabasePausable(services);
  await launchAtEvent(services, 'Bags');
  await pressControl('Add bag');
  await enterText('Weight', '4.2');
  await advanceTime(DRAFT_DEADLINE_MS);
  await killApp(services);
  const resume = pauseStatements(/^SELECT \* FROM drafts WHERE key/);

  await launchApp(services);
  expect(screen.queryByLabelText('Weight')).toBeNull();
  await changeAppState('background');
  resume();
  await flushUpdates();

  expect(getInput('Weight')).toHaveDisplayValue('4.2');
});

describe('Keep editing', () => {
  test('returns to the bag with its note after its handover is undone', async () => {
    const {services, event, section, addBag, addHandover} =
      await createActiveCleanup();
    const bag = await addBag(section);
    await addHandover(event.id, {bagIds: [bag.id]});
    await launchAtEvent(services, 'Bags');
    await pressControl('B-001');
    await enterText('Notes', 'Wet');
    await pressControl('View handover');
    await pressControl('Undo handover');
    await pressControl('Undo handover');

    await pressControl('Keep editing');

    expect(getInput('Label')).toHaveDisplayValue('B-001');
    expect(getInput('Notes')).toHaveDisplayValue('Wet');
  });

  test('returns to the tab of the form that the question names', async () => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section);
    await launchAtEvent(services, 'Handover');
    await enterText('Recipient', 'Harbour office');
    await openTab('Bags');

    await pressControl('Back');
    expect(
      screen.getByText('Discard the unconfirmed handover in “Spring cleanup”?'),
    ).toBeOnTheScreen();
    await pressControl('Keep editing');

    expect(getInput('Recipient')).toHaveDisplayValue('Harbour office');
    expect(getControl('Confirm handover')).toBeOnTheScreen();
  });
});
