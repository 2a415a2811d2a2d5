import type {EventRecords} from '../../models/eventRecords';
import {COLLECTION_NAMES} from './collections';
import {REFERENCE_FIELDS} from './references';

const ID_FIELDS = new Set(['id', ...REFERENCE_FIELDS]);

/**
 * Returns `records` under `name`, with new IDs and photo file names. The order
 * of the records is unchanged.
 */
export function copyEvent(
  records: EventRecords,
  name: string,
  generateId: () => string,
): EventRecords {
  const oldIds = [
    records.event.id,
    ...COLLECTION_NAMES.flatMap(key => records[key].map(({id}) => id)),
  ];
  const newIds = new Map<unknown, string>(oldIds.map(id => [id, generateId()]));

  function replaceValue(field: string, value: unknown) {
    if (field === 'fileUri') {
      return `${generateId()}.jpg`;
    }
    return ID_FIELDS.has(field) ? (newIds.get(value) ?? value) : value;
  }

  const renamed = {...records, event: {...records.event, name}};
  return JSON.parse(JSON.stringify(renamed, replaceValue));
}
