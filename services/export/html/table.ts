import type {BagAmount} from '../../../models/bagAmount';
import type {Localization} from '../../../translation';
import {
  formatMarkedPieceValue,
  formatMarkedWeightValue,
} from '../../../translation/totalsText';
import {html, type Content, type Markup} from './markup';

export interface TableColumn<Row> {
  header: string;
  /** Columns without a width share what the others leave. */
  widthPercent?: number;
  isNumber?: boolean;
  /** The cell of the last row. */
  total?: string;
  getCell(row: Row): Content;
}

/**
 * WebKit neither repeats a table header nor keeps a row on one page, so a table
 * is a series of short tables, each with its header. Four of them fit a page of
 * either paper size.
 */
const ROWS_PER_TABLE = 13;

/** The columns for the bags, weight and pieces of a row, which sum to `total`. */
export function createAmountColumns(
  localization: Localization,
  total: BagAmount,
): Record<'bags' | 'weight' | 'pieces', TableColumn<BagAmount>> {
  const {t, formatInteger} = localization;
  const createColumn = (
    header: string,
    widthPercent: number,
    getCell: (amount: BagAmount) => string,
  ) => ({header, widthPercent, getCell, isNumber: true, total: getCell(total)});
  return {
    bags: createColumn(t('report.bags'), 9, amount =>
      formatInteger(amount.bagCount),
    ),
    weight: createColumn(
      t('report.column.weight', {unit: total.weight.unit}),
      13,
      amount => formatMarkedWeightValue(localization, amount),
    ),
    pieces: createColumn(t('bags.pieces'), 10, amount =>
      formatMarkedPieceValue(localization, amount),
    ),
  };
}

/**
 * Returns one block per `ROWS_PER_TABLE` rows, and ends the last one with the
 * totals. A row's note spans the table beneath it.
 */
export function renderTables<Row>(
  columns: TableColumn<Row>[],
  rows: Row[],
  getNote: (row: Row) => string | null = () => null,
): Markup[] {
  const renderCells = (getContent: (column: TableColumn<Row>) => Content) =>
    columns.map(
      column =>
        html`<td class="${column.isNumber && 'number'}">
          ${getContent(column)}
        </td>`,
    );
  const headerCells = columns.map(
    ({header, widthPercent, isNumber}) =>
      html`<th
        class="${isNumber && 'number'}"
        style="${widthPercent && `width: ${widthPercent}%`}">
        ${header}
      </th>`,
  );

  function renderRow(row: Row): Markup {
    const note = getNote(row);
    return html`<tr class="${note && 'annotated'}">
        ${renderCells(column => column.getCell(row))}
      </tr>
      ${
        note &&
        html`<tr>
          <td class="row-note secondary" colspan="${columns.length}">
            ${note}
          </td>
        </tr>`
      }`;
  }

  const totalRow = html`<tr class="total">
    ${renderCells(column => column.total)}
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
          ${rows.slice(index * ROWS_PER_TABLE, (index + 1) * ROWS_PER_TABLE).map(renderRow)}
          ${index === tableCount - 1 && totalRow}
        </tbody>
      </table>`,
  );
}
