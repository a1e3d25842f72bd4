import maxBy from 'lodash/maxBy';
import type {FeedKind} from '../../../../../core/catalogue/Feed';
import {message, type Message} from '../../../../../core/messages/Message';
import {Refusal} from '../../../http/Refusal';
import {headersOf, LAYOUTS, type Column} from './Columns';
import type {Cell, Grid} from './Grid';

export interface Header {
  grid: Grid;
  /** How many of the grid's rows come before it. */
  index: number;
  cells: Cell[];
  positions: Map<Column, number>;
}

const plainName = (name: Cell): string =>
  String(name ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

const positionsIn = (cells: Cell[], kind: FeedKind): Map<Column, number> => {
  const names = cells.map(plainName);
  return new Map(
    LAYOUTS[kind].columns.flatMap(column =>
      headersOf(column, kind)
        .map(name => [column, names.indexOf(plainName(name))] as const)
        .filter(([, position]) => position >= 0)
        .slice(0, 1),
    ),
  );
};

const missingFrom = (cells: Cell[], kind: FeedKind): Column[] => {
  const positions = positionsIn(cells, kind);
  return LAYOUTS[kind].required.filter(column => !positions.has(column));
};

/** All that games need is a name, which any list of venues or songs has too. */
const fits = (cells: Cell[], kind: FeedKind): boolean =>
  !missingFrom(cells, kind).length &&
  (kind !== 'games' ||
    (missingFrom(cells, 'venues').length > 2 &&
      missingFrom(cells, 'songs').length > 1));

const widest = (headers: Header[]): Header | undefined =>
  maxBy(headers, ({positions}) => positions.size);

const whyNoHeader = (
  grids: Grid[],
  nearest: Header | undefined,
  kind: FeedKind,
): Message => {
  for (const {swallowed} of grids) {
    if (swallowed?.rows.some(cells => fits(cells, kind))) {
      return message('imports.file.quotes', {line: swallowed.line});
    }
  }
  const missing = missingFrom(nearest?.cells ?? [], kind);
  return missing.length
    ? message('imports.file.missingColumns', {names: missing.join(', ')})
    : message('imports.file.otherKind');
};

/** The row that names the most columns, on any sheet or under any delimiter. */
export const findHeader = (grids: Grid[], kind: FeedKind): Header => {
  const candidates = grids
    .flatMap(grid =>
      grid.top.map((cells, index) => ({
        grid,
        index,
        cells,
        positions: positionsIn(cells, kind),
      })),
    )
    .filter(({positions}) => positions.size);
  const header = widest(candidates.filter(({cells}) => fits(cells, kind)));
  if (!header) {
    throw new Refusal(422, whyNoHeader(grids, widest(candidates), kind));
  }
  const names = header.cells.map(plainName);
  for (const [column, position] of header.positions) {
    if (names.lastIndexOf(names[position]) !== position) {
      throw new Refusal(422, message('imports.file.doubleColumn', {column}));
    }
  }
  return header;
};
