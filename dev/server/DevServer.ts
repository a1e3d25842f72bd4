import {randomBytes} from 'node:crypto';
import type {FastifyInstance} from 'fastify';
import {
  migrateDatabase,
  openDatabase,
  type Database,
} from '../../server/src/database/Database';
import {buildServer} from '../../server/src/Server';
import type {ServerContext} from '../../server/src/ServerContext';
import {createMailbox, type Mailbox} from './Mailbox';

export interface DevServer {
  app: FastifyInstance;
  db: Database;
  context: ServerContext;
  mailbox: Mailbox;
  close(): Promise<void>;
}

/** The real server, migrated but not yet listening, with a mailbox handed in. */
export const createDevServer = async (
  databaseUrl: string,
  overrides: Partial<ServerContext> = {},
): Promise<DevServer> => {
  const db = openDatabase(databaseUrl);
  await migrateDatabase(db);
  const mailbox = createMailbox();
  const context: ServerContext = {
    db,
    mailer: mailbox,
    codeSecret: randomBytes(32).toString('hex'),
    trustProxy: 'loopback',
    rateLimitPerMinute: Number.MAX_SAFE_INTEGER,
    ...overrides,
  };
  const app = buildServer(context);
  const close = async (): Promise<void> => {
    await app.close();
    await db.$client.end();
  };
  return {app, db, context, mailbox, close};
};
