import {FEED_KINDS, type FeedKind} from '../../core/catalogue/Feed';
import type {AppThunk} from '../../redux/store';

export const syncFeed =
  (kind: FeedKind): AppThunk<Promise<void>> =>
  (dispatch, _getState, {feeds}) =>
    feeds[kind](dispatch);

/** Reads the saved feed and syncs it, unless that has begun. */
export const openFeed =
  (kind: FeedKind): AppThunk =>
  (dispatch, getState) => {
    if (getState().catalogue[kind].phase === 'unopened') {
      dispatch(syncFeed(kind));
    }
  };

/** False, with nothing done, while the Map still waits for its venues. */
export const openSongsAfterVenues =
  (): AppThunk<boolean> => (dispatch, getState) => {
    const {whole, phase} = getState().catalogue.venues;
    const free = whole || phase === 'settled';
    if (free) {
      dispatch(openFeed('songs'));
    }
    return free;
  };

export const syncOpenFeeds =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const open = FEED_KINDS.filter(
      kind => getState().catalogue[kind].phase !== 'unopened',
    );
    await Promise.all(open.map(kind => dispatch(syncFeed(kind))));
  };
