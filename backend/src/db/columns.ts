import type { Instant } from "@studiolo/contract/time";
import { sql, type SQL } from "drizzle-orm";
import {
  bigint,
  customType,
  foreignKey,
  index,
  integer,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type IndexBuilder,
} from "drizzle-orm/pg-core";

/** A `timestamptz` that reads as the API writes it, so rows need no conversion on the way out. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A name from `searchKey`. It sorts by its bytes, so all keys with one beginning stand together in an index. */
export const searchKeyText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** A version 7 UUID. Rows of about the same age are changed together, and with these they share index pages. */
export const newId = sql`time_ordered_uuid()`;

/** The same kind of id, for a write that goes on without waiting for its insert. */
export { v7 as makeId } from "uuid";

export const primaryId = () => uuid().primaryKey().default(newId);

/** For rows that change by the thousand. Their one key is `(id, studio_id)`, which spares each change an index. */
export const idInStudio = () => uuid().notNull().default(newId);

/** What counts as debt on a row with `price`, `paid` and `waived`. This is the only place that computes it. */
export const owedWhen = (isDue: SQL) =>
  integer()
    .notNull()
    .generatedAlwaysAs(sql`case when ${isDue} then greatest(price - paid - waived, 0) else 0 end`);

/** The order in which rows were made. Timestamps tie within one write. */
export const sequence = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity();

interface StudioRow {
  studioId: AnyPgColumn;
}

/** A foreign key that includes the studio, so that no row can point into another one. */
export function sameStudioKey(
  name: string,
  table: StudioRow,
  column: AnyPgColumn,
  target: StudioRow & { id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [column, table.studioId],
    foreignColumns: [target.id, target.studioId],
  });
}

/**
 * For a table that has no other index by studio, where exporting or deleting one studio would read the rows of all.
 * The check of the key to `parent` may pick this index too, and without that column would read all of the studio's.
 */
export function studioIndex(name: string, table: StudioRow, parent: AnyPgColumn): IndexBuilder {
  return index(`${name}_by_studio`).on(table.studioId, parent);
}

/**
 * For an index whose keys repeat, on rows that change often. With the repeats packed, PostgreSQL sorts a full page's
 * thousand entries for each new row version, which makes an update four times as slow.
 */
export const unpacked = { deduplicate_items: "off" };
