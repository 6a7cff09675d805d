import { z } from "zod";
import { clientsOnly, managers, route } from "../route";
import { day, id, instant, listOf, longText, paging } from "../values";

export const reviewStatuses = ["pending", "published", "hidden"] as const;
export type ReviewStatus = (typeof reviewStatuses)[number];

export const ratings = [1, 2, 3, 4, 5];
export const bestRating = ratings.length;

const review = z.object({
  id,
  bookingId: id,
  rating: z.int(),
  text: z.string(),
  /** The account holder's first name, which is all that the website shows. */
  firstName: z.string(),
  status: z.enum(reviewStatuses),
  /** Rises with each edit. */
  revision: z.int(),
  at: instant,
});
export type Review = z.infer<typeof review>;

const reviewOfVisit = review.extend({
  clientId: id,
  clientName: z.string(),
  serviceName: z.string(),
  trainerName: z.string(),
  date: day,
});
export type ReviewOfVisit = z.infer<typeof reviewOfVisit>;

const ratingProblem = `Choose 1 to ${bestRating} stars`;
export const newReview = z.object({
  rating: z.int(ratingProblem).min(1, ratingProblem).max(bestRating, ratingProblem),
  text: longText.default(""),
});
export type NewReview = z.infer<typeof newReview>;

const verdict = z.object({
  status: z.enum(reviewStatuses, "Choose pending, published or hidden"),
  /** The revision that the manager has read. With it, a text edited since is never published unseen. */
  revision: z.int().optional(),
});
export type Verdict = z.infer<typeof verdict>;

export const reviewsRoutes = {
  getOwnReview: route({
    method: "GET",
    path: "/studios/:studioId/bookings/:bookingId/review",
    summary: "The caller's review of a visit, if they wrote one",
    access: clientsOnly,
    output: z.object({ review: review.nullable() }),
    topics: ["reviews"],
  }),
  writeReview: route({
    method: "POST",
    path: "/studios/:studioId/bookings/:bookingId/review",
    summary: "Review an attended visit, or edit that review, which makes it pending again",
    access: clientsOnly,
    input: newReview,
    output: review,
    status: 201,
    topics: ["reviews"],
  }),
  listReviews: route({
    method: "GET",
    path: "/studios/:studioId/reviews",
    summary: "The reviews of one status, newest first",
    access: managers,
    input: z.object({ status: z.enum(reviewStatuses).default("pending"), ...paging }),
    output: listOf(reviewOfVisit),
    topics: ["reviews"],
  }),
  countPendingReviews: route({
    method: "GET",
    path: "/studios/:studioId/reviews/pending-count",
    summary: "How many reviews wait for a decision",
    access: managers,
    output: z.object({ count: z.int() }),
    topics: ["reviews"],
  }),
  moderateReview: route({
    method: "PATCH",
    path: "/studios/:studioId/reviews/:reviewId",
    summary: "Publish or hide a review",
    access: managers,
    input: verdict,
    output: review,
    topics: ["reviews"],
  }),
};
