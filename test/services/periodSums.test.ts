import fc from 'fast-check';

import {hasMeasurements, WASTE_TYPES} from '../../models/bag';
import {HAZARD_CATEGORIES} from '../../models/hazard';
import {createWeight, WEIGHT_UNITS} from '../../models/weight';
import {createTestRepository} from '../support/testRepository';

const KILOGRAMS_PER_POUND = 0.45359237;
const COUNT_FIELDS = [
  'bagCount',
  'pieceCount',
  'unweighedCount',
  'uncountedCount',
];

/** Few dates, so that events often fall on the ends of a period. */
const dateArbitrary = fc.constantFrom(
  '2024-02-29',
  '2024-12-31',
  '2025-01-01',
  '2025-06-15',
  '2025-12-31',
  '2026-01-01',
);

const eventArbitrary = fc.record({
  date: dateArbitrary,
  place: fc.constantFrom(null, 'Seal Cove', 'séal  cove', 'Gull Bay'),
  weightUnit: fc.constantFrom(...WEIGHT_UNITS),
  isPlanned: fc.constantFrom(false, false, false, true),
  bags: fc.array(
    fc.record({
      tenths: fc.option(fc.integer({min: 1, max: 500})),
      pieceCount: fc.option(fc.integer({min: 0, max: 10_000})),
      wasteType: fc.constantFrom(...WASTE_TYPES.slice(0, 3)),
      outcome: fc.constantFrom('waiting', 'left', 'handedOver'),
    }),
    {maxLength: 5},
  ),
  hazards: fc.array(
    fc.record({
      category: fc.constantFrom(...HAZARD_CATEGORIES),
      count: fc.integer({min: 1, max: 999}),
    }),
    {maxLength: 2},
  ),
});

const periodArbitrary = fc.oneof(
  fc.constant({type: 'all'}),
  fc.integer({min: 2024, max: 2026}).map(year => ({type: 'year', year})),
  fc
    .tuple(dateArbitrary, dateArbitrary)
    .map(dates => [...dates].sort())
    .map(([from, to]) => ({type: 'range', from, to})),
);

async function saveEvent(context, {isPlanned, bags, hazards, ...fields}) {
  if (isPlanned) {
    return context.addEvent(fields);
  }
  const event = await context.addActiveEvent(fields);
  const section = await context.addSection(event.id);
  for (const {tenths, outcome, ...bagFields} of bags) {
    const weight = tenths && createWeight(tenths, event.weightUnit);
    const bag = await context.addBag(section, {...bagFields, weight});
    if (outcome === 'left') {
      await context.markLeft(event.id, {bagIds: [bag.id]});
    } else if (outcome === 'handedOver' && hasMeasurements(bag)) {
      await context.addHandover(event.id, {bagIds: [bag.id]});
    }
  }
  for (const hazard of hazards) {
    await context.addHazard(section, hazard);
  }
  return event;
}

function isInPeriod({date, status}, period) {
  return (
    status !== 'planned' &&
    (period.type === 'all' ||
      (period.type === 'year'
        ? date.startsWith(String(period.year))
        : period.from <= date && date <= period.to))
  );
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Shares no arithmetic with the app. */
function sumExpectedAmounts(amounts, unit) {
  const [kg, lb] = WEIGHT_UNITS.map(sourceUnit =>
    sumValues(
      amounts.map(({weight}) =>
        weight.unit === sourceUnit ? weight.tenths : 0,
      ),
    ),
  );
  const tenths =
    unit === 'kg'
      ? kg + Math.round(lb * KILOGRAMS_PER_POUND)
      : lb + Math.round(kg / KILOGRAMS_PER_POUND);
  return {
    weight: {tenths, unit},
    ...Object.fromEntries(
      COUNT_FIELDS.map(field => [
        field,
        sumValues(amounts.map(amount => amount[field])),
      ]),
    ),
  };
}

function sumCollected(summaries, unit) {
  return {
    eventCount: summaries.length,
    ...sumExpectedAmounts(
      summaries.map(({totals}) => totals.collected),
      unit,
    ),
  };
}

function sumTotals(summaries, unit) {
  return Object.fromEntries(
    ['collected', 'handedOver', 'waiting', 'left'].map(name => [
      name,
      sumExpectedAmounts(
        summaries.map(({totals}) => totals[name]),
        unit,
      ),
    ]),
  );
}

/** `actualRows` must have exactly the keys that `expectedRows` have. */
function expectGroups(actualRows, key, expectedRows, sumGroup) {
  const expectedKeys = [...new Set(expectedRows.map(row => row[key]))];
  expect(actualRows.map(row => row[key]).sort()).toEqual(expectedKeys.sort());
  for (const actual of actualRows) {
    expect(actual).toMatchObject(
      sumGroup(expectedRows.filter(row => row[key] === actual[key])),
    );
  }
}

async function expectSumsOfSummaries(events, period) {
  const context = await createTestRepository();
  const {repository} = context;
  const allSummaries = [];
  for (const event of events) {
    const {id} = await saveEvent(context, event);
    allSummaries.push(await repository.getEventSummary(id));
  }
  const unit = (await repository.listEvents('', 1)).rows[0].weightUnit;
  const listSummaries = selected =>
    allSummaries.filter(({event}) => isInPeriod(event, selected));
  const summaries = listSummaries(period);

  const statistics = await repository.getPeriodStatistics(period);

  const {previous, buckets, bucketSize} = statistics;
  expect(statistics.visits).toHaveLength(summaries.length);
  expect(statistics.totals).toMatchObject(sumTotals(summaries, unit));
  expect(previous?.totals ?? {}).toMatchObject(
    previous ? sumTotals(listSummaries(previous.period), unit) : {},
  );
  const keyedSummaries = summaries.map(summary => ({
    ...summary,
    bucketKey: summary.event.date.slice(0, bucketSize === 'year' ? 4 : 7),
    placeKey:
      summary.event.place &&
      (/bay/i.test(summary.event.place) ? 'gull bay' : 'seal cove'),
  }));
  const sumEvents = group => sumCollected(group, unit);
  expectGroups(
    buckets.filter(bucket => bucket.eventCount > 0),
    'bucketKey',
    keyedSummaries,
    sumEvents,
  );
  expectGroups(statistics.places, 'placeKey', keyedSummaries, sumEvents);
  expectGroups(
    statistics.wasteTypes,
    'wasteType',
    summaries.flatMap(summary => summary.wasteTypes),
    group => sumExpectedAmounts(group, unit),
  );
  expectGroups(
    statistics.hazardCategories,
    'category',
    summaries.flatMap(summary => summary.hazardCategories),
    group => ({
      count: sumValues(group.map(({count}) => count)),
      leftCount: sumValues(group.map(({leftCount}) => leftCount)),
    }),
  );
  await repository.close();
}

test(
  'the figures of a period equal the sums of its summaries',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(eventArbitrary, {minLength: 1, maxLength: 8}),
        periodArbitrary,
        expectSumsOfSummaries,
      ),
      {numRuns: 40},
    ),
  60_000,
);
