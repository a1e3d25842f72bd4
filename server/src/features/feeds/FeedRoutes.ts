import type {FastifyInstance} from 'fastify';
import {LRUCache} from 'lru-cache';
import {FEED_KINDS, type FeedKind} from '../../../../core/catalogue/Feed';
import {FOR_ANYONE} from '../../http/Access';
import {sendPacked} from '../../http/PackedJson';
import type {ServerContext} from '../../ServerContext';
import {createHeadReader, locateCursor} from './FeedHeads';
import {buildPage, type BuiltPage} from './FeedPages';

export const addFeedRoutes = (
  app: FastifyInstance,
  {db}: ServerContext,
): void => {
  const readHead = createHeadReader(db);
  // Callers that want the same page at once share one build of it.
  const pages = new LRUCache<string, BuiltPage, () => Promise<BuiltPage>>({
    max: 2000,
    maxSize: 64_000_000,
    sizeCalculation: page => page.bytes.length,
    fetchMethod: (_key, _stale, {context: build}) => build(),
    ignoreFetchAbort: true,
  });

  const pageAfter = async (
    kind: FeedKind,
    cursor: string,
  ): Promise<BuiltPage> => {
    const head = await readHead(kind);
    const from = await locateCursor(db, kind, cursor, head);
    const reset = cursor !== '' && !from;
    const key = JSON.stringify([kind, head.tag, from, reset]);
    const page = await pages.forceFetch(key, {
      context: () => buildPage(db, kind, from, reset),
    });
    // An edit slipped in, and a restored backup could bring the old head back.
    if (page.tag !== head.tag) {
      pages.delete(key);
    }
    return page;
  };

  for (const kind of FEED_KINDS) {
    app.get<{Querystring: {updatedSince?: string | string[]}}>(
      `/${kind}`,
      FOR_ANYONE,
      async ({query}, reply) => {
        const page = await pageAfter(kind, String(query.updatedSince ?? ''));
        return sendPacked(reply.header('Cache-Control', 'no-store'), page);
      },
    );
  }
};
