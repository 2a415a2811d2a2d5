import type {CalendarDate, Timestamp} from '../../models/time';
import type {Weight} from '../../models/weight';

/** A string is always text and a number an integer. Null is an empty cell. */
export type CellValue =
  | string
  | number
  | Weight
  | {date: CalendarDate}
  | {timestamp: Timestamp}
  | null;

/** A column of a CSV file or of a workbook's sheet. */
export type Column<Row> = [header: string, getCell: (row: Row) => CellValue];

export function toTimeCell(timestamp: Timestamp | null | undefined): CellValue {
  return timestamp ? {timestamp} : null;
}
