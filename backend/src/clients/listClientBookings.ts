import type { CardBooking } from "@studiolo/contract/clients/card";
import { found } from "@studiolo/contract/Refusal";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { coverAdder } from "../attendance/billedBookingColumns";
import { isCardInScope } from "../cards/cardScope";
import { pageById, type PageWish } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { coverFacts, type CoverFacts } from "../passes/bills";
import type { StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import { bookingsOfCard, cardBookingsJson, selectCardBookings, theCard } from "./cardBookings";

const position = sql`${sessions.start}, ${bookings.seq}`;

const selectPage = sql`
  ${selectCardBookings}
    and (${arg("after")}::uuid is null
      or (${position}) < (select ${position} from ${bookingsOfCard} and ${bookings.id} = ${arg("after")}))
  order by ${sessions.start} desc, ${bookings.seq} desc
  limit ${arg("limit")}`;

const pageJson = sql`(select ${cardBookingsJson()} from (${selectPage}) as ${bookings})`;

const bookingPage = preparedSql<{ bookings: CardBooking[]; facts: CoverFacts }>(sql`
  select ${pageJson} as bookings, ${coverFacts(sql`array[${arg("clientId")}::uuid]`)} as facts
  from ${theCard} and ${isCardInScope}`);

export function listClientBookings(
  context: StudioContext,
  actor: StaffActor,
  { clientId, ...wish }: PageWish & { clientId: string },
): Promise<List<CardBooking>> {
  const { db, now, today, words } = context;
  const values = { ...sessionScope(context, actor), clientId, now, today };
  return pageById(wish, async (bounds) => {
    const [row] = await bookingPage(db, { ...values, ...bounds });
    const page = found(row, words.client);
    return page.bookings.map(coverAdder(page.facts));
  });
}
