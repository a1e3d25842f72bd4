import type {AppDispatch} from '../../redux/store';
import {baseApi} from '../api/BaseApi';
import {readThumbnail, saveThumbnail} from './SavedThumbnails';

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
        const dispatch = api.dispatch as AppDispatch;
        const saved = await dispatch(readThumbnail(key));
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
        dispatch(saveThumbnail(key, String(data)));
        return {data: String(data)};
      },
      providesTags,
    }),
  }),
});

export const {usePictureQuery, useThumbnailQuery} = picturesApi;
