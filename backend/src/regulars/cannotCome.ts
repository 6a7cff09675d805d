import { Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { aboutBooking } from "../bookings/aboutBooking";
import { mayStillCancel } from "../bookings/cancelBooking";
import { findUnmarkedBooking, type FoundBooking } from "../bookings/findBooking";
import { recordBookingChanges } from "../bookings/recordBookingChanges";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { notifyStaff } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";

const changeFlag = preparedSql(sql`
  update ${bookings} set cannot_come_at = ${arg("at")}::timestamptz
  where id = ${arg("bookingId")} and (cannot_come_at is null) <> (${arg("at")}::timestamptz is null)
  returning id`);

/** Saying the same thing twice tells the studio once. */
async function setFlag(tx: StudioTx, actor: Actor, place: FoundBooking, cannotCome: boolean): Promise<void> {
  const { booking, session, card } = place;
  const changed = await changeFlag(tx.db, { bookingId: booking.id, at: cannotCome ? tx.now : null });
  if (changed.length === 0) return;

  const title = cannotCome ? "Can't come" : "Coming after all";
  recordBookingChanges(tx, actor, title, [place]);
  notifyStaff(tx, actor, {
    kind: "cannot_come",
    title,
    body: `${card.name}: ${sessionText(tx, session)}`,
    ...aboutBooking(place),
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
