import type { StudioTx } from "../db/studioTransaction";
import type { Actor } from "../platform/actor";
import { promoteWaitlist } from "./promoteWaitlist";
import { releaseBookings, type HeldPlace, type ReleaseOptions } from "./releaseBookings";

/** Frees the places and offers them to the waitlists. The caller checks deadlines and tells people. */
export async function cancelBookings(
  tx: StudioTx,
  actor: Actor | null,
  places: HeldPlace[],
  options?: ReleaseOptions,
): Promise<void> {
  if (places.length === 0) return;
  await releaseBookings(tx, actor, places, options);
  const waitedForIds = places.filter((place) => place.isWaitedFor).map(({ booking }) => booking.sessionId);
  await promoteWaitlist(tx, waitedForIds);
}
