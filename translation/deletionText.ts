import type {TFunction} from 'i18next';

import type {EventRecordCounts} from '../models/event';

const COUNT_KEYS = [
  ['sectionCount', 'count.sections'],
  ['bagCount', 'count.bags'],
  ['hazardCount', 'count.hazards'],
  ['handoverCount', 'count.handovers'],
  ['undoneHandoverCount', 'count.undoneHandovers'],
  ['inspectionCount', 'count.inspections'],
  ['photoCount', 'count.photos'],
] as const;

/** Formats the non-zero `counts`: `['2 sections', '1 bag']`. */
export function formatRecordCounts(
  t: TFunction,
  counts: Partial<EventRecordCounts>,
): string[] {
  return COUNT_KEYS.flatMap(([countName, key]) => {
    const count = counts[countName];
    return count ? t(key, {count}) : [];
  });
}

/** `counts` are the records that are deleted with their event or section. */
export function describeDeletion(
  t: TFunction,
  counts: Partial<EventRecordCounts>,
): string {
  const records = formatRecordCounts(t, counts)
    .map(line => `•  ${line}`)
    .join('\n');
  return records
    ? t('events.deletion.messageWithRecords', {records})
    : t('events.deletion.message');
}
