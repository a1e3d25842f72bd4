import type {Page} from '../../core/api/Envelope';
import type {
  HistoryEntry,
  RecordChange,
  RestoreResult,
} from '../../core/history/History';
import {baseApi} from '../api/BaseApi';
import {BY_CURSOR} from '../api/Paging';

const historyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    history: build.infiniteQuery<Page<HistoryEntry>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({pageParam: cursor}) => ({path: '/history', params: {cursor}}),
      providesTags: ['History'],
    }),
    entryChanges: build.infiniteQuery<Page<RecordChange>, string, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg: id, pageParam: cursor}) => ({
        path: `/history/${id}/changes`,
        params: {cursor},
      }),
      providesTags: ['History'],
    }),
    restoreEntry: build.mutation<RestoreResult, string>({
      query: id => ({method: 'POST', path: `/history/${id}/restore`}),
      invalidatesTags: ['History'],
    }),
  }),
});

export const {
  useHistoryInfiniteQuery,
  useEntryChangesInfiniteQuery,
  useRestoreEntryMutation,
} = historyApi;
