import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { List } from "@studiolo/contract/values";
import { startingStatus } from "../bookings/bookSession";
import { recordBookingChanges } from "../bookings/recordBookingChanges";
import { takePlaces } from "../bookings/takePlace";
import { cardToServe } from "../cards/findCard";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { notifyClients, notifyStaff } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { datesText } from "./datesText";
import { cardInSeries, stateOf, type SeriesWish } from "./restOfSeries";

/** Books the card into every open date from this session on. Each side gets one notice. */
export async function enrol(tx: StudioTx, actor: Actor, wish: SeriesWish): Promise<List<Booking>> {
  const [card, rest] = await cardInSeries(tx, actor, wish, cardToServe(tx, actor, wish.clientId));
  const open = rest.filter((session) => stateOf(session) === "open");
  const [first, ...later] = open;
  if (!first) throw new Refusal("nothing_to_enrol");

  const places = takePlaces(tx, open, card, startingStatus(tx, actor));
  const dates = datesText(tx, first, later);
  recordBookingChanges(tx, actor, { inOneLine: `Enrolled: ${dates}` }, places);

  const body = `${card.name}: ${dates}`;
  const subject = { type: "booking", id: only(places).booking.id } as const;
  notifyClients(tx, [{ clientId: card.id, kind: "enrolled", title: "Enrolled", body, subject }]);
  notifyStaff(tx, actor, {
    kind: "new_booking",
    title: "New enrolment",
    body,
    subject: { type: "session", id: first.id },
    trainerId: first.trainerId,
  });
  return { items: places.map(({ booking }) => booking) };
}
