import {buildKilograms, buildPounds} from '../support/builders';
import {createVisitRepository} from '../support/visits';

const ALL_TIME = {type: 'all'};
const YEAR_2026 = {type: 'year', year: 2026};

describe('getPeriodStatistics', () => {
  test('includes both end dates of a range, and no other date', async () => {
    const {repository, addVisit} = await createVisitRepository();
    for (const date of [
      '2026-03-31',
      '2026-04-01',
      '2026-04-10',
      '2026-04-11',
    ]) {
      await addVisit({date});
    }
    const {visits} = await repository.getPeriodStatistics({
      type: 'range',
      from: '2026-04-01',
      to: '2026-04-10',
    });
    expect(visits.map(visit => visit.date)).toEqual([
      '2026-04-10',
      '2026-04-01',
    ]);
  });

  test('leaves out planned events', async () => {
    const {repository, addEvent} = await createVisitRepository();
    await addEvent({place: 'Seal Cove'});
    expect(await repository.getPeriodStatistics(ALL_TIME)).toMatchObject({
      visits: [],
      places: [],
      buckets: [],
    });
  });

  test('converts the sum of each unit once, to the latest unit', async () => {
    const {repository, addVisit} = await createVisitRepository();
    for (const date of ['2026-01-01', '2026-02-01', '2026-03-01']) {
      await addVisit({date, weightUnit: 'lb', weights: [0.1]});
    }
    await addVisit({date: '2026-04-01', weights: [1]});
    const {totals} = await repository.getPeriodStatistics(YEAR_2026);
    expect(totals.collected.weight).toEqual(buildKilograms(1.1));
  });

  test('uses the unit of the latest event for an earlier period', async () => {
    const {repository, addVisit} = await createVisitRepository();
    await addVisit({date: '2026-01-01', weights: [10]});
    await addVisit({date: '2027-01-01', weightUnit: 'lb'});
    const {totals} = await repository.getPeriodStatistics(YEAR_2026);
    expect(totals.collected.weight).toEqual(buildPounds(22));
  });

  test('groups places that differ in case, accents or spacing', async () => {
    const {repository, addVisit} = await createVisitRepository();
    for (const place of ['Séal  Cove', 'seal cove ', 'Seal Cove', null]) {
      await addVisit({place, weights: [1]});
    }
    const {places} = await repository.getPeriodStatistics(ALL_TIME);
    expect(places).toMatchObject([
      {place: 'Seal Cove', eventCount: 3},
      {place: null, eventCount: 1},
    ]);
  });

  test('has a bucket for a month without events', async () => {
    const {repository, addVisit} = await createVisitRepository();
    await addVisit({date: '2026-02-28', weights: [2]});
    const {buckets} = await repository.getPeriodStatistics(YEAR_2026);
    expect(buckets.slice(0, 2)).toMatchObject([
      {bucketKey: '2026-01', weight: buildKilograms(0)},
      {bucketKey: '2026-02', weight: buildKilograms(2)},
    ]);
  });

  test('gives the figures of the previous period', async () => {
    const {repository, addVisit, addHazard} = await createVisitRepository();
    await addVisit({date: '2024-12-31', weights: [9]});
    const {section} = await addVisit({date: '2025-12-31', weights: [2, 3]});
    await addHazard(section, {count: 4});
    const {previous} = await repository.getPeriodStatistics(YEAR_2026);
    expect(previous).toMatchObject({
      period: {type: 'year', year: 2025},
      visits: [{date: '2025-12-31'}],
      totals: {collected: {bagCount: 2, weight: buildKilograms(5)}},
      hazardCategories: [{count: 4}],
    });
  });
});

test('listCleanupYears skips a year with only planned events', async () => {
  const {repository, addVisit, addEvent} = await createVisitRepository();
  await addVisit({date: '2024-01-01'});
  await addVisit({date: '2026-01-01'});
  await addVisit({date: '2026-02-01'});
  await addEvent({date: '2027-01-01'});
  expect(await repository.listCleanupYears()).toEqual([2026, 2024]);
});

test.each([
  [
    'statistics',
    async repository => {
      await repository.listCleanupYears();
      await repository.getPeriodStatistics(YEAR_2026);
    },
  ],
  ['a place', repository => repository.getPlaceHistory('seal cove')],
])('reads %s in at most 12 statements', async (_, read) => {
  const {repository, services, addVisit} = await createVisitRepository();
  for (let day = 10; day < 25; day += 1) {
    await addVisit({date: `2026-01-${day}`, place: 'Seal Cove', weights: [1]});
  }
  services.database.statements.length = 0;
  await read(repository);
  expect(services.database.statements.length).toBeLessThanOrEqual(12);
});
