import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import type {Role} from '../../../../core/accounts/User';
import type {
  ReportCategory,
  ReportStatus,
} from '../../../../core/reports/Report';
import {key, timeOfWriting} from '../../database/Columns';
import {users} from '../accounts/AccountTables';

const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});

export const reports = pgTable(
  'reports',
  {
    id: key().primaryKey(),
    /** The order of filing, which lists are paged by. */
    serial: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    userId: key()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    callKey: text().unique('reports_once'),
    category: text().$type<ReportCategory>().notNull(),
    /** No foreign key: a report outlives its record. */
    targetId: text(),
    targetName: text(),
    body: text().notNull(),
    status: text().$type<ReportStatus>().notNull().default('open'),
    createdAt: timeOfWriting(),
    updatedAt: timeOfWriting(),
  },
  table => [
    index('reports_user').on(table.userId, table.serial),
    index('reports_queue').on(table.status, table.serial),
  ],
);

export const reportImages = pgTable(
  'report_images',
  {
    key: key().primaryKey(),
    reportId: key()
      .notNull()
      .references(() => reports.id, {onDelete: 'cascade'}),
    position: integer().notNull(),
    large: bytes().notNull(),
    thumb: bytes().notNull(),
  },
  table => [index('report_images_report').on(table.reportId)],
);

export const reportReplies = pgTable(
  'report_replies',
  {
    id: key().primaryKey(),
    reportId: key()
      .notNull()
      .references(() => reports.id, {onDelete: 'cascade'}),
    authorId: key().references(() => users.id, {onDelete: 'set null'}),
    /** At the time of writing. */
    authorRole: text().$type<Role>().notNull(),
    callKey: text().unique('report_replies_once'),
    body: text().notNull(),
    createdAt: timeOfWriting(),
  },
  table => [
    index('report_replies_report').on(table.reportId),
    index('report_replies_author').on(table.authorId),
  ],
);
