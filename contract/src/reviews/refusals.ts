import { refusalRule } from "../refusalRule";

export const reviewsRefusals = {
  review_before_visit: refusalRule(409, "A review can be written once the visit is marked as attended."),
  review_edited_meanwhile: refusalRule(409, "The author has just changed this review. Read it again first."),
};
