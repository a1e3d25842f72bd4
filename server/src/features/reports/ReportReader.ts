import {and, count, desc, eq, gt, lt, sql, type SQL} from 'drizzle-orm';
import type {User} from '../../../../core/accounts/User';
import type {Page} from '../../../../core/api/Envelope';
import type {
  Report,
  ReportQueuePage,
  ReportStatus,
  ReportThread,
} from '../../../../core/reports/Report';
import {isSettled} from '../../../../core/reports/ReportStatus';
import type {Queryable} from '../../database/Database';
import {readPage} from '../../http/Paging';
import {orNotFound} from '../../http/Refusal';
import {users} from '../accounts/AccountTables';
import {reportImages, reportReplies, reports} from './ReportTables';

const PAGE_SIZE = 100;

/** A report is private to its author and the maintainers. */
export const visibleTo = (user: User): SQL | undefined =>
  user.role === 'maintainer' ? undefined : eq(reports.userId, user.id);

const selectReports = (db: Queryable) =>
  db
    .select({
      serial: reports.serial,
      report: {
        id: reports.id,
        userId: reports.userId,
        authorName: users.displayName,
        category: reports.category,
        targetId: reports.targetId,
        targetName: reports.targetName,
        body: reports.body,
        imageKeys: sql<string[]>`array(
          select ${reportImages.key} from ${reportImages}
          where ${reportImages.reportId} = ${reports.id}
          order by ${reportImages.position})`,
        status: reports.status,
        replyCount: db.$count(
          reportReplies,
          eq(reportReplies.reportId, reports.id),
        ),
        createdAt: reports.createdAt,
        updatedAt: reports.updatedAt,
      },
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId));

const readReports = async (
  db: Queryable,
  filter: SQL | undefined,
  newestFirst: boolean,
  cursor?: number,
): Promise<Page<Report>> => {
  const beyond = newestFirst ? lt : gt;
  const query = selectReports(db)
    .where(and(filter, cursor ? beyond(reports.serial, cursor) : undefined))
    .orderBy(newestFirst ? desc(reports.serial) : reports.serial);
  const page = await readPage(
    PAGE_SIZE,
    limit => query.limit(limit),
    row => String(row.serial),
  );
  return {...page, items: page.items.map(row => row.report)};
};

export const readOwnReports = (
  db: Queryable,
  user: User,
  cursor?: number,
): Promise<Page<Report>> =>
  readReports(db, eq(reports.userId, user.id), true, cursor);

/** Reports that wait come oldest first, and settled ones newest first. */
export const readQueue = async (
  db: Queryable,
  status?: ReportStatus,
  cursor?: number,
): Promise<ReportQueuePage> => {
  const [page, totals] = await Promise.all([
    readReports(
      db,
      status && eq(reports.status, status),
      !!status && isSettled(status),
      cursor,
    ),
    db
      .select({status: reports.status, total: count()})
      .from(reports)
      .groupBy(reports.status),
  ]);
  const counts = {open: 0, in_review: 0, fixed: 0, rejected: 0};
  for (const row of totals) {
    counts[row.status] = row.total;
  }
  return {...page, counts};
};

export const readThread = async (
  db: Queryable,
  user: User,
  id: string,
): Promise<ReportThread> => {
  const [found] = await selectReports(db).where(
    and(eq(reports.id, id), visibleTo(user)),
  );
  const {report} = orNotFound(found);
  const replies = await db
    .select({
      id: reportReplies.id,
      reportId: reportReplies.reportId,
      authorId: reportReplies.authorId,
      authorName: users.displayName,
      authorRole: reportReplies.authorRole,
      body: reportReplies.body,
      createdAt: reportReplies.createdAt,
    })
    .from(reportReplies)
    .leftJoin(users, eq(users.id, reportReplies.authorId))
    .where(eq(reportReplies.reportId, id))
    .orderBy(reportReplies.createdAt);
  return {...report, replies};
};

export const readImage = async (
  db: Queryable,
  user: User,
  key: string,
  size: 'large' | 'thumb',
): Promise<Buffer> => {
  const [found] = await db
    .select({jpeg: reportImages[size]})
    .from(reportImages)
    .innerJoin(reports, eq(reports.id, reportImages.reportId))
    .where(and(eq(reportImages.key, key), visibleTo(user)));
  return orNotFound(found).jpeg;
};
