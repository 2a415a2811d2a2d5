import type {CalendarDate} from '../../models/time';

/**
 * Runs of ASCII punctuation, whitespace, control and bidirectional characters,
 * symbols and surrogates. Letters of any script in the BMP remain.
 */
const SEPARATOR_PATTERN =
  /[^0-9A-Za-z\u00c0-\u061b\u061d-\u167f\u1681-\u1fff\u3040-\ud7ff]+/;

/** At 3 UTF-8 bytes a character, a whole name stays below 255 bytes. */
const MAX_PART_LENGTH = 60;

export interface DocumentName {
  /** The translated name of the document, such as `report`. */
  documentName: string;
  /** User text, such as the event's name. */
  subject?: string;
  /** A translated word that says what `date` is, such as `added`. */
  dateLabel?: string;
  date: CalendarDate;
}

/** `North-cove`: the words of `text`, within the length limit. */
function toFileNamePart(text: string): string {
  const splitWords = (words: string) =>
    words.split(SEPARATOR_PATTERN).filter(Boolean);
  const shortText = splitWords(text.normalize('NFC'))
    .join(' ')
    .slice(0, MAX_PART_LENGTH);
  return splitWords(shortText).join('-');
}

/** Joins the non-empty `parts` with hyphens. */
export function joinFileNameParts(...parts: string[]): string {
  return parts.map(toFileNamePart).filter(Boolean).join('-');
}

/** `Strandline-report-Spring-cleanup-2027-04-17.pdf`. `extension` has no dot. */
export function createFileName({
  documentName,
  subject = '',
  dateLabel = '',
  date,
  extension,
}: DocumentName & {extension: string}): string {
  return `${joinFileNameParts('Strandline', documentName, subject, dateLabel, date)}.${extension}`;
}
