import type { List } from "@studiolo/contract/values";

export interface PageWish {
  after?: string;
  limit: number;
}

/** Reads one row more than the page holds, which shows whether a next page exists. */
export async function readPage<Row>(
  limit: number,
  query: (limit: number) => Promise<Row[]>,
  cursorOf: (row: Row) => string,
): Promise<List<Row>> {
  const rows = await query(limit + 1);
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, next: last && rows.length > limit ? cursorOf(last) : undefined };
}

/** For a query that starts behind the row whose id is `after`, and stops at `limit` rows. */
export function pageById<Row extends { id: string }>(
  wish: PageWish,
  query: (bounds: { after: string | null; limit: number }) => Promise<Row[]>,
): Promise<List<Row>> {
  const after = wish.after ?? null;
  return readPage(
    wish.limit,
    (limit) => query({ after, limit }),
    ({ id }) => id,
  );
}

/** For a short list in any order, whose query passes over `skipped` rows and stops at `limit`. */
export function pageByOffset<Row>(
  wish: PageWish,
  query: (bounds: { skipped: number; limit: number }) => Promise<Row[]>,
): Promise<List<Row>> {
  const skipped = Number(wish.after ?? 0);
  return readPage(
    wish.limit,
    (limit) => query({ skipped, limit }),
    () => String(skipped + wish.limit),
  );
}

/** For a query in the order of `seq` that stops at `limit` rows. Going downwards, it takes `seq < before`. */
export async function pageBySeq<Row extends { seq: number }>(
  wish: PageWish,
  query: (bounds: { before: number; limit: number }) => Promise<Row[]>,
): Promise<List<Omit<Row, "seq">>> {
  const before = Number(wish.after ?? Number.MAX_SAFE_INTEGER);
  const { items, next } = await readPage(
    wish.limit,
    (limit) => query({ before, limit }),
    ({ seq }) => String(seq),
  );
  return { items: items.map(({ seq: _seq, ...item }) => item), next };
}
