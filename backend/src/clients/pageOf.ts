import type { List } from "@studiolo/contract/values";

/** Takes rows that were read with one to spare, which shows whether a next page exists. */
export function pageOf<Row extends { id: string }>(rows: Row[], limit: number): List<Row> {
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? items.at(-1)?.id : undefined };
}
