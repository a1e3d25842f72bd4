import {fold, foldSymbols} from '../text/Fold';
import type {Song} from './Song';

const keys = new WeakMap<Song, string>();

/** What a song is sorted by, and what it shares with its namesakes. */
export const titleKey = (song: Song): string => {
  let key = keys.get(song);
  if (key === undefined) {
    key = fold(song.title) || foldSymbols(song.title);
    keys.set(song, key);
  }
  return key;
};
