import type { FoundBot, MyBot, StudioBot } from "@studiolo/contract/bots/routes";
import type { List } from "@studiolo/contract/values";
import { and, eq, isNull, like, or, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { arg, prepared } from "../db/prepared";
import { containing, searchKey } from "../db/searchKey";
import type { StudioContext } from "../db/studioContext";
import { botLinks, bots } from "../db/tables/bots";
import { clients } from "../db/tables/clients";
import { staff, studios } from "../db/tables/studios";
import type { Runtime } from "../platform/runtime";
import { describeStudio } from "../studios/describeStudio";

const resultCount = 8;
const botColumns = { id: bots.id, platform: bots.platform, username: bots.username };

export const studioBotColumns = {
  ...botColumns,
  problem: bots.problem,
  linkedCount: sql<number>`(select count(*)::int from ${botLinks} where ${eq(botLinks.botId, bots.id)})`,
};

export async function listBots({ db, studio }: StudioContext): Promise<List<StudioBot>> {
  const items = await db
    .select(studioBotColumns)
    .from(bots)
    .where(eq(bots.studioId, studio.id))
    .orderBy(bots.platform);
  return { items };
}

/** Working bots, by the words of the studio's name or by the bot's own. */
export async function findBots({ db, settings }: Runtime, query: string): Promise<List<FoundBot>> {
  const key = searchKey(query).replace(/^@/, "");
  const isInStudioName = and(...key.split(" ").map((word) => like(studios.searchKey, containing(word))));
  const rows = await db
    .select({ ...botColumns, studio: studios })
    .from(bots)
    .innerJoin(studios, eq(studios.id, bots.studioId))
    .where(and(isNull(bots.problem), or(isInStudioName, eq(sql`lower(${bots.username})`, key))))
    .orderBy(studios.searchKey, bots.platform)
    .limit(resultCount);
  return { items: rows.map((row) => ({ ...row, studio: describeStudio(settings, row.studio) })) };
}

const botsOfAccount = prepared((db) =>
  db
    .select({
      ...botColumns,
      studioName: studios.name,
      isWorking: sql<boolean>`${bots.problem} is null`,
      link: sql<
        MyBot["link"]
      >`case ${botLinks.isBlocked} when true then 'blocked' when false then 'linked' else 'none' end`,
    })
    .from(bots)
    .innerJoin(studios, eq(studios.id, bots.studioId))
    .leftJoin(botLinks, and(eq(botLinks.botId, bots.id), eq(botLinks.userId, arg("userId"))))
    .where(
      sql`${bots.studioId} in (
        select studio_id from ${clients} where user_id = ${arg("userId")}
        union select studio_id from ${staff} where user_id = ${arg("userId")} and removed_at is null
        union select studio_id from ${botLinks} join ${bots} on id = bot_id where user_id = ${arg("userId")}
      )`,
    )
    .orderBy(studios.searchKey, bots.platform),
);

export async function listMyBots(db: Db, userId: string): Promise<List<MyBot>> {
  return { items: await botsOfAccount(db).execute({ userId }) };
}
