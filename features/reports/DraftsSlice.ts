import {
  createSelector,
  createSlice,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {array, object, type InferType} from 'yup';
import type {RootState} from '../../redux/store';
import {selectUserId, signedIn, signedOut} from '../session/SessionSlice';
import {
  draftSchema,
  isBlank,
  replyDraftSchema,
  type Draft,
  type ReplyDraft,
} from './Draft';
import {reportsApi} from './ReportsApi';

export const draftsSchema = object({
  /** The last edited first. */
  reports: array(draftSchema).required(),
  replies: array(replyDraftSchema).required(),
});

const initialState: InferType<typeof draftsSchema> = {reports: [], replies: []};

/**
 * All that was written on this phone and not yet sent. What a lapsed session
 * leaves here waits, unseen by anyone else, until its account signs in again.
 */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftEdited: (state, {payload}: PayloadAction<Draft>) => {
      const others = state.reports.filter(draft => draft.id !== payload.id);
      state.reports = isBlank(payload) ? others : [payload, ...others];
    },
    replyEdited: {
      prepare: (reply: Omit<ReplyDraft, 'sendKey'>) => ({
        payload: {...reply, sendKey: nanoid()},
      }),
      reducer: (state, {payload}: PayloadAction<ReplyDraft>) => {
        const others = state.replies.filter(
          ({reportId, ownerId}) =>
            reportId !== payload.reportId || ownerId !== payload.ownerId,
        );
        state.replies = payload.body ? [payload, ...others] : others;
      },
    },
    /** By its `sendKey`, so that what was edited meanwhile stays. */
    draftCleared: ({reports, replies}, {payload}: PayloadAction<string>) => ({
      reports: reports.filter(draft => draft.sendKey !== payload),
      replies: replies.filter(reply => reply.sendKey !== payload),
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload: {user}}) => {
        for (const draft of [...state.reports, ...state.replies]) {
          draft.ownerId ??= user?.id ?? null;
        }
      })
      .addCase(signedOut, ({reports, replies}, {payload: userId}) => ({
        reports: reports.filter(draft => draft.ownerId !== userId),
        replies: replies.filter(reply => reply.ownerId !== userId),
      }))
      .addMatcher(
        reportsApi.endpoints.deleteReport.matchFulfilled,
        (state, {meta}) => {
          state.replies = state.replies.filter(
            reply => reply.reportId !== meta.arg.originalArgs,
          );
        },
      ),
});

export const {draftEdited, replyEdited, draftCleared} = draftsSlice.actions;

const selectOwn = createSelector(
  (state: RootState) => state.drafts,
  selectUserId,
  ({reports, replies}, userId) => ({
    reports: reports.filter(draft => draft.ownerId === userId),
    replies: replies.filter(reply => reply.ownerId === userId),
  }),
);

export const selectDrafts = (state: RootState): Draft[] =>
  selectOwn(state).reports;

export const selectReplyDraft = (
  state: RootState,
  reportId: string,
): ReplyDraft | undefined =>
  selectOwn(state).replies.find(reply => reply.reportId === reportId);

export const selectUnsentCount = (state: RootState): number =>
  selectDrafts(state).length + selectOwn(state).replies.length;
