import {createHmac} from 'node:crypto';

/** Cannot be reversed, or guessed at, by someone who has only the database. */
export const keyedHash = (secret: string, ...parts: string[]): string =>
  createHmac('sha256', secret).update(parts.join('\n')).digest('base64url');
