import type {Bag} from '../../models/bag';
import type {Handover} from '../../models/handover';
import type {HazardItem} from '../../models/hazard';
import type {WeightUnit} from '../../models/weight';
import type {Localization} from '../../translation';
import {toTimeCell, type Column} from './columns';
import type {ReportContext} from './reportContext';

/** A bag or dangerous item with the values of the records that it refers to. */
type ItemExportRow<Item> = Item & {
  sectionName: string;
  handover: Pick<
    Handover,
    'recipientName' | 'recipientRole' | 'handedAt'
  > | null;
};

export function listItemRows<Item extends Bag | HazardItem>(
  context: ReportContext,
  items: Item[],
): ItemExportRow<Item>[] {
  return items.map(item => ({
    ...item,
    sectionName: context.getSectionName(item),
    handover: context.getHandover(item),
  }));
}

export function formatBoolean({t}: Localization, value: boolean): string {
  return t(value ? 'report.yes' : 'report.no');
}

function listStateColumns({
  t,
}: Localization): Column<ItemExportRow<Bag | HazardItem>>[] {
  return [
    [t('common.status'), item => t(`itemStatus.${item.status}`)],
    [t('handover.recipient'), item => item.handover?.recipientName ?? null],
    [t('report.column.role'), item => item.handover?.recipientRole ?? null],
    [t('report.column.handedAt'), item => toTimeCell(item.handover?.handedAt)],
    [t('report.column.leftReason'), item => item.leftReason],
    [t('report.column.resolution'), item => item.resolutionNote],
    [t('common.notes'), item => item.notes],
    [t('report.column.resolvedAt'), item => toTimeCell(item.resolvedAt)],
  ];
}

/** Each of `weightUnits` has its own column, so that every column can be summed. */
export function listBagColumns(
  localization: Localization,
  weightUnits: WeightUnit[],
): Column<ItemExportRow<Bag>>[] {
  const {t} = localization;
  return [
    [t('common.section'), bag => bag.sectionName],
    [t('bags.label'), bag => bag.label],
    [t('bags.wasteType'), bag => t(`wasteType.${bag.wasteType}`)],
    ...weightUnits.map((unit): Column<Bag> => [
      t('report.column.weight', {unit}),
      ({weight}) => (weight?.unit === unit ? weight : null),
    ]),
    [t('bags.pieces'), bag => bag.pieceCount],
    [t('bags.condition'), bag => t(`bagCondition.${bag.condition}`)],
    ...listStateColumns(localization),
    [
      t('report.column.weightEstimated'),
      bag => formatBoolean(localization, bag.isWeightEstimated),
    ],
    [
      t('report.column.piecesEstimated'),
      bag => formatBoolean(localization, bag.isPieceCountEstimated),
    ],
  ];
}

export function listHazardColumns(
  localization: Localization,
): Column<ItemExportRow<HazardItem>>[] {
  const {t} = localization;
  return [
    [t('common.section'), item => item.sectionName],
    [t('hazards.category'), item => t(`hazardCategory.${item.category}`)],
    [t('hazards.count'), item => item.count],
    [t('common.description'), item => item.description],
    [t('common.secured'), item => formatBoolean(localization, item.secured)],
    ...listStateColumns(localization),
    [
      t('report.column.unsecuredResolvedAt'),
      item => toTimeCell(item.unsecuredResolvedAt),
    ],
  ];
}
