import type { Booking } from "@studiolo/contract/bookings/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import type { MoveTarget } from "@studiolo/contract/regulars/routes";
import { sql } from "drizzle-orm";
import { reserveTime } from "../appointments/reserveTime";
import { startingStatus } from "../bookings/bookSession";
import { checkCancelDeadline } from "../bookings/cancelBooking";
import { findUnmarkedBooking, type FoundBooking } from "../bookings/findBooking";
import { findOpenSession } from "../bookings/findOpenSession";
import { withKeptVisits } from "../bookings/keptVisits";
import { promoteWaitlist } from "../bookings/promoteWaitlist";
import { recordBookingChanges } from "../bookings/recordBookingChanges";
import { releaseBookings } from "../bookings/releaseBookings";
import { takePlace } from "../bookings/takePlace";
import { checkIsServed } from "../cards/findCard";
import { arg, namedStatement } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { together } from "../db/together";
import { carryPayment } from "../money/carryPayment";
import { carryPass } from "../passes/carryPass";
import type { Actor } from "../platform/actor";
import { tellOfMove } from "./tellOfMove";

const handOver = namedStatement(sql`
  with moved as (
    update ${bookings} set moved_to_id = ${arg("movedToId")} where id = ${arg("bookingId")} returning pass_declined
  )
  update ${bookings} set pass_declined = true where id = ${arg("movedToId")} and (select pass_declined from moved)`);

async function findMovableBooking(
  tx: StudioTx,
  actor: Actor,
  bookingId: string,
  targetId?: string,
): Promise<FoundBooking> {
  const old = await findUnmarkedBooking(tx, actor, bookingId);
  checkCancelDeadline(tx, actor, old.session.start);
  if (targetId === old.session.id) throw new Refusal("already_booked", { name: old.card.name });
  checkIsServed(old.card);
  return old;
}

/** Takes the new place and frees the old one, or does neither. Within one service the booking keeps its price. */
export async function moveBooking(
  tx: StudioTx,
  actor: Actor,
  { bookingId, sessionId, appointment }: MoveTarget & { bookingId: string },
): Promise<Booking> {
  const [old, scheduled] = await together(
    findMovableBooking(tx, actor, bookingId, sessionId),
    sessionId ? findOpenSession(tx, actor, sessionId) : undefined,
  );

  // Freed first, so that an appointment can move to a time that overlaps its own.
  await releaseBookings(tx, actor, [old], { happened: "Moved from" });
  const session = appointment
    ? await reserveTime(tx, actor, appointment)
    : found(scheduled, tx.words.session);
  const price = session.serviceId === old.session.serviceId ? old.booking.price : session.price;
  const booking = takePlace(tx, { id: session.id, price }, old.card, startingStatus(tx, actor));
  if (session.freePlaces <= 0) throw new Refusal("session_full");

  tx.send(handOver({ bookingId, movedToId: booking.id }));
  carryPayment(tx, bookingId, booking.id);
  const oldPassId = old.booking.passId;
  const passId = oldPassId && (await carryPass(tx, { bookingId: booking.id, passId: oldPassId }));
  recordBookingChanges(tx, actor, "Moved to", [{ booking, session }]);
  tellOfMove(tx, actor, old, { booking, session });
  if (old.isWaitedFor) await promoteWaitlist(tx, [old.session.id]);
  const moved = { ...booking, passId };
  return session.hasKeptVisits ? only(await withKeptVisits(tx, [moved])) : moved;
}
