import {bigint, index, integer, pgTable, text} from 'drizzle-orm/pg-core';
import type {Role} from '../../../../core/accounts/User';
import {isoTimestamp, key, timeOfWriting} from '../../database/Columns';

export const users = pgTable('users', {
  id: key().primaryKey(),
  authId: text().notNull().unique('users_auth_id'),
  displayName: text().notNull(),
  role: text().$type<Role>().notNull().default('player'),
  createdAt: timeOfWriting(),
});

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    userId: key()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    usedAt: timeOfWriting(),
  },
  table => [index('tokens_user').on(table.userId)],
);

/** An address's latest code. Both are stored as keyed hashes. */
export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** The columns, and their order, are the ones rate-limiter-flexible writes. */
export const hourlyLimits = pgTable('hourly_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
