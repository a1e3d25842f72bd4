import {sql} from 'drizzle-orm';
import {customType} from 'drizzle-orm/pg-core';

/** An id, compared by its bytes: fast, and the same under every locale. */
export const key = customType<{data: string}>({
  dataType: () => 'text COLLATE "C"',
});

/** A moment, read and written as the ISO text that the API sends. */
export const isoTimestamp = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const timeOfWriting = () =>
  isoTimestamp()
    .notNull()
    .default(sql`now()`);
