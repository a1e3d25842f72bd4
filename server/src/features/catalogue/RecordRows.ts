import {and, eq} from 'drizzle-orm';
import type {FeedKind, FeedRecords} from '../../../../core/catalogue/Feed';
import {insertAll, isAnyOf, upsertAll} from '../../database/Bulk';
import type {Transaction} from '../../database/Database';
import {deletions} from './CatalogueTables';
import {STORES} from './Stores';

type CatalogueRecord = FeedRecords[FeedKind];
type WithParts = {id: string; machines?: object[]; charts?: object[]};

/** Stores whole records; `replacedIds` are those among them that were there. */
export const putRows = async (
  tx: Transaction,
  kind: FeedKind,
  records: readonly CatalogueRecord[],
  replacedIds: readonly string[],
): Promise<void> => {
  const {table, parts} = STORES[kind];
  const rows = parts
    ? records.map(record => ({...record, [parts.field]: undefined}))
    : records;
  await tx.execute(upsertAll(table, rows));
  if (parts) {
    await tx.delete(parts.table).where(isAnyOf(parts.owner, replacedIds));
    const partRows = records.flatMap((record: WithParts) =>
      (record[parts.field] ?? []).map((part, position) => ({
        position,
        ...part,
      })),
    );
    await tx.execute(insertAll(parts.table, partRows));
  }
  const ids = records.map(record => record.id);
  await tx
    .delete(deletions)
    .where(and(eq(deletions.kind, kind), isAnyOf(deletions.id, ids)));
};

export const deleteRows = async (
  tx: Transaction,
  kind: FeedKind,
  ids: readonly string[],
  revision: number,
): Promise<void> => {
  const {table} = STORES[kind];
  await tx.delete(table).where(isAnyOf(table.id, ids));
  await tx.execute(
    insertAll(
      deletions,
      ids.map(id => ({kind, id, revision})),
    ),
  );
};
