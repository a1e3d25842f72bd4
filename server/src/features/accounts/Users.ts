import {randomInt} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {Role, User} from '../../../../core/accounts/User';
import type {Queryable, Transaction} from '../../database/Database';
import {randomId} from '../../database/Ids';
import {Refusal} from '../../http/Refusal';
import {users} from './AccountTables';

/** The address's account, made if need be. Without a role it keeps its own. */
export const ensureUser = async (
  db: Queryable,
  authId: string,
  role?: Role,
): Promise<User> => {
  // Others see the name, so the first one tells nothing of the address.
  const displayName = `Player ${randomInt(1000, 10_000)}`;
  const [user] = await db
    .insert(users)
    .values({id: randomId(), authId, displayName, role})
    .onConflictDoUpdate({target: users.authId, set: {authId, role}})
    .returning();
  return user;
};

/** False when the address has no account. */
export const revokeMaintainer = async (
  db: Queryable,
  authId: string,
): Promise<boolean> => {
  const {rowCount} = await db
    .update(users)
    .set({role: 'player'})
    .where(eq(users.authId, authId));
  return rowCount === 1;
};

/** Until the transaction ends, the user's other writes and their deletion wait. */
export const holdUser = async (tx: Transaction, {id}: User): Promise<void> => {
  const [held] = await tx
    .select({id: users.id})
    .from(users)
    .where(eq(users.id, id))
    .for('no key update');
  if (!held) {
    throw new Refusal(401);
  }
};
