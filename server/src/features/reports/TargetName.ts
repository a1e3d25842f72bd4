import {eq} from 'drizzle-orm';
import {message} from '../../../../core/messages/Message';
import type {ReportCategory} from '../../../../core/reports/Report';
import {
  machineName,
  TARGET_KINDS,
  type TargetKind,
} from '../../../../core/reports/ReportTarget';
import type {Queryable} from '../../database/Database';
import {faultIn} from '../../http/Refusal';
import {games, machines, songs, venues} from '../catalogue/CatalogueTables';

type FindName = (db: Queryable, id: string) => Promise<{name: string}[]>;

const FINDERS: Record<TargetKind, FindName> = {
  venue: (db, id) =>
    db.select({name: venues.name}).from(venues).where(eq(venues.id, id)),
  song: (db, id) =>
    db.select({name: songs.title}).from(songs).where(eq(songs.id, id)),
  machine: async (db, id) => {
    const rows = await db
      .select({game: games.name, venue: venues.name})
      .from(machines)
      .innerJoin(games, eq(games.id, machines.gameId))
      .innerJoin(venues, eq(venues.id, machines.venueId))
      .where(eq(machines.id, id));
    return rows.map(({game, venue}) => ({name: machineName(game, venue)}));
  },
};

/** The name of the record that a report links to, which must exist. */
export const readTargetName = async (
  db: Queryable,
  category: ReportCategory,
  id: string,
): Promise<string> => {
  for (const kind of TARGET_KINDS[category]) {
    const [found] = await FINDERS[kind](db, id);
    if (found) {
      return found.name;
    }
  }
  throw faultIn('targetId', message('reports.targetGone'));
};
