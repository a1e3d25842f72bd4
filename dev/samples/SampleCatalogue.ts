import type {Catalogue} from '../server/Seed';
import {SAMPLE_GAMES} from './SampleGames';
import {sampleSongs} from './SampleSongs';
import {sampleVenues} from './SampleVenues';

export const sampleCatalogue = (): Required<Catalogue> => ({
  games: SAMPLE_GAMES,
  venues: sampleVenues(),
  songs: sampleSongs(),
});
