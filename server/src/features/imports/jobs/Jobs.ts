import {and, eq, getTableColumns, lt, sql, type SQL} from 'drizzle-orm';
import omit from 'lodash/omit';
import {Client} from 'pg';
import type {
  ImportJob,
  ImportProgress,
} from '../../../../../core/imports/Import';
import {message} from '../../../../../core/messages/Message';
import type {Database, Queryable} from '../../../database/Database';
import {randomId} from '../../../database/Ids';
import type {ImportRequest, ImportResult} from '../Importer';
import {importJobs} from '../ImportTables';

const MAX_FAULTS = 200;
const JOB = omit(getTableColumns(importJobs), 'createdAt');
const INTERRUPTED = message('imports.interrupted');

export interface HeldJob {
  job: ImportJob;
  release(): Promise<void>;
}

const isRunning = (id: string): SQL | undefined =>
  and(eq(importJobs.id, id), eq(importJobs.status, 'running'));

/**
 * Makes a job, and holds a lock in its name on a connection of its own.
 * PostgreSQL frees the lock if this server dies, which any copy can then see.
 */
export const holdNewJob = async (
  db: Database,
  {kind, file, options}: ImportRequest,
): Promise<HeldJob> => {
  const id = randomId();
  const holder = new Client(db.$client.options).on('error', () => {});
  try {
    await holder.connect();
    // Or a server that lost its power would hold the lock for two hours.
    await holder.query(
      'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 5',
    );
    await holder.query('select pg_advisory_lock(hashtextextended($1, 0))', [
      id,
    ]);
    await db
      .delete(importJobs)
      .where(lt(importJobs.createdAt, sql`now() - interval '7 days'`));
    const [job] = await db
      .insert(importJobs)
      .values({id, kind, fileName: file.name, dryRun: !!options.dryRun})
      .returning(JOB);
    return {job, release: () => holder.end()};
  } catch (error) {
    await holder.end();
    throw error;
  }
};

export const advanceJob = async (
  db: Queryable,
  id: string,
  progress: ImportProgress,
): Promise<void> => {
  await db
    .update(importJobs)
    .set(progress)
    .where(and(isRunning(id), lt(importJobs.percent, progress.percent)));
};

/** False if the job has already ended. */
export const finishJob = async (
  db: Queryable,
  id: string,
  {status, summary}: ImportResult,
): Promise<boolean> => {
  const faults = summary.faults.slice(0, MAX_FAULTS);
  const {rowCount} = await db
    .update(importJobs)
    .set({status, percent: 100, summary: {...summary, faults}})
    .where(isRunning(id));
  return rowCount === 1;
};

export const failJob = async (
  db: Queryable,
  id: string,
  failure = INTERRUPTED,
  onlyIf?: SQL,
): Promise<void> => {
  await db
    .update(importJobs)
    .set({status: 'failed', failure})
    .where(and(isRunning(id), onlyIf));
};

/** A job that is still running, but that no server holds, has failed. */
export const readJob = async (
  db: Database,
  id: string,
): Promise<ImportJob | undefined> => {
  const unheld = sql`pg_try_advisory_xact_lock(hashtextextended(${id}, 0))`;
  await failJob(db, id, INTERRUPTED, unheld);
  const [job] = await db
    .select(JOB)
    .from(importJobs)
    .where(eq(importJobs.id, id));
  return job;
};
