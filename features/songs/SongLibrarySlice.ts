import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {GameChoices} from '../../core/songs/FilterChoices';
import type {SongIndex} from '../../core/songs/SongIndex';
import type {SongOrders} from '../../core/songs/SongOrder';

/** What is worked out from the song feed in the background, a little behind it. */
interface SongLibraryState extends SongOrders {
  choices: readonly [gameId: string, choices: GameChoices][];
  /** Null until first built. Wrapped anew each time that the index changes. */
  search: {index: SongIndex} | null;
}

const initialState: SongLibraryState = {
  newest: [],
  byTitle: [],
  choices: [],
  search: null,
};

export const songLibrarySlice = createSlice({
  name: 'songLibrary',
  initialState,
  reducers: {
    libraryChanged: (
      state,
      {payload}: PayloadAction<Partial<SongLibraryState>>,
    ) => {
      Object.assign(state, payload);
    },
  },
});

export const {libraryChanged} = songLibrarySlice.actions;
