import {unzipSync} from 'fflate';
// Unlike the Node entry, this one unpacks no more than the sizes checked below.
import readExcelFile from 'read-excel-file/universal';
import writeExcelFile from 'write-excel-file/universal';
import {MEGABYTE} from '../../../../../core/imports/Import';
import {message} from '../../../../../core/messages/Message';
import {Refusal} from '../../../http/Refusal';
import {TOP_ROWS, type Cell, type ExportGrid, type Grid} from './Grid';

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
    const sheets = await readExcelFile(bytes, {trim: false});
    return sheets.map(({sheet, data}) => {
      const rows = data as Cell[][];
      return {
        sheet,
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

export const writeWorkbook = async (grid: ExportGrid): Promise<Buffer> => {
  const rows = grid.map(cells =>
    // The Text format keeps a cell as typed when it is edited, too.
    cells.map(value =>
      typeof value === 'string' ? {value, type: String, format: '@'} : value,
    ),
  );
  const blob = await writeExcelFile(rows, {stickyRowsCount: 1}).toBlob();
  return Buffer.from(await blob.arrayBuffer());
};
