import {
  migrateDatabase,
  openDatabase,
  type Database,
} from '../database/Database';
import {explainFailure} from '../Failure';
import {Refusal} from '../http/Refusal';
import {sayIn} from '../http/Wording';
import {readEnvironment} from '../Settings';

export const say = sayIn('en');

/** Runs one command's work on the migrated database. */
export const withDatabase = async <Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> => {
  const {DATABASE_URL} = readEnvironment();
  if (!DATABASE_URL) {
    throw new Error('Set DATABASE_URL, in the environment or in .env.');
  }
  const db = openDatabase(DATABASE_URL);
  try {
    await migrateDatabase(db);
    return await work(db);
  } finally {
    await db.$client.end();
  }
};

export const describeFailure = (error: Error): string => {
  if (error instanceof Refusal) {
    if (error.reason.key === 'imports.file.encoding') {
      return `${say(error.reason)}\nFor example: --encoding shift_jis, windows-1252 or utf-16.`;
    }
    const faults = Object.entries(error.faults ?? {});
    return faults.length
      ? faults.map(([field, fault]) => `${field}: ${say(fault)}`).join('\n')
      : say(error.reason);
  }
  return explainFailure(error);
};
