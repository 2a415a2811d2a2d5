import type {
  Cell,
  CellObject,
  FileContent,
  Sheet as LibrarySheet,
} from 'write-excel-file/universal-single-thread';

import {getCalendarDate, getTimeOfDay} from '../../../models/time';
import {getTenths} from '../../../models/weight';
import {COLORS} from '../../../stylesheets/colors';
import type {CellValue, Column} from '../columns';

export type Sheet = LibrarySheet<FileContent>;

/** A titled table of a sheet that holds several. */
export interface SheetBlock {
  header: string[];
  rows: CellValue[][];
}

/** Widths are in characters. */
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 48;
/** Leaves room for a header's filter button. */
const COLUMN_PADDING = 4;
const DATE_FORMAT = 'yyyy-mm-dd';
const DATE_TIME_FORMAT = 'yyyy-mm-dd hh:mm';
const MAX_SHEET_NAME_LENGTH = 31;

/** The library writes a date's UTC fields, so the recorded ones are read as UTC. */
function createValueCell(value: NonNullable<CellValue>): CellObject {
  if (typeof value === 'string') {
    // The text format keeps `007` as text when the cell is edited.
    return {value, format: '@', wrap: true};
  }
  if (typeof value === 'number') {
    return {value, format: '#,##0'};
  }
  if ('tenths' in value) {
    return {value: getTenths(value, value.unit) / 10, format: '#,##0.0'};
  }
  if ('date' in value) {
    return {value: new Date(`${value.date}T00:00:00Z`), format: DATE_FORMAT};
  }
  const {timestamp} = value;
  return {
    value: new Date(
      `${getCalendarDate(timestamp)}T${getTimeOfDay(timestamp)}:00Z`,
    ),
    format: DATE_TIME_FORMAT,
  };
}

/** The library rejects an empty string that has a format. */
function createCell(value: CellValue): Cell {
  return value === null || value === ''
    ? null
    : {...createValueCell(value), alignVertical: 'top'};
}

function createHeaderCell(value: string): Cell {
  return {
    value,
    fontWeight: 'bold',
    textColor: COLORS.light.onPrimary,
    backgroundColor: COLORS.light.primary,
  };
}

function getCellLength(value: CellValue): number {
  if (typeof value === 'string') {
    return value.length;
  }
  const isTimestamp =
    typeof value === 'object' && value !== null && 'timestamp' in value;
  return isTimestamp ? DATE_TIME_FORMAT.length : 0;
}

function listColumnWidths(rows: CellValue[][]): {width: number}[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((value, index) => {
      widths[index] = Math.max(
        widths[index] ?? MIN_COLUMN_WIDTH,
        getCellLength(value) + COLUMN_PADDING,
      );
    });
  }
  return widths.map(width => ({width: Math.min(width, MAX_COLUMN_WIDTH)}));
}

/** Puts an empty row between `blocks`, and freezes the first header. */
export function createBlockSheet(name: string, blocks: SheetBlock[]): Sheet {
  return {
    sheet: name.slice(0, MAX_SHEET_NAME_LENGTH),
    stickyRowsCount: 1,
    columns: listColumnWidths(
      blocks.flatMap(({header, rows}) => [header, ...rows]),
    ),
    data: blocks.flatMap(({header, rows}, index) => [
      ...(index > 0 ? [[]] : []),
      header.map(createHeaderCell),
      ...rows.map(row => row.map(createCell)),
    ]),
  };
}

export function createBlock<Row>(
  columns: Column<Row>[],
  rows: Row[],
): SheetBlock {
  return {
    header: columns.map(([header]) => header),
    rows: rows.map(row => columns.map(([, getCell]) => getCell(row))),
  };
}

/** One table, with a frozen header that has filter buttons. */
export function createTableSheet<Row>(
  name: string,
  columns: Column<Row>[],
  rows: Row[],
): Sheet {
  return {
    ...createBlockSheet(name, [createBlock(columns, rows)]),
    // The library rejects `true` for rows that are arrays.
    autoFilter: {
      from: {row: 1, column: 1},
      to: {row: rows.length + 1, column: columns.length},
    },
  };
}
