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
      const prefix = line.text
        .slice(0, Math.max(0, availableLength - ELLIPSIS.length))
        .replace(TRAILING_HIGH_SURROGATE, '');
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
