import type { Review } from "@studiolo/contract/reviews/routes";
import { and, eq } from "drizzle-orm";
import type { Db } from "../db/connection";
import type { StudioTx } from "../db/studioTransaction";
import { reviews } from "../db/tables/reviews";

type ExportedReview = Pick<Review, "bookingId" | "at" | "rating" | "text" | "status"> & {
  studioId: string;
};

export async function removeAccountReviews(tx: StudioTx, userId: string): Promise<void> {
  await tx.db.delete(reviews).where(and(eq(reviews.userId, userId), eq(reviews.studioId, tx.studio.id)));
}

export function exportAccountReviews(db: Db, userId: string): Promise<ExportedReview[]> {
  const { studioId, bookingId, at, rating, text, status } = reviews;
  return db
    .select({ studioId, bookingId, at, rating, text, status })
    .from(reviews)
    .where(eq(reviews.userId, userId))
    .orderBy(reviews.seq);
}
