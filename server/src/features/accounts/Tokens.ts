import {createHash, randomBytes} from 'node:crypto';
import {and, eq, not, sql} from 'drizzle-orm';
import type {User} from '../../../../core/accounts/User';
import type {Queryable} from '../../database/Database';
import {tokens, users} from './AccountTables';

export const TOKEN_LAPSED = sql`${tokens.usedAt} < now() - interval '90 days'`;
// Noting every use would turn each read into a write.
const USE_UNNOTED = sql<boolean>`${tokens.usedAt} < now() - interval '1 hour'`;

const hashOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export const issueToken = async (
  db: Queryable,
  userId: string,
): Promise<string> => {
  const token = randomBytes(32).toString('base64url');
  await db.insert(tokens).values({hash: hashOf(token), userId});
  return token;
};

/** The token's holder as they are now, or null when it is unknown or lapsed. */
export const holderOf = async (
  db: Queryable,
  token: string,
): Promise<User | null> => {
  const isToken = eq(tokens.hash, hashOf(token));
  const [found] = await db
    .select({user: users, unnoted: USE_UNNOTED})
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(and(isToken, not(TOKEN_LAPSED)));
  if (found?.unnoted) {
    await db
      .update(tokens)
      .set({usedAt: sql`now()`})
      .where(isToken);
  }
  return found?.user ?? null;
};

export const revokeToken = async (
  db: Queryable,
  token: string,
): Promise<void> => {
  await db.delete(tokens).where(eq(tokens.hash, hashOf(token)));
};
