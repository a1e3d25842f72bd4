import {unzipSync} from 'fflate';
import sumBy from 'lodash/sumBy';
// Unlike the Node entry, this one unpacks no more than the sizes checked below.
import readExcelFile from 'read-excel-file/universal';
import writeExcelFile from 'write-excel-file/universal';
import {getCellAddress} from 'write-excel-file/utility';
import {MEGABYTE} from '../../../../../core/imports/Import';
import {message} from '../../../../../core/messages/Message';
import {Refusal} from '../../../http/Refusal';
import {TOP_ROWS, type Cell, type ExportGrid, type Grid} from './Grid';

const MAX_CELLS = 50_000_000;
const ZERO_1900 = Date.UTC(1899, 11, 30);
const ZERO_1904 = Date.UTC(1904, 0, 1);
const ROW_OR_CELL = /<(?:\w+:)?(?:c|row) [^<>]*?\br=["']([A-Z]*)(\d+)[^<>]*>/g;

const unpackedSize = (bytes: Uint8Array): number => {
  let size = 0;
  unzipSync(bytes, {
    filter: ({originalSize}) => {
      size += originalSize;
      return false;
    },
  });
  return size;
};

/** The reader fills in every cell up to the farthest, however small the file. */
const areaOf = (sheetXml: Uint8Array): number => {
  let [rows, columns] = [0, 26];
  const xml = Buffer.from(sheetXml).toString('latin1');
  for (const [tag, letters, row] of xml.matchAll(ROW_OR_CELL)) {
    rows = Math.max(rows, Number(row));
    if (letters.length > 1 && !tag.endsWith('/>')) {
      const column = [...letters].reduce(
        (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
        0,
      );
      columns = Math.max(columns, column);
    }
  }
  return rows * columns;
};

const survey = (bytes: Uint8Array): {cellCount: number; from1904?: string} => {
  const parts = unzipSync(bytes, {filter: ({name}) => name.endsWith('.xml')});
  const settings = Buffer.from(parts['xl/workbook.xml'] ?? []).toString();
  return {
    cellCount: sumBy(Object.values(parts), areaOf),
    from1904: /\bdate1904="(1|true)"/.exec(settings)?.[1],
  };
};

const movedTo1904 = (cells: Cell[]): Cell[] =>
  cells.map(cell =>
    cell instanceof Date ? new Date(+cell + ZERO_1904 - ZERO_1900) : cell,
  );

export const readWorkbook = async (
  bytes: Uint8Array,
  maxUnpacked: number,
): Promise<Grid[]> => {
  try {
    if (unpackedSize(bytes) > maxUnpacked) {
      throw new Refusal(
        413,
        message('imports.file.unpacksTooLarge', {max: maxUnpacked / MEGABYTE}),
      );
    }
    const {cellCount, from1904} = survey(bytes);
    if (cellCount > MAX_CELLS) {
      throw new Refusal(413, message('imports.file.strayCells'));
    }
    const sheets = await readExcelFile(bytes, {trim: false});
    return sheets.map(({sheet, data}) => {
      const read = data as Cell[][];
      // The reader heeds Excel's date1904="1", but not LibreOffice's "true".
      const rows = from1904 === 'true' ? read.map(movedTo1904) : read;
      return {
        sheet,
        dayZero: from1904 ? ZERO_1904 : ZERO_1900,
        top: rows.slice(0, TOP_ROWS),
        forEachRow: visit =>
          rows.forEach((cells, index) => visit(cells, index + 1)),
      };
    });
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(422, message('imports.file.workbook'));
  }
};

// The library drops these, and one real song's whole title is U+FFFD.
const DROPPED = /(?![\t\n])[\p{Control}\p{Noncharacter_Code_Point}\ufffd]/u;

/** Writes the cells that hold such characters anew, in XLSX's own escapes. */
const keepEveryCharacter = (sheetXml: string, grid: ExportGrid): string => {
  const texts = new Map<string, string>();
  grid.forEach((cells, row) =>
    cells.forEach((cell, column) => {
      if (typeof cell === 'string' && DROPPED.test(cell)) {
        texts.set(getCellAddress(row, column), cell);
      }
    }),
  );
  const pattern = new RegExp(
    `<c r="(${[...texts.keys()].join('|')})".*?</c>`,
    'g',
  );
  return sheetXml.replace(pattern, (_cell, address: string) => {
    const escaped = texts
      .get(address)
      ?.replace(
        /[\W_]/g,
        unit => `_x${unit.charCodeAt(0).toString(16).padStart(4, '0')}_`,
      );
    return `<c r="${address}" t="inlineStr"><is><t>${escaped}</t></is></c>`;
  });
};

export const writeWorkbook = async (grid: ExportGrid): Promise<Buffer> => {
  const rows = grid.map(cells =>
    // The Text format keeps a cell as typed when it is edited, too.
    cells.map(value =>
      typeof value === 'string' ? {value, type: String, format: '@'} : value,
    ),
  );
  const sheet = {transform: (xml: string) => keepEveryCharacter(xml, grid)};
  const blob = await writeExcelFile(
    rows,
    {stickyRowsCount: 1},
    {features: [{files: {transform: {'xl/worksheets/sheet{id}.xml': sheet}}}]},
  ).toBlob();
  return Buffer.from(await blob.arrayBuffer());
};
