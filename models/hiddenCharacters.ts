/** Group 1 is a surrogate pair. The rest is NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTERS =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Soft hyphen, zero-width and bidirectional marks, and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[\ufe00-\ufe0f\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;

/** SQLite ends text at NUL, and UTF-8 cannot encode an unpaired surrogate. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '$1');
}

/** For comparing and parsing only: emoji and some scripts need them in storage. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}
