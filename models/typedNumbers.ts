import * as z from 'zod';

import {encodeFieldError, type FieldError} from './fieldError';
import {removeInvisibleCharacters} from './hiddenCharacters';

export const MAX_WEIGHT_TENTHS = 500;

/** Code points of zero: Arabic-Indic, Persian, Devanagari and full-width. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];

const DECIMAL_PATTERN = /^([-−]?)(?=.*\d)(\d*)(?:[.,٫．，](\d*))?$/;
const INTEGER_PATTERN = /^-?\d+$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:[.,\s'’٬]\d{3})+$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns tenths of a kilogram. Never rounds. */
function parseWeight(text: string): number | FieldError {
  const match = DECIMAL_PATTERN.exec(text.replace(/\s*kg$/i, ''));
  if (!match) {
    return {code: 'weightFormat'};
  }
  const [, sign, integerDigits, fractionDigits = ''] = match;
  const tenths = Number(
    `${integerDigits}${fractionDigits[0] ?? 0}.${fractionDigits.slice(1)}`,
  );
  if (sign || tenths === 0 || tenths > MAX_WEIGHT_TENTHS) {
    return {code: 'weightRange'};
  }
  // Three fraction digits are ambiguous: `1,000` may be a grouped integer.
  if (!Number.isInteger(tenths) || fractionDigits.length > 2) {
    return {
      code: 'weightPrecision',
      suggestedTenths: Math.max(1, Math.round(tenths)),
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

export const weightTextSchema = createNumberTextSchema(parseWeight);
export const countTextSchema = createNumberTextSchema(parseCount);
