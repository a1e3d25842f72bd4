import {createHash} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {Transaction} from '../../database/Database';
import {callerOf} from '../../http/Access';
import {idempotencyKeyOf} from '../../http/IdempotencyKey';
import type {EntryRow} from './HistoryReader';
import {historyEntries} from './HistoryTables';

/** The same for one caller's calls to one address with one `Idempotency-Key`. */
export const callKeyOf = (request: FastifyRequest): string | undefined => {
  const key = idempotencyKeyOf(request);
  return (
    key &&
    createHash('sha256')
      .update(
        [callerOf(request).id, request.method, request.url, key].join(' '),
      )
      .digest('base64url')
  );
};

/** The entry that an earlier sending of a call made, if one did. */
export const findEntryOf = async (
  tx: Transaction,
  callKey: string | undefined,
): Promise<EntryRow | undefined> => {
  const [entry] = callKey
    ? await tx
        .select()
        .from(historyEntries)
        .where(eq(historyEntries.callKey, callKey))
    : [];
  return entry;
};
