import {toSearchKey} from './textKeys';

/** An event matches a term through its text or through its date. */
export interface SearchTerm {
  /** Folded, to be found anywhere in the name or the place. */
  text: string;
  /** GLOB patterns for a `CalendarDate`, any of which may match. */
  datePatterns: string[];
}

/** Keeps the statement within SQLite's limit of 999 parameters. */
const MAX_TERM_COUNT = 40;
const MIN_MONTH_PREFIX_LENGTH = 3;

function padNumber(digits: string | number): string {
  return String(digits).padStart(2, '0');
}

/** Reads `18`, `2026`, `2026-04-18`, `4/2026`, `18.4.`, `4/18/26` and the like. */
function listNumericPatterns(numbers: string[]): string[] {
  const [first = '', second, third] = numbers.map(padNumber);
  if (first.length > 2) {
    return [`${numbers.map(padNumber).join('-')}*`];
  }
  if (second === undefined) {
    return [`*-${first}`];
  }
  if (second.length > 2) {
    return [`${second}-${first}-*`];
  }
  // Countries differ on whether the day or the month comes first.
  const year = `*${third ?? ''}`;
  return [`${year}-${second}-${first}`, `${year}-${first}-${second}`];
}

function listDatePatterns(word: string, monthKeys: string[]): string[] {
  if (/^\d+([./-]\d+){0,2}[./-]?$/.test(word)) {
    return listNumericPatterns(word.split(/\D/).filter(Boolean));
  }
  const prefix = word.replace(/\.$/, '');
  return monthKeys.flatMap((monthKey, index) =>
    prefix.length >= MIN_MONTH_PREFIX_LENGTH &&
    monthKey.split(' ').some(name => name.startsWith(prefix))
      ? [`????-${padNumber(index + 1)}-*`]
      : [],
  );
}

/** Splits folded `search` at spaces and commas. */
export function listSearchWords(search: string): string[] {
  const words = new Set(toSearchKey(search).split(/[ ,]/).filter(Boolean));
  return [...words].slice(0, MAX_TERM_COUNT);
}

/**
 * Returns one term for each word. `monthNames` has an element for each month
 * from January on, with its names separated by spaces.
 */
export function parseEventSearch(
  search: string,
  monthNames: string[],
): SearchTerm[] {
  const monthKeys = monthNames.map(toSearchKey);
  return listSearchWords(search).map(text => ({
    text,
    datePatterns: listDatePatterns(text, monthKeys),
  }));
}
