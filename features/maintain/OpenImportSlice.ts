import {createSlice} from '@reduxjs/toolkit';
import {object, string, type ObjectSchema} from 'yup';
import {FEED_KINDS} from '../../core/catalogue/Feed';
import {signedOut} from '../session/SessionSlice';
import {runChanged, type KnownJob} from './ImportSlice';

interface OpenImportState {
  job: KnownJob | null;
}

export const openImportSchema: ObjectSchema<OpenImportState> = object({
  job: object({
    id: string().required(),
    kind: string().oneOf(FEED_KINDS).required(),
    fileName: string().defined(),
  }).nullable(),
});

const initialState: OpenImportState = {job: null};

/** The confirmed import whose end has not been seen, to follow after a restart. */
export const openImportSlice = createSlice({
  name: 'openImport',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(runChanged, (state, {payload: {job, failure}}) => {
        if (job?.status === 'running' && !job.dryRun) {
          state.job ??= {id: job.id, kind: job.kind, fileName: job.fileName};
        } else if (job || failure) {
          state.job = null;
        }
      })
      .addCase(signedOut, () => initialState),
});
