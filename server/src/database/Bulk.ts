import {getTableColumns, sql, type SQL, type SQLChunk} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';

export const commaList = (parts: SQLChunk[]): SQL => sql.join(parts, sql`, `);

/** Like `inArray`, but one parameter however many the values. */
export const isAnyOf = (column: PgColumn, values: readonly string[]): SQL =>
  sql`${column} = any(${sql.param(values)})`;

const columnNames = (table: PgTable, except?: string): SQLChunk[] =>
  Object.keys(getTableColumns(table))
    .filter(field => field !== except)
    .map(field => sql.identifier(toSnakeCase(field)));

/**
 * Inserts any number of rows as one JSON parameter, which PostgreSQL unpacks.
 * A field that a row lacks is null, not the column's default.
 */
export const insertAll = (table: PgTable, rows: readonly object[]): SQL => {
  const fields = Object.entries(getTableColumns(table)).map(
    ([field, column]) =>
      sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`
    insert into ${table} (${commaList(columnNames(table))})
    select * from jsonb_to_recordset(${JSON.stringify(rows)})
      as given(${commaList(fields)})`;
};

/** `insertAll`, replacing the rows whose `id` is already there. */
export const upsertAll = (table: PgTable, rows: readonly object[]): SQL => {
  // Setting the id, even to itself, would hold up whoever refers to the row.
  const changes = columnNames(table, 'id').map(
    name => sql`${name} = excluded.${name}`,
  );
  return sql`${insertAll(table, rows)}
    on conflict (id) do update set ${commaList(changes)}`;
};
