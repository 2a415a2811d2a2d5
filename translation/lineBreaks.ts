const NO_BREAK_SPACE = '\u00a0';

/**
 * A number or an ordinal, but not a year or the end of `B-001` or `× 2`. A word
 * of 12 or more characters after it may need a whole line at large font sizes.
 */
const NUMBER_PATTERN =
  /((?:^|[ \n(]|≈\u00a0)(?!20\d\d )\d(?:[\d.,\u202f]*\d)?\.?) (?!\S{12})/g;

/**
 * Keeps a number on the line of the word that follows it, and `×` on that of
 * its count. No line starts with the separator of `joinDetails`.
 */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(/× /g, `×${NO_BREAK_SPACE}`)
    .replace(NUMBER_PATTERN, `$1${NO_BREAK_SPACE}`)
    .replace(/ ·/g, `${NO_BREAK_SPACE}·`);
}
