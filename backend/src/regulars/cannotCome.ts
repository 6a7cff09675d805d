import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq, isNotNull, isNull } from "drizzle-orm";
import { mayStillCancel } from "../bookings/cancelBooking";
import { findUnmarkedBooking, type FoundBooking } from "../bookings/findBooking";
import { recordBookingChanges } from "../bookings/recordBookingChanges";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { notifyStaff } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";

/** Saying the same thing twice tells the studio once. */
async function setFlag(tx: StudioTx, actor: Actor, place: FoundBooking, cannotCome: boolean): Promise<void> {
  const { booking, session, card } = place;
  const isNews = cannotCome ? isNull(bookings.cannotComeAt) : isNotNull(bookings.cannotComeAt);
  const { rowCount } = await tx.db
    .update(bookings)
    .set({ cannotComeAt: cannotCome ? tx.now : null })
    .where(and(eq(bookings.id, booking.id), isNews));
  if (!rowCount) return;

  const title = cannotCome ? "Can't come" : "Coming after all";
  await recordBookingChanges(tx, actor, title, [place]);
  await notifyStaff(tx, actor, {
    kind: "cannot_come",
    title,
    body: `${card.name}: ${sessionText(tx, session)}`,
    subject: { type: "session", id: session.id },
    trainerId: session.trainerId,
  });
}

/** Flags a booking that is past its cancel deadline. It holds its place until staff release it. */
export async function sayCannotCome(tx: StudioTx, actor: Actor, bookingId: string): Promise<void> {
  const place = await findUnmarkedBooking(tx, actor, bookingId);
  if (mayStillCancel(tx, actor, place.session.start)) throw new Refusal("can_still_cancel");
  await setFlag(tx, actor, place, true);
}

export async function withdrawCannotCome(tx: StudioTx, actor: Actor, bookingId: string): Promise<void> {
  await setFlag(tx, actor, await findUnmarkedBooking(tx, actor, bookingId), false);
}
