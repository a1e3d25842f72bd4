import {unzipSync} from 'fflate';
import sumBy from 'lodash/sumBy';
// Unlike the Node entry, this one unpacks no more than the sizes checked below.
import readExcelFile from 'read-excel-file/universal';
import {MEGABYTE} from '../../../../../core/imports/Import';
import {message} from '../../../../../core/messages/Message';
import {Refusal} from '../../../http/Refusal';
import {TOP_ROWS, type Cell, type Grid} from './Grid';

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
