import type { CardBooking, ClientCard } from "@studiolo/contract/clients/card";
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
type Standing = Omit<ClientCard, keyof History | keyof Balance | "debt"> & { isSettled: boolean };

const isShown = sql`
  row_number() over (partition by ${isAhead} order by case when ${isAhead} then start end, start desc, seq desc)
  <= case when ${isAhead} then ${shownAhead}::int else ${shownBehind}::int end`;

const historyOfCard = preparedSql<History>(sql`
  select count(*) as "bookingCount",
    count(*) filter (where status = 'attended') as visits,
    count(*) filter (where status = 'noshow') as "noShows",
    max(date) filter (where status = 'attended') as "lastVisit",
    ${cardBookingsJson(sql`is_shown`)} as bookings
  from (
    select ${bookings}.*, ${isShown} as is_shown from (select ${arg("clientId")}::uuid as id) as ${clients},
      lateral (${selectCardBookings} and ${bookings.studioId} = ${arg("studioId")}) as ${bookings}
  ) as ${bookings}`);

const standingOfCard = preparedSql<Standing>(sql`
  select ${selectList(cardDetailColumns)},
    ${isSettled(clients.id)} as "isSettled",
    ${passesJson(clients.id)} as passes
  from ${theCard} and ${isCardInScope}`);

const coverOfCard = preparedSql<{ facts: CoverFacts }>(sql`
  select ${coverFacts(sql`array[${arg("clientId")}::uuid]`)} as facts`);

// Most cards have no such lines, and are spared this query's large plan.
const balanceOfCard = preparedSql<Balance>(sql`
  select ${debtLinesJson(arg("clientId"))} as "debtLines", ${refundLinesJson(arg("clientId"))} as "refundLines"`);

const latestFirst = (one: CardBooking, other: CardBooking): number => other.start.localeCompare(one.start);

async function readStanding(
  { db, words }: StudioContext,
  values: Record<string, unknown>,
): Promise<[Standing, Balance]> {
  const standing = found((await standingOfCard(db, values))[0], words.client);
  return [
    standing,
    standing.isSettled ? { debtLines: [], refundLines: [] } : only(await balanceOfCard(db, values)),
  ];
}

export async function getClient(
  context: StudioContext,
  actor: StaffActor,
  { clientId }: { clientId: string },
): Promise<ClientCard> {
  const { db, now, today } = context;
  const values = { clientId, now, today, ...sessionScope(context, actor) };
  const [histories, [standing, balance], { facts }] = await Promise.all([
    historyOfCard(db, values),
    readStanding(context, values),
    coverOfCard(db, values).then(only),
  ]);
  const { isSettled: _isSettled, ...card } = standing;
  const history = only(histories);
  return {
    debt: totalOf(balance.debtLines),
    ...card,
    ...history,
    ...balance,
    bookings: history.bookings.sort(latestFirst).map(coverAdder(facts)),
  };
}
