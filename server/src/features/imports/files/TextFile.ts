import Papa from 'papaparse';
import {message} from '../../../../../core/messages/Message';
import {Refusal} from '../../../http/Refusal';
import {TOP_ROWS, type ExportGrid, type Grid} from './Grid';
import {wouldBeRewritten} from './Spreadsheets';

const DELIMITERS = [',', ';', '\t'];
const TOP_LENGTH = 100_000;

const needsApostrophe = (text: string): boolean =>
  wouldBeRewritten(text.replace(/^'+/, ''));

const withoutApostrophe = (cell: string): string =>
  cell[0] === "'" && needsApostrophe(cell) ? cell.slice(1) : cell;

/** In `a, "b"` the space hides the quotation marks from the parser. */
const unquoted = (cell: string): string =>
  cell[0] === ' ' ? (/^ +"([^"]*)" *$/.exec(cell)?.[1] ?? cell) : cell;

const decode = (bytes: Uint8Array, encoding: string): string => {
  try {
    const decoder = new TextDecoder(encoding, {fatal: true});
    // Unless it streams, Node 20 reads windows-1252 as Latin-1 and loses ’ and €.
    return decoder.decode(bytes, {stream: true}) + decoder.decode();
  } catch (error) {
    const unknown =
      (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_NOT_SUPPORTED';
    throw new Refusal(
      422,
      message(`imports.file.${unknown ? 'unknownEncoding' : 'encoding'}`, {
        encoding,
      }),
    );
  }
};

export const readTextFile = (bytes: Uint8Array, encoding = 'UTF-8'): Grid[] => {
  const text = decode(bytes, encoding).replace(/\r\r?\n|\r/g, '\n');
  return DELIMITERS.map(delimiter => {
    const format = {delimiter, newline: '\n', fastMode: false} as const;
    const readTop = (from: number, ignoreQuotes: boolean) =>
      Papa.parse<string[]>(text.slice(from, TOP_LENGTH), {
        ...format,
        fastMode: ignoreQuotes,
        preview: TOP_ROWS,
      });
    const top = readTop(0, false);
    const unclosedAt = top.errors[0]?.index;
    return {
      top: top.data,
      swallowed: unclosedAt
        ? {
            line: text.slice(0, unclosedAt).split('\n').length,
            rows: readTop(unclosedAt, true).data,
          }
        : undefined,
      forEachRow: visit => {
        let line = 1;
        let lineEnd = text.indexOf('\n');
        Papa.parse<string[]>(text, {
          ...format,
          step: ({data, errors, meta}) => {
            if (errors.length) {
              throw new Refusal(422, message('imports.file.quotes', {line}));
            }
            visit(
              data.map(cell => withoutApostrophe(unquoted(cell))),
              line,
            );
            for (; lineEnd !== -1 && lineEnd < meta.cursor; line++) {
              lineEnd = text.indexOf('\n', lineEnd + 1);
            }
          },
        });
      },
    };
  });
};

/** With a byte-order mark, without which Excel does not read it as UTF-8. */
export const writeTextFile = (grid: ExportGrid, delimiter: string): Buffer => {
  const guarded = grid.map(cells =>
    cells.map(cell =>
      typeof cell === 'string' && needsApostrophe(cell) ? `'${cell}` : cell,
    ),
  );
  const text = Papa.unparse(guarded, {
    delimiter,
    // A spreadsheet may cut at any of these, and find a formula behind it.
    quotes: cell => /[,;\t]/.test(cell),
  });
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
};
