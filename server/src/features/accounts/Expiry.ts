import {lt} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import type {Database} from '../../database/Database';
import {hourlyLimits, signInCodes, tokens} from './AccountTables';
import {CODE_LAPSED} from './SignInCodes';
import {TOKEN_LAPSED} from './Tokens';

const SWEEP_EVERY_MS = 10 * 60_000;

export const deleteExpired = async (db: Database): Promise<void> => {
  await db.delete(signInCodes).where(CODE_LAPSED);
  await db.delete(tokens).where(TOKEN_LAPSED);
  await db.delete(hourlyLimits).where(lt(hourlyLimits.expire, Date.now()));
};

/** Housekeeping only: an expired row stops counting whether or not it is gone. */
export const keepDeletingExpired = (
  app: FastifyInstance,
  db: Database,
): void => {
  let timer: ReturnType<typeof setInterval> | undefined;
  app.addHook('onListen', async () => {
    timer = setInterval(
      () => deleteExpired(db).catch(() => app.log.warn('expiry sweep failed')),
      SWEEP_EVERY_MS,
    );
  });
  app.addHook('onClose', async () => clearInterval(timer));
};
