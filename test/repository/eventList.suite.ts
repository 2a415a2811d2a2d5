import {createLocalization} from '../../translation';
import {listMonthNames} from '../../translation/periodText';
import {buildKilograms} from '../support/builders';
import {createVisitRepository} from '../support/visits';

function getMonthNames(language) {
  return listMonthNames(
    createLocalization({
      language,
      languageTag: language,
      uses24HourClock: true,
    }),
  );
}

async function searchNames(search, language = 'en') {
  const {repository, addEvent} = await createVisitRepository();
  await addEvent({name: 'Monthly beach', place: 'Oban', date: '2025-03-08'});
  await addEvent({name: 'Storm', place: 'Oban', date: '2025-11-03'});
  await addEvent({name: 'Monthly pick', place: 'Ayr', date: '2026-03-18'});
  const {rows} = await repository.listEvents(
    search,
    10,
    getMonthNames(language),
  );
  return rows.map(row => row.name);
}

describe('listEvents search', () => {
  test.each([
    ['oban monthly', ['Monthly beach']],
    ['Oban, monthly', ['Monthly beach']],
    ['2025', ['Storm', 'Monthly beach']],
    ['monthly 2026', ['Monthly pick']],
    ['march', ['Monthly pick', 'Monthly beach']],
    ['8 Mar 2025', ['Monthly beach']],
    ['Mar 18, 2026', ['Monthly pick']],
    ['2025-11', ['Storm']],
    ['3/2026', ['Monthly pick']],
    ['18.3.2026', ['Monthly pick']],
    ['3/18/26', ['Monthly pick']],
    ['oban 2026', []],
    ['*', []],
  ])('matches each word of "%s"', async (search, expectedNames) => {
    expect(await searchNames(search)).toEqual(expectedNames);
  });

  test('matches a month in the app language', async () => {
    expect(await searchNames('8. März', 'de')).toEqual(['Monthly beach']);
  });

  test('accepts a search of 2,000 words', async () => {
    const words = Array.from({length: 2000}, (_, index) => `${index}.1.`);
    expect(await searchNames(words.join(' '))).toEqual([]);
  });
});

test('listEvents totals each year without its planned events', async () => {
  const {repository, addVisit, addEvent} = await createVisitRepository();
  await addVisit({date: '2025-12-31', weights: [2]});
  await addVisit({date: '2026-01-01', weightUnit: 'lb', weights: [10]});
  await addVisit({date: '2026-02-01', weights: [3]});
  await addEvent({date: '2026-03-01'});
  expect((await repository.listEvents('', 1)).years).toMatchObject([
    {year: 2026, startedCount: 2, plannedCount: 1, weight: buildKilograms(7.5)},
    {year: 2025, startedCount: 1, plannedCount: 0, weight: buildKilograms(2)},
  ]);
});
