import { reviewsRoutes } from "@studiolo/contract/reviews/routes";
import { definePages } from "../api/definePages";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useOwnReview = defineRead(reviewsRoutes.getOwnReview);
export const useWriteReview = defineWrite(reviewsRoutes.writeReview);
export const useReviewPages = definePages(reviewsRoutes.listReviews);
export const usePendingReviewCount = defineRead(reviewsRoutes.countPendingReviews);
export const useModerateReview = defineWrite(reviewsRoutes.moderateReview);
