import {existsSync} from 'node:fs';
import {DrizzleQueryError} from 'drizzle-orm';
import {
  migrateDatabase,
  openDatabase,
  type Database,
} from '../database/Database';
import {Refusal} from '../http/Refusal';
import {sayIn} from '../http/Wording';

export const say = sayIn('en');

/** Runs one command's work on the migrated database. */
export const withDatabase = async <Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> => {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  if (!process.env.DATABASE_URL) {
    throw new Error('Set DATABASE_URL, in the environment or in .env.');
  }
  const db = openDatabase(process.env.DATABASE_URL);
  try {
    await migrateDatabase(db);
    return await work(db);
  } finally {
    await db.$client.end();
  }
};

export const describeFailure = (error: NodeJS.ErrnoException): string => {
  if (error instanceof Refusal) {
    const faults = Object.entries(error.faults ?? {});
    return faults.length
      ? faults.map(([field, fault]) => `${field}: ${say(fault)}`).join('\n')
      : say(error.reason);
  }
  // Drizzle's own message holds every parameter of the query.
  if (error instanceof DrizzleQueryError && error.cause) {
    return describeFailure(error.cause);
  }
  return error.code === 'ECONNREFUSED'
    ? 'PostgreSQL does not answer at the address in DATABASE_URL.'
    : error.message;
};
