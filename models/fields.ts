import * as z from 'zod';

import {encodeFieldError} from './fieldError';
import {
  removeInvisibleCharacters,
  removeUnstorableCharacters,
} from './hiddenCharacters';

const MAX_NOTES_LENGTH = 5000;

/** Text without a visible character becomes empty. */
function cleanText(text: string): string {
  const storableText = removeUnstorableCharacters(text).trim();
  return removeInvisibleCharacters(storableText).trim() ? storableText : '';
}

/** Counts code points, as SQLite's `length()` does. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(cleanText)
    .refine(
      text => text.length <= maxLength || [...text].length <= maxLength,
      encodeFieldError({code: 'tooLong', maxLength}),
    );
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(
    1,
    encodeFieldError({code: 'required'}),
  );
}

/** Blank text becomes null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullable()
    .transform(text => text || null);
}

export function createCountSchema(min: number, max: number) {
  const message = encodeFieldError({code: 'countRange', min, max});
  return z.int(message).min(min, message).max(max, message);
}

export const idSchema = z.guid();
export const sectionIdSchema = z.guid(
  encodeFieldError({code: 'sectionRequired'}),
);
export const notesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH);
export const requiredNotesSchema = createRequiredTextSchema(MAX_NOTES_LENGTH);
export const sequenceNumberSchema = z.int().min(1);
export const calendarDateSchema = z.iso.date();
export const timestampSchema = z.iso
  .datetime({offset: true})
  .regex(/[+-]\d\d:\d\d$/);
