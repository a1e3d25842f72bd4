import {sql} from 'drizzle-orm';
import {index, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {isoTimestamp, key} from '../../database/Columns';
import {users} from '../accounts/AccountTables';
import {venues} from '../catalogue/CatalogueTables';

export const favourites = pgTable(
  'favourites',
  {
    userId: text()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    venueId: key()
      .notNull()
      .references(() => venues.id, {onDelete: 'cascade'}),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  table => [
    primaryKey({columns: [table.userId, table.venueId]}),
    index('favourites_venue').on(table.venueId),
  ],
);
