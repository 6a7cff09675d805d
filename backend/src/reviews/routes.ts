import { reviewsRoutes } from "@studiolo/contract/reviews/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { getOwnReview } from "./getOwnReview";
import { countPendingReviews, listReviews } from "./listReviews";
import { moderateReview } from "./moderateReview";
import { writeReview } from "./writeReview";

export const reviewsFeature: Feature = {
  handlers: [
    read(reviewsRoutes.getOwnReview, getOwnReview),
    write(reviewsRoutes.writeReview, writeReview),
    read(reviewsRoutes.listReviews, (context, _actor, input) => listReviews(context, input)),
    read(reviewsRoutes.countPendingReviews, countPendingReviews),
    write(reviewsRoutes.moderateReview, (tx, _actor, input) => moderateReview(tx, input)),
  ],
};
