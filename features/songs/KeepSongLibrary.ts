import {addChoices, type GameChoices} from '../../core/songs/FilterChoices';
import type {Song} from '../../core/songs/Song';
import {SongIndex} from '../../core/songs/SongIndex';
import {orderSongs} from '../../core/songs/SongOrder';
import {pause} from '../../core/time/Pause';
import {createSlicedLoop} from '../../core/time/Slices';
import type {AppStore} from '../../redux/store';
import {selectSongs} from '../catalogue/CatalogueSelectors';
import {libraryChanged} from './SongLibrarySlice';

/**
 * Sorts and indexes the songs whenever their feed changes, in slices. The list
 * comes first, since it is ready long before the search is.
 */
export const keepSongLibrary = (store: AppStore): void => {
  const index = new SongIndex();
  let done = selectSongs(store.getState());
  let working = false;

  const update = async (songs: readonly Song[]): Promise<void> => {
    await pause();
    const forEach = createSlicedLoop();
    const orders = await orderSongs(songs, forEach);
    const choices = new Map<string, GameChoices>();
    await forEach(songs, song => addChoices(choices, song));
    store.dispatch(
      libraryChanged({...orders, choices: Object.freeze(Array.from(choices))}),
    );

    // Newest first, which is how equally good matches are then listed.
    const ids = new Set<string>();
    await forEach(orders.newest, song => {
      ids.add(song.id);
      index.put(song);
    });
    await forEach(done, ({id}) => ids.has(id) || index.remove(id));
    store.dispatch(libraryChanged({search: Object.freeze({index})}));
  };

  const follow = (): void => {
    const songs = selectSongs(store.getState());
    if (!working && songs !== done) {
      working = true;
      update(songs).finally(() => {
        done = songs;
        working = false;
        follow();
      });
    }
  };
  store.subscribe(follow);
};
