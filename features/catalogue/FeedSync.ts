import type {FeedKind, FeedPage, FeedRecords} from '../../core/catalogue/Feed';
import {message} from '../../core/messages/Message';
import type {StorageService} from '../../services/StorageService';
import type {ApiError} from '../api/ApiError';
import {callBackend, type CallContext} from '../api/CallBackend';
import {showToast} from '../toast/ToastSlice';
import {feedChanged, type FeedChange} from './CatalogueSlice';
import {FeedCache} from './FeedCache';

type Item = FeedRecords[FeedKind];

/** Resolves once the store holds all that the server had when it was called. */
export type FeedSync = (context: CallContext) => Promise<void>;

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
  let storageFull = false;

  const publish = ({dispatch}: CallContext, change: FeedChange): void => {
    dispatch(feedChanged({kind, change}));
  };

  const save = async ({dispatch}: CallContext): Promise<void> => {
    try {
      await cache.save();
      storageFull = false;
    } catch {
      if (!storageFull) {
        dispatch(
          showToast({tone: 'danger', text: message('device.storageFull')}),
        );
      }
      storageFull = true;
    }
  };

  const pull = async (context: CallContext): Promise<ApiError | null> => {
    for (let more = true; more;) {
      const {data, error} = await callBackend(
        {path: `/${kind}`, params: {updatedSince: cache.filling.cursor}},
        context,
      );
      if (!isPage(data)) {
        return error ?? {kind: 'offline'};
      }
      more = data.more;
      const changed = await cache.apply(data);
      const {shown, filling} = cache;
      publish(context, {
        ...(changed && {items: shown.items()}),
        whole: shown.whole,
        progress: filling.whole
          ? null
          : Math.min(1, filling.size / (data.total || 1)),
      });
      // With no room, each page would serialise all before it again in vain.
      if (!storageFull || !more) {
        await save(context);
      }
    }
    return null;
  };

  const run = async (context: CallContext): Promise<void> => {
    if (context.getState().catalogue[kind].phase === 'unopened') {
      publish(context, {phase: 'reading'});
      await cache.read();
      publish(context, {items: cache.shown.items(), whole: cache.shown.whole});
    }
    publish(context, {phase: 'syncing', error: null});
    const error = await pull(context);
    publish(context, {phase: 'settled', progress: null, error});
  };

  const sync: FeedSync = context => {
    if (!running) {
      running = run(context).finally(() => {
        running = null;
      });
      return running;
    }
    // The run under way may have read the server before the caller's edit.
    queued ??= running.then(() => {
      queued = null;
      return sync(context);
    });
    return queued;
  };
  return sync;
};
