import { found } from "@studiolo/contract/Refusal";
import type { Review } from "@studiolo/contract/reviews/routes";
import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { reviews } from "../db/tables/reviews";
import type { Actor } from "../platform/actor";
import { reviewColumns } from "./listReviews";

const reviewOfOwnBooking = prepared((db) =>
  db
    .select({ review: reviewColumns })
    .from(bookings)
    .innerJoin(clients, and(eq(clients.id, bookings.clientId), eq(clients.userId, arg("userId"))))
    .leftJoin(reviews, and(eq(reviews.bookingId, bookings.id), eq(reviews.userId, clients.userId)))
    .where(and(eq(bookings.id, arg("bookingId")), eq(bookings.studioId, arg("studioId")))),
);

export async function getOwnReview(
  { db, studio }: StudioContext,
  { userId }: Actor,
  { bookingId }: { bookingId: string },
): Promise<{ review: Review | null }> {
  const [row] = await reviewOfOwnBooking(db).execute({ studioId: studio.id, userId, bookingId });
  return found(row, "booking");
}
