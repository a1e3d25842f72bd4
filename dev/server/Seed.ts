import {FEED_KINDS, type FeedKind} from '../../core/catalogue/Feed';
import type {Database} from '../../server/src/database/Database';
import {editCatalogue} from '../../server/src/features/catalogue/CatalogueWriter';
import type {Drafts} from '../../server/src/features/catalogue/Drafts';

export type Catalogue = {[Kind in FeedKind]?: readonly Drafts[Kind][]};

/** Stores records shaped as the feeds send them, keeping their ids. */
export const seedCatalogue = (
  db: Database,
  catalogue: Catalogue,
): Promise<void> =>
  editCatalogue(db, async ({write}) => {
    for (const kind of FEED_KINDS) {
      await write({
        kind,
        action: 'import',
        label: `sample-${kind}.csv`,
        authorId: null,
        save: catalogue[kind],
      });
    }
  });
