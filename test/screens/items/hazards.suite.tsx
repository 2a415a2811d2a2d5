import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  getInput,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

async function openHazardForm() {
  const {services} = await createActiveCleanup();
  await launchAtEvent(services, 'Dangerous items');
  await pressControl('Add dangerous item');
  return services;
}

describe('the list', () => {
  it('shows a safety reminder while empty', async () => {
    const {services} = await createActiveCleanup();

    await launchAtEvent(services, 'Dangerous items');

    expect(screen.getByText(/^Never put glass, sharps/)).toBeOnTheScreen();
  });

  it('sums the counts by category and omits bags', async () => {
    const {services, section, addBag, addHazard} = await createActiveCleanup();
    await addBag(section);
    await addHazard(section, {count: 2});
    await addHazard(section, {count: 3, secured: false});
    await addHazard(section, {category: 'glass', count: 14});

    await launchAtEvent(services, 'Dangerous items');

    expect(screen.getByText('Glass × 14 · Sharps × 5')).toBeOnTheScreen();
    expect(screen.getByText('3 not secured')).toBeOnTheScreen();
    expect(screen.queryByText('B-001')).toBeNull();
  });

  it('stops warning about a handed-over item once its issue is resolved', async () => {
    const {services, repository, event, section, addHazard, addHandover} =
      await createActiveCleanup();
    const {id} = await addHazard(section, {secured: false});
    await addHandover(event.id, {hazardIds: [id]});
    await repository.resolveIssue(
      {kind: 'unsecured_hazard', recordId: id},
      null,
    );

    await launchAtEvent(services, 'Dangerous items');

    expect(getControl(/^Sharps × 2/)).toHaveTextContent(/Municipal crew/);
    expect(screen.queryByText(/not secured/i)).toBeNull();
  });
});

describe('a new dangerous item', () => {
  it('is listed as not secured by default', async () => {
    await openHazardForm();

    await pressControl('Batteries');
    await enterText('Count', '3');
    await enterText('Description', 'Corroded');
    await pressControl('Save');

    expect(getControl(/^Batteries × 3/)).toHaveTextContent(
      /Not secured.*North cove · Corroded/,
    );
  });

  it('requires a category', async () => {
    await openHazardForm();

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a category');
  });

  it('counts one item when Count is left blank', async () => {
    await openHazardForm();

    await pressControl('Sharps');
    await pressControl('Save');

    expect(getControl(/^Sharps × 1/)).toBeOnTheScreen();
  });

  it.each(['0', '1000'])('rejects the count "%s"', async count => {
    await openHazardForm();

    await enterText('Count', count);
    await pressControl('Save');

    expect(screen.getByText('Enter a number from 1 to 999')).toBeOnTheScreen();
  });

  it('stores its photo as a spot photo', async () => {
    const services = await openHazardForm();

    await pressControl('Sharps');
    await pressControl('Add photo');
    expect(screen.queryByRole('radio', {name: 'Before'})).toBeNull();
    await pressControl('Take photo');
    await pressControl('Save');

    expect(
      await services.database.executeSql('SELECT ownerType, kind FROM photos'),
    ).toEqual([{ownerType: 'hazard', kind: 'spot'}]);
  });
});

describe('a stored dangerous item', () => {
  async function createUnsecuredHazard() {
    const context = await createActiveCleanup();
    const hazard = await context.addHazard(context.section, {
      secured: false,
      description: 'Syringes',
      newPhotos: [await context.storePhoto({kind: 'spot'})],
    });
    return {...context, hazard};
  }

  it('can be marked secured', async () => {
    const {services} = await createUnsecuredHazard();
    await launchAtEvent(services, 'Dangerous items');
    await pressControl(/^Sharps × 2/);
    expect(getInput('Description')).toHaveDisplayValue('Syringes');

    await pressControl(/^Secured/);
    await pressControl('Save');

    expect(getControl(/^Sharps × 2/)).toHaveTextContent(/Recorded/);
  });

  it('is deleted with its photo file', async () => {
    const {services, listPhotoFiles} = await createUnsecuredHazard();
    await launchAtEvent(services, 'Dangerous items');
    await pressControl(/^Sharps × 2/);

    await pressControl('Delete dangerous item');
    await pressControl('Delete');

    expect(screen.getByText('No dangerous items')).toBeOnTheScreen();
    expect(listPhotoFiles()).toEqual([]);
  });

  it('is read-only except for its notes once handed over', async () => {
    const {services, event, hazard, addHandover} =
      await createUnsecuredHazard();
    await addHandover(event.id, {hazardIds: [hazard.id]});
    await launchAtEvent(services, 'Dangerous items');
    await pressControl(/^Sharps × 2/);
    expect(screen.getByText('Syringes')).toBeOnTheScreen();
    expect(getControl(/^Spot photo/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Count')).toBeNull();

    await enterText('Notes', 'In a yellow bin');
    await pressControl('Save notes');

    expect(
      await services.database.executeSql('SELECT notes FROM hazards'),
    ).toEqual([{notes: 'In a yellow bin'}]);
  });
});
