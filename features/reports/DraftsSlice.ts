import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import {array, object, type InferType} from 'yup';
import {signedIn, signedOut} from '../session/SessionSlice';
import {
  draftSchema,
  isBlank,
  replyDraftSchema,
  type Draft,
  type ReplyDraft,
} from './Draft';

export const draftsSchema = object({
  /** The last edited first. */
  reports: array(draftSchema).required(),
  replies: array(replyDraftSchema).required(),
});

const initialState: InferType<typeof draftsSchema> = {reports: [], replies: []};

const keptFor = <Unsent extends {ownerId: string | null}>(
  ownerId: string,
  drafts: Unsent[],
): Unsent[] =>
  drafts
    .filter(draft => (draft.ownerId ?? ownerId) === ownerId)
    .map(draft => ({...draft, ownerId}));

/** All that the player has written and not yet sent. */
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
          reply => reply.reportId !== payload.reportId,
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
        if (user) {
          state.reports = keptFor(user.id, state.reports);
          state.replies = keptFor(user.id, state.replies);
        }
      })
      .addCase(signedOut, () => initialState),
  selectors: {
    selectDrafts: state => state.reports,
    selectReplyDraft: (state, reportId: string) =>
      state.replies.find(reply => reply.reportId === reportId),
    selectUnsentCount: state => state.reports.length + state.replies.length,
  },
});

export const {draftEdited, replyEdited, draftCleared} = draftsSlice.actions;
export const {selectDrafts, selectReplyDraft, selectUnsentCount} =
  draftsSlice.selectors;
