import {and, eq, sql} from 'drizzle-orm';
import omit from 'lodash/omit';
import type {User} from '../../../../core/accounts/User';
import {message} from '../../../../core/messages/Message';
import type {ReportReply, ReportStatus} from '../../../../core/reports/Report';
import {isSettled, NEXT_STATUSES} from '../../../../core/reports/ReportStatus';
import type {Database, Transaction} from '../../database/Database';
import {randomId} from '../../database/Ids';
import {orNotFound, Refusal} from '../../http/Refusal';
import {findEarlier} from '../../http/Repeats';
import {holdUser} from '../accounts/Users';
import {visibleTo} from './ReportReader';
import {reportReplies, reports} from './ReportTables';

// Phones tell a change by this time, so it rises even within one millisecond.
const LATER = sql`greatest(now(), ${reports.updatedAt} + interval '1 ms')`;

/** Until the transaction ends, other changes to the report wait. */
const holdReport = async (
  tx: Transaction,
  user: User,
  id: string,
): Promise<{userId: string; status: ReportStatus}> => {
  const [report] = await tx
    .select({userId: reports.userId, status: reports.status})
    .from(reports)
    .where(and(eq(reports.id, id), visibleTo(user)))
    .for('update');
  return orNotFound(report);
};

export const moveReport = (
  db: Database,
  user: User,
  id: string,
  next: ReportStatus,
): Promise<void> =>
  db.transaction(async tx => {
    const {status} = await holdReport(tx, user, id);
    if (!NEXT_STATUSES[status].includes(next)) {
      // Any other wrong move was right for an earlier state of the report.
      throw status === 'open' || next === 'open'
        ? new Refusal(422, message('reports.oneStep'))
        : new Refusal(409, message('reports.movedOn'));
    }
    await tx
      .update(reports)
      .set({status: next, updatedAt: LATER})
      .where(eq(reports.id, id));
  });

export const deleteReport = (
  db: Database,
  user: User,
  id: string,
): Promise<void> =>
  db.transaction(async tx => {
    const {userId, status} = await holdReport(tx, user, id);
    if (userId !== user.id) {
      throw new Refusal(404);
    }
    if (status !== 'open') {
      throw new Refusal(409, message('reports.notOpen'));
    }
    await tx.delete(reports).where(eq(reports.id, id));
  });

interface NewReply {
  reportId: string;
  body: string;
  callKey: string | undefined;
}

const storeReply = async (
  tx: Transaction,
  user: User,
  reply: NewReply,
): Promise<typeof reportReplies.$inferSelect> => {
  const {reportId, callKey} = reply;
  await holdUser(tx, user);
  const {status} = await holdReport(tx, user, reportId);
  const earlier = await findEarlier(tx, reportReplies, callKey);
  if (earlier) {
    return earlier;
  }
  if (isSettled(status) && user.role !== 'maintainer') {
    throw new Refusal(409, message('reports.settled'));
  }
  const [{updatedAt}] = await tx
    .update(reports)
    .set({updatedAt: LATER})
    .where(eq(reports.id, reportId))
    .returning({updatedAt: reports.updatedAt});
  const [stored] = await tx
    .insert(reportReplies)
    .values({
      ...reply,
      id: randomId(),
      authorId: user.id,
      authorRole: user.role,
      createdAt: updatedAt,
    })
    .returning();
  return stored;
};

export const addReply = async (
  db: Database,
  user: User,
  reply: NewReply,
): Promise<ReportReply> => {
  const stored = await db.transaction(tx => storeReply(tx, user, reply));
  return {...omit(stored, 'callKey'), authorName: user.displayName};
};
