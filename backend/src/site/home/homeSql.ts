import { limits } from "@studiolo/contract/limits";
import type { PassType } from "@studiolo/contract/passes/shapes";
import type { Review } from "@studiolo/contract/reviews/routes";
import { addDays } from "@studiolo/contract/time";
import { sql, type SQL } from "drizzle-orm";
import { arg } from "../../db/prepared";
import { isoText } from "../../db/sqlParts";
import type { StudioContext } from "../../db/studioContext";
import { passTypes } from "../../db/tables/passes";
import { photos } from "../../db/tables/photos";
import { reviews } from "../../db/tables/reviews";
import { isTypeOffered } from "../../passes/passTypes";
import { closedDays, offeredServices, openSessions, pageQuery, presentTeam, rowsOf } from "../offer/offerSql";

export type Quote = Pick<Review, "rating" | "text" | "firstName" | "at">;
export type PassOffer = Pick<PassType, "id" | "name" | "visits" | "validDays" | "price" | "serviceIds">;

export interface Score {
  count: number;
  /** To one decimal. */
  average: number;
}

/** How many sessions, photos and reviews the front page shows. */
export const previewLength = 6;

const publishedReviews = sql`${reviews} where studio_id = ${arg("studioId")} and status = 'published'`;

const score = sql<Score>`(
  select json_build_object('count', count(*), 'average', coalesce(round(avg(rating), 1), 0)) from ${publishedReviews}
)`;

export function quotes(most: SQL): SQL<(Quote & { seq: number })[]> {
  return rowsOf(sql`
    select seq, rating, text, first_name as "firstName", ${isoText(reviews.at)} as at
    from ${publishedReviews} and seq < ${arg("before")} order by seq desc limit ${most}`);
}

export function photoIds(most: number): SQL<string[]> {
  return sql`to_json(array(
    select id from ${photos} where studio_id = ${arg("studioId")} order by seq desc limit ${sql.raw(String(most))}
  ))`;
}

const frontPageParts = pageQuery({
  services: offeredServices,
  team: presentTeam,
  closures: closedDays,
  sessions: openSessions(arg("from"), arg("to"), previewLength),
  passes: rowsOf<PassOffer>(sql`
    select id, name, visits, price, valid_days as "validDays", service_ids as "serviceIds"
    from ${passTypes} where studio_id = ${arg("studioId")} and ${isTypeOffered} order by price, seq`),
  photoIds: photoIds(previewLength + 1),
  quotes: quotes(sql.raw(String(previewLength))),
  score,
});

export type FrontPage = Awaited<ReturnType<typeof frontPageParts>>;

export function loadFrontPage(context: StudioContext): Promise<FrontPage> {
  const ahead = { from: context.today, to: addDays(context.today, limits.rangeDays) };
  return frontPageParts(context, { ...ahead, serviceId: null, before: Number.MAX_SAFE_INTEGER });
}
