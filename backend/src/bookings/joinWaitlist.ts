import { defaultNoticeHours } from "@studiolo/contract/bookings/deadlines";
import type { WaitlistEntry } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { cardToServe } from "../cards/findCard";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking, waitlistEntries } from "../db/tables/bookings";
import type { Actor } from "../platform/actor";
import type { BookingWish } from "./bookSession";
import { findOpenSession } from "./findOpenSession";

export async function joinWaitlist(
  tx: StudioTx,
  actor: Actor,
  wish: BookingWish & { noticeHours?: number },
): Promise<WaitlistEntry> {
  const { sessionId, noticeHours = defaultNoticeHours(tx.studio.cancelHours) } = wish;
  const session = await findOpenSession(tx, actor, sessionId);
  if (session.isAppointment) throw new Refusal("no_waitlist");
  const { id: clientId, name } = await cardToServe(tx, actor, wish.clientId);
  const ownPlace = and(eq(bookings.sessionId, sessionId), eq(bookings.clientId, clientId), isActiveBooking);
  if ((await tx.db.$count(bookings, ownPlace)) > 0) throw new Refusal("already_booked", { name });
  if (session.freePlaces > 0) throw new Refusal("session_has_places");

  const [entry] = await tx.db
    .insert(waitlistEntries)
    .values({ studioId: tx.studio.id, sessionId, clientId, noticeHours, createdAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (!entry) throw new Refusal("already_waiting", { name });
  tx.emit({ type: "studio.changed", topics: ["bookings"] }, { clientIds: [clientId] });
  const position = await tx.db.$count(waitlistEntries, eq(waitlistEntries.sessionId, sessionId));
  return { id: entry.id, sessionId, clientId, noticeHours, position };
}
