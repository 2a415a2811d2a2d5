import {groupBy} from '../groupBy';

const NUMBERED_LABEL_PATTERN = /^(.*?)(\d{1,9})$/;
const MIN_RANGE_LENGTH = 3;

interface ParsedLabel {
  label: string;
  prefix: string;
  /** Empty for a label that does not end with a number. */
  digits: string;
}

function parseLabel(label: string): ParsedLabel {
  const [, prefix = label, digits = ''] =
    NUMBERED_LABEL_PATTERN.exec(label) ?? [];
  return {label, prefix, digits};
}

/** `B-010` follows `B-009`, and `B-10` does not. */
function isSuccessor(previous: ParsedLabel, {digits}: ParsedLabel): boolean {
  const expectedDigits = String(Number(previous.digits) + 1).padStart(
    previous.digits.length,
    '0',
  );
  return previous.digits !== '' && digits === expectedDigits;
}

function splitIntoRuns(labels: ParsedLabel[]): string[][] {
  const sorted = [...labels].sort(
    (a, b) => Number(a.digits) - Number(b.digits),
  );
  const runs: string[][] = [];
  sorted.forEach((parsed, index) => {
    const previous = sorted[index - 1];
    if (previous && isSuccessor(previous, parsed)) {
      runs.at(-1)?.push(parsed.label);
    } else {
      runs.push([parsed.label]);
    }
  });
  return runs;
}

/** `['B-001–B-027', 'B-030', 'Net']`. A range has no gaps. */
export function listLabelRanges(labels: string[]): string[] {
  const labelsByPrefix = groupBy(labels.map(parseLabel), ({prefix}) => prefix);
  return [...labelsByPrefix.values()]
    .flatMap(splitIntoRuns)
    .flatMap(run =>
      run.length >= MIN_RANGE_LENGTH ? `${run[0]}–${run.at(-1)}` : run,
    );
}
