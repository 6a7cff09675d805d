import type { ClientCard } from "@studiolo/contract/clients/card";
import { totalOf } from "@studiolo/contract/money/shapes";
import { found } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { coverAdder } from "../attendance/billedBookingColumns";
import { isCardInScope } from "../cards/cardScope";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings, isUnmarkedBooking } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { debtLinesJson, refundLinesJson } from "../money/balances";
import { coverFacts, type CoverFacts } from "../passes/bills";
import { passesJson } from "../passes/passColumns";
import type { StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import { bookingsOfCard, cardBookingsJson } from "./cardBookings";
import { cardDetailColumns } from "./cardDetails";

const shownAhead = 5;
const shownBehind = 10;
const isAhead = sql`${sessions.start} > ${arg("now")} and ${isUnmarkedBooking}`;

const history = sql`(
  select count(*) as "bookingCount",
    count(*) filter (where ${bookings.status} = 'attended') as visits,
    count(*) filter (where ${bookings.status} = 'noshow') as "noShows",
    max(${sessions.date}) filter (where ${bookings.status} = 'attended') as "lastVisit",
    array_agg(${bookings.id} order by ${sessions.start}) filter (where ${isAhead}) as ahead,
    array_agg(${bookings.id} order by ${sessions.start} desc) filter (where not (${isAhead})) as behind
  from ${bookingsOfCard}
)`;

const cardById = preparedSql<Omit<ClientCard, "debt"> & { facts: CoverFacts }>(sql`
  select ${selectList(cardDetailColumns)}, "bookingCount", visits, "noShows", "lastVisit",
    ${debtLinesJson(clients.id)} as "debtLines",
    ${refundLinesJson(clients.id)} as "refundLines",
    ${passesJson(clients.id)} as passes,
    ${cardBookingsJson(sql`history.ahead[:${shownAhead}] || history.behind[:${shownBehind}]`)} as bookings,
    ${coverFacts(sql`array[${arg("clientId")}::uuid]`)} as facts
  from ${clients}, lateral ${history} as history
  where ${clients.id} = ${arg("clientId")} and ${clients.studioId} = ${arg("studioId")} and ${isCardInScope}`);

export async function getClient(
  context: StudioContext,
  actor: StaffActor,
  { clientId }: { clientId: string },
): Promise<ClientCard> {
  const { db, now, today, words } = context;
  const [row] = await cardById(db, { ...sessionScope(context, actor), clientId, now, today });
  const { facts, ...card } = found(row, words.client);
  return {
    ...card,
    debt: totalOf(card.debtLines),
    bookings: card.bookings.map(coverAdder(facts)),
  };
}
