import {matchesEarlierVisit} from '../../models/earlierVisit';

test.each([
  [['Spring', 'Gull Bay'], ['Winter', 'gúll  bay'], true],
  [['Spring', 'Gull Bay'], ['Spring', 'Gul Bay'], false],
  [['Spring', 'Gull Bay'], ['Spring', null], false],
  [['Spring', null], ['spring', 'Gull Bay'], true],
  [['Spring', null], ['Winter', null], false],
])('matchesEarlierVisit of %j and %j is %s', (visit, earlier, expected) => {
  const toEvent = ([name, place]) => ({name, place});

  expect(matchesEarlierVisit(toEvent(visit), toEvent(earlier))).toBe(expected);
});
