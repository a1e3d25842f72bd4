export type Cell = string | number | boolean | Date | null;

/** One way to see a file as rows: a sheet, or text cut at one delimiter. */
export interface Grid {
  sheet?: string;
  /** The time that a workbook's dates count their days from. */
  dayZero?: number;
  /** The first rows, among which the header must be. */
  top: Cell[][];
  /** The rows of `top` that an unclosed quotation mark ran into one cell. */
  swallowed?: {line: number; rows: Cell[][]};
  forEachRow(visit: (cells: Cell[], line: number) => void): void;
}

export const TOP_ROWS = 100;
export const DAY_MS = 86_400_000;

export type ExportGrid = (string | number | null)[][];
