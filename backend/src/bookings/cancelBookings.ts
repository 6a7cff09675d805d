import type { StudioTx } from "../db/studioTransaction";
import type { Actor } from "../platform/actor";
import { promoteWaitlist } from "./promoteWaitlist";
import { releaseBookings, type ReleaseOptions } from "./releaseBookings";

/** Frees the places and offers them to the waitlists. The caller checks deadlines and tells people. */
export async function cancelBookings(
  tx: StudioTx,
  actor: Actor | null,
  bookingIds: string[],
  options?: ReleaseOptions,
): Promise<void> {
  if (bookingIds.length === 0) return;
  const { waitedForIds } = await releaseBookings(tx, actor, bookingIds, options);
  await promoteWaitlist(tx, waitedForIds);
}
