import {getTableColumns, gt, sql} from 'drizzle-orm';
import pick from 'lodash/pick';
import {LRUCache} from 'lru-cache';
import {
  createPlaceSearch,
  PLACE_FIELDS,
  type PlacedVenue,
  type PlaceSearch,
} from '../../../../core/venues/Places';
import {commaList} from '../../database/Bulk';
import {
  inSnapshot,
  type Database,
  type Transaction,
} from '../../database/Database';
import {venues} from '../catalogue/CatalogueTables';
import {createHeadReader} from '../feeds/FeedHeads';

const SEARCHED = pick(getTableColumns(venues), PLACE_FIELDS);
const ROWS_PER_READ = 2000;

const DIGEST = sql<string | null>`sum(hashtextextended(
  row(${commaList(Object.values(SEARCHED))})::text, 0))`;

/** In batches, since no other call is served while a result is being mapped. */
const readVenues = async (tx: Transaction): Promise<PlacedVenue[]> => {
  const all: PlacedVenue[] = [];
  for (;;) {
    const rows = await tx
      .select(SEARCHED)
      .from(venues)
      .where(gt(venues.id, all.at(-1)?.id ?? ''))
      .orderBy(venues.id)
      .limit(ROWS_PER_READ);
    all.push(...rows);
    if (rows.length < ROWS_PER_READ) {
      return all;
    }
  }
};

/** Gives a search over the venues as they stand, kept in this process. */
export const createPlaceIndex = (
  db: Database,
): (() => Promise<PlaceSearch>) => {
  const readHead = createHeadReader(db);
  let latest: {digest: string | null; search: Promise<PlaceSearch>} | undefined;

  const searches = new LRUCache<string, PlaceSearch>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: async () => {
      const {search} = await inSnapshot(db, async tx => {
        // Most edits are to machines or hours, and leave the index as it is.
        const [{digest}] = await tx.select({digest: DIGEST}).from(venues);
        if (!latest || latest.digest !== digest) {
          latest = {digest, search: createPlaceSearch(await readVenues(tx))};
        }
        return latest;
      });
      return search;
    },
  });

  return async () => searches.forceFetch((await readHead('venues')).tag);
};
