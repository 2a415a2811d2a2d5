import {getValueAtPath} from './fieldLocation';

type JsonObject = Record<string, unknown>;

/** The top-level fields that a format 1 manifest lacks. */
export const FORMAT_1_DEFAULTS = {
  reporter: {reporterName: null, reporterContact: null},
  photoFiles: [],
};

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Leaves an invalid value as it is, for validation to report. */
function addFields(record: unknown, fields: JsonObject): unknown {
  return isJsonObject(record) ? {...record, ...fields} : record;
}

function mapRecords(records: unknown, convert: (record: unknown) => unknown) {
  return Array.isArray(records) ? records.map(convert) : records;
}

function convertWeightTenths(tenths: unknown) {
  return tenths === null ? null : {tenths, unit: 'kg'};
}

function getTimeKey(record: unknown, timeField: string): string {
  return JSON.stringify([
    getValueAtPath(record, ['sectionId']),
    getValueAtPath(record, [timeField]),
  ]);
}

/** Infers `resolvedByInspectionId` as migration 2 does. */
function convertSpots({spots, inspections}: JsonObject) {
  const inspectionIds = new Map<string, unknown>();
  mapRecords(inspections, inspection =>
    inspectionIds.set(
      getTimeKey(inspection, 'inspectedAt'),
      getValueAtPath(inspection, ['id']),
    ),
  );
  return mapRecords(spots, spot => {
    const id = inspectionIds.get(getTimeKey(spot, 'resolvedAt')) ?? null;
    const isOwnInspection = id === getValueAtPath(spot, ['inspectionId']);
    return addFields(spot, {
      resolvedByInspectionId: isOwnInspection ? null : id,
    });
  });
}

/** Returns a `cleaning` section without items to `not_started`. */
function convertSections({sections, bags, hazards}: JsonObject) {
  const startedIds = new Set(
    [bags, hazards].flat().map(item => getValueAtPath(item, ['sectionId'])),
  );
  return mapRecords(sections, section =>
    getValueAtPath(section, ['status']) === 'cleaning' &&
    !startedIds.has(getValueAtPath(section, ['id']))
      ? addFields(section, {status: 'not_started'})
      : section,
  );
}

/**
 * Gives one unvalidated element of a format 1 manifest's `events` the fields of
 * format 2, with the values that migration 2 gives a version 1 database.
 */
export function convertFormat1Event(records: unknown): unknown {
  if (!isJsonObject(records)) {
    return records;
  }
  return {
    ...records,
    event: addFields(records.event, {weightUnit: 'kg'}),
    sections: convertSections(records),
    bags: mapRecords(records.bags, bag =>
      addFields(bag, {
        weight: convertWeightTenths(getValueAtPath(bag, ['weightTenths'])),
        isWeightEstimated: false,
        isPieceCountEstimated: false,
        undoneHandoverId: null,
      }),
    ),
    hazards: mapRecords(records.hazards, hazard =>
      addFields(hazard, {undoneHandoverId: null, undoneResolvedAt: null}),
    ),
    undoneHandovers: [],
    spots: convertSpots(records),
    photos: mapRecords(records.photos, photo =>
      addFields(photo, {timeSource: 'added'}),
    ),
  };
}
