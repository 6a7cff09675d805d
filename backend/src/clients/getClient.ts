import type { ClientCard } from "@studiolo/contract/clients/card";
import { totalOf } from "@studiolo/contract/money/shapes";
import { found } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { coverAdder } from "../attendance/billedBookingColumns";
import { isCardInScope } from "../cards/cardScope";
import { arg, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings, isUnmarkedBooking } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { debtLinesJson, isSettled, refundLinesJson } from "../money/balances";
import { coverFacts, type CoverFacts } from "../passes/bills";
import { passesJson } from "../passes/passColumns";
import type { StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import { cardBookingsJson, selectCardBookings, theCard } from "./cardBookings";
import { cardDetailColumns } from "./cardDetails";

const shownAhead = 5;
const shownBehind = 10;
const isAhead = sql`(start > ${arg("now")} and ${isUnmarkedBooking})`;

type History = Pick<ClientCard, "bookingCount" | "visits" | "noShows" | "lastVisit" | "bookings">;
type Balance = Pick<ClientCard, "debtLines" | "refundLines">;
type Standing = Omit<ClientCard, keyof History | keyof Balance | "debt"> & {
  isSettled: boolean;
  facts: CoverFacts;
};

const shownBookings = sql`
  (select * from own as ${bookings} where ${isAhead} order by start, seq limit ${shownAhead})
  union all (select * from own as ${bookings} where not ${isAhead} order by start desc, seq desc limit ${shownBehind})`;

const historyOfCard = preparedSql<History>(sql`
  with own as (select booked.* from (select id from ${theCard}) as ${clients}, lateral (${selectCardBookings}) as booked)
  select count(*) as "bookingCount",
    count(*) filter (where status = 'attended') as visits,
    count(*) filter (where status = 'noshow') as "noShows",
    max(date) filter (where status = 'attended') as "lastVisit",
    ${cardBookingsJson(shownBookings)} as bookings
  from own`);

const standingOfCard = preparedSql<Standing>(sql`
  select ${selectList(cardDetailColumns)},
    ${isSettled(clients.id)} as "isSettled",
    ${passesJson(clients.id)} as passes,
    ${coverFacts(sql`array[${arg("clientId")}::uuid]`)} as facts
  from ${theCard} and ${isCardInScope}`);

// Most cards have no such lines, and are spared this query's large plan.
const balanceOfCard = preparedSql<Balance>(sql`
  select ${debtLinesJson(arg("clientId"))} as "debtLines", ${refundLinesJson(arg("clientId"))} as "refundLines"`);

export async function getClient(
  context: StudioContext,
  actor: StaffActor,
  { clientId }: { clientId: string },
): Promise<ClientCard> {
  const { db, now, today, words } = context;
  const values = { ...sessionScope(context, actor), clientId, now, today };
  const [histories, [standing]] = await Promise.all([historyOfCard(db, values), standingOfCard(db, values)]);
  const { facts, isSettled: hasNoLines, ...card } = found(standing, words.client);
  const balance = hasNoLines ? { debtLines: [], refundLines: [] } : only(await balanceOfCard(db, values));
  const history = only(histories);
  return {
    ...card,
    ...history,
    ...balance,
    debt: totalOf(balance.debtLines),
    bookings: history.bookings.map(coverAdder(facts)),
  };
}
