import {and, desc, eq, sql} from 'drizzle-orm';
import type {FeedKind} from '../../../../core/catalogue/Feed';
import type {Queryable} from '../../database/Database';
import {historyEntries} from '../history/HistoryTables';
import {readCursor, type Head, type Position} from './FeedCursor';

const NEVER_WRITTEN: Head = {revision: 0, tag: '0'};

const HEAD = {revision: historyEntries.revision, tag: historyEntries.id};

/**
 * The one query behind most calls. Asking at each call is what keeps a cache
 * right when another copy of the server, or a command, has written.
 */
export const createHeadReader = (
  db: Queryable,
): ((kind: FeedKind) => Promise<Head>) => {
  const query = db
    .select(HEAD)
    .from(historyEntries)
    .where(eq(historyEntries.kind, sql.placeholder('kind')))
    .orderBy(desc(historyEntries.revision))
    .limit(1)
    .prepare('feed_head');
  return async kind => (await query.execute({kind}))[0] ?? NEVER_WRITTEN;
};

const findHead = async (
  db: Queryable,
  kind: FeedKind,
  tag: string,
): Promise<Head | undefined> => {
  const [head] = await db
    .select(HEAD)
    .from(historyEntries)
    .where(and(eq(historyEntries.id, tag), eq(historyEntries.kind, kind)));
  return head;
};

/** Where a cursor's reader stands; null when this database never gave it out. */
export const locateCursor = async (
  db: Queryable,
  kind: FeedKind,
  text: string,
  latest: Head,
): Promise<Position | null> => {
  const cursor = readCursor(text);
  if (!cursor) {
    return null;
  }
  const seen =
    [latest, NEVER_WRITTEN].find(({tag}) => tag === cursor.tag) ??
    (await findHead(db, kind, cursor.tag));
  return seen
    ? (cursor.position ?? {revision: seen.revision + 1, id: '', floor: 0})
    : null;
};
