import type {Page} from '../../core/api/Envelope';
import type {
  Report,
  ReportReply,
  ReportThread,
} from '../../core/reports/Report';
import type {ReportInput} from '../../core/reports/ReportSchema';
import type {LocalFile} from '../../services/LocalFile';
import {baseApi} from '../api/BaseApi';
import {BY_CURSOR} from '../api/Paging';

interface NewReport extends ReportInput {
  sendKey: string;
  images: LocalFile[];
  onProgress: (fraction: number) => void;
}

interface NewReply {
  sendKey: string;
  reportId: string;
  body: string;
}

const reportPath = (id: string): string => `/reports/${encodeURIComponent(id)}`;

export const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    myReports: build.infiniteQuery<Page<Report>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({pageParam}) => ({
        path: '/reports',
        params: {cursor: pageParam || undefined},
      }),
      providesTags: ['Reports'],
    }),
    reportThread: build.query<ReportThread, string>({
      query: id => ({path: reportPath(id)}),
      providesTags: ['Reports'],
    }),
    sendReport: build.mutation<ReportThread, NewReport>({
      query: ({category, targetId, body, images, sendKey, onProgress}) => ({
        method: 'POST',
        path: '/reports',
        sendKey,
        form: {
          fields: {category, body, ...(targetId && {targetId})},
          files: {images},
        },
        onUploadProgress: onProgress,
      }),
      invalidatesTags: ['Reports'],
    }),
    sendReply: build.mutation<ReportReply, NewReply>({
      query: ({reportId, body, sendKey}) => ({
        method: 'POST',
        path: `${reportPath(reportId)}/replies`,
        sendKey,
        body: {body},
      }),
      invalidatesTags: ['Reports'],
    }),
    deleteReport: build.mutation<null, string>({
      query: id => ({method: 'DELETE', path: reportPath(id)}),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useMyReportsInfiniteQuery,
  useReportThreadQuery,
  usePrefetch,
  useSendReportMutation,
  useSendReplyMutation,
  useDeleteReportMutation,
} = reportsApi;
