import {
  convertWeight,
  listRatiosToHeaviest,
  sumWeights,
} from '../../models/weight';
import {buildKilograms, buildPounds} from '../support/builders';

const HUNDRED_BAGS = Array.from({length: 100}, () => buildPounds(10));

test('sums a hundred bags of 10 lb to 1,000.0 lb', () => {
  expect(sumWeights(HUNDRED_BAGS, 'lb')).toEqual(buildPounds(1000));
});

test('converts the sum of a hundred bags of 10 lb once, to 453.6 kg', () => {
  expect(sumWeights(HUNDRED_BAGS, 'kg')).toEqual(buildKilograms(453.6));
});

test('adds the converted sum of one unit to the exact sum of the other', () => {
  expect(
    sumWeights([buildKilograms(0.1), ...HUNDRED_BAGS, null], 'kg'),
  ).toEqual(buildKilograms(453.7));
});

test('converts 50 kg to 110.2 lb', () => {
  expect(convertWeight(buildKilograms(50), 'lb')).toEqual(buildPounds(110.2));
});

test('compares the weights of a chart across units', () => {
  expect(
    listRatiosToHeaviest([buildKilograms(1), buildPounds(1), buildPounds(0)]),
  ).toEqual([1, expect.closeTo(0.4536), 0]);
});
