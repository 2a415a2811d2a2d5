const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * The right-to-left blocks, the high surrogates of those outside the BMP, and
 * the controls that start right-to-left text.
 */
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b\u200f\u202b\u202e\u2067]/;

/**
 * Keeps right-to-left `text` from reordering the numbers and punctuation beside
 * it. An isolate ends at a line break, so each line gets its own. Other text is
 * returned unchanged.
 */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text)
    ? text.replace(
        /.+/g,
        line => FIRST_STRONG_ISOLATE + line + POP_DIRECTIONAL_ISOLATE,
      )
    : text;
}
