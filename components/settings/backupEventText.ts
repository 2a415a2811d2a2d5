import type {EventRecords} from '../../models/eventRecords';
import type {BackupEvent} from '../../services/backup/classifyEvents';
import type {
  ChildRecord,
  CollectionName,
} from '../../services/backup/collections';
import type {
  DifferenceKind,
  EventDifferences,
  EventField,
  RecordDifference,
} from '../../services/backup/compareEvents';
import type {Localization} from '../../translation';
import {getHazardTitle, joinDetails} from '../../translation/recordText';

const MAX_NAME_COUNT = 5;

const COUNT_KEYS = {
  sections: 'count.sections',
  bags: 'count.bags',
  hazards: 'count.hazards',
  handovers: 'count.handovers',
  undoneHandovers: 'count.undoneHandovers',
  inspections: 'count.inspections',
  spots: 'backup.restore.spots',
  photos: 'count.photos',
} as const satisfies Record<CollectionName, string>;

const EVENT_FIELD_KEYS = {
  name: 'common.name',
  date: 'common.date',
  place: 'events.place',
  notes: 'common.notes',
  weightUnit: 'events.weightUnit',
  status: 'common.status',
  createdAt: 'backup.restore.creationTime',
} as const satisfies Record<EventField, string>;

/** Returns the first `lines`, with an ellipsis for the rest. */
export function truncateList(lines: string[]): string[] {
  return lines.length > MAX_NAME_COUNT
    ? [...lines.slice(0, MAX_NAME_COUNT), '…']
    : lines;
}

/** A dangerous item's record counts as its `count`. */
export function formatRecordCount(
  {t}: Localization,
  collectionName: CollectionName,
  records: ChildRecord[],
): string {
  const count = records.reduce(
    (sum, record) => sum + ('count' in record ? record.count : 1),
    0,
  );
  return t(COUNT_KEYS[collectionName], {count});
}

function getRecordName({t}: Localization, record: ChildRecord): string | null {
  if ('label' in record) {
    return record.label;
  }
  if ('category' in record) {
    return getHazardTitle(t, record);
  }
  if ('recipientName' in record) {
    return record.recipientName;
  }
  return 'name' in record ? record.name : null;
}

/** `2 bags (B-002, B-003)` */
function describeRecords(
  localization: Localization,
  {collectionName, records}: RecordDifference,
): string {
  const count = formatRecordCount(localization, collectionName, records);
  const names = records
    .slice(0, MAX_NAME_COUNT + 1)
    .flatMap(record => getRecordName(localization, record) ?? []);
  return names.length > 0
    ? `${count} (${truncateList(names).join(', ')})`
    : count;
}

export function listDifferenceLines(
  localization: Localization,
  {eventFields, records}: EventDifferences,
  kind: DifferenceKind,
): string[] {
  const fieldNames = eventFields.map(field =>
    localization.t(EVENT_FIELD_KEYS[field]),
  );
  return [
    ...(kind === 'changed' ? fieldNames : []),
    ...records
      .filter(difference => difference.kind === kind)
      .map(difference => describeRecords(localization, difference)),
  ];
}

export function describeDateAndStatus(
  {t, formatDate}: Localization,
  {event}: EventRecords,
): string {
  return joinDetails(formatDate(event.date), t(`eventStatus.${event.status}`));
}

/** `North cove · Before` for each damaged photo. */
export function listDamagedPhotoNames(
  {t}: Localization,
  {records, damagedPhotos}: BackupEvent,
): string[] {
  return damagedPhotos.map(({sectionId, kind}) =>
    joinDetails(
      records.sections.find(section => section.id === sectionId)?.name,
      t(`photoKind.${kind}`),
    ),
  );
}
