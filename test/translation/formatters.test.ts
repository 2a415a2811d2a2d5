import {createBagFormSchema} from '../../models/bag';
import {LANGUAGES} from '../../models/settings';
import {createFormatters} from '../../translation/formatters';
import {buildKilograms, buildPounds} from '../support/builders';

function createFormat(languageTag, uses24HourClock = true) {
  return createFormatters({language: 'en', languageTag, uses24HourClock});
}

test('formats a weight with one decimal place in the locale', () => {
  expect(createFormat('en-GB').formatWeight(buildKilograms(1))).toBe(
    '1.0\u00a0kg',
  );
  expect(createFormat('de').formatWeight(buildPounds(1234.5))).toBe(
    '1.234,5\u00a0lb',
  );
});

test.each([...LANGUAGES, 'de-CH', 'fr-CA'])(
  'a form reads back the measurements as %s shows them',
  languageTag => {
    const {formatInteger, formatWeightParts} = createFormat(languageTag);
    const {weight, pieceCount} = createBagFormSchema('kg').shape;
    expect(weight.parse(formatWeightParts(buildKilograms(3.5)).value)).toEqual(
      buildKilograms(3.5),
    );
    expect(pieceCount.parse(formatInteger(10_000))).toBe(10_000);
  },
);

describe.each(['America/Los_Angeles', 'Australia/Sydney'])(
  'on a device in %s',
  timeZone => {
    // A running Jest process cannot change its time zone.
    beforeEach(() => {
      const {DateTimeFormat} = Intl;
      jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation(
          (tag, options) => new DateTimeFormat(tag, {timeZone, ...options}),
        );
    });
    afterEach(() => jest.restoreAllMocks());

    test('shows a calendar date unchanged', () => {
      expect(createFormat('en-GB').formatDate('2026-02-14')).toBe(
        '14 Feb 2026',
      );
    });

    test('shows a time as it was recorded', () => {
      const {formatDateTime} = createFormat('en-GB');
      expect(formatDateTime('2026-04-18T17:21:00.000+10:00')).toBe(
        '18 Apr 2026, 17:21',
      );
    });
  },
);

test("follows the device's 12-hour or 24-hour clock", () => {
  const timestamp = '2026-04-18T00:05:00.000+02:00';
  expect(createFormat('en-US', true).formatTime(timestamp)).toBe('00:05');
  expect(createFormat('en-US', false).formatTime(timestamp)).toMatch(
    /^12:05\sAM$/,
  );
});

test.each([
  ['de', 'Samstag, 18. April 2026'],
  ['es', 'sábado, 18 de abril de 2026'],
  ['fr', 'samedi 18 avril 2026'],
  ['it', 'sabato 18 aprile 2026'],
  ['nl', 'zaterdag 18 april 2026'],
])('formats a long date in %s', (languageTag, expected) => {
  expect(createFormat(languageTag).formatLongDate('2026-04-18')).toBe(expected);
});
