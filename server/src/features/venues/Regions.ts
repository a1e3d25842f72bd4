import {desc, sql} from 'drizzle-orm';
import {isAnyOf} from '../../database/Bulk';
import type {Queryable} from '../../database/Database';
import {venues} from '../catalogue/CatalogueTables';

/**
 * A region exists only as its venues. Its aliases are those of the one that was
 * written last, among those that have any.
 */
export const readRegionAliases = async (
  db: Queryable,
  regions: readonly string[],
): Promise<Map<string, string[]>> => {
  const rows = await db
    .selectDistinctOn([venues.region], {
      region: venues.region,
      aliases: venues.regionAliases,
    })
    .from(venues)
    .where(isAnyOf(venues.region, [...new Set(regions)].filter(Boolean)))
    .orderBy(
      venues.region,
      sql`cardinality(${venues.regionAliases}) = 0`,
      desc(venues.revision),
    );
  return new Map(rows.map(row => [row.region, row.aliases]));
};
