import { bestRating } from "./routes";

/** A five-pointed star on a 24-unit square. */
export const starOutline = "M12 2.8l2.8 5.9 6.4.8-4.7 4.5 1.2 6.4-5.7-3.1-5.7 3.1L7.5 14 2.8 9.5l6.4-.8z";

export function ratingText(rating: number): string {
  return `${rating} out of ${bestRating} stars`;
}
