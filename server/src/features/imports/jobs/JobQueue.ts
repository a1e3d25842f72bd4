import {fork} from 'node:child_process';
import path from 'node:path';
import type {FastifyBaseLogger} from 'fastify';
import type {ImportJob} from '../../../../../core/imports/Import';
import {message} from '../../../../../core/messages/Message';
import type {Database} from '../../../database/Database';
import {Refusal} from '../../../http/Refusal';
import type {ImportRequest} from '../Importer';
import {holdNewJob} from './Jobs';
import type {JobOrder} from './runJob';

const MAX_JOBS = 8;
const TIME_LIMIT_MS = 10 * 60_000;
const HEAP_LIMIT_MB = 2048;

interface JobQueue {
  start(request: ImportRequest): Promise<ImportJob>;
  /** Ends every job, with nothing of it written. */
  stop(): Promise<void>;
}

/** Resolves when the process is gone, however it ended. */
const runApart = (
  order: JobOrder,
  signal: AbortSignal,
  log: FastifyBaseLogger,
): Promise<void> =>
  new Promise(resolve => {
    let failure: unknown;
    fork(path.join(__dirname, 'runJob.ts'), {
      execArgv: [
        `--max-old-space-size=${HEAP_LIMIT_MB}`,
        '--require',
        require.resolve('tsx/cjs'),
      ],
      serialization: 'advanced',
      stdio: 'ignore',
      signal,
      timeout: TIME_LIMIT_MS,
    })
      .on('message', report => (failure = report))
      .on('error', ({code}: NodeJS.ErrnoException) => (failure ??= {code}))
      .on('close', (exitCode, killedBy) => {
        if (exitCode !== 0) {
          log.error({failure, exitCode, killedBy}, 'import failed');
        }
        resolve();
      })
      .send(order);
  });

/** Runs a server's imports one at a time, each in a process of its own. */
export const createJobQueue = (
  db: Database,
  log: FastifyBaseLogger,
): JobQueue => {
  const databaseUrl = String(db.$client.options.connectionString);
  const stopping = new AbortController();
  let last = Promise.resolve();
  let size = 0;

  const start = async (request: ImportRequest): Promise<ImportJob> => {
    if (size >= MAX_JOBS) {
      throw new Refusal(429, message('imports.busy'));
    }
    size++;
    const held = holdNewJob(db, request);
    last = last
      .then(() => held)
      .then(({job: {id}, release}) =>
        runApart({id, databaseUrl, request}, stopping.signal, log).finally(
          release,
        ),
      )
      .catch(() => log.error('import not started'))
      .finally(() => size--);
    return (await held).job;
  };

  const stop = (): Promise<void> => {
    stopping.abort();
    return last;
  };

  return {start, stop};
};
