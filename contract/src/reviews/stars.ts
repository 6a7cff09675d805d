import { bestRating } from "./routes";

/** A five-pointed star on a 24-unit square, which stands at the given place in a row of them. */
export function starOutline(place: number = 0): string {
  return `M${12 + place * 24} 2l3 6.3 7 1-5 4.8 1.2 6.9-6.2-3.3-6.2 3.3 1.2-6.9-5-4.8 7-1z`;
}

export function ratingText(rating: number): string {
  return `${rating} out of ${bestRating} stars`;
}
