import Papa from 'papaparse';

import type {ItemType} from '../../models/item';
import type {EventReport} from '../../models/summary';
import {getCalendarDate, getTimeOfDay} from '../../models/time';
import {createWeight} from '../../models/weight';
import type {Localization} from '../../translation';
import type {Services} from '../types';
import type {CellValue, Column} from './columns';
import {createExportFile, type ExportFile} from './exportFile';
import {listBagColumns, listHazardColumns, listItemRows} from './itemColumns';
import {createReportContext, type ReportContext} from './reportContext';

/** papaparse's default pattern does not match a cell with a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

/** These regions separate with semicolons even beside a decimal point. */
const SEMICOLON_REGION_PATTERN = /-(CH|LI)\b/;

function getDelimiter({formatWeightParts, languageTag}: Localization): string {
  const hasDecimalComma = formatWeightParts(
    createWeight(1, 'kg'),
  ).value.includes(',');
  return hasDecimalComma || SEMICOLON_REGION_PATTERN.test(languageTag)
    ? ';'
    : ',';
}

function formatCell({formatWeightParts}: Localization, value: CellValue) {
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if ('tenths' in value) {
    return formatWeightParts(value).value;
  }
  return 'date' in value
    ? value.date
    : `${getCalendarDate(value.timestamp)} ${getTimeOfDay(value.timestamp)}`;
}

/** Every row starts with its event, so that files can be merged. */
function createCsv<Row>(
  context: ReportContext,
  itemColumns: Column<Row>[],
  rows: Row[],
): string {
  const {t, reporter} = context;
  const {event} = context.summary;
  const columns: Column<Row>[] = [
    [t('report.event'), () => event.name],
    [t('common.date'), () => ({date: event.date})],
    [t('events.place'), () => event.place],
    ...itemColumns,
    [t('report.reportedBy'), () => reporter.reporterName],
    [t('report.contact'), () => reporter.reporterContact],
  ];
  const cells = [
    columns.map(([header]) => header),
    ...rows.map(row =>
      columns.map(([, getCell]) => formatCell(context, getCell(row))),
    ),
  ];
  const csv = Papa.unparse(cells, {
    delimiter: getDelimiter(context),
    escapeFormulae: FORMULA_PATTERN,
    // LibreOffice can split on all of these at once.
    quotes: cell => /[,;\t]/.test(String(cell)),
  });
  return Papa.BYTE_ORDER_MARK + csv;
}

/** Writes one row per item of `itemType`. */
export function exportCsv(
  {files}: Pick<Services, 'files'>,
  localization: Localization,
  report: EventReport,
  itemType: ItemType,
): Promise<ExportFile> {
  const context = createReportContext(localization, report);
  const {event, bags, hazards} = report.records;
  const isBagFile = itemType === 'bag';
  const csv = isBagFile
    ? createCsv(
        context,
        listBagColumns(context, [event.weightUnit]),
        listItemRows(context, bags),
      )
    : createCsv(
        context,
        listHazardColumns(context),
        listItemRows(context, hazards),
      );
  const name = context.getDocumentName(
    context.t(isBagFile ? 'report.fileName.bags' : 'report.fileName.hazards'),
  );
  return createExportFile(files, name, 'csv', path =>
    files.writeText(path, csv),
  );
}
