import type { NewAppointment } from "@studiolo/contract/appointments/routes";
import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { toInstant } from "@studiolo/contract/time";
import { and, eq } from "drizzle-orm";
import { announceBooking, startingStatus } from "../bookings/bookSession";
import { withKeptVisits } from "../bookings/keptVisits";
import { takePlace } from "../bookings/takePlace";
import { cardToServe } from "../cards/findCard";
import { arg, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import type { CardRow } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { together } from "../db/together";
import type { Actor } from "../platform/actor";
import { reserveTime } from "./reserveTime";

const sameVisit = prepared((db) =>
  db
    .select({ id: bookings.id })
    .from(sessions)
    .innerJoin(bookings, and(eq(bookings.sessionId, sessions.id), isActiveBooking))
    .where(
      and(
        eq(sessions.studioId, arg("studioId")),
        eq(sessions.date, arg("date")),
        eq(sessions.start, arg("start")),
        eq(sessions.serviceId, arg("serviceId")),
        eq(bookings.clientId, arg("clientId")),
      ),
    ),
);

async function hasSameVisit(
  { db, studio }: StudioTx,
  clientId: string,
  wish: NewAppointment,
): Promise<boolean> {
  const start = toInstant(wish.date, wish.time, studio.timeZone);
  const visits = await sameVisit(db).execute({ ...wish, studioId: studio.id, start, clientId });
  return visits.length > 0;
}

async function cardFor(tx: StudioTx, actor: Actor, wish: NewAppointment): Promise<CardRow> {
  const card = await cardToServe(tx, actor, wish.clientId);
  // Asking twice for "anyone" would otherwise book a second master for the same visit.
  if (!wish.trainerId && (await hasSameVisit(tx, card.id, wish))) {
    throw new Refusal("already_booked", { name: card.name });
  }
  return card;
}

/** Makes a one-place session and its booking together. */
export async function bookAppointment(tx: StudioTx, actor: Actor, wish: NewAppointment): Promise<Booking> {
  const [card, session] = await together(cardFor(tx, actor, wish), reserveTime(tx, actor, wish));
  const booking = takePlace(tx, session, card, startingStatus(tx, actor));
  announceBooking(tx, actor, { booking, session, card });
  return session.hasKeptVisits ? only(await withKeptVisits(tx, [booking])) : booking;
}
