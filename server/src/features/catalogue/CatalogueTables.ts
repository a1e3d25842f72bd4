import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type {FeedKind} from '../../../../core/catalogue/Feed';
import type {Portal} from '../../../../core/games/Game';
import type {Condition, Hours, QueueMode} from '../../../../core/venues/Venue';
import {isoTimestamp, key} from '../../database/Columns';

export const games = pgTable(
  'games',
  {
    id: key().primaryKey(),
    revision: integer().notNull(),
    name: text().notNull(),
    color: text().notNull(),
    portalUrl: text(),
    extraPortals: jsonb().$type<Portal[]>().notNull(),
    difficultyNames: text().array().notNull(),
    ratingFormula: text(),
  },
  table => [index('games_feed').on(table.revision, table.id)],
);

export const venues = pgTable(
  'venues',
  {
    id: key().primaryKey(),
    revision: integer().notNull(),
    name: text().notNull(),
    address: text().notNull(),
    region: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    aliases: text().array().notNull(),
    regionAliases: text().array().notNull(),
    hours: jsonb().$type<Hours>().notNull(),
    hoursNote: text(),
    timeZone: text().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  table => [
    index('venues_feed').on(table.revision, table.id),
    index('venues_region').on(table.region),
  ],
);

export const machines = pgTable(
  'machines',
  {
    id: key().primaryKey(),
    venueId: key()
      .notNull()
      .references(() => venues.id, {onDelete: 'cascade'}),
    position: integer().notNull(),
    revision: integer().notNull(),
    gameId: key()
      .notNull()
      .references(() => games.id),
    version: text().notNull(),
    count: integer().notNull(),
    queueMode: text().$type<QueueMode>().notNull(),
    note: text(),
    price: text(),
    condition: text().$type<Condition>().notNull(),
  },
  table => [
    index('machines_venue').on(table.venueId),
    index('machines_game').on(table.gameId),
  ],
);

export const songs = pgTable(
  'songs',
  {
    id: key().primaryKey(),
    revision: integer().notNull(),
    gameId: key()
      .notNull()
      .references(() => games.id),
    title: text().notNull(),
    artist: text().notNull(),
    genre: text().notNull(),
    reading: text(),
    aliases: text().array().notNull(),
    addedAt: date(),
    bpm: doublePrecision(),
    bpmMin: doublePrecision(),
  },
  table => [
    index('songs_feed').on(table.revision, table.id),
    index('songs_game').on(table.gameId),
  ],
);

export const charts = pgTable(
  'charts',
  {
    id: key().primaryKey(),
    songId: key()
      .notNull()
      .references(() => songs.id, {onDelete: 'cascade'}),
    position: integer().notNull(),
    difficulty: text().notNull(),
    level: text().notNull(),
    constant: doublePrecision(),
    notes: integer(),
    addedAt: date(),
  },
  table => [index('charts_song').on(table.songId)],
);

/** What the feeds report as `deletedIds`. */
export const deletions = pgTable(
  'deletions',
  {
    kind: text().$type<FeedKind>().notNull(),
    id: key().notNull(),
    revision: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.kind, table.id]}),
    index('deletions_feed').on(table.kind, table.revision, table.id),
  ],
);
