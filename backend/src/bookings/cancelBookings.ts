import type { StudioTx } from "../db/studioTransaction";
import type { Actor } from "../platform/actor";
import { promoteWaitlist } from "./promoteWaitlist";
import { freeAppointmentTimes, releaseBookings, type ReleaseOptions } from "./releaseBookings";

/** Frees the places and offers them to the waitlists. The caller checks deadlines and tells people. */
export async function cancelBookings(
  tx: StudioTx,
  actor: Actor | null,
  bookingIds: string[],
  options?: ReleaseOptions,
): Promise<void> {
  if (bookingIds.length === 0) return;
  const released = await releaseBookings(tx, actor, bookingIds, options);
  const sessionIds = released.map((row) => row.sessionId);
  await freeAppointmentTimes(tx, released);
  await promoteWaitlist(tx, sessionIds);
}
