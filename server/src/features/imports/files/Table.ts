import type {FeedKind} from '../../../../../core/catalogue/Feed';
import {message} from '../../../../../core/messages/Message';
import {Refusal} from '../../../http/Refusal';
import {excerpt, type Findings} from '../Findings';
import {damageTo, textIn, textOf} from './Cells';
import {LAYOUTS, type Row} from './Columns';
import type {Grid} from './Grid';
import {findHeader} from './Header';
import type {ImportFile} from './ImportFile';
import {readTextFile} from './TextFile';
import {readWorkbook} from './WorkbookReader';

const MAX_ROWS = 2_000_000;
const MAX_CELL_LENGTH = 20_000;
const UNPACKED_FACTOR = 20;
const ZIP_START = Buffer.from('PK\x03\x04');

export const readGrids = async (
  {name, bytes, maxBytes}: ImportFile,
  encoding?: string,
): Promise<Grid[]> =>
  /\.xlsx?$/i.test(name) || ZIP_START.equals(bytes.subarray(0, 4))
    ? readWorkbook(bytes, maxBytes * UNPACKED_FACTOR)
    : readTextFile(bytes, encoding);

/** The rows under the header, without empty ones and repeats of the header. */
export const readTable = (
  grids: Grid[],
  kind: FeedKind,
  findings: Findings,
): Row[] => {
  const {grid, index, cells: names, positions} = findHeader(grids, kind);
  const used = [...positions];
  const blank = Object.fromEntries(
    ['line', ...LAYOUTS[kind].columns].map(column => [column, '']),
  );
  const headings = names.map(textOf);
  const nameless = new Set<number>();

  const rows: Row[] = [];
  let passed = 0;
  grid.forEachRow((cells, line) => {
    if (
      passed++ <= index ||
      !cells.some(textOf) ||
      used.every(([, at]) => textOf(cells[at]) === textOf(names[at]))
    ) {
      return;
    }
    const row = {...blank, line} as Row;
    const above = rows.at(-1) ?? row;
    for (const [column, at] of used) {
      const text = textIn(cells[at], column, grid);
      // Most cells repeat the one above; sharing its string saves memory.
      row[column] = text === above[column] ? above[column] : text;
    }
    for (const [column, at] of used) {
      const damage = damageTo(cells[at], column);
      if (damage) {
        findings.fault(row, column, damage);
      } else if (row[column].length > MAX_CELL_LENGTH) {
        row[column] = excerpt(row[column]);
        findings.fault(
          row,
          column,
          message('fields.tooLong', {max: MAX_CELL_LENGTH}),
        );
      }
    }
    cells.forEach((cell, at) => {
      if (headings[at] === '' && textOf(cell)) {
        nameless.add(at);
      }
    });
    if (cells.slice(names.length).some(textOf)) {
      findings.fault(row, null, message('imports.faults.extraCells'));
    }
    if (rows.push(row) > MAX_ROWS) {
      throw new Refusal(413, message('imports.file.tooLong', {max: MAX_ROWS}));
    }
  });

  findings.name(
    'unknownColumns',
    headings
      .map((name, at) => (nameless.has(at) ? `#${at + 1}` : name))
      .filter((_, at) => !used.some(([, own]) => own === at)),
  );
  findings.name(
    'otherSheets',
    grids.map(
      other => (other !== grid && other.top.length && other.sheet) || '',
    ),
  );
  return rows;
};
