import type {Bag} from '../../../models/bag';
import type {BagAmount} from '../../../models/summary';
import type {ReportContext} from '../reportContext';
import {html, type Markup} from './markup';

interface Column {
  header: string;
  widthPercent: number;
  isNumber?: boolean;
  total?: string;
  getCell(bag: Bag): string;
}

/**
 * WebKit neither repeats a table header nor keeps a row on one page, so the
 * table is a series of short tables, each with its header.
 */
const ROWS_PER_TABLE = 20;
const MISSING_VALUE = '–';

function listColumns(
  context: ReportContext,
  total: BagAmount,
  hasStatusColumn: boolean,
): Column[] {
  const {t, formatInteger, formatWeightParts} = context;
  const statusColumn: Column = {
    header: t('common.status'),
    widthPercent: 18,
    getCell: bag => t(`itemStatus.${bag.status}`),
  };
  return [
    {
      header: t('bags.label'),
      widthPercent: 12,
      total: t(hasStatusColumn ? 'report.collected' : 'report.total'),
      getCell: bag => bag.label,
    },
    {
      header: t('common.section'),
      widthPercent: 22,
      getCell: context.getSectionName,
    },
    {
      header: t('bags.wasteType'),
      widthPercent: 15,
      getCell: bag => t(`wasteType.${bag.wasteType}`),
    },
    {
      header: t('bags.condition'),
      widthPercent: 11,
      getCell: bag => t(`bagCondition.${bag.condition}`),
    },
    {
      header: t('report.column.weight', {unit: total.weight.unit}),
      widthPercent: 13,
      isNumber: true,
      total: formatWeightParts(total.weight).value,
      getCell: ({weight}) =>
        weight === null ? MISSING_VALUE : formatWeightParts(weight).value,
    },
    {
      header: t('bags.pieces'),
      widthPercent: 9,
      isNumber: true,
      total: formatInteger(total.pieceCount),
      getCell: ({pieceCount}) =>
        pieceCount === null ? MISSING_VALUE : formatInteger(pieceCount),
    },
    ...(hasStatusColumn ? [statusColumn] : []),
  ];
}

function renderCell(column: Column, text?: string): Markup {
  return html`<td class="${column.isNumber && 'number'}">${text}</td>`;
}

/** Returns one block per `ROWS_PER_TABLE` bags. The last one ends with `total`. */
export function renderBagTables(
  context: ReportContext,
  bags: Bag[],
  {total, hasStatusColumn}: {total: BagAmount; hasStatusColumn: boolean},
): Markup[] {
  const columns = listColumns(context, total, hasStatusColumn);
  const headerCells = columns.map(
    ({header, widthPercent, isNumber}) =>
      html`<th class="${isNumber && 'number'}" width="${widthPercent}%">
        ${header}
      </th>`,
  );
  const rows = bags.map(
    bag =>
      html`<tr>
        ${columns.map(column => renderCell(column, column.getCell(bag)))}
      </tr>`,
  );
  const totalRow = html`<tr class="total">
    ${columns.map(column => renderCell(column, column.total))}
  </tr>`;
  const tableCount = Math.ceil(rows.length / ROWS_PER_TABLE);
  return Array.from(
    {length: tableCount},
    (_, index) =>
      html`<table>
        <thead>
          <tr>
            ${headerCells}
          </tr>
        </thead>
        <tbody>
          ${rows.slice(index * ROWS_PER_TABLE, (index + 1) * ROWS_PER_TABLE)}
          ${index === tableCount - 1 && totalRow}
        </tbody>
      </table>`,
  );
}
