import path from 'node:path';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Pool} from 'pg';

export type Database = NodePgDatabase & {$client: Pool};
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const MIGRATIONS = path.join(__dirname, '../../migrations');
const OPTIONS = {casing: 'snake_case'} as const;

export const openDatabase = (url: string): Database => {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // The system's own wait before probing a silent host is two hours.
    keepAliveInitialDelayMillis: 10_000,
  });
  // A cut connection fails the query that is using it, and the pool replaces
  // it. Without these listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const db = drizzle(pool, OPTIONS);
  // Drizzle's own version never returns a connection on which `begin` failed,
  // so a few cut connections would leave the pool empty for good.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, OPTIONS).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
};

/** Every query of `read` sees the database as it was at one moment. */
export const inSnapshot = <Result>(
  db: Database,
  read: (tx: Transaction) => Promise<Result>,
): Promise<Result> =>
  db.transaction(read, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });

/** Safe to call from several copies at once: they take turns. */
export const migrateDatabase = async (db: Database): Promise<void> => {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), {migrationsFolder: MIGRATIONS});
  } finally {
    // Closing the connection frees the lock, whatever state it was left in.
    client.release(true);
  }
};
