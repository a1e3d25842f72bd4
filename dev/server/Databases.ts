import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {Client, DatabaseError, escapeIdentifier} from 'pg';
import {readEnvironment} from '../../server/src/Settings';

const NO_SUCH_DATABASE = '3D000';

export const developmentUrl = (): string =>
  readEnvironment().DATABASE_URL ??
  `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432/beatroam_dev`;

const siblingUrl = (name: string): string => {
  const url = new URL(developmentUrl());
  url.pathname = name;
  return url.href;
};

const quotedName = (url: string): string =>
  escapeIdentifier(new Client(url).database ?? '');

const run = async (url: string, statement: string): Promise<void> => {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
};

const createDatabase = (url: string, copyOf?: string): Promise<void> =>
  run(
    siblingUrl('postgres'),
    `create database ${quotedName(url)} encoding 'UTF8'
      template ${copyOf ? quotedName(copyOf) : 'template0'}`,
  );

/** False when it was already there. */
export const createDevelopmentDatabase = async (): Promise<boolean> => {
  try {
    await run(developmentUrl(), 'select 1');
    return false;
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) {
      throw error;
    }
    await createDatabase(developmentUrl());
    return true;
  }
};

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
  /** Makes it a copy of another, to which nothing may be connected. */
  replaceWith(url: string): Promise<void>;
}

/** A new empty database beside the development one, for a test or benchmark. */
export const createScratchDatabase = async (): Promise<ScratchDatabase> => {
  const name = `beatroam_scratch_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(name);
  await createDatabase(url);
  // `with (force)` takes a superuser whenever autovacuum happens to be at work.
  const drop = async (): Promise<void> => {
    await run(
      siblingUrl('postgres'),
      `select pg_terminate_backend(pid) from pg_stat_activity
        where datname = '${name}' and backend_type = 'client backend'`,
    );
    await run(siblingUrl('postgres'), `drop database ${name}`);
  };
  return {
    url,
    drop,
    replaceWith: async copyOf => {
      await drop();
      await createDatabase(url, copyOf);
    },
  };
};
