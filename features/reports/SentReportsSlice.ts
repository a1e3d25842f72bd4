import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import takeWhile from 'lodash/takeWhile';
import unionBy from 'lodash/unionBy';
import {array, object, string} from 'yup';
import type {ReportThread} from '../../core/reports/Report';
import {refusalOf} from '../api/ApiError';
import {sessionLapsed, signedIn, signedOut} from '../session/SessionSlice';
import {reportsApi} from './ReportsApi';

// At three bytes each, this stays under what one storage entry may hold.
const MAX_SAVED_CHARACTERS = 160_000;

interface SentReportsState {
  /** An answer that was meant for anyone else is left out. */
  ownerId: string | null;
  /** Newest first; null until read. `replies` can be fewer than `replyCount`. */
  reports: ReportThread[] | null;
}

export const sentReportsSchema = object({
  ownerId: string().nullable().defined(),
  reports: array(
    object({imageKeys: array().required(), replies: array().required()}),
  )
    .nullable()
    .defined(),
});

/** The newest reports that fit in the phone's storage. */
export const savedPart = (state: SentReportsState): SentReportsState => {
  let room = MAX_SAVED_CHARACTERS;
  const fits = (report: ReportThread): boolean =>
    (room -= JSON.stringify(report).length) > 0;
  return {...state, reports: state.reports && takeWhile(state.reports, fits)};
};

const find = (
  {reports}: SentReportsState,
  id: string,
): ReportThread | undefined => reports?.find(report => report.id === id);

const forget = (state: SentReportsState, id: string): void => {
  state.reports = state.reports?.filter(report => report.id !== id) ?? null;
};

const {myReports, reportThread, sendReport, sendReply, deleteReport} =
  reportsApi.endpoints;

const initialState: SentReportsState = {ownerId: null, reports: null};

/**
 * The player's own reports as the server last told them. Screens read them
 * here, so they show at once, offline too, and a change needs no second call.
 */
export const sentReportsSlice = createSlice({
  name: 'sentReports',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload: {user}}) =>
        user?.id === state.ownerId
          ? state
          : {ownerId: user?.id ?? null, reports: null},
      )
      .addMatcher(isAnyOf(signedOut, sessionLapsed), () => initialState)
      .addMatcher(myReports.matchFulfilled, (state, {payload}) => {
        const listed = payload.pages.flatMap(page => page.items);
        const replies = new Map(state.reports?.map(r => [r.id, r.replies]));
        if (listed.every(report => report.userId === state.ownerId)) {
          state.reports = listed.map(report => ({
            ...report,
            replies: replies.get(report.id) ?? [],
          }));
        }
      })
      .addMatcher(reportThread.matchFulfilled, (state, {payload}) => {
        const report = find(state, payload.id);
        if (report) {
          // The answer may predate a reply that was sent meanwhile.
          const replies = unionBy(payload.replies, report.replies, 'id');
          Object.assign(report, payload, {replies});
        }
      })
      .addMatcher(reportThread.matchRejected, (state, {payload, meta}) => {
        if (refusalOf(payload)?.status === 404) {
          forget(state, meta.arg.originalArgs);
        }
      })
      .addMatcher(sendReport.matchFulfilled, (state, {payload}) => {
        if (payload.userId === state.ownerId && !find(state, payload.id)) {
          state.reports = [payload, ...(state.reports ?? [])];
        }
      })
      .addMatcher(sendReply.matchFulfilled, (state, {payload}) => {
        const report = find(state, payload.reportId);
        if (report) {
          report.replies = unionBy(report.replies, [payload], 'id');
        }
      })
      .addMatcher(deleteReport.matchFulfilled, (state, {meta}) =>
        forget(state, meta.arg.originalArgs),
      ),
  selectors: {
    selectSentReports: state => state.reports,
    selectSentReport: find,
  },
});

export const {selectSentReports, selectSentReport} = sentReportsSlice.selectors;
