import {and, desc, eq, gt, inArray, lt, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {FEED_KINDS, type FeedKind} from '../../../../core/catalogue/Feed';
import type {
  HistoryEntry,
  RecordChange,
} from '../../../../core/history/History';
import type {Transaction} from '../../database/Database';
import {orNotFound} from '../../http/Refusal';
import {users} from '../accounts/AccountTables';
import {readRecordsById} from '../catalogue/CatalogueReader';
import {sameContent} from '../catalogue/Drafts';
import {historyEntries, historyRecords} from './HistoryTables';

type EntryRow = typeof historyEntries.$inferSelect;

const later = alias(historyRecords, 'later');

const readChangesWhere = async (
  tx: Transaction,
  kind: FeedKind,
  where: SQL | undefined,
  limit: number,
): Promise<{revision: number; change: RecordChange}[]> => {
  const next = tx
    .select({revision: later.revision, before: later.before})
    .from(later)
    .where(
      and(
        eq(later.recordId, historyRecords.recordId),
        gt(later.revision, historyRecords.revision),
      ),
    )
    .orderBy(later.revision)
    .limit(1)
    .as('next');
  const rows = await tx
    .select({
      revision: historyRecords.revision,
      recordId: historyRecords.recordId,
      before: historyRecords.before,
      nextRevision: next.revision,
      nextBefore: next.before,
    })
    .from(historyRecords)
    .leftJoinLateral(next, sql`true`)
    .where(where)
    .orderBy(historyRecords.revision, historyRecords.recordId)
    .limit(limit);
  const ids = rows.map(row => row.recordId);
  const stored = await readRecordsById(tx, kind, ids);
  return rows.map(({revision, recordId, before, nextRevision, nextBefore}) => {
    const current = stored.get(recordId) ?? null;
    const after = nextRevision ? nextBefore : current;
    const editedSince = !sameContent(after, current);
    return {revision, change: {recordId, before, after, editedSince}};
  });
};

/** An entry's records in the order of their ids, from after `lastId`. */
export const readChanges = async (
  tx: Transaction,
  {kind, revision}: EntryRow,
  lastId: string,
  limit: number,
): Promise<RecordChange[]> => {
  const where = and(
    eq(historyRecords.revision, revision),
    gt(historyRecords.recordId, lastId),
  );
  const rows = await readChangesWhere(tx, kind, where, limit);
  return rows.map(row => row.change);
};

export const requireEntry = async (
  tx: Transaction,
  id: string,
): Promise<EntryRow> => {
  const [entry] = await tx
    .select()
    .from(historyEntries)
    .where(eq(historyEntries.id, id));
  return orNotFound(entry);
};

/** By revision, the change of each entry that has just one. */
const readLoneChanges = async (
  tx: Transaction,
  entries: EntryRow[],
): Promise<Map<number, RecordChange>> => {
  const changes = new Map<number, RecordChange>();
  for (const kind of FEED_KINDS) {
    const revisions = entries
      .filter(entry => entry.kind === kind)
      .filter(entry => entry.added + entry.updated + entry.deleted === 1)
      .map(entry => entry.revision);
    const where = inArray(historyRecords.revision, revisions);
    const rows = await readChangesWhere(tx, kind, where, revisions.length);
    rows.forEach(row => changes.set(row.revision, row.change));
  }
  return changes;
};

/** Entries from the newest, or from the one before `lastId`. */
export const readEntries = async (
  tx: Transaction,
  lastId: string,
  limit: number,
): Promise<HistoryEntry[]> => {
  const last = lastId ? await requireEntry(tx, lastId) : undefined;
  const rows = await tx
    .select({entry: historyEntries, authorName: users.displayName})
    .from(historyEntries)
    .leftJoin(users, eq(users.id, historyEntries.authorId))
    .where(last && lt(historyEntries.revision, last.revision))
    .orderBy(desc(historyEntries.revision))
    .limit(limit);
  const changes = await readLoneChanges(
    tx,
    rows.map(row => row.entry),
  );
  return rows.map(({entry, authorName}) => ({
    id: entry.id,
    kind: entry.kind,
    action: entry.action,
    label: entry.label,
    authorName,
    byCommand: entry.byCommand,
    createdAt: entry.createdAt,
    added: entry.added,
    updated: entry.updated,
    deleted: entry.deleted,
    change: changes.get(entry.revision) ?? null,
  }));
};
