import { changeBookingPrice } from "../attendance/changeBookingPrice";
import type { StudioTx } from "../db/studioTransaction";
import type { StaffActor } from "../platform/actor";
import { findService } from "../services/findService";
import type { SessionChange } from "./changeNews";
import { findPlaces } from "./findPlaces";

/** An appointment that is edited to another service costs what a move to that service would. */
export async function repriceAppointments(
  tx: StudioTx,
  actor: StaffActor,
  changes: SessionChange[],
): Promise<void> {
  const swapped = changes.filter(
    ({ before, after }) => after.isAppointment && after.serviceId !== before.serviceId,
  );
  for (const { after } of swapped) {
    const { name, price } = await findService(tx, after.serviceId);
    for (const { bookingId } of await findPlaces(tx, [after])) {
      if (bookingId) await changeBookingPrice(tx, actor, { bookingId, price, reason: `now ${name}` });
    }
  }
}
