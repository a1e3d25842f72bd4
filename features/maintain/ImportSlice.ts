import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FeedKind} from '../../core/catalogue/Feed';
import type {ImportJob, ImportOptions} from '../../core/imports/Import';
import type {Message} from '../../core/messages/Message';
import type {LocalFile} from '../../services/LocalFile';
import {signedOut} from '../session/SessionSlice';

export interface ImportChoices extends Omit<ImportOptions, 'dryRun'> {
  kind: FeedKind;
}

export interface ImportRun {
  id: string;
  dryRun: boolean;
  /** From 0 to 1. */
  uploaded: number;
  /** Null until the server has the file. */
  job: ImportJob | null;
  /** The latest poll went unanswered; the job itself goes on. */
  stalled: boolean;
  failure: string | Message | null;
}

export type KnownJob = Pick<ImportJob, 'id' | 'kind' | 'fileName'>;

interface ImportState {
  choices: ImportChoices;
  /** Null in a run that was resumed: the right to read a file ends with the app. */
  file: LocalFile | null;
  run: ImportRun | null;
}

type ImportPhase = 'choosing' | 'running' | 'failed' | 'checked' | 'imported';

const initialState: ImportState = {
  choices: {kind: 'games'},
  file: null,
  run: null,
};

const NEW_RUN = {uploaded: 0, job: null, stalled: false, failure: null};

const phaseOf = ({run}: ImportState): ImportPhase => {
  if (!run) {
    return 'choosing';
  }
  if (run.failure) {
    return 'failed';
  }
  if (!run.job || run.job.status === 'running') {
    return 'running';
  }
  return run.dryRun || run.job.status === 'refused' ? 'checked' : 'imported';
};

/** What a finished run's summary comes to. */
const verdictOf = (
  state: ImportState,
): 'written' | 'faulty' | 'ready' | 'same' => {
  const {faultCount, records} = state.run?.job?.summary ?? {};
  if (phaseOf(state) === 'imported') {
    return 'written';
  }
  if (faultCount && !state.choices.skipInvalid) {
    return 'faulty';
  }
  return records?.added || records?.updated ? 'ready' : 'same';
};

/** Held here, so that an import goes on when its screen is left. */
export const importSlice = createSlice({
  name: 'fileImport',
  initialState,
  reducers: {
    choicesChanged: (
      state,
      {payload}: PayloadAction<Partial<ImportChoices>>,
    ) => {
      Object.assign(state.choices, payload);
    },
    runStarted: (
      state,
      {
        payload: {file, ...run},
      }: PayloadAction<{file: LocalFile; id: string; dryRun: boolean}>,
    ) => {
      state.file = file;
      state.run = {...NEW_RUN, ...run};
    },
    runResumed: (state, {payload: job}: PayloadAction<KnownJob>) => {
      state.choices.kind = job.kind;
      state.run = {
        ...NEW_RUN,
        id: job.id,
        dryRun: false,
        job: {
          ...job,
          dryRun: false,
          status: 'running',
          stage: 'reading',
          percent: 0,
          summary: null,
          failure: null,
        },
      };
    },
    runChanged: ({run}, {payload}: PayloadAction<Partial<ImportRun>>) => {
      if (run && run.id === payload.id) {
        Object.assign(run, payload);
      }
    },
    /** Leaves an unfinished import alone. */
    importSuggested: (state, {payload: kind}: PayloadAction<FeedKind>) =>
      ['choosing', 'imported'].includes(phaseOf(state))
        ? {...initialState, choices: {kind}}
        : state,
    importCleared: ({choices: {kind}}) => ({...initialState, choices: {kind}}),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {selectImportPhase: phaseOf, selectVerdict: verdictOf},
});

export const {
  choicesChanged,
  runStarted,
  runResumed,
  runChanged,
  importSuggested,
  importCleared,
} = importSlice.actions;
export const {selectImportPhase, selectVerdict} = importSlice.selectors;
