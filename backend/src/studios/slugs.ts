import { Refusal } from "@studiolo/contract/Refusal";
import { slugLength } from "@studiolo/contract/studios/routes";
import { like, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { searchKey } from "../db/searchKey";
import { studios } from "../db/tables/studios";

const roomForNumber = 6;

function slugOf(text: string, length: number): string {
  const words = searchKey(text)
    .replaceAll("'", "")
    .match(/[a-z0-9]+/g) ?? ["studio"];
  return words.join("-").slice(0, length).replace(/-$/, "");
}

/** Takes a slug or a studio's name. "Лотос" suggests `lotos`, or `lotos-2` when that is taken. */
export async function checkSlug(db: Db, wanted: string): Promise<{ available: boolean; suggestion: string }> {
  const slug = slugOf(wanted, slugLength);
  const stem = slugOf(wanted, slugLength - roomForNumber);
  const similar = await db
    .select({ slug: studios.slug })
    .from(studios)
    .where(like(studios.slug, `${stem}%`));
  const taken = new Set(similar.map((row) => row.slug));
  let suggestion = slug;
  for (let number = 2; taken.has(suggestion); number++) suggestion = `${stem}-${number}`;
  return { available: suggestion === slug, suggestion };
}

/** Holds a free slug until the transaction ends, so that two studios cannot race for it. */
export async function reserveSlug(db: Db, slug: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`slug ${slug}`}, 0))`);
  const { available, suggestion } = await checkSlug(db, slug);
  if (!available) throw new Refusal("slug_taken", { suggestion });
}
