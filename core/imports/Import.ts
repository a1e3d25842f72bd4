import type {FeedKind} from '../catalogue/Feed';
import type {Message} from '../messages/Message';
import type {Datum} from '../venues/Datum';

export const MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 15 * MEGABYTE;

export const NEW_VERSION_CHOICES = ['replace', 'add'] as const;
export type NewVersionChoice = (typeof NEW_VERSION_CHOICES)[number];

/** Sent as text fields beside `file` in `POST /imports/:kind`. */
export interface ImportOptions {
  dryRun?: boolean;
  skipInvalid?: boolean;
  /** Whether a game's new version is an upgrade or another cabinet. */
  newVersions?: NewVersionChoice;
  datum?: Datum;
  /** Of a text file, such as `shift_jis`; UTF-8 when left out. */
  encoding?: string;
}

export interface ImportFault {
  line: number;
  column: string | null;
  /** The name or title on that line. */
  record: string;
  /** What the cell holds, shortened. */
  value: string;
  cause: Message;
}

export interface ImportCounts {
  added: number;
  updated: number;
  unchanged: number;
  skipped: number;
}

/** What was written or, where nothing was, what the valid rows would do. */
export interface ImportSummary {
  /** Games, venues or songs. */
  records: ImportCounts;
  /** Machines or charts; games have none. */
  parts: ImportCounts | null;
  /** In line order. A job holds only the first ones. */
  faults: ImportFault[];
  faultCount: number;
  /** Some faults would be settled by `newVersions`. */
  needsVersionChoice: boolean;
  /** Each assumption made, with its count. */
  assumptions: Message[];
}

export const IMPORT_STAGES = ['reading', 'checking', 'writing'] as const;
export type ImportStage = (typeof IMPORT_STAGES)[number];

export interface ImportProgress {
  stage: ImportStage;
  /** Of the whole import, from 0 to 100. */
  percent: number;
}

/**
 * `refused`: rows have faults and `skipInvalid` was not given; see `summary`.
 * `failed`: the file could not be read, or the server stopped; see `failure`.
 * Neither wrote anything.
 */
export type ImportStatus = 'running' | 'done' | 'refused' | 'failed';

/** The answer of `POST /imports/:kind` (202) and of `GET /imports/:id`. */
export interface ImportJob extends ImportProgress {
  id: string;
  kind: FeedKind;
  fileName: string;
  dryRun: boolean;
  status: ImportStatus;
  summary: ImportSummary | null;
  failure: Message | null;
}
