import sortBy from 'lodash/sortBy';
import type {FeedKind, FeedRecords} from '../../../../core/catalogue/Feed';
import type {Game} from '../../../../core/games/Game';
import {inSnapshot, type Database} from '../../database/Database';
import {readRecords} from '../catalogue/CatalogueReader';
import {LAYOUTS} from './files/Columns';
import type {ExportGrid} from './files/Grid';
import {writeTextFile} from './files/TextFile';
import {writeWorkbook} from './files/WorkbookWriter';
import {KINDS} from './kinds/Kinds';

export const EXPORT_FORMATS = ['csv', 'tsv', 'xlsx'] as const;
type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** A header, then the records' rows in an order that a person can search. */
export const gridOf = <Kind extends FeedKind>(
  kind: Kind,
  records: FeedRecords[Kind][],
  games: readonly Game[],
  columns = LAYOUTS[kind].columns,
): ExportGrid => {
  const gameNames = new Map(games.map(({id, name}) => [id, name]));
  const rows = sortBy(
    records.map(record => KINDS[kind].rowsOf(record, gameNames)),
    ([first]) =>
      `${first?.region ?? first?.game}\0${first?.name ?? first?.title}`,
  ).flat();
  return [
    [...columns],
    ...rows.map(row => columns.map(column => row[column] ?? null)),
  ];
};

/** Every record of a kind, as a file whose import changes nothing. */
export const exportFile = async <Kind extends FeedKind>(
  db: Database,
  kind: Kind,
  format: ExportFormat,
): Promise<{bytes: Buffer; count: number}> => {
  const {games, records} = await inSnapshot(db, async tx => ({
    games: await readRecords(tx, 'games'),
    records: await readRecords(tx, kind),
  }));
  const grid = gridOf(kind, records, games);
  const bytes =
    format === 'xlsx'
      ? await writeWorkbook(grid)
      : writeTextFile(grid, format === 'tsv' ? '\t' : ',');
  return {bytes, count: records.length};
};
