import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  getInput,
  launchAtEvent,
  openTab,
  pressControl,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

async function openBagForm(context) {
  await launchAtEvent(context.services, 'Bags');
  await pressControl('Add bag');
}

async function saveFirstBag(label = 'B-001') {
  const context = await createActiveCleanup();
  await openBagForm(context);
  await enterText('Label', label);
  await enterText('Weight', '3.5');
  await pressControl('Save and new');
  return context;
}

describe('Edit on the confirmation', () => {
  it('opens the saved bag, and the form beneath keeps what was typed', async () => {
    const {services} = await saveFirstBag();
    await enterText('Weight', '8');

    await pressControl('Edit');
    expect(getInput('Weight')).toHaveDisplayValue('3.5');
    await enterText('Weight', '5.3');
    await pressControl('Save');

    expect(getInput('Weight')).toHaveDisplayValue('8');
    expect(
      await services.database.executeSql('SELECT weightTenths FROM bags'),
    ).toEqual([{weightTenths: 53}]);
  });

  it('makes the suggested label follow a corrected one', async () => {
    await saveFirstBag();

    await pressControl('Edit');
    await enterText('Label', 'B-041');
    await pressControl('Save');

    expect(getInput('Label')).toHaveDisplayValue('B-042');
  });

  it('suggests the label of the bag again after its deletion', async () => {
    await saveFirstBag();

    await pressControl('Edit');
    await pressControl('Delete bag');
    await pressControl('Delete');

    expect(getInput('Label')).toHaveDisplayValue('B-001');
  });

  it('leaves a typed label as it is', async () => {
    await saveFirstBag();
    await enterText('Label', 'Tyre');

    await pressControl('Edit');
    await enterText('Label', 'B-041');
    await pressControl('Save');

    expect(getInput('Label')).toHaveDisplayValue('Tyre');
  });
});

describe("the group's own labels", () => {
  it('keep the next B-### as the default, and continue with one press', async () => {
    await saveFirstBag('N-014');
    expect(getInput('Label')).toHaveDisplayValue('B-001');

    await pressControl('Use N-015');

    expect(getInput('Label')).toHaveDisplayValue('N-015');
  });

  it('skip a label that is taken', async () => {
    const context = await createActiveCleanup();
    await context.addBag(context.section, {label: 'n-015'});
    await context.addBag(context.section, {label: 'N-014'});

    await openBagForm(context);

    expect(getControl('Use N-016')).toBeOnTheScreen();
  });

  it('are not continued without a number', async () => {
    await saveFirstBag('Tyre');

    expect(screen.queryByText(/^Use /)).toBeNull();
  });
});

describe('the weighing queue', () => {
  async function openQueue() {
    const context = await createActiveCleanup();
    await context.addBag(context.section, {weight: null, notes: 'Blue rope'});
    await context.addBag(context.section, {weight: null});
    await launchAtEvent(context.services, 'Bags');
    await pressControl('Weigh now');
    return context;
  }

  it('shows the notes of the bag', async () => {
    await openQueue();

    expect(screen.getByText('Blue rope')).toBeOnTheScreen();
  });

  it('goes back one bag to correct its weight', async () => {
    const {services} = await openQueue();
    await enterText('Weight', '42');
    await pressControl('Save and next');

    await pressControl('Previous bag');
    expect(getInput('Weight')).toHaveDisplayValue('42.0');
    await enterText('Weight', '4.2');
    await pressControl('Save and next');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(
      await services.database.executeSql(
        'SELECT weightTenths FROM bags ORDER BY rowid',
      ),
    ).toEqual([{weightTenths: 42}, {weightTenths: null}]);
  });

  it('never asks for a bag that was left uncollected', async () => {
    const {services, event, section, addBag, markLeft} =
      await createActiveCleanup();
    const net = await addBag(section, {weight: null});
    await markLeft(event.id, {bagIds: [net.id]});

    await launchAtEvent(services, 'Bags');

    expect(screen.queryByText('Weigh now')).toBeNull();
  });
});

describe('a filter', () => {
  async function openMetalBags() {
    const context = await createActiveCleanup();
    await context.addSection(context.event.id, {name: 'Pier'});
    await context.addBag(context.section, {wasteType: 'metal'});
    await context.addBag(context.section, {wasteType: 'wood'});
    await launchAtEvent(context.services, 'Bags');
    await pressControl('Type');
    await pressControl('Metal');
  }

  it('does not hide a new bag', async () => {
    await openMetalBags();

    await pressControl('Add bag');
    await pressControl('Paper');
    await pressControl('Save');

    expect(getControl(/^B-003/)).toBeOnTheScreen();
  });

  it('does not hide an edited bag', async () => {
    await openMetalBags();

    await pressControl(/^B-001/);
    await pressControl('Paper');
    await pressControl('Save');

    expect(getControl(/^B-001/)).toBeOnTheScreen();
  });

  it('stays when it shows the saved bag', async () => {
    await openMetalBags();

    await pressControl(/^B-001/);
    await enterText('Notes', 'Cans');
    await pressControl('Save');

    expect(getControl('Metal, Type')).toBeOnTheScreen();
  });

  it('that the Close sheet set ends when the cleanup is closed', async () => {
    const {services, repository, event, section, addBag, addInspection} =
      await createActiveCleanup();
    await addBag(section);
    await addInspection(section.id);
    await repository.changeEventStatus(event.id, 'finish');
    await launchAtEvent(services);
    await pressControl('Close');
    await pressControl(/^1 bag/);
    await openTab('Handover');
    await pressControl(/^B-001/);
    await enterText('Recipient', 'Council truck');
    await pressControl(/^Confirm handover/);
    await openTab('Summary');

    await pressControl('Close');
    await pressControl('Done');
    await openTab('Bags');

    expect(getControl(/^B-001/)).toBeOnTheScreen();
  });

  it('keeps a selected bag that it hides from moving', async () => {
    await openMetalBags();
    await pressControl('Select');
    await pressControl(/^B-001/);
    await pressControl('Metal, Type');
    await pressControl('Wood');
    await pressControl(/^B-002/);

    await pressControl('Move, 1 bag');
    await pressControl('Pier');

    await pressControl('Wood, Type');
    await pressControl('All types');
    expect(getControl(/^B-001/)).toHaveTextContent(/North cove/);
    expect(getControl(/^B-002/)).toHaveTextContent(/Pier/);
  });
});

test("a new dangerous item starts in the newest item's section", async () => {
  const {services, event, section, addBag, addHazard, addSection} =
    await createActiveCleanup();
  await addBag(section);
  await addHazard(await addSection(event.id, {name: 'Pier'}));
  await launchAtEvent(services, 'Dangerous');

  await pressControl('Add dangerous item');

  expect(getControl('Section, Pier')).toBeOnTheScreen();
});
