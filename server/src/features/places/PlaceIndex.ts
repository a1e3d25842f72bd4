import {getTableColumns, sql} from 'drizzle-orm';
import pick from 'lodash/pick';
import {LRUCache} from 'lru-cache';
import {
  createPlaceSearch,
  PLACE_FIELDS,
  type PlaceSearch,
} from '../../../../core/venues/Places';
import {commaList} from '../../database/Bulk';
import {inSnapshot, type Database} from '../../database/Database';
import {venues} from '../catalogue/CatalogueTables';
import {createHeadReader} from '../feeds/FeedHeads';

const SEARCHED = pick(getTableColumns(venues), PLACE_FIELDS);

const DIGEST = sql<string | null>`sum(hashtextextended(
  row(${commaList(Object.values(SEARCHED))})::text, 0))`;

/** Gives a search over the venues as they stand, kept in this process. */
export const createPlaceIndex = (
  db: Database,
): (() => Promise<PlaceSearch>) => {
  const readHead = createHeadReader(db);
  let latest: {digest: string | null; search: PlaceSearch} | undefined;

  const searches = new LRUCache<string, PlaceSearch>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: () =>
      inSnapshot(db, async tx => {
        // Most edits are to machines or hours, and leave the index as it is.
        const [{digest}] = await tx.select({digest: DIGEST}).from(venues);
        if (!latest || latest.digest !== digest) {
          const rows = await tx.select(SEARCHED).from(venues);
          latest = {digest, search: createPlaceSearch(rows)};
        }
        return latest.search;
      }),
  });

  return async () => searches.forceFetch((await readHead('venues')).tag);
};
