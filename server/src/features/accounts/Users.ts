import {randomInt} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import type {Role, User} from '../../../../core/accounts/User';
import type {Queryable} from '../../database/Database';
import {randomId} from '../../database/Ids';
import {users} from './AccountTables';

export const toUser = (row: typeof users.$inferSelect): User => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

/** The address's account, made if need be. Without a role it keeps its own. */
export const ensureUser = async (
  db: Queryable,
  authId: string,
  role?: Role,
): Promise<User> => {
  // Others see the name, so the first one tells nothing of the address.
  const displayName = `Player ${randomInt(1000, 10_000)}`;
  const [row] = await db
    .insert(users)
    .values({id: randomId(), authId, displayName, role})
    .onConflictDoUpdate({target: users.authId, set: {authId, role}})
    .returning();
  return toUser(row);
};

/** False when the address was no maintainer's. */
export const revokeMaintainer = async (
  db: Queryable,
  authId: string,
): Promise<boolean> => {
  const {rowCount} = await db
    .update(users)
    .set({role: 'player'})
    .where(and(eq(users.authId, authId), eq(users.role, 'maintainer')));
  return rowCount === 1;
};
