import {eq} from 'drizzle-orm';
import type {FeedKind} from '../../../../core/catalogue/Feed';
import type {
  ImportOptions,
  ImportProgress,
  ImportSummary,
} from '../../../../core/imports/Import';
import {message} from '../../../../core/messages/Message';
import {
  inSnapshot,
  type Database,
  type Transaction,
} from '../../database/Database';
import {causeOf} from '../../Failure';
import {Refusal} from '../../http/Refusal';
import {readRecords} from '../catalogue/CatalogueReader';
import {deletions} from '../catalogue/CatalogueTables';
import {editCatalogue, type CatalogueEdit} from '../catalogue/CatalogueWriter';
import type {ImportFile} from './files/ImportFile';
import {readGrids, readTable} from './files/Table';
import {Findings} from './Findings';
import {KINDS} from './kinds/Kinds';

export interface ImportRequest<Kind extends FeedKind = FeedKind> {
  kind: Kind;
  file: ImportFile;
  options: ImportOptions;
  /** Null for a command. */
  authorId: string | null;
}

export interface ImportResult {
  status: 'done' | 'refused';
  summary: ImportSummary;
}

interface Listeners {
  onProgress?(progress: ImportProgress): void;
  /** Runs last in the import's transaction; if it throws, nothing is written. */
  beforeCommit?(tx: Transaction, result: ImportResult): Promise<void>;
}

// About how far through its time an import is when each stage starts.
const CHECKING_FROM = 10;
const WRITING_FROM = 35;

const LOCK_TIMEOUT = '55P03';

const refuseIfBusy = (error: Error): never => {
  throw causeOf(error).code === LOCK_TIMEOUT
    ? new Refusal(503, message('imports.busy'))
    : error;
};

const readDeletedIds = async (
  tx: Transaction,
  kind: FeedKind,
): Promise<Set<string>> => {
  const rows = await tx
    .select({id: deletions.id})
    .from(deletions)
    .where(eq(deletions.kind, kind));
  return new Set(rows.map(({id}) => id));
};

/**
 * Brings a file into the catalogue, for the command and the app alike. Throws
 * a Refusal when the file as a whole cannot be read.
 */
export const importFile = async <Kind extends FeedKind>(
  db: Database,
  {kind, file, options, authorId}: ImportRequest<Kind>,
  {onProgress, beforeCommit}: Listeners = {},
): Promise<ImportResult> => {
  onProgress?.({stage: 'reading', percent: 0});
  const findings = new Findings();
  const rows = readTable(
    await readGrids(file, options.encoding),
    kind,
    findings,
  );
  onProgress?.({stage: 'checking', percent: CHECKING_FROM});

  const run = async (
    tx: Transaction,
    write?: CatalogueEdit['write'],
  ): Promise<ImportResult> => {
    const {drafts, ...counts} = KINDS[kind].plan({
      rows,
      stored: await readRecords(tx, kind),
      deletedIds: await readDeletedIds(tx, kind),
      games: await readRecords(tx, 'games'),
      options,
      findings,
    });
    const summary = {...counts, ...findings.summary()};
    if (summary.faultCount && !options.skipInvalid) {
      return {status: 'refused', summary};
    }
    const result: ImportResult = {status: 'done', summary};
    if (write) {
      await write({
        kind,
        action: 'import',
        label: file.name,
        authorId,
        save: drafts,
        onProgress: done =>
          onProgress?.({
            stage: 'writing',
            percent: Math.floor(
              WRITING_FROM + ((99 - WRITING_FROM) * done) / drafts.length,
            ),
          }),
      });
      await beforeCommit?.(tx, result);
    }
    return result;
  };

  return options.dryRun
    ? inSnapshot(db, run)
    : editCatalogue(db, ({tx, write}) => run(tx, write)).catch(refuseIfBusy);
};
