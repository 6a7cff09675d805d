import { invalidField } from "@studiolo/contract/Refusal";
import type { List } from "@studiolo/contract/values";

export interface PageWish {
  after?: string;
  limit: number;
}

/** Pages through a query that takes `seq < before`, orders by `seq` downwards and stops at `limit` rows. */
export async function newestFirst<Row extends { seq: number }>(
  { after, limit }: PageWish,
  query: (bounds: { before: number; limit: number }) => Promise<Row[]>,
): Promise<List<Omit<Row, "seq">>> {
  const before = after ? Number(after) : Number.MAX_SAFE_INTEGER;
  if (!Number.isSafeInteger(before)) throw invalidField("after", "Use the previous page's next");
  const rows = await query({ before, limit: limit + 1 });
  const page = rows.slice(0, limit);
  return {
    items: page.map(({ seq: _seq, ...item }) => item),
    next: rows.length > limit ? String(page.at(-1)?.seq) : undefined,
  };
}
