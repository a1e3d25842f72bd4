import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {message, type MessageKey} from '../../../../core/messages/Message';
import {Refusal} from '../../http/Refusal';
import type {ServerContext} from '../../ServerContext';
import {keyedHash} from './KeyedHash';

interface HourlyLimit {
  /** What is counted, and for whom. */
  key: string[];
  most: number;
}

/**
 * Runs the work if every limit allows it, counting across all server copies.
 * Work that is refused or fails counts against none of them.
 */
export const withinHourlyLimits = async <Result>(
  {db, codeSecret}: ServerContext,
  limits: HourlyLimit[],
  tooOften: MessageKey,
  work: () => Promise<Result>,
): Promise<Result> => {
  const refunds: (() => Promise<unknown>)[] = [];
  try {
    for (const {key, most} of limits) {
      const limiter = new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'pool',
        tableName: 'hourly_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        duration: 3600,
        points: most,
      });
      const hash = keyedHash(codeSecret, ...key);
      const {consumedPoints, msBeforeNext} = await limiter.penalty(hash);
      refunds.push(() => limiter.reward(hash));
      if (consumedPoints > most) {
        const count = Math.max(1, Math.ceil(msBeforeNext / 60_000));
        throw new Refusal(429, message(tooOften, {count}));
      }
    }
    return await work();
  } catch (error) {
    await Promise.allSettled(refunds.map(refund => refund()));
    throw error;
  }
};
