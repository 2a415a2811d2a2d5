import * as z from 'zod';

import {encodeFieldError, type FieldError} from './fieldError';
import {removeInvisibleCharacters} from './hiddenCharacters';
import {createWeight, getTenths, type Weight, type WeightUnit} from './weight';

/** Code points of zero: Arabic-Indic, Persian, Devanagari and full-width. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];

const DECIMAL_PATTERN = /^([-−]?)(?=.*\d)(\d*)(?:[.,٫．，](\d*))?$/;
/** A thousands separator that cannot be a decimal one: `1 200`, `1,200.5`. */
const THOUSANDS_SEPARATOR_PATTERN =
  /^([1-9]\d?)(?:[\s'’٬](?=\d{3}(?!\d))|,(?=\d{3}\.)|\.(?=\d{3},))/;
const UNIT_SUFFIX_PATTERNS: Record<WeightUnit, RegExp> = {
  kg: /\s*kgs?\.?$/i,
  lb: /\s*lbs?\.?$/i,
};
const INTEGER_PATTERN = /^-?\d+$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:[.,\s'’٬]\d{3})+$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns tenths of `maxWeight.unit`. Never rounds or converts. */
function parseTenths(
  text: string,
  maxWeight: Weight,
  rangeError: FieldError,
): number | FieldError {
  const {unit} = maxWeight;
  const match = DECIMAL_PATTERN.exec(
    text
      .replace(UNIT_SUFFIX_PATTERNS[unit], '')
      .replace(THOUSANDS_SEPARATOR_PATTERN, '$1'),
  );
  if (!match) {
    return {code: 'weightFormat', unit};
  }
  const [, sign, integerDigits, fractionDigits = ''] = match;
  const tenths = Number(
    `${integerDigits}${fractionDigits[0] ?? 0}.${fractionDigits.slice(1)}`,
  );
  const maxTenths = getTenths(maxWeight, maxWeight.unit);
  if (sign || tenths === 0 || tenths > maxTenths) {
    return rangeError;
  }
  // Three fraction digits are ambiguous: `1,000` may be a grouped integer.
  if (
    fractionDigits.length === 3 &&
    tenths >= 10 &&
    tenths * 1000 <= maxTenths
  ) {
    return {code: 'weightAmbiguous'};
  }
  if (!Number.isInteger(tenths) || fractionDigits.length > 2) {
    return {
      code: 'weightPrecision',
      suggestedWeight: createWeight(Math.max(1, Math.round(tenths)), unit),
    };
  }
  return tenths;
}

function parseCount(text: string): number | FieldError {
  if (INTEGER_PATTERN.test(text)) {
    return Number(text);
  }
  if (GROUPED_INTEGER_PATTERN.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  return {code: 'countFormat'};
}

/** Blank text becomes null. */
function createNumberTextSchema(parse: (text: string) => number | FieldError) {
  return z
    .string()
    .overwrite(removeInvisibleCharacters)
    .trim()
    .transform((text, context) => {
      const result = text ? parse(text.replace(/./g, toAsciiDigit)) : null;
      if (result === null || typeof result === 'number') {
        return result;
      }
      context.addIssue({code: 'custom', message: encodeFieldError(result)});
      return z.NEVER;
    });
}

/** Accepts a weight over 0 and up to `maxWeight`, in the unit of `maxWeight`. */
export function createWeightTextSchema(
  maxWeight: Weight,
  rangeError: FieldError = {code: 'weightRange', maxWeight},
) {
  return createNumberTextSchema(text =>
    parseTenths(text, maxWeight, rangeError),
  ).transform(tenths =>
    tenths === null ? null : createWeight(tenths, maxWeight.unit),
  );
}

export const countTextSchema = createNumberTextSchema(parseCount);
