import type {PgColumn} from 'drizzle-orm/pg-core';
import type {FeedKind} from '../../../../core/catalogue/Feed';
import {charts, games, machines, songs, venues} from './CatalogueTables';

/** The rows that travel inside a record: its machines or its charts. */
export interface PartStore {
  field: 'machines' | 'charts';
  table: typeof machines | typeof charts;
  owner: PgColumn;
}

interface Store {
  table: typeof games | typeof venues | typeof songs;
  parts?: PartStore;
}

export const STORES: Record<FeedKind, Store> = {
  games: {table: games},
  venues: {
    table: venues,
    parts: {field: 'machines', table: machines, owner: machines.venueId},
  },
  songs: {
    table: songs,
    parts: {field: 'charts', table: charts, owner: charts.songId},
  },
};
