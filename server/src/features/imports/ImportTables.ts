import {boolean, integer, jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import type {FeedKind} from '../../../../core/catalogue/Feed';
import type {
  ImportStage,
  ImportStatus,
  ImportSummary,
} from '../../../../core/imports/Import';
import type {Message} from '../../../../core/messages/Message';
import {key, timeOfWriting} from '../../database/Columns';

export const importJobs = pgTable('import_jobs', {
  id: key().primaryKey(),
  kind: text().$type<FeedKind>().notNull(),
  fileName: text().notNull(),
  dryRun: boolean().notNull(),
  status: text().$type<ImportStatus>().notNull().default('running'),
  stage: text().$type<ImportStage>().notNull().default('reading'),
  percent: integer().notNull().default(0),
  summary: jsonb().$type<ImportSummary>(),
  failure: jsonb().$type<Message>(),
  createdAt: timeOfWriting(),
});
