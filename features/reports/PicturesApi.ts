import noop from 'lodash/noop';
import type {AppStore, RootState} from '../../redux/store';
import type {StorageService} from '../../services/StorageService';
import {baseApi} from '../api/BaseApi';
import type {CallContext} from '../api/CallBackend';

const PREFIX = 'thumbnails/';

const ownKeys = ({sentReports}: RootState): string[] =>
  sentReports.reports?.flatMap(report => report.imageKeys) ?? [];

/** A picture never changes, so only one that failed is asked for again. */
const providesTags = (_uri: unknown, error: unknown): 'Reports'[] =>
  error ? ['Reports'] : [];

/** Each gives a `data:` address. */
const picturesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    picture: build.query<string, string>({
      query: key => ({path: `/images/${key}`, image: true}),
      providesTags,
    }),
    /** Those of the player's own reports are fetched once, and then saved. */
    thumbnail: build.query<string, string>({
      queryFn: async (key, api, _options, send) => {
        const {getState, extra} = api as CallContext;
        const {cache} = extra.services;
        const name = PREFIX + key;
        const saved = (await cache.getMany([name]).catch(() => null))?.[name];
        if (saved) {
          return {data: saved};
        }
        const {data, error} = await send({
          path: `/images/${key}`,
          params: {size: 'thumb'},
          image: true,
        });
        if (error) {
          return {error};
        }
        if (ownKeys(getState()).includes(key)) {
          cache.setMany({[name]: String(data)}).catch(noop);
        }
        return {data: String(data)};
      },
      providesTags,
    }),
  }),
});

/** A saved thumbnail goes when its report does, by deletion or by sign-out. */
export const keepThumbnailsSwept = (
  {getState, subscribe}: AppStore,
  cache: StorageService,
): void => {
  const sweep = async (): Promise<void> => {
    const names = await cache.getAllKeys();
    const used = new Set(ownKeys(getState()).map(key => PREFIX + key));
    await cache.removeMany(
      names.filter(name => name.startsWith(PREFIX) && !used.has(name)),
    );
  };
  let swept: unknown;
  subscribe(() => {
    if (getState().sentReports !== swept) {
      swept = getState().sentReports;
      sweep().catch(noop);
    }
  });
};

export const {usePictureQuery, useThumbnailQuery} = picturesApi;
