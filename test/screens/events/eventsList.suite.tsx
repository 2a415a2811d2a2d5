import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  getInput,
  launchApp,
  launchAtEvent,
  longPressControl,
  pressControl,
} from '../../support/app';
import {
  createActiveCleanup,
  createTestRepository,
} from '../../support/testRepository';

const MENU_BUTTON = 'More actions for Spring cleanup';

function listCardNames() {
  return screen
    .queryAllByLabelText(/^More actions for /)
    .map(({props}) =>
      props.accessibilityLabel.replace('More actions for ', ''),
    );
}

describe('events list', () => {
  it('lists events newest first under year headings', async () => {
    const {services, addEvent} = await createTestRepository();
    await addEvent({name: 'Autumn', date: '2025-10-04'});
    await addEvent({name: 'Summer', date: '2026-07-01'});
    await addEvent({name: 'Winter', date: '2026-01-01'});

    await launchApp(services);

    expect(listCardNames()).toEqual(['Summer', 'Winter', 'Autumn']);
    expect(screen.getAllByRole('heading', {name: /^20\d\d$/})).toHaveLength(2);
  });

  it('shows the status, open-issue count and weight on a card', async () => {
    const {services, section, addBag, addHazard} = await createActiveCleanup();
    await addBag(section);
    await addHazard(section, {secured: false});

    await launchApp(services);

    expect(getControl(/^Spring cleanup/)).toHaveTextContent(
      /Active.*1 open issue3\.5\skg/,
    );
    expect(screen.getByText('3.5 kg collected')).toBeOnTheScreen();
  });

  it('says on a card that its weight lacks a bag', async () => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section);
    await addBag(section, {weight: null});

    await launchApp(services);

    expect(getControl(/^Spring cleanup/)).toHaveTextContent(
      /1 bag unweighed3\.5\skg/,
    );
  });

  it('loads the events beyond the first page', async () => {
    const {services, addEvent} = await createTestRepository();
    for (let index = 0; index < 45; index += 1) {
      await addEvent({name: `Cleanup ${index}`});
    }

    await launchApp(services);

    expect(listCardNames()).toHaveLength(45);
  });

  it('matches a search against the place, ignoring case and accents', async () => {
    const {services, addEvent} = await createTestRepository();
    await addEvent({name: 'Summer', place: 'Tràigh Mhòr'});
    await addEvent({name: 'Winter'});
    await launchApp(services);

    await enterText('Search cleanups', 'TRAIGH');

    expect(listCardNames()).toEqual(['Summer']);
  });

  it('offers to clear a search without matches', async () => {
    const {services} = await createActiveCleanup();
    await launchApp(services);
    await enterText('Search cleanups', 'zzz');
    expect(screen.getByText('No cleanups match')).toBeOnTheScreen();

    await pressControl('Show all cleanups');

    expect(listCardNames()).toEqual(['Spring cleanup']);
  });

  it('omits Edit from the menu of a closed event', async () => {
    const {services, event, closeEvent} = await createActiveCleanup();
    await closeEvent(event.id);
    await launchApp(services);

    await pressControl(MENU_BUTTON);

    expect(getControl('Repeat this cleanup')).toBeOnTheScreen();
    expect(screen.queryByText('Edit')).toBeNull();
  });
});

describe('event form', () => {
  it('rejects a name of spaces only', async () => {
    const {services} = await createTestRepository();
    await launchApp(services);
    await pressControl('Create');
    await enterText('Name', '   ');

    await pressControl('Save');

    expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  });

  it('opens the overview of a new event, with the list beneath it', async () => {
    const {services} = await createTestRepository();
    await launchApp(services);
    await pressControl('Create');
    await enterText('Name', 'Dune sweep');

    await pressControl('Save');
    expect(getControl('Start cleaning')).toBeOnTheScreen();
    await pressControl('Back');

    expect(listCardNames()).toEqual(['Dune sweep']);
  });

  it('shows an edited name in the list', async () => {
    const {services} = await createActiveCleanup();
    await launchApp(services);
    await pressControl(MENU_BUTTON);
    await pressControl('Edit');
    await enterText('Name', 'Dune sweep');

    await pressControl('Save');

    expect(listCardNames()).toEqual(['Dune sweep']);
  });

  it('repeats an event as planned, with its place and sections', async () => {
    const {services, addActiveEvent, addSection} = await createTestRepository();
    const event = await addActiveEvent({place: 'Gull Bay'});
    await addSection(event.id);
    await launchApp(services);
    await pressControl(MENU_BUTTON);
    await pressControl('Repeat this cleanup');
    expect(getInput('Place')).toHaveDisplayValue('Gull Bay');

    await pressControl('Save');

    expect(getControl('Start cleaning')).toBeOnTheScreen();
    expect(getControl(/North cove/)).toHaveTextContent(/Not started/);
  });
});

describe('event deletion', () => {
  it('counts the records and deletes the photo files after a long press', async () => {
    const context = await createActiveCleanup();
    await context.addBag(context.section);
    await context.addPhoto(context.section.id);
    await launchApp(context.services);
    await longPressControl(/^Spring cleanup/);
    await pressControl('Delete');
    expect(screen.getByText(/1 section • 1 bag • 1 photo$/)).toBeOnTheScreen();

    await pressControl('Delete');

    expect(screen.getByText('No cleanups yet')).toBeOnTheScreen();
    expect(context.listPhotoFiles()).toEqual([]);
  });

  it('keeps the event on Cancel', async () => {
    const {services} = await createActiveCleanup();
    await launchApp(services);
    await pressControl(MENU_BUTTON);
    await pressControl('Delete');

    await pressControl('Cancel');

    expect(listCardNames()).toEqual(['Spring cleanup']);
  });

  it('asks again after saving a backup', async () => {
    const {services} = await createActiveCleanup();
    await launchApp(services);
    await pressControl(MENU_BUTTON);
    await pressControl('Delete');

    await pressControl('Back up first');

    expect(services.fileDialogs.savedFiles).toHaveLength(1);
    expect(screen.getByText(/^Backup saved\. Delete/)).toBeOnTheScreen();
  });

  it('offers the backup again after a cancelled save dialog', async () => {
    const {services} = await createActiveCleanup();
    services.fileDialogs.isCancellingSave = true;
    await launchApp(services);
    await pressControl(MENU_BUTTON);
    await pressControl('Delete');

    await pressControl('Back up first');

    expect(getControl('Back up first')).toBeOnTheScreen();
    expect(screen.queryByText(/Backup saved/)).toBeNull();
  });

  it('leaves the overview although the handover form has changes', async () => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section);
    await launchAtEvent(services, 'Handover');
    await enterText('Recipient', 'Harbour office');
    await pressControl('More actions');
    await pressControl('Delete');

    await pressControl('Delete');

    expect(screen.getByText('No cleanups yet')).toBeOnTheScreen();
  });
});
