import {screen, within} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {Icon} from '../../../components/generic/Icon';
import {
  enterText,
  getControl,
  getInput,
  launchAtEvent,
  pressControl,
  pressElement,
} from '../../support/app';
import {createActiveCleanup} from '../../support/testRepository';

/** Reads the stored order, because FlashList recycles rows out of tree order. */
async function listSectionNames({
  repository,
  event,
}: Awaited<ReturnType<typeof createActiveCleanup>>) {
  return (await repository.listSections(event.id)).map(({name}) => name);
}

async function launchAtNewSection() {
  const context = await createActiveCleanup();
  await launchAtEvent(context.services);
  await pressControl('Add section');
  return context;
}

describe('sections tab', () => {
  it('shows the pollution level, status and totals of a section', async () => {
    const {services, event, addSection, addBag} = await createActiveCleanup();
    await addBag(await addSection(event.id, {name: 'Pier', pollutionLevel: 4}));

    await launchAtEvent(services);

    expect(getControl('Pier')).toHaveTextContent(
      /Cleaning.*Heavy.*1 bag · 3\.5\skg/,
    );
  });

  it('shows the dangerous items left in a section without bags', async () => {
    const {services, event, section, addHazard, markLeft} =
      await createActiveCleanup();
    const hazard = await addHazard(section, {count: 5});
    await markLeft(event.id, {hazardIds: [hazard.id]});

    await launchAtEvent(services);

    expect(getControl('North cove')).toHaveTextContent(
      /5 dangerous items left uncollected/,
    );
  });

  it.each([
    ['Pier', 'up'],
    ['North cove', 'down'],
  ])('swaps two sections by moving %s %s', async (name, direction) => {
    const context = await createActiveCleanup();
    await context.addSection(context.event.id, {name: 'Pier'});
    await launchAtEvent(context.services);
    await pressControl('Reorder');

    await pressControl(name);
    await pressControl(`Move ${name} ${direction}`);

    expect(getControl(`Move ${name} ${direction}`)).toBeDisabled();
    expect(await listSectionNames(context)).toEqual(['Pier', 'North cove']);
  });

  it('moves a section two positions with two taps on one arrow', async () => {
    const context = await createActiveCleanup();
    await context.addSection(context.event.id, {name: 'Pier'});
    await context.addSection(context.event.id, {name: 'Dunes'});
    await launchAtEvent(context.services);
    await pressControl('Reorder');
    const arrow = getControl('Move North cove down');

    await pressElement(arrow);
    await pressElement(arrow);

    expect(await listSectionNames(context)).toEqual([
      'Pier',
      'Dunes',
      'North cove',
    ]);
  });

  it('shows no add-photo icon for a section without photos', async () => {
    const {services, event, closeEvent} = await createActiveCleanup();
    await closeEvent(event.id);

    await launchAtEvent(services);

    const icons = within(getControl('North cove')).UNSAFE_getAllByType(Icon);
    expect(icons.map(icon => icon.props.name).join()).not.toContain('camera');
  });

  it('has no edit controls in a closed event', async () => {
    const {services, event, addSection, closeEvent} =
      await createActiveCleanup();
    await addSection(event.id, {name: 'Pier'});
    await closeEvent(event.id);

    await launchAtEvent(services);

    expect(screen.getByText('This cleanup is closed')).toBeOnTheScreen();
    expect(screen.queryByText(/Add section|Reorder/)).toBeNull();
  });
});

describe('section form', () => {
  it('saves every field and a before photo', async () => {
    await launchAtNewSection();
    await enterText('Name', 'Pier');
    await pressControl('Severe');
    await enterText('Starting condition', 'Storm debris');
    await enterText('Access notes', 'Low tide only');
    await enterText('Hazard notes', 'Slippery weed');
    await pressControl('Add photo');
    await pressControl('Take photo');

    await pressControl('Save');
    await pressControl('Pier');

    expect(
      screen.getAllByText(/Severe|Storm debris|Low tide only|Slippery weed/),
    ).toHaveLength(4);
    expect(getControl(/^Before photo/)).toBeOnTheScreen();
  });

  it('warns about a name that another section has', async () => {
    await launchAtNewSection();

    await enterText('Name', ' north  Cove');

    expect(screen.getByText('Another section has this name')).toBeOnTheScreen();
  });

  it("does not warn about the edited section's own name", async () => {
    const {services} = await createActiveCleanup();
    await launchAtEvent(services);
    await pressControl('North cove');

    await pressControl('Edit');

    expect(screen.queryByText('Another section has this name')).toBeNull();
  });

  it('tags a new photo of a cleaned section as after', async () => {
    const {services, repository, section} = await createActiveCleanup();
    await repository.markSectionCleaned(section.id);
    await launchAtEvent(services);
    await pressControl('North cove');
    await pressControl('Edit');

    await pressControl('Add photo');

    expect(getControl('After')).toBeChecked();
  });

  it('clears the pollution level on a second tap', async () => {
    await launchAtNewSection();

    await pressControl('Heavy');
    await pressControl('Heavy');

    expect(screen.queryByRole('radio', {checked: true})).toBeNull();
  });

  it('inserts a section at the chosen order', async () => {
    const context = await launchAtNewSection();
    await enterText('Name', 'Pier');
    await pressControl(/^Order/);
    await pressControl('1 · First');

    await pressControl('Save');

    expect(await listSectionNames(context)).toEqual(['Pier', 'North cove']);
  });

  it('appends consecutive sections with Save and new', async () => {
    const context = await launchAtNewSection();

    for (const name of ['Pier', 'Dunes', 'Slipway']) {
      await enterText('Name', name);
      await pressControl('Save and new');
    }

    expect(await listSectionNames(context)).toEqual([
      'North cove',
      'Pier',
      'Dunes',
      'Slipway',
    ]);
  });

  it('empties the form and focuses Name after Save and new', async () => {
    await launchAtNewSection();
    await enterText('Name', 'Pier');
    await pressControl('Heavy');
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

    await pressControl('Save and new');

    expect(getInput('Name')).toHaveDisplayValue('');
    expect(getControl('Heavy')).not.toBeChecked();
    expect(focusInput.mock.contexts).toMatchObject([
      {props: {'aria-label': 'Name'}},
    ]);
  });

  it('edits a section without changing its other fields', async () => {
    const {services, event, addSection} = await createActiveCleanup();
    await addSection(event.id, {name: 'Pier', accessNotes: 'Low tide only'});
    await launchAtEvent(services);
    await pressControl('Pier');
    await pressControl('Edit');
    await enterText('Name', 'Old pier');

    await pressControl('Save');

    expect(screen.getByRole('heading', {name: 'Old pier'})).toBeOnTheScreen();
    expect(screen.getByText('Low tide only')).toBeOnTheScreen();
  });
});
