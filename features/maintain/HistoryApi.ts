import type {Page} from '../../core/api/Envelope';
import type {
  HistoryEntry,
  RecordChange,
  RestoreAnswer,
  RestoreResult,
} from '../../core/history/History';
import {baseApi} from '../api/BaseApi';
import {BY_CURSOR} from '../api/Paging';

// The server holds each call for two seconds, so this is ten minutes.
const MAX_RESTORE_CALLS = 300;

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
    restoreEntry: build.mutation<RestoreResult, {id: string; sendKey: string}>({
      queryFn: async ({id, sendKey}, _api, _options, send) => {
        for (let call = 0; call < MAX_RESTORE_CALLS; call++) {
          const {data, error} = await send({
            method: 'POST',
            path: `/history/${id}/restore`,
            sendKey,
          });
          if (error) {
            return {error};
          }
          const answer = data as RestoreAnswer;
          if ('restored' in answer) {
            return {data: answer};
          }
        }
        return {error: {kind: 'timeout'}};
      },
      invalidatesTags: ['History'],
    }),
  }),
});

export const {
  useHistoryInfiniteQuery,
  useEntryChangesInfiniteQuery,
  useRestoreEntryMutation,
} = historyApi;
