import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type {FeedKind, FeedRecords} from '../../../../core/catalogue/Feed';
import type {HistoryAction} from '../../../../core/history/History';
import {isoTimestamp, key} from '../../database/Columns';
import {users} from '../accounts/AccountTables';

/** One row per revision. Its random id is also the tag in the feeds' cursors. */
export const historyEntries = pgTable(
  'history_entries',
  {
    id: key().primaryKey(),
    revision: integer().notNull().unique(),
    kind: text().$type<FeedKind>().notNull(),
    action: text().$type<HistoryAction>().notNull(),
    label: text().notNull(),
    authorId: key().references(() => users.id, {onDelete: 'set null'}),
    byCommand: boolean().notNull(),
    callKey: text().unique('history_entries_once'),
    createdAt: isoTimestamp().notNull(),
    added: integer().notNull(),
    updated: integer().notNull(),
    deleted: integer().notNull(),
  },
  table => [
    index('history_entries_feed').on(table.kind, table.revision),
    index('history_entries_author').on(table.authorId),
  ],
);

/**
 * Each record that a revision changed, as it was before. What it became is the
 * `before` of its next row, or else the record as it stands.
 */
export const historyRecords = pgTable(
  'history_records',
  {
    revision: integer().notNull(),
    recordId: key().notNull(),
    before: jsonb().$type<FeedRecords[FeedKind]>(),
  },
  table => [
    primaryKey({columns: [table.revision, table.recordId]}),
    index('history_records_record').on(table.recordId, table.revision),
  ],
);
