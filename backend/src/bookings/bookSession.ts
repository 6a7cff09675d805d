import { mayAddPlace } from "@studiolo/contract/bookings/deadlines";
import type { Booking, WhoFor } from "@studiolo/contract/bookings/routes";
import { limits } from "@studiolo/contract/limits";
import { Refusal } from "@studiolo/contract/Refusal";
import { eq } from "drizzle-orm";
import { createCard } from "../cards/createCard";
import { cardToServe } from "../cards/findCard";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import type { CardRow } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { together } from "../db/together";
import { notifyStaff } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { sessionText, type PricedSession } from "../sessions/findSession";
import { aboutBooking } from "./aboutBooking";
import { findOpenSession } from "./findOpenSession";
import { withKeptVisits } from "./keptVisits";
import { recordBookingChanges, type BookingInSession } from "./recordBookingChanges";
import { takePlace } from "./takePlace";

interface BookingWish extends WhoFor {
  sessionId: string;
  addPlace?: boolean;
}

/** A client's own booking holds its place as pending, unless the studio confirms automatically. */
export function startingStatus(tx: StudioTx, actor: Actor): "pending" | "confirmed" {
  return actor.role === "client" && !tx.studio.autoConfirm ? "pending" : "confirmed";
}

/** Staff may make the card of a caller or walk-in in place. */
export async function cardToBook(
  tx: StudioTx,
  actor: Actor,
  { clientId, newClient }: WhoFor,
): Promise<CardRow> {
  if (!newClient) return cardToServe(tx, actor, clientId);
  if (actor.role === "client") throw new Refusal("forbidden");
  tx.emit({ type: "studio.changed", topics: ["clients"] }, { staff: "all" });
  return createCard(tx, newClient);
}

export function announceBooking(
  tx: StudioTx,
  actor: Actor,
  { booking, session, card }: BookingInSession & { card: { name: string } },
): void {
  recordBookingChanges(tx, actor, "Booked", [{ booking, session }]);
  notifyStaff(tx, actor, {
    kind: "new_booking",
    title: "New booking",
    body: `${card.name}: ${sessionText(tx, session)}`,
    ...aboutBooking({ booking, session }),
  });
}

async function addPlace(tx: StudioTx, actor: Actor, session: PricedSession): Promise<void> {
  if (session.isAppointment || session.capacity >= limits.capacity) throw new Refusal("session_full");
  if (!mayAddPlace(actor.role, session.start, tx.now)) throw new Refusal("cannot_add_place");
  await tx.db
    .update(sessions)
    .set({ capacity: session.capacity + 1 })
    .where(eq(sessions.id, session.id));
}

export async function bookSession(tx: StudioTx, actor: Actor, wish: BookingWish): Promise<Booking> {
  const [session, card] = await together(
    findOpenSession(tx, actor, wish.sessionId),
    cardToBook(tx, actor, wish),
  );
  const booking = takePlace(tx, session, card, startingStatus(tx, actor));
  // Checked second, so that someone who is already in a full session hears that instead.
  if (session.freePlaces <= 0) {
    if (!wish.addPlace) throw new Refusal("session_full");
    await addPlace(tx, actor, session);
  }
  announceBooking(tx, actor, { booking, session, card });
  return session.hasKeptVisits ? only(await withKeptVisits(tx, [booking])) : booking;
}
