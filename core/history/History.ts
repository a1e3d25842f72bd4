import type {FeedKind, FeedRecords} from '../catalogue/Feed';

/** A change to a machine is an `edit` of its venue. */
export type HistoryAction =
  'create' | 'edit' | 'delete' | 'region' | 'import' | 'restore';

/** `GET /history/:id/changes` pages through an entry's records. */
export interface RecordChange<Kind extends FeedKind = FeedKind> {
  recordId: string;
  /** Null where the entry added the record. */
  before: FeedRecords[Kind] | null;
  /** Null where the entry deleted it. */
  after: FeedRecords[Kind] | null;
  /** The record is no longer as this entry left it. */
  editedSince: boolean;
}

/** `GET /history` pages through these, newest first. */
export interface HistoryEntry {
  id: string;
  kind: FeedKind;
  action: HistoryAction;
  /** The name of the record, the region or the imported file. */
  label: string;
  /** Null for a command, and once the author's account is deleted. */
  authorName: string | null;
  byCommand: boolean;
  createdAt: string;
  /** Counts of records. */
  added: number;
  updated: number;
  deleted: number;
  /** Null where the entry changed more than one record. */
  change: RecordChange | null;
}

/**
 * The answer to `POST /history/:id/restore`. An `edit` goes back to its
 * `before` whatever came later; any other entry skips records edited since.
 * Where that leaves nothing to do, the answer is a 409.
 */
export interface RestoreResult {
  restored: number;
  skipped: number;
}

/** While it is `running`, the call is sent again with its `Idempotency-Key`. */
export type RestoreAnswer = RestoreResult | {running: true};

export const isRestorable = (
  action: HistoryAction,
  change: RecordChange,
): boolean => action === 'edit' || !change.editedSince;

/** False where the list alone shows that a restore would be refused. */
export const canRestore = ({action, change}: HistoryEntry): boolean =>
  !change || isRestorable(action, change);

type RestoreEffect =
  'many' | 'removes' | 'returns' | 'venueReturns' | 'reverts' | 'overwrites';

/** What restoring the entry would do. */
export const effectOf = ({kind, change}: HistoryEntry): RestoreEffect => {
  if (!change) {
    return 'many';
  }
  if (!change.before) {
    return 'removes';
  }
  if (!change.after) {
    return kind === 'venues' ? 'venueReturns' : 'returns';
  }
  return change.editedSince ? 'overwrites' : 'reverts';
};
