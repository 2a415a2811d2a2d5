import {fireEvent, screen} from '@testing-library/react-native';

import {
  enterText,
  flushUpdates,
  getControl,
  getInput,
  launchApp,
  pressControl,
} from '../../support/app';
import {createVisitRepository} from '../../support/visits';

const place = 'Gull Bay';

/** Two visits in 2026 and one in 2025, all to one place and section. */
async function createTwoYears() {
  const context = await createVisitRepository();
  await context.addVisit({place, date: '2025-10-04', weights: [20]});
  const january = await context.addVisit({
    place,
    date: '2026-01-17',
    weights: [8, 4],
    section: {pollutionLevel: 4},
  });
  const april = await context.addVisit({
    place,
    date: '2026-04-18',
    weights: [3.5],
    notes: 'Park at the kiosk',
    section: {pollutionLevel: 2},
  });
  return {...context, january, april};
}

async function openStatistics(services) {
  await launchApp(services);
  await pressControl('Statistics');
}

async function openPlace(services) {
  await openStatistics(services);
  await pressControl(/^Gull Bay/);
}

async function pickDate(label, date) {
  await pressControl(new RegExp(`^${label}`));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), date);
  await flushUpdates();
  await pressControl('Done');
}

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('Statistics', () => {
  it('opens at the latest year, beside the year before', async () => {
    await openStatistics((await createTwoYears()).services);

    expectText('Collected in 2026');
    expect(screen.getAllByText('15.5 kg')).not.toHaveLength(0);
    expectText('2025: 20.0 kg');
    expect(screen.getByLabelText('3 bags, 2025: 1')).toBeOnTheScreen();
  });

  it('says that the previous period had no cleanups', async () => {
    await openStatistics((await createTwoYears()).services);

    await pressControl('2025');

    expectText('2024: no cleanups');
    expect(screen.queryByText(/^was /)).toBeNull();
  });

  it('compares all time with nothing', async () => {
    await openStatistics((await createTwoYears()).services);

    await pressControl('All time');

    expect(screen.getAllByText('35.5 kg')).not.toHaveLength(0);
    expect(screen.queryByText(/^was /)).toBeNull();
  });

  it('names the dates that it compares a range with', async () => {
    await openStatistics((await createTwoYears()).services);
    await pressControl('Other dates');

    await pickDate('To', '2026-03-31');

    expectText('Collected from 1 Jan 2026 to 31 Mar 2026');
    expectText('1 Oct 2025 – 31 Dec 2025: 20.0 kg');
  });

  it('moves the end of a range along with a later start', async () => {
    await openStatistics((await createTwoYears()).services);
    await pressControl('Other dates');

    await pickDate('From', '2027-02-01');

    expect(getControl(/^To/)).toHaveTextContent(/1 Feb 2027/);
    expectText('No cleanups in this period');
  });

  it('states the chart as text', async () => {
    await openStatistics((await createTwoYears()).services);

    expect(
      screen.getByRole('img', {
        name: /^By month; January 2026, 12\.0\skg; Feb/,
      }),
    ).toBeOnTheScreen();
    await pressControl('Show figures');

    expectText('April 2026');
  });

  it('shows the caveats of left and unweighed bags', async () => {
    const {services, addVisit, markLeft} = await createVisitRepository();
    const {event, bags} = await addVisit({weights: [2, 18, null]});
    await markLeft(event.id, {bagIds: [bags[1].id]});

    await openStatistics(services);

    expectText('18.0 kg left uncollected');
    expectText('1 bag unweighed');
  });

  it('shows a single cleanup in place of the chart', async () => {
    const {services, addVisit} = await createVisitRepository();
    await addVisit({weights: [2]});

    await openStatistics(services);

    expect(getControl(/^Spring cleanup/)).toHaveTextContent(/2\.0\skg/);
    expect(screen.queryByText('By month')).toBeNull();
  });

  it('is empty while every cleanup is planned', async () => {
    const {services, addEvent} = await createVisitRepository();
    await addEvent();

    await openStatistics(services);

    expectText('No statistics yet');
  });

  it('loads again after a failed read', async () => {
    const {services} = await createTwoYears();
    await launchApp(services);
    services.database.failStatement(/SELECT DISTINCT/);
    await pressControl('Statistics');

    await pressControl('Retry');

    expectText('Collected in 2026');
  });
});

describe('place history', () => {
  it('compares the last two visits to a section', async () => {
    await openPlace((await createTwoYears()).services);

    expect(getControl(/^North cove/)).toHaveTextContent(
      /3\.5\skgHeavy→Lightwas 12\.0$/,
    );
  });

  it('compares a visit in kg with one in lb in the latest unit', async () => {
    const {services, addVisit} = await createVisitRepository();
    await addVisit({place, weights: [10]});
    await addVisit({place, weightUnit: 'lb', weights: [10]});

    await openPlace(services);

    expectText('32.0 lb');
    expect(getControl(/^North cove/)).toHaveTextContent(
      /10\.0\slb.*was 22\.0$/,
    );
  });

  it('says that a compared weight lacks unweighed bags', async () => {
    const {services, addVisit} = await createVisitRepository();
    await addVisit({place, weights: [10, null]});
    await addVisit({place, weights: [2, null, null]});

    await openPlace(services);

    expectText('Latest visit: 2 bags unweighed');
    expectText('Visit before: 1 bag unweighed');
  });

  it('says so when its last cleanup has got another place', async () => {
    const {services, addVisit} = await createVisitRepository();
    await addVisit({place, weights: [2]});
    await openPlace(services);
    await pressControl(/^Spring cleanup/);
    await pressControl(/^More actions/);
    await pressControl('Edit');
    await enterText('Place', 'Seal Cove');
    await pressControl('Save');

    await pressControl('Back');

    expectText('No cleanups here any more');
  });

  it('lists every visit to a section', async () => {
    await openPlace((await createTwoYears()).services);

    await pressControl(/^North cove/);

    expect(getControl(/^4 Oct 2025$/)).toHaveTextContent(/20\.0\skg/);
  });

  it('lists what is still open', async () => {
    const {services, january, markLeft} = await createTwoYears();
    await markLeft(january.event.id, {bagIds: [january.bags[0].id]});

    await openPlace(services);

    expect(getControl('B-001 left uncollected')).toHaveTextContent(
      /North cove · 17 Jan 2026/,
    );
  });

  it('shows the fourth open issue on request', async () => {
    const {services, addVisit, markLeft} = await createVisitRepository();
    const {event, bags} = await addVisit({place, weights: [1, 2, 3, 4]});
    await markLeft(event.id, {bagIds: bags.map(bag => bag.id)});
    await openPlace(services);
    expect(screen.getAllByText(/^B-00\d left/)).toHaveLength(3);

    await pressControl('Show all 4 open issues');

    expect(screen.getAllByText(/^B-00\d left/)).toHaveLength(4);
  });

  it('plans the next visit with the notes of the latest', async () => {
    await openPlace((await createTwoYears()).services);

    await pressControl('Plan next visit');
    expect(getInput('Notes')).toHaveDisplayValue('Park at the kiosk');
    await pressControl('Save');

    expect(getControl(/North cove/)).toHaveTextContent(/Not started/);
  });

  it('offers no next visit for the cleanups without a place', async () => {
    const {services, addVisit} = await createVisitRepository();
    await addVisit({weights: [2]});
    await openStatistics(services);

    await pressControl(/^No place/);

    expectText('These cleanups have no place');
    expect(screen.queryByText('Plan next visit')).toBeNull();
  });
});

describe('export in three taps from the events list', () => {
  it.each([
    [['Statistics', 'Export', 'PDF report'], /Statistics-2026-as-of-.*\.pdf$/],
    [
      [/Collected in 2025$/, 'Export', 'Excel workbook'],
      /Statistics-2025-as-of-.*\.xlsx$/,
    ],
    [
      ['More actions for Latest', 'Export all visits here', 'PDF report'],
      /Gull-Bay.*\.pdf$/,
    ],
  ])('shares a file after %s', async (controlNames, expectedPath) => {
    const {services, addVisit} = await createTwoYears();
    await addVisit({name: 'Latest', place, date: '2026-04-19'});
    await launchApp(services);

    for (const name of controlNames) {
      await pressControl(name);
    }

    expect(services.sharing.sharedFiles).toMatchObject([
      {path: expect.stringMatching(expectedPath)},
    ]);
  });
});

test('statistics say how many dangerous items were left uncollected', async () => {
  const {services, april, addHazard, markLeft} = await createTwoYears();
  const hazard = await addHazard(april.section, {count: 5});
  await markLeft(april.event.id, {hazardIds: [hazard.id]});

  await openStatistics(services);

  expect(
    screen.getByText('5 dangerous items left uncollected'),
  ).toBeOnTheScreen();
});
