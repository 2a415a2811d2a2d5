import type {EventRecords} from '../../models/eventRecords';
import {getCleanedStatus, isInspected} from '../../models/section';
import type {ManifestPath} from './fieldLocation';

function findSectionIndex({sections, inspections}: EventRecords): number {
  const latestInspections = new Map(
    [...inspections]
      .sort((a, b) => a.sequenceNumber - b.sequenceNumber)
      .map(inspection => [inspection.sectionId, inspection]),
  );
  return sections.findIndex(({id, status}) => {
    const latest = latestInspections.get(id);
    return latest ? status !== getCleanedStatus(latest) : isInspected(status);
  });
}

function findInspectionIndex({inspections, spots}: EventRecords): number {
  const idsWithSpots = new Set(spots.map(spot => spot.inspectionId));
  return inspections.findIndex(
    ({id, result}) => result === 'clean' && idsWithSpots.has(id),
  );
}

/**
 * Finds a section status that contradicts the latest inspection, a clean
 * inspection with spots, or a weight in another unit than its event's.
 */
export function findContradiction(events: EventRecords[]): ManifestPath | null {
  for (const [eventIndex, records] of events.entries()) {
    const sectionIndex = findSectionIndex(records);
    if (sectionIndex >= 0) {
      return ['events', eventIndex, 'sections', sectionIndex, 'status'];
    }
    const inspectionIndex = findInspectionIndex(records);
    if (inspectionIndex >= 0) {
      return ['events', eventIndex, 'inspections', inspectionIndex, 'result'];
    }
    const bagIndex = records.bags.findIndex(
      ({weight}) => weight && weight.unit !== records.event.weightUnit,
    );
    if (bagIndex >= 0) {
      return ['events', eventIndex, 'bags', bagIndex, 'weight', 'unit'];
    }
  }
  return null;
}
