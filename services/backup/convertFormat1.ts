import type {EventRecords} from '../../models/eventRecords';

// A format 1 event gets the values that migration 2 gives a version 1 database.

/** The top-level fields that a format 1 manifest lacks. */
export const FORMAT_1_DEFAULTS = {
  reporter: {reporterName: null, reporterContact: null},
  photoFiles: [],
};

const ADDED_FIELDS: Partial<Record<keyof EventRecords, object>> = {
  event: {weightUnit: 'kg'},
  bags: {
    isWeightEstimated: false,
    isPieceCountEstimated: false,
    undoneHandoverId: null,
  },
  hazards: {undoneHandoverId: null, undoneResolvedAt: null},
  spots: {resolvedByInspectionId: null},
  photos: {timeSource: 'added'},
};

/** Gives one unvalidated format 1 record the fields of format 2. */
export function addFormat2Fields(name: keyof EventRecords, record: unknown) {
  if (typeof record !== 'object' || record === null) {
    return record;
  }
  const converted = {...record, ...ADDED_FIELDS[name]};
  if (!('weightTenths' in record)) {
    return converted;
  }
  const tenths = record.weightTenths;
  return {...converted, weight: tenths === null ? null : {tenths, unit: 'kg'}};
}

/** Links a spot to the other inspection whose time is its `resolvedAt`. */
function linkResolvedSpots({spots, inspections}: EventRecords) {
  const inspectionIds = new Map(
    inspections.map(({id, sectionId, inspectedAt}) => [
      `${sectionId} ${inspectedAt}`,
      id,
    ]),
  );
  return spots.map(spot => {
    const id = inspectionIds.get(`${spot.sectionId} ${spot.resolvedAt}`);
    return id && id !== spot.inspectionId
      ? {...spot, resolvedByInspectionId: id}
      : spot;
  });
}

/** Returns a `cleaning` section without items to `not_started`. */
function resetEmptySections({sections, bags, hazards}: EventRecords) {
  const startedIds = new Set([...bags, ...hazards].map(item => item.sectionId));
  return sections.map(section =>
    section.status === 'cleaning' && !startedIds.has(section.id)
      ? {...section, status: 'not_started' as const}
      : section,
  );
}

/** Sets the values of a validated format 1 event that depend on other records. */
export function inferFormat2Values(records: EventRecords): EventRecords {
  return {
    ...records,
    sections: resetEmptySections(records),
    spots: linkResolvedSpots(records),
  };
}
