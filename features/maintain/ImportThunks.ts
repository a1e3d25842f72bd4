import {nanoid} from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import {
  MAX_UPLOAD_BYTES,
  MEGABYTE,
  type ImportJob,
} from '../../core/imports/Import';
import {message} from '../../core/messages/Message';
import {pause} from '../../core/time/Pause';
import type {AppThunk} from '../../redux/store';
import type {LocalFile} from '../../services/LocalFile';
import {describeError, refusalOf} from '../api/ApiError';
import {baseApi} from '../api/BaseApi';
import {callBackend, type CallResult} from '../api/CallBackend';
import {syncFeed} from '../catalogue/CatalogueThunks';
import {callAsMember} from '../session/CallAsMember';
import {
  choicesChanged,
  importCleared,
  runChanged,
  runResumed,
  runStarted,
  selectImportPhase,
  type ImportChoices,
  type ImportRun,
} from './ImportSlice';

const POLL_MS = 500;
const STALLED_POLL_MS = 3000;
const HOPELESS_STATUSES = [403, 404];

/** What an answer says of the run. Only a poll is worth asking again. */
const newsIn = (
  {data, error}: CallResult,
  polled: boolean,
): Partial<ImportRun> => {
  if (!error) {
    const job = data as ImportJob;
    return {job, failure: job.failure, stalled: false};
  }
  return polled && !HOPELESS_STATUSES.includes(refusalOf(error)?.status ?? 0)
    ? {stalled: true}
    : {failure: describeError(error)};
};

/** Polls until the job or the session ends, or another run takes this one's place. */
const follow =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    let {run} = getState().fileImport;
    while (run?.id === id && selectImportPhase(getState()) === 'running') {
      await pause(run.stalled ? STALLED_POLL_MS : POLL_MS);
      const answer = await dispatch(
        callAsMember({path: `/imports/${run.job?.id}`}),
      );
      if (!answer) {
        return;
      }
      dispatch(runChanged({id, ...newsIn(answer, true)}));
      run = getState().fileImport.run;
    }
    if (run?.id === id && !run.dryRun) {
      dispatch(baseApi.util.invalidateTags(['History']));
      await dispatch(syncFeed(getState().fileImport.choices.kind));
    }
  };

export const runImport =
  (file: LocalFile, {dryRun}: {dryRun: boolean}): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {kind, ...options} = getState().fileImport.choices;
    const id = nanoid();
    dispatch(runStarted({file, id, dryRun}));
    if ((file.size ?? 0) > MAX_UPLOAD_BYTES) {
      const max = MAX_UPLOAD_BYTES / MEGABYTE;
      dispatch(
        runChanged({id, failure: message('imports.file.tooLarge', {max})}),
      );
      return;
    }
    const answer = await dispatch(
      callBackend({
        method: 'POST',
        path: `/imports/${kind}`,
        form: {
          fields: mapValues(pickBy({...options, dryRun}), String),
          files: {file: [file]},
        },
        onUploadProgress: uploaded => dispatch(runChanged({id, uploaded})),
      }),
    );
    dispatch(runChanged({id, ...newsIn(answer, false)}));
    await dispatch(follow(id));
  };

/** Takes up an import that was under way when the app closed or the session lapsed. */
export const resumeImport =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const {job} = getState().openImport;
    if (job && !getState().fileImport.run) {
      dispatch(runResumed(job));
    }
    const open = getState().fileImport.run;
    if (open?.job?.status !== 'running') {
      return;
    }
    await dispatch(follow(open.id));
    // A job that the server will no longer tell of has not failed: History has it.
    const {run} = getState().fileImport;
    if (run?.id === open.id && run.failure && run.job?.status === 'running') {
      dispatch(importCleared());
    }
  };

/** Checks the file again, unless the choice only says what to do about its faults. */
export const choose =
  (change: Partial<ImportChoices>): AppThunk =>
  (dispatch, getState) => {
    dispatch(choicesChanged(change));
    const {file} = getState().fileImport;
    if (file && !('skipInvalid' in change)) {
      dispatch(runImport(file, {dryRun: true}));
    }
  };
