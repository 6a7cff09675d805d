import type { Bill } from "@studiolo/contract/money/shapes";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/connection";
import { objectText } from "../db/JsonText";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf, only, selectList } from "../db/sqlParts";
import { bookings, isUnmarkedBooking } from "../db/tables/bookings";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { bookingDue, bookingToRefund } from "../money/balances";
import { Wallet, type CoverPass, type Visit } from "./cover";
import { coverPasses, paysInMoney, visitColumns } from "./coverSql";
import { hasVisits, relativesOf } from "./passColumns";

export interface CoverFacts {
  passes: CoverPass[];
  /** The bookings that will ask for a visit within the dates of a pass, in the order of their start. */
  waiting: Visit[];
}

const usedPassText = objectText(
  { passId: sql`used.id`, name: sql`used.name`, visitsLeft: sql`used.visits_left::text`, used: sql`true` },
  { passId: "quoted", visitsLeft: "json", used: "boolean" },
);
const usedPass = sql`(select ${usedPassText} from ${passes} as used where used.id = ${bookings.passId})`;

const billText = objectText(
  { paid: bookings.paid, due: bookingDue, toRefund: bookingToRefund, cover: usedPass },
  { paid: "number", due: "number", toRefund: "number", cover: "json" },
);

/** The bill of the `bookings` row in scope, before `forecastCover`. */
export const billJson = sql<Bill>`${billText}::json`;

export const waitsForVisit = sql`(${isUnmarkedBooking} and ${bookings.passId} is null and not ${paysInMoney})`;

/** What `forecastCover` needs for a `uuid[]` of cards. Relatives count too, as they draw on shared passes. */
export function coverFacts(cardIds: SQL): SQL<CoverFacts> {
  const family = sql`(
    select asked.ids || ${relativesOf(sql`asked.ids`)} from (select ${cardIds}::uuid[] as ids offset 0) as asked)::uuid[]`;
  // `offset 0` keeps these as look-ups for each card, however many cards the planner expects.
  return sql`(
    with held as (${coverPasses(sql`${passes.clientId} = any(${family}) and ${hasVisits}`)}),
    validity as (
      select unnest("clientIds") as card_id, array_agg(daterange("startsOn", "expiresAt" + 1)) as days
      from held group by card_id
    ),
    waiting as (
      select ${selectList(visitColumns)} from validity,
        lateral (select id, seq, client_id, session_id from ${bookings}
          where client_id = card_id and ${waitsForVisit} offset 0) as ${bookings},
        lateral (select service_id, date, start from ${sessions}
          where id = ${bookings.sessionId} and date <@ any(days) offset 0) as ${sessions}
      order by ${sessions.start}, ${bookings.seq}
    )
    select json_build_object(
      'passes', (select coalesce(json_agg(held), '[]') from held where "expiresAt" >= (select min(date) from waiting)),
      'waiting', (select coalesce(json_agg(waiting), '[]') from waiting)))`;
}

/** Plays the unmarked bookings through in order, and gives the function that adds their cover to a bill. */
export function forecastCover(facts: CoverFacts): (bookingId: string, bill: Bill) => Bill {
  const wallet = new Wallet(facts.passes);
  const leftNow = new Map(facts.passes.map((pass) => [pass.id, pass.visitsLeft]));
  const covers = new Map<string, Bill["cover"]>();
  for (const visit of facts.waiting) {
    const pass = wallet.firstUsable(visit);
    if (!pass) continue;
    wallet.spend(pass);
    const visitsLeft = leftNow.get(pass.id) ?? null;
    covers.set(visit.bookingId, { passId: pass.id, name: pass.name, visitsLeft, used: false });
  }
  return (bookingId, bill) => {
    const cover = covers.get(bookingId);
    return cover ? { ...bill, cover, due: 0 } : bill;
  };
}

const billsWithFacts = preparedSql<{ bills: Record<string, Bill> | null; facts: CoverFacts }>(sql`
  with billed as (
    select id, client_id, ${billJson} as bill from ${bookings} where ${isOneOf(bookings.id, arg("bookingIds"))}
  )
  select (select json_object_agg(id, bill) from billed) as bills,
    ${coverFacts(sql`array(select distinct client_id from billed)`)} as facts`);

export async function billsOf(db: Db, bookingIds: string[]): Promise<Map<string, Bill>> {
  if (bookingIds.length === 0) return new Map();
  const { bills, facts } = only(await billsWithFacts(db, { bookingIds }));
  const withCover = forecastCover(facts);
  return new Map(Object.entries(bills ?? {}).map(([id, bill]) => [id, withCover(id, bill)]));
}
