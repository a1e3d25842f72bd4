import {and, eq} from 'drizzle-orm';
import type {User} from '../../../../core/accounts/User';
import {message} from '../../../../core/messages/Message';
import type {Database} from '../../database/Database';
import {randomId} from '../../database/Ids';
import {Refusal} from '../../http/Refusal';
import {findEarlier} from '../../http/Repeats';
import type {ServerContext} from '../../ServerContext';
import {withinHourlyLimits} from '../accounts/HourlyLimits';
import {holdUser} from '../accounts/Users';
import {cleanImage} from './ReportImages';
import {reportImages, reports} from './ReportTables';
import type {ReportUpload} from './ReportUpload';
import {readTargetName} from './TargetName';

const MOST_AN_HOUR = 30;
const MOST_OPEN = 100;

interface Filing extends ReportUpload {
  user: User;
  callKey: string | undefined;
}

const store = async (db: Database, filing: Filing): Promise<string> => {
  const {user, callKey, category, targetId, body, files} = filing;
  const target = targetId && {
    targetId,
    targetName: await readTargetName(db, category, targetId),
  };
  const images = await Promise.all(files.map(cleanImage));

  return db.transaction(async tx => {
    await holdUser(tx, user);
    // The first sending may have been stored while this one was being decoded.
    const earlier = await findEarlier(tx, reports, callKey);
    if (earlier) {
      return earlier.id;
    }
    const open = await tx.$count(
      reports,
      and(eq(reports.userId, user.id), eq(reports.status, 'open')),
    );
    if (open >= MOST_OPEN) {
      throw new Refusal(429, message('reports.tooManyOpen', {max: MOST_OPEN}));
    }
    const id = randomId();
    await tx
      .insert(reports)
      .values({id, userId: user.id, callKey, category, body, ...target});
    for (const [position, image] of images.entries()) {
      await tx
        .insert(reportImages)
        .values({key: randomId(24), reportId: id, position, ...image});
    }
    return id;
  });
};

/** The new report's id, or the earlier one's when its key is repeated. */
export const fileReport = async (
  context: ServerContext,
  filing: Filing,
): Promise<string> =>
  (await findEarlier(context.db, reports, filing.callKey))?.id ??
  withinHourlyLimits(
    context,
    [{key: ['reports by', filing.user.authId], most: MOST_AN_HOUR}],
    'reports.tooManyThisHour',
    () => store(context.db, filing),
  );
