import { found, Refusal } from "@studiolo/contract/Refusal";
import type { Review, Verdict } from "@studiolo/contract/reviews/routes";
import { and, eq } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { reviews } from "../db/tables/reviews";
import { reviewColumns } from "./listReviews";

export async function moderateReview(
  tx: StudioTx,
  { reviewId, status, revision }: Verdict & { reviewId: string },
): Promise<Review> {
  const [row] = await tx.db
    .update(reviews)
    .set({ status })
    .where(and(eq(reviews.id, reviewId), eq(reviews.studioId, tx.studio.id)))
    .returning({ ...reviewColumns, userId: reviews.userId });
  const { userId, ...review } = found(row, "review");
  if (revision !== undefined && revision !== review.revision) throw new Refusal("review_edited_meanwhile");
  tx.emit({ type: "studio.changed", topics: ["reviews"] }, { userIds: [userId] });
  return review;
}
