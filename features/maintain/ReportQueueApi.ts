import type {ReportQueuePage, ReportStatus} from '../../core/reports/Report';
import {pause} from '../../core/time/Pause';
import {baseApi} from '../api/BaseApi';
import {BY_CURSOR} from '../api/Paging';

const DOUBLE_TAP_MS = 400;

const reportQueueApi = baseApi.injectEndpoints({
  endpoints: build => ({
    reportQueue: build.infiniteQuery<ReportQueuePage, ReportStatus, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg: status, pageParam: cursor}) => ({
        path: '/report-queue',
        params: {status, cursor},
      }),
      providesTags: ['Reports'],
    }),
    moveReport: build.mutation<unknown, {id: string; status: ReportStatus}>({
      // A move cannot be undone, so a double tap must be over before another
      // button takes the place of this one.
      queryFn: async ({id, status}, _api, _options, send) => {
        const [result] = await Promise.all([
          send({method: 'PATCH', path: `/reports/${id}`, body: {status}}),
          pause(DOUBLE_TAP_MS),
        ]);
        return result;
      },
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {useReportQueueInfiniteQuery, useMoveReportMutation} =
  reportQueueApi;
