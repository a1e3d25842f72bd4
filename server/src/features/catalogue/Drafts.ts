import isEqualWith from 'lodash/isEqualWith';
import type {FeedKind, FeedRecords} from '../../../../core/catalogue/Feed';
import type {Game} from '../../../../core/games/Game';
import type {HistoryAction} from '../../../../core/history/History';
import type {Chart, Song} from '../../../../core/songs/Song';
import type {Machine, Venue} from '../../../../core/venues/Venue';
import type {Transaction} from '../../database/Database';

type Draft<Item, Derived extends keyof Item = never> = Omit<
  Item,
  'id' | 'revision' | Derived
> & {id?: string};

export type GameDraft = Draft<Game>;
export type MachineDraft = Draft<Machine, 'venueId'>;
export type ChartDraft = Draft<Chart, 'songId'>;
export type SongDraft = Draft<Song, 'charts'> & {charts: ChartDraft[]};
export type VenueDraft = Draft<Venue, 'timeZone' | 'updatedAt' | 'machines'> & {
  /** Without one, it comes from the coordinates. */
  timeZone?: string | null;
  /** Heeded only where the venue is not stored yet. */
  updatedAt?: string;
  machines: MachineDraft[];
};

/**
 * Validated records to store. One without an id is new. A draft is whole: a
 * machine or chart that it leaves out is deleted, and the ids of those that it
 * holds must be its own. A record from a feed is a valid draft.
 */
export interface Drafts {
  games: GameDraft;
  venues: VenueDraft;
  songs: SongDraft;
}

/** The history entry that a write is about to become. */
export interface Stamp {
  id: string;
  revision: number;
  action: HistoryAction;
  createdAt: string;
}

type Finish<Kind extends FeedKind> = (
  draft: Drafts[Kind],
  id: string,
  stored: FeedRecords[Kind] | undefined,
) => FeedRecords[Kind];

/** Refuses what would break the catalogue, or says how to finish each draft. */
export type WriteRules<Kind extends FeedKind> = (
  tx: Transaction,
  stamp: Stamp,
  change: {save: readonly Drafts[Kind][]; remove: readonly string[]},
) => Promise<Finish<Kind>>;

/** The parts of one write share a random stem, which costs nothing compressed. */
export const partId = (ownerId: string, stamp: Stamp, index: number): string =>
  `${ownerId}-${stamp.id.slice(0, 4)}${index.toString(36)}`;

/** Equal but for when they were written. */
export const sameContent = (one: unknown, other: unknown): boolean =>
  isEqualWith(one, other, (_one, _other, field) =>
    field === 'revision' || field === 'updatedAt' ? true : undefined,
  );
