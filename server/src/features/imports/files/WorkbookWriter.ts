import writeExcelFile from 'write-excel-file/universal';
import {getCellAddress} from 'write-excel-file/utility';
import type {ExportGrid} from './Grid';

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
