import {screen} from '@testing-library/react-native';

import {
  enterText,
  getControl,
  getInput,
  launchApp,
  launchAtEvent,
  pressControl,
} from '../../support/app';
import {buildDraft, buildPounds} from '../../support/builders';
import {
  createActiveCleanup,
  createPoundsCleanup,
  createTestRepository,
} from '../../support/testRepository';

function getUnitChoice(unit: string) {
  return screen.getByRole('radio', {name: unit});
}

async function openBagForm() {
  await launchAtEvent((await createPoundsCleanup()).services, 'Bags');
  await pressControl('Add bag');
}

describe('the event form', () => {
  it('starts the first cleanup in kg', async () => {
    await launchApp((await createTestRepository()).services);

    await pressControl('Create');

    expect(getUnitChoice('kg')).toBeChecked();
  });

  it('starts a later cleanup in the unit of the one before it', async () => {
    await launchApp((await createPoundsCleanup()).services);

    await pressControl('Create');

    expect(getUnitChoice('lb')).toBeChecked();
  });

  it('starts a repeated cleanup in its unit, which can be changed', async () => {
    const {services, section, addBag} = await createPoundsCleanup();
    await addBag(section, {weight: buildPounds(10)});
    await launchAtEvent(services);

    await pressControl('More actions');
    await pressControl(/^Repeat/);

    expect(getUnitChoice('lb')).toBeChecked();
    expect(getUnitChoice('kg')).toBeEnabled();
  });

  it('saves the chosen unit', async () => {
    const {services, repository, event} = await createActiveCleanup();
    await launchAtEvent(services);
    await pressControl('More actions');
    await pressControl('Edit');

    await pressControl('lb');
    await pressControl('Save');

    expect((await repository.getEvent(event.id)).weightUnit).toBe('lb');
  });

  it('says that the unit is fixed while a bag is weighed', async () => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section);
    await launchAtEvent(services);

    await pressControl('More actions');
    await pressControl('Edit');

    expect(getUnitChoice('lb')).toBeDisabled();
    expect(
      screen.getByText(/^The unit is fixed.* To change it/),
    ).toBeOnTheScreen();
  });
});

describe('a bag of a cleanup in lb', () => {
  it('shows 10 lbs as 10.0 lb, also when reopened', async () => {
    await openBagForm();
    await enterText('Weight', '10 lbs');
    await pressControl('Save');
    expect(getControl(/^B-001/)).toHaveTextContent(/10.0\slb/);

    await pressControl(/^B-001/);

    expect(getInput('Weight')).toHaveDisplayValue('10.0');
  });

  it.each([
    ['110.3', /0–110.2 lb range/],
    ['7 kg', /^Enter the weight in lb/],
  ])('refuses %p', async (text, message) => {
    await openBagForm();
    await enterText('Weight', text);

    await pressControl('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('refuses a weight from a draft that was typed in kg', async () => {
    const {services, repository, event} = await createActiveCleanup();
    await repository.saveDraft(
      buildDraft({
        key: `bag:new:${event.id}`,
        eventId: event.id,
        valuesJson: JSON.stringify({weight: '7'}),
        navigationStateJson: 'null',
      }),
    );
    await repository.saveEvent({...event, weightUnit: 'lb'});
    await launchAtEvent(services, 'Bags');
    await pressControl('Add bag');

    await pressControl('Save');

    expect(getInput('Weight')).toHaveDisplayValue('7 kg');
    expect(screen.getByText(/^Enter the weight in lb/)).toBeOnTheScreen();
  });
});
