import { sql } from "drizzle-orm";
import { bookings } from "../db/tables/bookings";
import { passes } from "../db/tables/passes";

const shareOfPass = sql`(
  select used.price::numeric / used.visits from ${passes} as used
  where used.id = ${bookings.passId} and used.type_id is not null)`;

/**
 * What the `bookings` row in scope is worth, unrounded: a pass's price over its visits, or else its own price.
 * An unlimited pass has no such share, and what an imported one cost is unknown.
 */
export const visitValue = sql`coalesce(${shareOfPass}, ${bookings.price})`.mapWith(Number);
