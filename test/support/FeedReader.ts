import sortBy from 'lodash/sortBy';
import {readRecords} from '../../server/src/features/catalogue/CatalogueReader';

/** A client's copy of one feed. Any page may come from any server. */
export const createFeedReader = kind => {
  const copy = new Map();
  let cursor = '';

  const pull = async ({app}) => {
    const answer = await app.inject(`/${kind}?updatedSince=${cursor}`);
    expect(answer.statusCode).toBe(200);
    const page = answer.json();
    if (page.reset) {
      copy.clear();
    }
    page.deletedIds.forEach(id => copy.delete(id));
    page.items.forEach(item => copy.set(item.id, item));
    cursor = page.cursor;
    return page;
  };

  /** Pulls to the end, and gives the pages. */
  const sync = async server => {
    const page = await pull(server);
    return page.more ? [page, ...(await sync(server))] : [page];
  };

  return {pull, sync, records: () => sortBy([...copy.values()], 'id')};
};

export const storedRecords = async ({db}, kind) =>
  sortBy(await readRecords(db, kind), 'id');
