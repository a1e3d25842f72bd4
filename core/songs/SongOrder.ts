import {sortInSlices} from '../time/SlicedSort';
import type {SlicedLoop} from '../time/Slices';
import {levelValue} from './Level';
import type {Song} from './Song';
import type {ChartTest} from './SongFilter';
import {titleKey} from './TitleKey';

export const SONG_SORTS = ['newest', 'title', 'level'] as const;
export type SongSort = (typeof SONG_SORTS)[number];

export interface SongOrders {
  /** By date and then by title, undated songs last. */
  newest: readonly Song[];
  byTitle: readonly Song[];
}

const addTo = <Key>(piles: Map<Key, Song[]>, key: Key, song: Song): void => {
  const pile = piles.get(key);
  if (pile) {
    pile.push(song);
  } else {
    piles.set(key, [song]);
  }
};

export const orderSongs = async (
  songs: readonly Song[],
  forEach: SlicedLoop,
): Promise<SongOrders> => {
  const byTitle = await sortInSlices(songs, titleKey, forEach);

  const byDay = new Map<string, Song[]>();
  await forEach(byTitle, song => addTo(byDay, song.addedAt ?? '', song));
  const newest: Song[] = [];
  await forEach(Array.from(byDay.keys()).sort().reverse(), day =>
    byDay.get(day)?.forEach(song => newest.push(song)),
  );
  // Frozen, so that the store does not walk them.
  return {newest: Object.freeze(newest), byTitle: Object.freeze(byTitle)};
};

/** Hardest first, by the charts that count. Songs of one level keep their order. */
export const byLevel = (songs: readonly Song[], counts?: ChartTest): Song[] => {
  const piles = new Map<number, Song[]>();
  songs.forEach(song => {
    let hardest = -1;
    for (let at = song.charts.length - 1; at >= 0; at--) {
      const value = levelValue(song.charts[at].level) ?? -1;
      if (value > hardest && (!counts || counts(song.charts[at]))) {
        hardest = value;
      }
    }
    addTo(piles, hardest, song);
  });
  return ([] as Song[]).concat(
    ...Array.from(piles)
      .sort(([one], [other]) => other - one)
      .map(([, pile]) => pile),
  );
};
