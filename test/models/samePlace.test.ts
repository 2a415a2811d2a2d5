import {isSamePlace} from '../../models/samePlace';

test.each([
  [['Spring', 'Gull Bay'], ['Winter', 'gúll  bay'], true],
  [['Spring', 'Gull Bay'], ['Spring', 'Gul Bay'], false],
  [['Spring', null], ['Spring', 'Gull Bay'], false],
  [['Spring', null], ['spring', null], true],
  [['Spring', null], ['Winter', null], false],
])('isSamePlace of %j and %j is %s', (first, second, expected) => {
  const toEvent = ([name, place]) => ({name, place});

  expect(isSamePlace(toEvent(first), toEvent(second))).toBe(expected);
});
