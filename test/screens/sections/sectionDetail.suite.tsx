import {screen} from '@testing-library/react-native';

import {getControl, launchAtEvent, pressControl} from '../../support/app';
import type {FakeServices} from '../../support/fakeServices';
import {
  createActiveCleanup,
  createTestRepository,
} from '../../support/testRepository';

async function launchAtSection(services: FakeServices) {
  await launchAtEvent(services);
  await pressControl('North cove');
}

describe('section screen', () => {
  it('offers the inspection only after Mark cleaned', async () => {
    const {services} = await createActiveCleanup();
    await launchAtSection(services);
    expect(screen.queryByText('Start follow-up inspection')).toBeNull();

    await pressControl('Mark cleaned');

    expect(getControl('Start follow-up inspection')).toBeOnTheScreen();
  });

  it('reverts Mark cleaned', async () => {
    const {services} = await createActiveCleanup();
    await launchAtSection(services);
    await pressControl('Mark cleaned');

    await pressControl('Mark as not cleaned');

    expect(screen.getByText('Not started')).toBeOnTheScreen();
  });

  it('does not offer to revert Mark cleaned after an inspection', async () => {
    const {services, section, addInspection} = await createActiveCleanup();
    await addInspection(section.id, {result: 'needs_recleaning'});

    await launchAtSection(services);

    expect(getControl('Start follow-up inspection')).toBeOnTheScreen();
    expect(screen.queryByText('Mark as not cleaned')).toBeNull();
  });

  it('tags a new photo as after once the section is cleaned', async () => {
    const {services} = await createActiveCleanup();
    await launchAtSection(services);
    await pressControl('Mark cleaned');

    await pressControl('Add photo');
    await pressControl('Take photo');

    expect(getControl(/^After photo/)).toBeOnTheScreen();
  });

  it.each(['Add bag', 'Add dangerous item'])(
    'preselects the section for "%s"',
    async button => {
      const {services, event, addSection, addBag} = await createActiveCleanup();
      await addBag(await addSection(event.id, {name: 'Pier'}));
      await launchAtSection(services);

      await pressControl(button);

      expect(getControl('Section, North cove')).toBeOnTheScreen();
    },
  );

  it('lists the newest bags and links to the filtered list', async () => {
    const {services, event, section, addSection, addBag} =
      await createActiveCleanup();
    for (let index = 0; index < 5; index += 1) {
      await addBag(section);
    }
    await addBag(await addSection(event.id, {name: 'Pier'}));
    await launchAtSection(services);
    expect(screen.queryByText('B-001')).toBeNull();

    await pressControl('Show all 5 bags');

    expect(screen.getByText('B-001')).toBeOnTheScreen();
    expect(screen.queryByText('B-006')).toBeNull();
  });

  it('offers first steps, not empty groups, for a new section', async () => {
    const {services} = await createActiveCleanup();

    await launchAtSection(services);

    expect(getControl('Describe this section')).toBeOnTheScreen();
    expect(screen.queryByText(/^No (bags|dangerous items|photos)/)).toBeNull();
  });

  it('offers "Start cleaning first" once in a planned event', async () => {
    const {services, addEvent, addSection} = await createTestRepository();
    await addSection((await addEvent()).id);

    await launchAtSection(services);

    expect(screen.getAllByText('Start cleaning first')).toHaveLength(1);
  });

  it('has no edit controls in a closed event', async () => {
    const {services, event, closeEvent} = await createActiveCleanup();
    await closeEvent(event.id);

    await launchAtSection(services);

    const controls = screen.getAllByRole('button');
    expect(controls).toEqual([getControl('Back'), getControl('Compare')]);
  });
});

describe('section deletion', () => {
  it('counts the inspections and photos, and deletes the files', async () => {
    const context = await createActiveCleanup();
    await context.addPhoto(context.section.id);
    await context.addInspection(context.section.id);
    await launchAtSection(context.services);
    await pressControl('Delete section');
    expect(screen.getByText(/1 inspection • 1 photo$/)).toBeOnTheScreen();

    await pressControl('Delete');

    expect(screen.getByText('No sections yet')).toBeOnTheScreen();
    expect(context.listPhotoFiles()).toEqual([]);
  });

  it('continues after the blocking items are moved', async () => {
    const {services, event, section, addSection, addBag, addHazard} =
      await createActiveCleanup();
    await addSection(event.id, {name: 'Pier'});
    await addBag(section);
    await addHazard(section);
    await launchAtSection(services);
    await pressControl('Delete section');
    expect(screen.getByText(/has 1 bag, 2 dangerous items/)).toBeOnTheScreen();

    await pressControl('Move items to another section');
    await pressControl('Pier');
    await pressControl('Delete');

    expect(screen.queryByText('North cove')).toBeNull();
    expect(getControl('Pier')).toHaveTextContent(/1 bag/);
  });

  it('leads to the selection mode of the bag list', async () => {
    const {services, event, section, addSection, addBag} =
      await createActiveCleanup();
    await addSection(event.id, {name: 'Pier'});
    await addBag(section);
    await launchAtSection(services);
    await pressControl('Delete section');

    await pressControl('Choose bags to move');

    expect(screen.getByRole('checkbox', {name: 'B-001'})).toBeOnTheScreen();
  });

  it('offers Add section when there is no destination', async () => {
    const {services, section, addBag} = await createActiveCleanup();
    await addBag(section);
    await launchAtSection(services);
    await pressControl('Delete section');

    await pressControl('Add section');

    expect(screen.getByText('New section')).toBeOnTheScreen();
  });

  it('names handed-over items as the cause and leads to Handover', async () => {
    const {services, event, section, addSection, addBag, addHandover} =
      await createActiveCleanup();
    await addSection(event.id, {name: 'Pier'});
    await addHandover(event.id, {bagIds: [(await addBag(section)).id]});
    await launchAtSection(services);
    await pressControl('Delete section');
    expect(screen.queryByText('Move items to another section')).toBeNull();

    await pressControl('1 item is handed over');

    expect(screen.getByRole('tab', {name: 'Handover'})).toBeSelected();
  });

  it('shows an error when the contents cannot be read', async () => {
    const {services} = await createActiveCleanup();
    await launchAtSection(services);
    services.database.failStatement(/SELECT/);

    await pressControl('Delete section');

    expect(screen.getByText('That did not work')).toBeOnTheScreen();
  });
});
