import type {FeedKind, FeedPage, FeedRecords} from '../../core/catalogue/Feed';
import type {AppDispatch} from '../../redux/store';
import type {StorageService} from '../../services/StorageService';
import type {ApiError} from '../api/ApiError';
import {callBackend} from '../api/CallBackend';
import {showStorageFull} from '../toast/ToastSlice';
import {feedChanged, type FeedChange} from './CatalogueSlice';
import {FeedCache} from './FeedCache';

type Item = FeedRecords[FeedKind];

/** Resolves once the store holds all that the server had when it was called. */
export type FeedSync = (dispatch: AppDispatch) => Promise<void>;

const isPage = (data: unknown): data is FeedPage<Item> => {
  const page = data as Partial<FeedPage<Item>> | undefined;
  return (
    Array.isArray(page?.items) &&
    Array.isArray(page.deletedIds) &&
    typeof page.cursor === 'string'
  );
};

export const createFeedSync = (
  storage: StorageService,
  kind: FeedKind,
): FeedSync => {
  const cache = new FeedCache<Item>(storage, kind);
  let running: Promise<void> | null = null;
  let queued: Promise<void> | null = null;
  let opened = false;
  let storageFull = false;

  const publish = (dispatch: AppDispatch, change: FeedChange): void => {
    dispatch(feedChanged({kind, change}));
  };

  const save = async (dispatch: AppDispatch): Promise<void> => {
    try {
      await cache.save();
      storageFull = false;
    } catch {
      if (!storageFull) {
        dispatch(showStorageFull());
      }
      storageFull = true;
    }
  };

  const pull = async (dispatch: AppDispatch): Promise<ApiError | null> => {
    for (let more = true; more;) {
      const {data, error} = await dispatch(
        callBackend({
          path: `/${kind}`,
          params: {updatedSince: cache.filling.cursor},
        }),
      );
      if (!isPage(data)) {
        return error ?? {kind: 'offline'};
      }
      more = data.more;
      const changed = await cache.apply(data);
      const {shown, filling} = cache;
      publish(dispatch, {
        ...(changed && {items: shown.items()}),
        whole: shown.whole,
        progress: filling.whole
          ? null
          : Math.min(1, filling.size / (data.total || 1)),
      });
      // With no room, each page would serialise all before it again in vain.
      if (!storageFull || !more) {
        await save(dispatch);
      }
    }
    return null;
  };

  const run = async (dispatch: AppDispatch): Promise<void> => {
    if (!opened) {
      opened = true;
      publish(dispatch, {phase: 'reading'});
      await cache.read();
      publish(dispatch, {items: cache.shown.items(), whole: cache.shown.whole});
    }
    publish(dispatch, {phase: 'syncing', error: null});
    const error = await pull(dispatch);
    publish(dispatch, {phase: 'settled', progress: null, error});
  };

  const sync: FeedSync = dispatch => {
    if (!running) {
      running = run(dispatch).finally(() => {
        running = null;
      });
      return running;
    }
    // The run under way may have read the server before the caller's edit.
    queued ??= running.then(() => {
      queued = null;
      return sync(dispatch);
    });
    return queued;
  };
  return sync;
};
