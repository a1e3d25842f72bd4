import type {Database} from './database/Database';
import type {Mailer} from './mail/Mailer';

/** What an entry point hands to the server, and the server to its routes. */
export interface ServerContext {
  db: Database;
  mailer: Mailer;
  codeSecret: string;
  trustProxy: string;
  rateLimitPerMinute: number;
  /** Takes one JSON line per event; without it nothing is logged. */
  logStream?: {write(line: string): void};
}
