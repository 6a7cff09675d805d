import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { List } from "@studiolo/contract/values";
import { startingStatus } from "../bookings/bookSession";
import { withKeptVisits } from "../bookings/keptVisits";
import { recordBookingChanges } from "../bookings/recordBookingChanges";
import { takePlaces } from "../bookings/takePlace";
import { cardToServe } from "../cards/findCard";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { notifyClients } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { datesText } from "./datesText";
import { cardInSeries, stateOf, type SeriesWish } from "./restOfSeries";
import { tellStaffOfDates } from "./tellStaffOfDates";

/** Books the card into every open date from this session on. Everyone concerned gets one notice. */
export async function enrol(tx: StudioTx, actor: Actor, wish: SeriesWish): Promise<List<Booking>> {
  const [card, rest] = await cardInSeries(tx, actor, wish, cardToServe(tx, actor, wish.clientId));
  const open = rest.filter((session) => stateOf(session) === "open");
  if (open.length === 0) throw new Refusal("nothing_to_enrol");

  const places = takePlaces(tx, open, card, startingStatus(tx, actor));
  const dates = datesText(tx, places);
  recordBookingChanges(tx, actor, { inOneLine: `Enrolled: ${dates}` }, places);

  const body = `${card.name}: ${dates}`;
  const subject = { type: "booking", id: only(places).booking.id } as const;
  notifyClients(tx, [{ clientId: card.id, kind: "enrolled", title: "Enrolled", body, subject }]);
  tellStaffOfDates(tx, actor, places, { kind: "new_booking", title: "New enrolment", name: card.name });
  const booked = places.map(({ booking }) => booking);
  return { items: open.some((session) => session.hasKeptVisits) ? await withKeptVisits(tx, booked) : booked };
}
