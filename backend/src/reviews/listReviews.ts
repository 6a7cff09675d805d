import type { ReviewOfVisit, ReviewStatus } from "@studiolo/contract/reviews/routes";
import type { List } from "@studiolo/contract/values";
import { and, count, eq, sql } from "drizzle-orm";
import { pageBySeq, type PageWish } from "../db/paging";
import { arg, prepared, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { reviews } from "../db/tables/reviews";
import { sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";

/** Selects a `Review`. */
export const reviewColumns = {
  id: reviews.id,
  bookingId: reviews.bookingId,
  rating: reviews.rating,
  text: reviews.text,
  firstName: reviews.firstName,
  status: reviews.status,
  revision: reviews.revision,
  at: reviews.at,
};

const visitColumns = {
  clientId: clients.id,
  clientName: clients.name,
  serviceName: services.name,
  trainerName: staff.name,
  date: sessions.date,
};

const hasStatus = and(eq(reviews.studioId, arg("studioId")), eq(reviews.status, arg("status")));

const reviewsOfStatus = preparedSql<ReviewOfVisit & { seq: number }>(sql`
  select ${reviews.seq}, ${selectList(reviewColumns)}, visit.*
  from ${reviews} cross join lateral (
    select ${selectList(visitColumns)}
    from ${bookings}
    join ${clients} on ${clients.id} = ${bookings.clientId}
    join ${sessions} on ${sessions.id} = ${bookings.sessionId}
    join ${services} on ${services.id} = ${sessions.serviceId}
    join ${staff} on ${staff.id} = ${sessions.trainerId}
    where ${bookings.id} = ${reviews.bookingId} limit 1
  ) as visit
  where ${hasStatus} and ${reviews.seq} < ${arg("before")}
  order by ${reviews.seq} desc limit ${arg("limit")}`);

const countOfStatus = prepared((db) => db.select({ count: count() }).from(reviews).where(hasStatus));

export function listReviews(
  { db, studio }: StudioContext,
  { status, ...wish }: PageWish & { status: ReviewStatus },
): Promise<List<ReviewOfVisit>> {
  return pageBySeq(wish, (bounds) => reviewsOfStatus(db, { studioId: studio.id, status, ...bounds }));
}

export async function countPendingReviews({ db, studio }: StudioContext): Promise<{ count: number }> {
  return only(await countOfStatus(db).execute({ studioId: studio.id, status: "pending" }));
}
