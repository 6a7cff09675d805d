import type { Studio } from "@studiolo/contract/studios/routes";
import type { List } from "@studiolo/contract/values";
import { and, desc, eq, like, or } from "drizzle-orm";
import { containing, searchKey } from "../db/searchKey";
import { studios } from "../db/tables/studios";
import type { Runtime } from "../platform/runtime";
import { describeStudio } from "./describeStudio";

const resultCount = 30;

/** By the words of the name in any order, or by a pasted website address. */
export async function findStudios({ db, settings }: Runtime, query: string): Promise<List<Studio>> {
  const key = searchKey(query);
  const hasSlug = eq(studios.slug, /\/s\/([a-z0-9-]+)/.exec(key)?.[1] ?? key);
  const hasWords = and(...key.split(" ").map((word) => like(studios.searchKey, containing(word))));
  const rows = await db
    .select()
    .from(studios)
    .where(or(hasSlug, hasWords))
    .orderBy(desc(hasSlug), studios.searchKey)
    .limit(resultCount);
  return { items: rows.map((row) => describeStudio(settings, row)) };
}
