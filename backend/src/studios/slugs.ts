import { Refusal } from "@studiolo/contract/Refusal";
import { slugLength } from "@studiolo/contract/studios/routes";
import { sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { takeLock } from "../db/lockedTransaction";
import { arg, preparedSql } from "../db/prepared";
import { searchKey } from "../db/searchKey";
import { only } from "../db/sqlParts";
import { studios } from "../db/tables/studios";
import { together } from "../db/together";

const roomForNumber = 6;

const firstFreeSlug = preparedSql<{ suggestion: string }>(sql`
  with recursive tried (number, suggestion) as (
    select 1, ${arg("slug")}::text
    union all
    select number + 1, ${arg("stem")} || '-' || number + 1 from tried
    where exists (select from ${studios} where slug = suggestion offset 0)
  )
  select suggestion from tried order by number desc limit 1`);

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
  const { suggestion } = only(await firstFreeSlug(db, { slug, stem }));
  return { available: suggestion === slug, suggestion };
}

/** Holds a free slug until the transaction ends, so that two studios cannot race for it. */
export async function reserveSlug(db: Db, slug: string): Promise<void> {
  const [, { available, suggestion }] = await together(
    db.$client.query(takeLock({ lockName: `slug ${slug}` })),
    checkSlug(db, slug),
  );
  if (!available) throw new Refusal("slug_taken", { suggestion });
}
