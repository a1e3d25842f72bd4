import {and, eq, gt, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import sortBy from 'lodash/sortBy';
import type {FeedKind, FeedPage} from '../../../../core/catalogue/Feed';
import {
  inSnapshot,
  type Database,
  type Transaction,
} from '../../database/Database';
import {packJson, type PackedJson} from '../../http/PackedJson';
import {readRecords} from '../catalogue/CatalogueReader';
import {deletions} from '../catalogue/CatalogueTables';
import {STORES} from '../catalogue/Stores';
import {writeCursor, type Head, type Position} from './FeedCursor';
import {createHeadReader} from './FeedHeads';

// A page has to cross a slow link within the app's 15 seconds.
const MAX_BYTES = 300_000;
const MAX_EVENTS = 2500;

/** A record's latest change: without the record, its deletion. */
interface FeedEvent {
  revision: number;
  id: string;
  record?: object;
}

interface Stretch {
  head: Head;
  floor: number;
  total: number;
  /** More than a page of them, unless the feed ends here. */
  events: FeedEvent[];
}

export interface BuiltPage extends PackedJson {
  /** The tag of the head at which it was read. */
  tag: string;
}

const readStretch = async (
  tx: Transaction,
  kind: FeedKind,
  from: Position | null,
): Promise<Stretch> => {
  const head = await createHeadReader(tx)(kind);
  const start = from ?? {revision: 0, id: '', floor: head.revision};
  const unseen = (row: {revision: PgColumn; id: PgColumn}): SQL =>
    sql`(${row.revision}, ${row.id}) > (${start.revision}, ${start.id})`;

  const {table} = STORES[kind];
  const records = await readRecords(tx, kind, unseen(table), MAX_EVENTS + 1);
  const deleted = await tx
    .select({revision: deletions.revision, id: deletions.id})
    .from(deletions)
    .where(
      and(
        eq(deletions.kind, kind),
        gt(deletions.revision, start.floor),
        unseen(deletions),
      ),
    )
    .orderBy(deletions.revision, deletions.id)
    .limit(MAX_EVENTS + 1);
  const saved = records.map(record => ({
    revision: record.revision,
    id: record.id,
    record,
  }));
  return {
    head,
    floor: start.floor,
    total: await tx.$count(table),
    events: sortBy([...saved, ...deleted], ['revision', 'id']),
  };
};

const pageOf = (
  {head, floor, total, events}: Stretch,
  length: number,
  reset: boolean,
): FeedPage<object> => {
  const sent = events.slice(0, length);
  const more = events.length > length;
  return {
    items: sent.flatMap(event => event.record ?? []),
    deletedIds: sent.filter(event => !event.record).map(event => event.id),
    cursor: writeCursor({
      tag: head.tag,
      position: more ? {...sent[length - 1], floor} : undefined,
    }),
    more,
    reset,
    total,
  };
};

/** The page after `from`, or the first one of a new copy. */
export const buildPage = async (
  db: Database,
  kind: FeedKind,
  from: Position | null,
  reset: boolean,
): Promise<BuiltPage> => {
  const stretch = await inSnapshot(db, tx => readStretch(tx, kind, from));
  let length = Math.min(MAX_EVENTS, stretch.events.length);
  for (;;) {
    const packed = await packJson(pageOf(stretch, length, reset));
    if (packed.bytes.length <= MAX_BYTES || length === 1) {
      return {...packed, tag: stretch.head.tag};
    }
    length = Math.floor((0.95 * length * MAX_BYTES) / packed.bytes.length) || 1;
  }
};
