import {createBagFormSchema} from '../../models/bag';
import {createBagBatchFormSchema} from '../../models/bagBatch';
import {eventInputSchema} from '../../models/event';
import {decodeFieldError} from '../../models/fieldError';
import {hazardFormSchema} from '../../models/hazard';
import {buildKilograms, buildPounds} from '../support/builders';

const bagFormSchema = createBagFormSchema('kg');

/** Returns the parsed value, or the error that the form would show. */
function parseField(schema, field, text) {
  const result = schema.shape[field].safeParse(text);
  return result.success
    ? result.data
    : decodeFieldError(result.error.issues[0].message);
}

describe('weight', () => {
  const parseWeight = text => parseField(bagFormSchema, 'weight', text);

  test.each([
    ['3,5', 35],
    ['3.5', 35],
    ['3.50', 35],
    [' 3.5 ', 35],
    ['3.5 kg', 35],
    ['3,5KG', 35],
    ['٣٫٥', 35],
    ['３．５', 35],
    ['\u200e3.5\u200f', 35],
    ['.5', 5],
    ['3.', 30],
    ['0.1', 1],
    ['50', 500],
  ])('reads %p as %p tenths', (text, expectedTenths) => {
    expect(parseWeight(text)).toEqual({tenths: expectedTenths, unit: 'kg'});
  });

  test('reads blank text as not weighed', () => {
    expect(parseWeight(' ')).toBeNull();
  });

  test.each(['0', '0.0', '-1', '50.1', '60', '9'.repeat(400)])(
    'rejects a value out of range (%#)',
    text => {
      expect(parseWeight(text)).toEqual({
        code: 'weightRange',
        maxWeight: buildKilograms(50),
      });
    },
  );

  test.each([
    ['3.45', 35],
    ['0.04', 1],
    ['1,000', 10],
  ])('rejects %p and suggests %i tenths', (text, suggestedTenths) => {
    expect(parseWeight(text)).toEqual({
      code: 'weightPrecision',
      suggestedWeight: {tenths: suggestedTenths, unit: 'kg'},
    });
  });

  test.each(['1e1', '3.5.1', '7 lb', '3 5', '0x10', '.', 'kg'])(
    'never reads %p as a number',
    text => {
      expect(parseWeight(text)).toEqual({code: 'weightFormat', unit: 'kg'});
    },
  );
});

describe('weight in pounds', () => {
  const parseWeight = text =>
    parseField(createBagFormSchema('lb'), 'weight', text);

  test.each([
    ['10', 10],
    ['10 lb', 10],
    ['10 lbs', 10],
    ['10LBS.', 10],
    ['110,2', 110.2],
  ])('reads %p as %p lb', (text, pounds) => {
    expect(parseWeight(text)).toEqual(buildPounds(pounds));
  });

  test('rejects 110.3 with the range in lb', () => {
    expect(parseWeight('110.3')).toEqual({
      code: 'weightRange',
      maxWeight: buildPounds(110.2),
    });
  });

  test('never reads 7 kg as a number', () => {
    expect(parseWeight('7 kg')).toEqual({code: 'weightFormat', unit: 'lb'});
  });
});

describe('total weight', () => {
  const parseTotal = text =>
    parseField(createBagBatchFormSchema('kg'), 'weight', text);

  test.each([
    ['1200', 1200],
    ['1 200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5 kg', 1200.5],
  ])('reads %p as %p kg', (text, kilograms) => {
    expect(parseTotal(text)).toEqual(buildKilograms(kilograms));
  });

  test.each(['1,200', '1.200'])('rejects %p as ambiguous', text => {
    expect(parseTotal(text)).toEqual({code: 'weightAmbiguous'});
  });
});

describe('piece count', () => {
  const parseCount = text => parseField(bagFormSchema, 'pieceCount', text);

  test.each([
    ['1000', 1000],
    ['1,000', 1000],
    ['1.000', 1000],
    ['1 000', 1000],
    ['1\u202f000', 1000],
    ['١٢', 12],
    ['10,000', 10_000],
    ['0', 0],
    ['', null],
  ])('reads %p as %p', (text, expectedCount) => {
    expect(parseCount(text)).toBe(expectedCount);
  });

  test.each(['2.5', '1,00', '0.500', '1e3', 'ten'])(
    'rejects %p as not a whole number',
    text => {
      expect(parseCount(text)).toEqual({code: 'countFormat'});
    },
  );

  test.each(['10001', '-1', '9'.repeat(400)])(
    'rejects a value out of range (%#)',
    text => {
      expect(parseCount(text)).toEqual({
        code: 'countRange',
        min: 0,
        max: 10_000,
      });
    },
  );
});

test('reads a blank dangerous item count as 1', () => {
  expect(parseField(hazardFormSchema, 'count', '')).toBe(1);
});

test.each(['0', '1000'])('rejects a dangerous item count of %p', text => {
  expect(parseField(hazardFormSchema, 'count', text)).toEqual({
    code: 'countRange',
    min: 1,
    max: 999,
  });
});

describe('text', () => {
  const parseName = text => parseField(eventInputSchema, 'name', text);
  const parseNotes = text => parseField(eventInputSchema, 'notes', text);

  test('rejects a name of spaces only as missing', () => {
    expect(parseName(' \u00a0 ')).toEqual({code: 'required'});
  });

  test.each(['\u200b', '\u200e \u2060', '\0'])(
    'rejects a name without a visible character as missing (%#)',
    text => {
      expect(parseName(text)).toEqual({code: 'required'});
    },
  );

  test('removes NUL and unpaired surrogates', () => {
    expect(parseNotes('\0 a\0b\udc22🐢\ud83d')).toBe('ab🐢');
  });

  test('keeps the joiners and variation selectors of emoji', () => {
    const text = '🏴\u200d☠\ufe0f';
    expect(parseName(text)).toBe(text);
  });

  test('counts an emoji as one character', () => {
    expect(parseName('🐢'.repeat(80))).toBe('🐢'.repeat(80));
    expect(parseName('🐢'.repeat(81))).toEqual({
      code: 'tooLong',
      maxLength: 80,
    });
  });

  test('rejects notes over 5,000 characters with the limit', () => {
    expect(parseNotes('x'.repeat(5000))).toHaveLength(5000);
    expect(parseNotes('x'.repeat(5001))).toEqual({
      code: 'tooLong',
      maxLength: 5000,
    });
  });

  test('reads blank notes as null', () => {
    expect(parseNotes(' \n')).toBeNull();
  });
});
