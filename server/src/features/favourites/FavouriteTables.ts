import {index, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {key, timeOfWriting} from '../../database/Columns';
import {users} from '../accounts/AccountTables';
import {venues} from '../catalogue/CatalogueTables';

export const favourites = pgTable(
  'favourites',
  {
    userId: key()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    venueId: key()
      .notNull()
      .references(() => venues.id, {onDelete: 'cascade'}),
    createdAt: timeOfWriting(),
  },
  table => [
    primaryKey({columns: [table.userId, table.venueId]}),
    index('favourites_venue').on(table.venueId),
  ],
);
