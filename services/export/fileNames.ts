import type {CalendarDate} from '../../models/time';

/**
 * Runs of ASCII punctuation, whitespace, control and bidirectional characters,
 * symbols and surrogates. Letters of any script in the BMP remain.
 */
const SEPARATOR_PATTERN =
  /[^0-9A-Za-z\u00c0-\u061b\u061d-\u167f\u1681-\u1fff\u3040-\ud7ff]+/;

/** At 3 UTF-8 bytes a character, a whole name stays below 255 bytes. */
const MAX_SUBJECT_LENGTH = 60;

interface FileNameParts {
  /** The translated name of the document, such as `report`. */
  documentName: string;
  /** User text, such as the event's name. */
  subject?: string;
  date: CalendarDate;
  /** Without the dot. */
  extension: string;
}

function splitWords(text: string): string[] {
  return text.normalize('NFC').split(SEPARATOR_PATTERN).filter(Boolean);
}

/** `Strandline-report-Spring-cleanup-2027-04-17.pdf` */
export function createFileName({
  documentName,
  subject = '',
  date,
  extension,
}: FileNameParts): string {
  const shortSubject = splitWords(subject)
    .join(' ')
    .slice(0, MAX_SUBJECT_LENGTH);
  const words = splitWords(`Strandline ${documentName} ${shortSubject}`);
  return `${words.join('-')}-${date}.${extension}`;
}
