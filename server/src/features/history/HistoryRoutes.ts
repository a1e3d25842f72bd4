import type {FastifyInstance, FastifyReply} from 'fastify';
import {object} from 'yup';
import type {
  RestoreAnswer,
  RestoreResult,
} from '../../../../core/history/History';
import {atMost} from '../../../../core/time/Pause';
import {textOrEmpty} from '../../../../core/validation/Fields';
import {inSnapshot, type Transaction} from '../../database/Database';
import {callerOf, FOR_MAINTAINERS} from '../../http/Access';
import {packJson, sendPacked} from '../../http/PackedJson';
import {readPage} from '../../http/Paging';
import type {ById} from '../../http/Path';
import {parse} from '../../http/Refusal';
import {callKeyOf} from '../../http/Repeats';
import type {ServerContext} from '../../ServerContext';
import {editCatalogue} from '../catalogue/CatalogueWriter';
import {readChanges, readEntries, requireEntry} from './HistoryReader';
import {restoreEntry} from './Restore';

const PAGE_SIZE = 30;
const EARLY_ANSWER_MS = 2000;

const querySchema = object({cursor: textOrEmpty(100)});

export const addHistoryRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  const sendPage = async <Item>(
    reply: FastifyReply,
    read: (tx: Transaction, cursor: string, limit: number) => Promise<Item[]>,
    cursorAfter: (item: Item) => string,
  ): Promise<FastifyReply> => {
    const {cursor} = parse(querySchema, reply.request.query);
    const page = await inSnapshot(db, tx =>
      readPage(PAGE_SIZE, limit => read(tx, cursor, limit), cursorAfter),
    );
    return sendPacked(reply, await packJson(page));
  };

  app.get('/history', FOR_MAINTAINERS, (_request, reply) =>
    sendPage(reply, readEntries, entry => entry.id),
  );

  app.get<ById>('/history/:id/changes', FOR_MAINTAINERS, ({params}, reply) =>
    sendPage(
      reply,
      async (tx, cursor, limit) =>
        readChanges(tx, await requireEntry(tx, params.id), cursor, limit),
      change => change.recordId,
    ),
  );

  const restoring = new Map<string, Promise<RestoreResult>>();

  // Undoing a large import can take longer than a phone waits. A call with a key
  // is safe to repeat, so it is answered early, and its repeats join the work.
  app.post<ById>(
    '/history/:id/restore',
    FOR_MAINTAINERS,
    async (request, reply): Promise<RestoreAnswer> => {
      const callKey = callKeyOf(request);
      const caller = {authorId: callerOf(request).id, callKey};
      const start = () =>
        editCatalogue(db, edit =>
          restoreEntry(edit, request.params.id, caller),
        );
      if (!callKey) {
        return start();
      }
      const work =
        restoring.get(callKey) ??
        start().finally(() => restoring.delete(callKey));
      restoring.set(callKey, work);
      const result = await atMost(EARLY_ANSWER_MS, work);
      reply.code(result ? 200 : 202);
      return result || {running: true};
    },
  );
};
