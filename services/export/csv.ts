import Papa from 'papaparse';

import type {Bag} from '../../models/bag';
import type {HazardItem} from '../../models/hazard';
import type {ItemType} from '../../models/item';
import type {EventReport} from '../../models/summary';
import {getCalendarDate, getTimeOfDay} from '../../models/time';
import type {Localization} from '../../translation';
import type {Services} from '../types';
import {allocateExportPath, type ExportFile} from './exportFile';
import {createFileName} from './fileNames';
import {createReportContext, type ReportContext} from './reportContext';

type Column<Item> = [
  header: string,
  getCell: (item: Item) => string | number | null | undefined,
];

/** papaparse's default pattern does not match a cell with a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

/** These regions separate with semicolons even beside a decimal point. */
const SEMICOLON_REGION_PATTERN = /-(CH|LI)\b/;

function getDelimiter({languageTag}: Localization): string {
  const usesDecimalComma = new Intl.NumberFormat(languageTag)
    .format(0.1)
    .includes(',');
  return usesDecimalComma || SEMICOLON_REGION_PATTERN.test(languageTag)
    ? ';'
    : ',';
}

/** Puts the columns that both files share around `ownColumns`. */
function createCsv<Item extends Bag | HazardItem>(
  context: ReportContext,
  items: Item[],
  ownColumns: Column<Item>[],
): string {
  const {t, getHandover} = context;
  const {event} = context.summary;

  function formatHandoverTime(item: Item): string | undefined {
    const handedAt = getHandover(item)?.handedAt;
    return handedAt && `${getCalendarDate(handedAt)} ${getTimeOfDay(handedAt)}`;
  }

  const columns: Column<Item>[] = [
    [t('report.event'), () => event.name],
    [t('common.date'), () => event.date],
    [t('events.place'), () => event.place],
    [t('common.section'), context.getSectionName],
    ...ownColumns,
    [
      t('common.status'),
      (item: Bag | HazardItem) => t(`itemStatus.${item.status}`),
    ],
    [t('handover.recipient'), item => getHandover(item)?.recipientName],
    [t('report.column.role'), item => getHandover(item)?.recipientRole],
    [t('report.column.handedAt'), formatHandoverTime],
    [t('report.column.leftReason'), item => item.leftReason],
    [t('report.column.resolution'), item => item.resolutionNote],
    [t('common.notes'), item => item.notes],
  ];
  const rows = [
    columns.map(([header]) => header),
    ...items.map(item => columns.map(([, getCell]) => getCell(item))),
  ];
  const csv = Papa.unparse(rows, {
    delimiter: getDelimiter(context),
    escapeFormulae: FORMULA_PATTERN,
    // LibreOffice can split on all of these at once.
    quotes: cell => /[,;\t]/.test(String(cell)),
  });
  return Papa.BYTE_ORDER_MARK + csv;
}

function createBagsCsv(context: ReportContext): string {
  const {t, formatWeightParts, records} = context;
  return createCsv(context, records.bags, [
    [t('bags.label'), bag => bag.label],
    [t('bags.wasteType'), bag => t(`wasteType.${bag.wasteType}`)],
    [
      t('report.column.weight', {unit: records.event.weightUnit}),
      ({weight}) => weight && formatWeightParts(weight).value,
    ],
    [t('bags.pieces'), bag => bag.pieceCount],
    [t('bags.condition'), bag => t(`bagCondition.${bag.condition}`)],
  ]);
}

function createHazardsCsv(context: ReportContext): string {
  const {t, records} = context;
  return createCsv(context, records.hazards, [
    [t('hazards.category'), item => t(`hazardCategory.${item.category}`)],
    [t('hazards.count'), item => item.count],
    [t('common.description'), item => item.description],
    [t('common.secured'), item => t(item.secured ? 'report.yes' : 'report.no')],
  ]);
}

/** Writes one row per item of `itemType`. */
export async function exportCsv(
  {files}: Pick<Services, 'files'>,
  localization: Localization,
  report: EventReport,
  itemType: ItemType,
): Promise<ExportFile> {
  const context = createReportContext(localization, report);
  const {event} = report.summary;
  const isBagFile = itemType === 'bag';
  const path = await allocateExportPath(
    files,
    createFileName({
      documentName: context.t(
        isBagFile ? 'report.fileName.bags' : 'report.fileName.hazards',
      ),
      subject: event.name,
      date: event.date,
      extension: 'csv',
    }),
  );
  await files.writeText(
    path,
    isBagFile ? createBagsCsv(context) : createHazardsCsv(context),
  );
  return {path, mimeType: 'text/csv'};
}
