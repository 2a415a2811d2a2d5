import type {HandoverRow} from '../../models/handover';
import type {HazardItem} from '../../models/hazard';
import type {Inspection} from '../../models/inspection';
import type {SectionRow} from '../../models/section';
import type {Localization} from '../../translation';
import {getHazardTitle, joinDetails} from '../../translation/recordText';
import type {ReportContext} from './reportContext';
import {formatAmount} from '../../translation/totalsText';

/** A labelled value. Renderers skip a field whose value is empty. */
export interface Field {
  label: string;
  /** An array is a comma-separated list. */
  value: string | string[] | null;
}

/** One record in words, which the text report and the PDF both render. */
export interface Entry {
  title: string;
  details: string;
  fields: Field[];
}

export function describeHazard(
  context: ReportContext,
  hazard: HazardItem,
): Entry {
  const {t} = context;
  const handover = context.getHandover(hazard);
  return {
    title: getHazardTitle(t, hazard),
    details: joinDetails(
      context.getSectionName(hazard),
      t(hazard.secured ? 'common.secured' : 'common.notSecured'),
      handover
        ? t('handover.handedOverTo', {name: handover.recipientName})
        : t(
            hazard.status === 'recorded'
              ? 'itemStatus.waiting'
              : 'itemStatus.left_uncollected',
          ),
    ),
    fields: [
      {label: t('common.description'), value: hazard.description},
      {label: t('report.column.leftReason'), value: hazard.leftReason},
      {label: t('issues.resolved'), value: hazard.resolutionNote},
      {label: t('common.notes'), value: hazard.notes},
    ],
  };
}

export function describeHandover(
  context: ReportContext,
  handover: HandoverRow,
): Entry {
  const {t, formatDateTime} = context;
  const labels = context.listBags(handover.id).map(bag => bag.label);
  const hazardTitles = context
    .listHazards(handover.id)
    .map(hazard => getHazardTitle(t, hazard));
  return {
    title: joinDetails(handover.recipientName, handover.recipientRole),
    details: joinDetails(
      formatDateTime(handover.handedAt),
      handover.bagCount > 0 && formatAmount(context, handover),
    ),
    fields: [
      {label: t('hazards.listTitle'), value: hazardTitles},
      {label: t('report.bags'), value: labels},
      {label: t('common.notes'), value: handover.notes},
    ],
  };
}

export function describeInspection(
  {t, formatDateTime, listSpots}: ReportContext,
  inspection: Inspection,
): Entry {
  return {
    title: t('report.labelled', {
      label: t('report.inspection'),
      value: t(`inspectionResult.${inspection.result}`),
    }),
    details: formatDateTime(inspection.inspectedAt),
    fields: [
      {label: t('common.notes'), value: inspection.notes},
      ...listSpots(inspection.id).map(spot => ({
        label: t(`spotType.${spot.type}`),
        value: joinDetails(
          spot.description,
          t(spot.resolved ? 'issues.resolved' : 'report.unresolved'),
        ),
      })),
    ],
  };
}

/** `Inspected clean · 1 spot left` */
export function describeSectionStatus(
  {t}: Localization,
  {status, unresolvedSpotCount: count}: SectionRow,
): string {
  return joinDetails(
    t(`sectionStatus.${status}`),
    count > 0 && t('count.spotsLeft', {count}),
  );
}

export function listStartFields(
  {t}: Localization,
  {pollutionLevel, startCondition}: SectionRow,
): Field[] {
  return [
    {
      label: t('sections.pollutionLevel'),
      value:
        pollutionLevel &&
        t('report.pollutionValue', {
          name: t(`pollutionLevel.${pollutionLevel}`),
          level: pollutionLevel,
        }),
    },
    {label: t('sections.startCondition'), value: startCondition},
  ];
}

export function listAccessFields(
  {t}: Localization,
  section: SectionRow,
): Field[] {
  return [
    {label: t('report.access'), value: section.accessNotes},
    {label: t('report.hazardNotes'), value: section.hazardNotes},
  ];
}
