import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  getInput,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {buildKilograms} from '../../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../../support/testRepository';

describe('a new bag', () => {
  it('starts as Mixed and Intact in the only section', async () => {
    const {services} = await createActiveCleanup();
    await launchAtEvent(services, 'Bags');

    await pressControl('Add bag');

    expect(getInput('Label')).toHaveDisplayValue('B-001');
    expect(getControl('Section, North cove')).toBeOnTheScreen();
    expect(getControl('Mixed')).toBeChecked();
    expect(getControl('Intact')).toBeChecked();
  });

  it('preselects the last used section', async () => {
    const {services, event, addSection, addBag} = await createActiveCleanup();
    await addBag(await addSection(event.id, {name: 'Pier'}));
    await launchAtEvent(services, 'Bags');

    await pressControl('Add bag');

    expect(getControl('Section, Pier')).toBeOnTheScreen();
  });

  it('prefers the section that the list is filtered by', async () => {
    const {services, event, addSection, addBag} = await createActiveCleanup();
    await addBag(await addSection(event.id, {name: 'Pier'}));
    await launchAtEvent(services, 'Bags');
    await pressControl('Section');
    await pressControl('North cove');

    await pressControl('Add bag');

    expect(getControl('Section, North cove')).toBeOnTheScreen();
  });

  it('requires a choice among several unused sections', async () => {
    const {services, event, addSection} = await createActiveCleanup();
    await addSection(event.id, {name: 'Pier'});
    await launchAtEvent(services, 'Bags');
    await pressControl('Add bag');

    await pressControl('Save');

    expect(screen.getByText('Choose a section')).toBeOnTheScreen();
  });

  it('leads to the section form when the event has no section', async () => {
    const {services, addActiveEvent} = await createTestRepository();
    await addActiveEvent();
    await launchAtEvent(services, 'Bags');

    await pressControl('Add bag');
    await pressControl('Add section');
    await enterText('Name', 'Pier');
    await pressControl('Save');

    expect(getControl('Section, Pier')).toBeOnTheScreen();
  });

  it('keeps its values while a dangerous item is logged in its section', async () => {
    const {services, event, addSection} = await createActiveCleanup();
    await addSection(event.id, {name: 'Pier'});
    await launchAtEvent(services, 'Bags');
    await pressControl('Add bag');
    await pressControl('Section, Choose');
    await pressControl('Pier');
    await enterText('Weight', '4.2');

    await pressControl('Add dangerous item');
    expect(getControl('Section, Pier')).toBeOnTheScreen();
    await pressControl('Sharps');
    await pressControl('Save');

    expect(screen.getByText('Sharps × 1 saved')).toBeOnTheScreen();
    expect(getInput('Weight')).toHaveDisplayValue('4.2');
  });
});

describe('an editable bag', () => {
  async function openBag(languageTag = 'en-GB') {
    const context = await createActiveCleanup();
    await context.addBag(context.section);
    await context.addBag(context.section, {weight: buildKilograms(1)});
    context.services.locale.languageTags = [languageTag];
    await launchAtEvent(context.services, 'Bags');
    await pressControl(/^B-001/);
    return context;
  }

  it('shows its weight in the locale format and saves it unchanged', async () => {
    const {services} = await openBag('en-DE');
    expect(getInput('Weight')).toHaveDisplayValue('3,5');

    await pressControl('Save');

    expect(screen.getByText('B-001 saved')).toBeOnTheScreen();
    expect(
      await services.database.executeSql(
        "SELECT weightTenths FROM bags WHERE label = 'B-001'",
      ),
    ).toEqual([{weightTenths: 35}]);
  });

  it('shows a change in the list', async () => {
    await openBag();

    await enterText('Weight', '12.6');
    await pressControl('Save');

    expect(getControl(/^B-001/)).toHaveTextContent(/12\.6 kg/);
  });

  it('shows a duplicate label at the field', async () => {
    await openBag();

    await enterText('Label', ' b-002 ');
    await pressControl('Save');

    expect(getInput('Label')).toHaveProp(
      'accessibilityHint',
      'Label already used in this event',
    );
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('is deleted after one confirmation, even with unsaved changes', async () => {
    await openBag();
    await enterText('Weight', '9');

    await pressControl('Delete bag');
    await pressControl('Delete');

    expect(screen.getByText('B-001 deleted')).toBeOnTheScreen();
    expect(getControl(/^B-002/)).toBeOnTheScreen();
    expect(screen.queryByText('B-001')).toBeNull();
  });
});

describe('a left bag', () => {
  async function createLeftBag() {
    const context = await createActiveCleanup();
    const bag = await context.addBag(context.section, {notes: 'By the steps'});
    await context.markLeft(context.event.id, {bagIds: [bag.id]});
    return context;
  }

  it('shows its reason, which can be taken back', async () => {
    const {services} = await createLeftBag();
    await launchAtEvent(services, 'Bags');
    await pressControl(/^B-001/);
    expect(screen.getByText('Too heavy to carry')).toBeOnTheScreen();

    await pressControl('Take back');
    await pressControl('Take back');
    await pressControl('Close');

    expect(getControl(/^B-001/)).toHaveTextContent(/Filled/);
  });

  it('is read-only in a closed event', async () => {
    const {services, event, closeEvent} = await createLeftBag();
    await closeEvent(event.id);
    await launchAtEvent(services, 'Bags');

    await pressControl(/^B-001/);

    expect(screen.getByText('This cleanup is closed')).toBeOnTheScreen();
    expect(screen.getByText('By the steps')).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toEqual([getControl('Back')]);
  });
});

describe('a handed-over bag', () => {
  async function openHandedOverBag() {
    const {services, event, section, addBag, addHandover} =
      await createActiveCleanup();
    await addHandover(event.id, {bagIds: [(await addBag(section)).id]});
    await launchAtEvent(services, 'Bags');
    await pressControl(/^B-001/);
  }

  it('allows only its notes to change', async () => {
    await openHandedOverBag();
    expect(screen.queryByLabelText('Weight')).toBeNull();

    await enterText('Notes', 'Ticket 4471');
    await pressControl('Save notes');
    await pressControl(/^B-001/);

    expect(getInput('Notes')).toHaveDisplayValue('Ticket 4471');
  });

  it('names the recipient and links to the handover', async () => {
    await openHandedOverBag();
    expect(screen.getByText('Handed over to Municipal crew')).toBeOnTheScreen();

    await pressControl('View handover');

    expect(getControl('Share receipt')).toBeOnTheScreen();
  });
});
