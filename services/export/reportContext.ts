import type {Bag} from '../../models/bag';
import {sumHazardCounts, type HazardItem} from '../../models/hazard';
import {getRemainingWaste} from '../../models/remainingWaste';
import type {EventReport} from '../../models/summary';
import type {Localization} from '../../translation';
import type {DocumentName} from './fileNames';
import {groupBy} from '../groupBy';

export type ReportContext = ReturnType<typeof createReportContext>;

function indexById<Row extends {id: string}>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

/** The report, its language and indexed lookups: the input of every renderer. */
export function createReportContext(
  localization: Localization,
  report: EventReport,
) {
  const {event, sections, bags, hazards, inspections, spots} = report.records;
  const sectionsById = indexById(sections);
  const handoversById = indexById(report.handovers);
  const handoverBags = groupBy(bags, bag => bag.handoverId);
  const handoverHazards = groupBy(hazards, hazard => hazard.handoverId);
  const sectionHazards = groupBy(hazards, hazard => hazard.sectionId);
  const sectionInspections = groupBy(inspections, row => row.sectionId);
  const inspectionSpots = groupBy(spots, spot => spot.inspectionId);

  return {
    ...localization,
    ...report,
    remaining: getRemainingWaste(report.summary),
    sectionsById,
    bagsById: indexById(bags),
    hazardsById: indexById(hazards),
    spotsById: indexById(spots),
    getDocumentName: (documentName: string): DocumentName => ({
      documentName,
      subject: event.name,
      date: event.date,
    }),
    getSectionName: (record: {sectionId: string}) =>
      sectionsById.get(record.sectionId)?.name ?? '',
    getHandover: ({handoverId}: Bag | HazardItem) =>
      handoversById.get(handoverId ?? '') ?? null,
    countSectionHazards: (sectionId: string) =>
      sumHazardCounts(sectionHazards.get(sectionId) ?? []),
    listBags: (handoverId: string) => handoverBags.get(handoverId) ?? [],
    listHazards: (handoverId: string) => handoverHazards.get(handoverId) ?? [],
    listInspections: (sectionId: string) =>
      sectionInspections.get(sectionId) ?? [],
    listSpots: (inspectionId: string) =>
      inspectionSpots.get(inspectionId) ?? [],
  };
}
