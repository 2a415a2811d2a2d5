import {listLabelRanges} from '../../services/export/labelRanges';

it.each([
  [['B-001', 'B-002', 'B-003'], ['B-001–B-003']],
  [['B-003', 'B-001', 'B-002'], ['B-001–B-003']],
  [['B-998', 'B-999', 'B-1000'], ['B-998–B-1000']],
  [
    ['B-001', 'B-002'],
    ['B-001', 'B-002'],
  ],
  [
    ['B-1', 'B-2', 'B-3', 'B-5'],
    ['B-1–B-3', 'B-5'],
  ],
  [
    ['B-008', 'B-009', 'B-10'],
    ['B-008', 'B-009', 'B-10'],
  ],
  [
    ['N-1', 'B-2', 'N-3', 'Net'],
    ['N-1', 'N-3', 'B-2', 'Net'],
  ],
  [
    ['B', 'B1', 'B2'],
    ['B', 'B1', 'B2'],
  ],
])('writes %j as %j', (labels, expected) => {
  expect(listLabelRanges(labels)).toEqual(expected);
});
