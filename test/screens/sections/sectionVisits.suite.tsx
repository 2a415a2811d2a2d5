import {screen} from '@testing-library/react-native';

import {getControl, launchAtEvent, pressControl} from '../../support/app';
import {createTestRepository} from '../../support/testRepository';

/** One earlier visit on the 17th of each of `months`, with an after photo. */
async function openSectionWithVisits(months) {
  const {services, addActiveEvent, addSection, addBag, addPhoto} =
    await createTestRepository();
  for (const month of months) {
    const date = `2025-${month}-17`;
    const event = await addActiveEvent({name: 'Monthly', place: 'Oban', date});
    const section = await addSection(event.id, {pollutionLevel: 4});
    await addBag(section);
    const takenAt = `${date}T12:00:00.000+01:00`;
    await addPhoto(section.id, {kind: 'after', takenAt});
    await addSection(event.id, {name: 'Pier'});
  }
  const event = await addActiveEvent({place: 'Oban'});
  await addPhoto((await addSection(event.id)).id);
  await addSection(event.id, {name: 'Pier'});
  await launchAtEvent(services);
  await pressControl('North cove');
}

test('a section lists its earlier visits with level and weight', async () => {
  await openSectionWithVisits(['10']);

  expect(getControl('17 Oct 2025')).toHaveTextContent(/Heavy.*3\.5\skg/);
});

test('a first visit has no Earlier visits group', async () => {
  await openSectionWithVisits([]);

  expect(screen.queryByText('Earlier visits')).toBeNull();
});

test("an earlier visit opens its photo beside this visit's", async () => {
  await openSectionWithVisits(['07', '08', '10', '11']);
  await pressControl('Show all 4 visits');

  await pressControl('17 Jul 2025');

  expect(getControl(/^Visit on 17 Jul 2025 · After/)).toBeOnTheScreen();
  expect(getControl(/^This visit · Before · 18 Apr 2026/)).toBeOnTheScreen();
});

test('Compare switches to an earlier visit', async () => {
  await openSectionWithVisits(['10']);
  await pressControl('Compare');

  await pressControl(/^Compare with/);
  await pressControl('Visit on 17 Oct 2025');

  expect(getControl(/^Visit on 17 Oct 2025 · After/)).toBeOnTheScreen();
});

test('Compare keeps the earlier visit for another section', async () => {
  await openSectionWithVisits(['10']);
  await pressControl('17 Oct 2025');

  await pressControl(/^Section, /);
  await pressControl('Pier');

  expect(getControl('Compare with, Visit on 17 Oct 2025')).toBeOnTheScreen();
  expect(screen.getAllByText('No photo from this visit')).toHaveLength(2);
});
