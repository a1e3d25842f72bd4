import {getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {FeedKind, FeedRecords} from '../../../../core/catalogue/Feed';
import {commaList, isAnyOf} from '../../database/Bulk';
import type {Queryable} from '../../database/Database';
import {STORES, type PartStore} from './Stores';

const partsOf = ({table, owner}: PartStore, ownerId: PgColumn): SQL => {
  const {position, ...columns} = getTableColumns(table);
  const fields = Object.entries(columns).map(
    ([field, column]) => sql`${column} as ${sql.identifier(field)}`,
  );
  const rows = sql`select ${commaList(fields)} from ${table}
    where ${owner} = ${ownerId} order by ${position}`;
  return sql`(select coalesce(json_agg(part), '[]') from (${rows}) part)`;
};

/** Whole records, as the feeds send them and in their order. */
export const readRecords = async <Kind extends FeedKind>(
  db: Queryable,
  kind: Kind,
  where?: SQL,
  limit?: number,
): Promise<FeedRecords[Kind][]> => {
  const {table, parts} = STORES[kind];
  const query = db
    .select({
      ...getTableColumns(table),
      ...(parts && {[parts.field]: partsOf(parts, table.id)}),
    })
    .from(table)
    .where(where)
    .orderBy(table.revision, table.id);
  const rows: unknown = await (limit ? query.limit(limit) : query);
  return rows as FeedRecords[Kind][];
};

export const readRecordsById = async <Kind extends FeedKind>(
  db: Queryable,
  kind: Kind,
  ids: readonly string[],
): Promise<Map<string, FeedRecords[Kind]>> => {
  const records = ids.length
    ? await readRecords(db, kind, isAnyOf(STORES[kind].table.id, ids))
    : [];
  return new Map(records.map(record => [record.id, record]));
};

export const readRecord = async <Kind extends FeedKind>(
  db: Queryable,
  kind: Kind,
  id: string,
): Promise<FeedRecords[Kind] | undefined> =>
  (await readRecordsById(db, kind, [id])).get(id);
