import {screen} from '@testing-library/react-native';

import {createRecordedCleanup} from '../../export/exportFixtures';
import {getControl, launchAtEvent, pressControl} from '../../support/app';
import {buildSpot} from '../../support/builders';
import {createActiveCleanup} from '../../support/testRepository';
import {createVisitRepository} from '../../support/visits';

async function openRecordedSummary() {
  await launchAtEvent((await createRecordedCleanup()).services, 'Summary');
}

it('splits the collected weight into handed over and waiting', async () => {
  await openRecordedSummary();
  expect(screen.getByText('12.3 kg')).toBeOnTheScreen();
  expect(
    screen.getByText('7.5 kg handed over · 4.8 kg waiting'),
  ).toBeOnTheScreen();
});

it('shows left and unweighed bags apart from the total', async () => {
  await openRecordedSummary();
  expect(screen.getByText('18.0 kg left uncollected')).toBeOnTheScreen();
  expect(screen.getByText('1 bag unweighed')).toBeOnTheScreen();
});

it('counts left bags that have no weight', async () => {
  const {services, event, section, addBag, markLeft} =
    await createActiveCleanup();
  const bag = await addBag(section, {weight: null});
  await markLeft(event.id, {bagIds: [bag.id]});
  await launchAtEvent(services, 'Summary');
  expect(
    screen.getByText('Left uncollected: 1 bag, unweighed'),
  ).toBeOnTheScreen();
  expect(screen.getByText('All bags were left uncollected.')).toBeOnTheScreen();
});

it('says beside the pieces total that a bag has no piece count', async () => {
  await openRecordedSummary();
  expect(
    screen.getByText('4 bags · 1,265 pieces (1 bag without a piece count)'),
  ).toBeOnTheScreen();
});

it('counts what is still on the beach', async () => {
  await openRecordedSummary();
  expect(
    screen.getByText(
      /^2 dangerous items 1 bag 1 spot 1 section not fully cleaned/,
    ),
  ).toBeOnTheScreen();
});

it('gives no all-clear for a section that needs recleaning without spots', async () => {
  const {services, section, addInspection} = await createActiveCleanup();
  await addInspection(section.id, {result: 'needs_recleaning'});
  await launchAtEvent(services, 'Summary');
  expect(screen.getByText('Still on the beach')).toBeOnTheScreen();
  expect(screen.queryByText('No open issues')).toBeNull();
});

it('counts what an earlier visit left before anything is logged', async () => {
  const {services, addVisit, addHazard} = await createVisitRepository();
  const place = 'Gull Bay';
  const {section} = await addVisit({place, name: 'Winter', date: '2026-01-17'});
  await addHazard(section, {secured: false});
  await addVisit({place});
  await launchAtEvent(services, 'Summary');
  expect(
    screen.getByText(/^Left from earlier visits: 2 dangerous items/),
  ).toBeOnTheScreen();
});

it('says beside the all-clear how many sections are not inspected', async () => {
  const {services, section, addBag} = await createActiveCleanup();
  await addBag(section);
  await launchAtEvent(services, 'Summary');
  expect(
    screen.getByText(
      'Nothing is recorded as still on the beach. 1 section not inspected',
    ),
  ).toBeOnTheScreen();
});

it('shows an open spot in the row of a section that was inspected clean', async () => {
  const {services, section, addInspection} = await createActiveCleanup();
  await addInspection(section.id, {spots: [buildSpot()]});
  await addInspection(section.id, {result: 'clean'});
  await launchAtEvent(services);
  expect(getControl('North cove')).toHaveTextContent(
    /Inspected clean.*1 spot left/,
  );
});

describe('when every bag is left', () => {
  async function launchWithLeftBag(tabName?: string) {
    const {services, event, section, addBag, markLeft} =
      await createActiveCleanup();
    await markLeft(event.id, {bagIds: [(await addBag(section)).id]});
    await launchAtEvent(services, tabName);
  }

  it('the row of the section says so', async () => {
    await launchWithLeftBag();
    expect(getControl('North cove')).toHaveTextContent(
      /1 bag left uncollected/,
    );
  });

  it('the totals of the Bags tab say so', async () => {
    await launchWithLeftBag('Bags');
    expect(screen.getByText('1 bag left uncollected')).toBeOnTheScreen();
  });
});

it.each([
  'Plastic, 7.5\u00a0kg · 3 bags (1 unweighed) · 1,260 pieces (1 bag without a piece count)',
  'Metal, 4.8\u00a0kg · 1 bag · 5 pieces',
  'North cove, 7.5\u00a0kg · 2 bags · 1,260 pieces',
  'Pier, 4.8\u00a0kg · 2 bags (1 unweighed) · 5 pieces (1 bag without a piece count) · 1 bag left uncollected',
])('gives a chart row the text equivalent "%s"', async label => {
  await openRecordedSummary();
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('counts dangerous items by category', async () => {
  await openRecordedSummary();
  expect(screen.getByText('14 Glass')).toBeOnTheScreen();
  expect(screen.getByText('2 Sharps')).toBeOnTheScreen();
});

it('lists incompletely cleaned sections and open issues', async () => {
  await openRecordedSummary();
  expect(getControl(/1 spot left/)).toBeOnTheScreen();
  expect(getControl('Sharps × 2')).toBeOnTheScreen();
  expect(getControl('B-005 left uncollected')).toBeOnTheScreen();
  expect(getControl('Scattered small litter')).toBeOnTheScreen();
});

it('leads to the Issues tab for more than five issues', async () => {
  const {services, section, addHazard} = await createActiveCleanup();
  for (let index = 0; index < 6; index += 1) {
    await addHazard(section, {secured: false});
  }
  await launchAtEvent(services, 'Summary');
  expect(screen.getAllByText('Sharps × 2')).toHaveLength(5);
  await pressControl('Show all in Issues');
  expect(screen.getByRole('tab', {name: /^Issues/})).toBeSelected();
});

it('shows more than 15 sections on request', async () => {
  const {services, event, section, addBag, addSection} =
    await createActiveCleanup();
  await addBag(section);
  for (let sortOrder = 2; sortOrder <= 16; sortOrder += 1) {
    await addSection(event.id, {name: `Zone ${sortOrder}`});
  }
  await launchAtEvent(services, 'Summary');
  expect(screen.queryByText('Zone 16')).toBeNull();
  await pressControl('Show all 16 sections');
  expect(screen.getByText('Zone 16')).toBeOnTheScreen();
});

it('offers Export in the empty state', async () => {
  await launchAtEvent((await createActiveCleanup()).services, 'Summary');
  expect(screen.getByText('Nothing to sum up yet')).toBeOnTheScreen();
  expect(getControl('Export')).toBeOnTheScreen();
});
