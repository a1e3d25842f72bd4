import sortBy from 'lodash/sortBy';
import {FeedCache} from '../../features/catalogue/FeedCache';
import {readRecords} from '../../server/src/features/catalogue/CatalogueReader';

/** A phone's copy of one feed, unsaved. Any page may come from any server. */
export const createFeedReader = kind => {
  const cache = new FeedCache(null, kind);

  const pull = async ({app}) => {
    const {cursor = ''} = cache.filling;
    const answer = await app.inject(`/${kind}?updatedSince=${cursor}`);
    expect(answer.statusCode).toBe(200);
    const page = answer.json();
    await cache.apply(page);
    return page;
  };

  /** Pulls to the end, and gives the pages. */
  const sync = async server => {
    const page = await pull(server);
    return page.more ? [page, ...(await sync(server))] : [page];
  };

  return {pull, sync, records: () => sortBy(cache.shown.items(), 'id')};
};

export const storedRecords = async ({db}, kind) =>
  sortBy(await readRecords(db, kind), 'id');
