import type {Localization} from '../../translation';
import {isolateText} from '../../translation/bidirectionalText';
import {joinDetails} from '../../translation/recordText';
import {getListSeparator, type Entry, type Field} from './entries';

export const INDENT = '  ';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/g;

/** Marks the later lines of `text`, so that none looks like a new entry. */
export function markContinuationLines(text: string): string {
  const [indent] = /^ */.exec(text) ?? [''];
  return text.replace(LINE_BREAK_PATTERN, `\n${indent}${INDENT}│ `);
}

function joinList(items: string[]): string {
  return items.map(isolateText).join(`${getListSeparator(items)} `);
}

export function formatFields(
  {t}: Localization,
  fields: Field[],
  indent = '',
): string[] {
  return fields
    .filter(field => field.value?.length)
    .map(
      ({label, value}) =>
        indent +
        t('report.labelled', {
          label,
          value: Array.isArray(value) ? joinList(value) : value,
        }),
    );
}

/** The first line is the title; the fields follow. */
export function formatEntry(
  localization: Localization,
  entry: Entry,
): string[] {
  return [
    `• ${joinDetails(entry.title, entry.warning, entry.details)}`,
    ...formatFields(localization, entry.fields, INDENT),
  ];
}
