import { sql } from "drizzle-orm";
import { bookings } from "../db/tables/bookings";

/** What the `bookings` row in scope is worth, unrounded: its share of a pass, or else its own price. */
export const visitValue = sql`coalesce(${bookings.passShare}, ${bookings.price})`.mapWith(Number);
