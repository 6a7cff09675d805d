import { Refusal } from "@studiolo/contract/Refusal";
import type { NewReview, Review } from "@studiolo/contract/reviews/routes";
import { countText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { findBooking } from "../bookings/findBooking";
import { arg, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { reviews } from "../db/tables/reviews";
import { excerpt } from "../inbox/excerpt";
import { notifyStaff } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { reviewColumns } from "./listReviews";

const saveReview = prepared((db) => {
  const written = {
    userId: arg("userId"),
    firstName: arg("firstName"),
    rating: arg("rating"),
    text: arg("text"),
    at: arg("now"),
  };
  return db
    .insert(reviews)
    .values({ studioId: arg("studioId"), bookingId: arg("bookingId"), ...written })
    .onConflictDoUpdate({
      target: reviews.bookingId,
      set: { ...written, status: "pending", revision: sql`${reviews.revision} + 1` },
    })
    .returning(reviewColumns);
});

/** An attended booking has one review. Writing again edits it, which takes it off the website until approved. */
export async function writeReview(
  tx: StudioTx,
  actor: Actor,
  { bookingId, rating, text }: NewReview & { bookingId: string },
): Promise<Review> {
  const { booking, card } = await findBooking(tx, actor, bookingId);
  if (booking.status !== "attended") throw new Refusal("review_before_visit");
  const [firstName] = actor.name.split(/\s/);
  const values = { studioId: tx.studio.id, userId: actor.userId, now: tx.now };
  const review = only(await saveReview(tx.db).execute({ ...values, bookingId, firstName, rating, text }));
  notifyStaff(tx, actor, {
    kind: "new_review",
    title: `${review.revision === 0 ? "New" : "Edited"} review: ${countText(rating, "star")}`,
    body: text ? `${card.name}: ${excerpt(text)}` : card.name,
    subject: { type: "review", id: review.id },
  });
  return review;
}
