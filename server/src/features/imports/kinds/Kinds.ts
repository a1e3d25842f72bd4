import type {FeedKind, FeedRecords} from '../../../../../core/catalogue/Feed';
import type {Drafts} from '../../catalogue/Drafts';
import type {ExportRow} from '../files/Columns';
import type {Plan} from '../plan/Plan';
import type {PlanInput} from '../plan/Rules';
import {gameRows, planGames} from './GameRows';
import {planSongs, songRows} from './SongRows';
import {planVenues, venueRows} from './VenueRows';

interface FileKind<Kind extends FeedKind> {
  plan(
    input: Omit<PlanInput<never>, 'stored'> & {stored: FeedRecords[Kind][]},
  ): Plan<Drafts[Kind]>;
  rowsOf(
    record: FeedRecords[Kind],
    gameNames: Map<string, string>,
  ): ExportRow[];
}

/** From rows to records and back, for each kind of file. */
export const KINDS: {[Kind in FeedKind]: FileKind<Kind>} = {
  games: {plan: planGames, rowsOf: gameRows},
  venues: {plan: planVenues, rowsOf: venueRows},
  songs: {plan: planSongs, rowsOf: songRows},
};
