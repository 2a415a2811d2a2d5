import type {Bag} from '../../models/bag';
import type {HandoverRow} from '../../models/handover';
import type {HazardItem} from '../../models/hazard';
import type {Inspection} from '../../models/inspection';
import {isWaiting} from '../../models/itemStatus';
import type {Section, SectionRow} from '../../models/section';
import type {Reporter} from '../../models/settings';
import type {Localization} from '../../translation';
import {getHazardTitle, joinDetails} from '../../translation/recordText';
import {formatAmount, formatBagWeight} from '../../translation/totalsText';
import {listLabelRanges} from './labelRanges';
import {getReceiptNumber} from './receiptNumber';
import type {ReportContext} from './reportContext';

/** A labelled value. Renderers skip a field whose value is empty. */
export interface Field {
  label: string;
  /** An array is a list. */
  value: string | string[] | null;
}

/** One record in words, which the text report and the PDF both render. */
export interface Entry {
  title: string;
  /** A state that the reader must not miss. */
  warning?: string;
  details: string;
  fields: Field[];
}

/** A comma would be ambiguous between `items` that contain one. */
export function getListSeparator(items: string[]): string {
  return items.some(item => item.includes(',')) ? ';' : ',';
}

export function listReporterFields(
  {t}: Localization,
  {reporterName, reporterContact}: Reporter,
): Field[] {
  return [
    {label: t('report.reportedBy'), value: reporterName},
    {label: t('report.contact'), value: reporterContact},
  ];
}

/** Why `item` was left, and when and how that was resolved. */
function listLeftFields(
  {t, formatDateTime}: Localization,
  item: Bag | HazardItem,
): Field[] {
  return [
    {label: t('report.column.leftReason'), value: item.leftReason},
    {
      label: item.resolvedAt
        ? t('issues.resolvedAt', {dateTime: formatDateTime(item.resolvedAt)})
        : '',
      value: item.resolutionNote,
    },
  ];
}

export function describeHazard(
  context: ReportContext,
  hazard: HazardItem,
): Entry {
  const {t, formatDateTime} = context;
  const {secured, unsecuredResolvedAt} = hazard;
  const handover = context.getHandover(hazard);
  return {
    title: getHazardTitle(t, hazard),
    warning:
      secured || unsecuredResolvedAt ? undefined : t('common.notSecured'),
    details: joinDetails(
      secured && t('common.secured'),
      context.getSectionName(hazard),
      handover
        ? t('handover.handedOverTo', {name: handover.recipientName})
        : t(
            isWaiting(hazard)
              ? 'itemStatus.waiting'
              : 'itemStatus.left_uncollected',
          ),
    ),
    fields: [
      {label: t('common.description'), value: hazard.description},
      {
        label: t('issues.wasNotSecured'),
        value:
          unsecuredResolvedAt &&
          t('issues.resolvedAt', {
            dateTime: formatDateTime(unsecuredResolvedAt),
          }),
      },
      ...listLeftFields(context, hazard),
      {label: t('common.notes'), value: hazard.notes},
    ],
  };
}

/** `Rubber · 18.0 kg` */
export function describeBagContents(
  localization: Localization,
  bag: Pick<Bag, 'wasteType' | 'weight' | 'isWeightEstimated'>,
): string {
  const {t} = localization;
  return joinDetails(
    t(`wasteType.${bag.wasteType}`),
    formatBagWeight(localization, bag) ?? t('bags.notWeighed'),
  );
}

export function describeLeftBag(context: ReportContext, bag: Bag): Entry {
  const {t} = context;
  return {
    title: t('common.itemLeft', {item: bag.label}),
    details: joinDetails(
      context.getSectionName(bag),
      describeBagContents(context, bag),
    ),
    fields: [
      ...listLeftFields(context, bag),
      {label: t('common.notes'), value: bag.notes},
    ],
  };
}

/** The left bags that "Still on the beach" no longer lists. */
export function describeResolvedBags(context: ReportContext): Entry[] {
  return context.records.bags
    .filter(bag => bag.resolvedAt !== null)
    .map(bag => describeLeftBag(context, bag));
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
      t('report.labelled', {
        label: t('report.column.receiptNumber'),
        value: getReceiptNumber(handover),
      }),
    ),
    fields: [
      {label: t('hazards.listTitle'), value: hazardTitles},
      {label: t('report.bags'), value: listLabelRanges(labels)},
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
  {pollutionLevel, startCondition}: Section,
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

export function listAccessFields({t}: Localization, section: Section): Field[] {
  return [
    {label: t('report.access'), value: section.accessNotes},
    {label: t('report.hazardNotes'), value: section.hazardNotes},
  ];
}
