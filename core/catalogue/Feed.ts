import type {Game} from '../games/Game';
import type {Song} from '../songs/Song';
import type {Venue} from '../venues/Venue';

export interface FeedRecords {
  games: Game;
  venues: Venue;
  songs: Song;
}

export const FEED_KINDS = ['games', 'venues', 'songs'] as const;
export type FeedKind = (typeof FEED_KINDS)[number];

export interface FeedPage<Item> {
  items: Item[];
  deletedIds: string[];
  /** Opaque; sent back as `updatedSince`. */
  cursor: string;
  more: boolean;
  /** The cursor was unknown, and this is the first page of a whole new copy. */
  reset: boolean;
  /** How many records the whole feed holds, for showing progress. */
  total: number;
}
