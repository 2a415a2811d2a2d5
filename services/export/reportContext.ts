import type {EventReport} from '../../models/summary';
import type {Localization} from '../../translation';
import {groupBy} from './groupBy';

export type ReportContext = ReturnType<typeof createReportContext>;

/** The report, its language and indexed lookups: the input of every renderer. */
export function createReportContext(
  localization: Localization,
  report: EventReport,
) {
  const {sections, bags, hazards, inspections, spots} = report.records;
  const sectionNames = new Map(sections.map(({id, name}) => [id, name]));
  const handovers = new Map(report.handovers.map(row => [row.id, row]));
  const handoverBags = groupBy(bags, bag => bag.handoverId);
  const handoverHazards = groupBy(hazards, hazard => hazard.handoverId);
  const sectionInspections = groupBy(inspections, row => row.sectionId);
  const inspectionSpots = groupBy(spots, spot => spot.inspectionId);

  return {
    ...localization,
    ...report,
    getSectionName: (record: {sectionId: string}) =>
      sectionNames.get(record.sectionId) ?? '',
    getHandover: (item: {handoverId: string | null}) =>
      item.handoverId === null ? undefined : handovers.get(item.handoverId),
    listBags: (handoverId: string) => handoverBags.get(handoverId) ?? [],
    listHazards: (handoverId: string) => handoverHazards.get(handoverId) ?? [],
    listInspections: (sectionId: string) =>
      sectionInspections.get(sectionId) ?? [],
    listSpots: (inspectionId: string) =>
      inspectionSpots.get(inspectionId) ?? [],
  };
}
