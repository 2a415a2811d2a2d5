import type {Localization} from '../../translation';
import type {Field} from './entries';

export interface TextLine {
  text: string;
  /** A line is shortened only after all lines with a higher number are gone. */
  priority: number;
}

export interface TextBlock {
  /** Never shortened. */
  heading: string;
  lines: TextLine[];
}

const ELLIPSIS = '…';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;
const MAX_FIELD_LENGTH = 400;
const MAX_FIELD_LINE_COUNT = 5;

/** Cuts `text` to `maxLength` code units, but not inside a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Limits each text to a few lines, and marks those that it shortens. */
export function shortenFields({t}: Localization, fields: Field[]): Field[] {
  return fields.map(field => {
    if (typeof field.value !== 'string') {
      return field;
    }
    const prefix = truncateText(field.value, MAX_FIELD_LENGTH)
      .split('\n', MAX_FIELD_LINE_COUNT)
      .join('\n');
    return prefix === field.value
      ? field
      : {...field, value: `${prefix}${ELLIPSIS} ${t('report.shortenedNote')}`};
  });
}

export function joinBlocks(blocks: TextBlock[]): string {
  return blocks
    .map(block =>
      [block.heading, ...block.lines.map(line => line.text)].join('\n'),
    )
    .join('\n\n');
}

/** Maps each line that fits in `budget` characters to its text. */
function selectLines(lines: TextLine[], budget: number): Map<TextLine, string> {
  const selection = new Map<TextLine, string>();
  let remainingLength = budget;
  for (const line of [...lines].sort((a, b) => a.priority - b.priority)) {
    const availableLength = remainingLength - '\n'.length;
    if (line.text.length > availableLength) {
      const prefix = truncateText(
        line.text,
        Math.max(0, availableLength - ELLIPSIS.length),
      );
      return prefix ? selection.set(line, prefix + ELLIPSIS) : selection;
    }
    selection.set(line, line.text);
    remainingLength = availableLength - line.text.length;
  }
  return selection;
}

/**
 * Removes lines by priority, last first, until `joinBlocks` gives at most
 * `maxLength` characters. Each shortened block ends with `marker`.
 */
export function shortenBlocks(
  blocks: TextBlock[],
  maxLength: number,
  marker: string,
): TextBlock[] {
  const markerLine = {text: marker, priority: 0};
  const reservedLength = joinBlocks(
    blocks.map(({heading}) => ({heading, lines: [markerLine]})),
  ).length;
  const selection = selectLines(
    blocks.flatMap(block => block.lines),
    maxLength - reservedLength,
  );
  return blocks.map(({heading, lines}) => {
    const keptLines = lines.flatMap(line => {
      const text = selection.get(line);
      return text === undefined ? [] : {...line, text};
    });
    const isComplete = lines.every(line => selection.get(line) === line.text);
    return {heading, lines: isComplete ? lines : [...keptLines, markerLine]};
  });
}
