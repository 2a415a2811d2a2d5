import {removeInvisibleCharacters} from './hiddenCharacters';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode normalization does not decompose. */
const LETTER_TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Returns the key under which a bag label is unique within its event. */
export function toLabelKey(label: string): string {
  return removeInvisibleCharacters(label)
    .normalize('NFKC')
    .trim()
    .toLowerCase();
}

/** Folds case, diacritics, apostrophe style and whitespace for searching. */
export function toSearchKey(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/./g, letter => LETTER_TRANSLITERATIONS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the key, never empty, by which places and names match across events. */
export function toNameKey(name: string): string {
  return toSearchKey(name) || name;
}
