import type { DueTarget } from "@studiolo/contract/money/routes";
import type { BalanceLine } from "@studiolo/contract/money/shapes";
import { found } from "@studiolo/contract/Refusal";
import { sql, type SQL } from "drizzle-orm";
import { isUnscoped } from "../cards/cardScope";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { passes } from "../db/tables/passes";
import { trainerScope, type StaffActor } from "../platform/actor";
import { amountsOf, debtsOfCard, isPayableVisit, isVisitInScope, passDue, unpaidOf } from "./balances";
import { linesJson } from "./lines";

interface Dues {
  clientName: string;
  lines: BalanceLine[];
}

const duesQuery = (amounts: SQL) =>
  preparedSql<Dues>(sql`
    select ${clients.name} as "clientName", ${linesJson(amounts)} as lines
    from ${clients} where ${clients.id} = ${arg("clientId")} and ${clients.studioId} = ${arg("studioId")}`);

const namedVisit = amountsOf(
  "visit",
  bookings,
  sql`case when ${isPayableVisit} then ${unpaidOf(bookings)} else 0 end`,
  sql`${bookings.id} = ${arg("bookingId")} and ${bookings.clientId} = ${arg("clientId")} and ${isVisitInScope}`,
);
const namedPass = amountsOf(
  "pass",
  passes,
  passDue,
  sql`${passes.id} = ${arg("passId")} and ${passes.clientId} = ${arg("clientId")} and ${isUnscoped}`,
);

const wholeDebt = duesQuery(debtsOfCard(arg("clientId")));
const namedLines = duesQuery(sql`${namedVisit} union all ${namedPass}`);

/** What a payment with this target would go to, in the order in which it is paid. */
export async function getDues(
  { db, studio, words }: StudioContext,
  actor: StaffActor,
  { clientId, bookingId, passId }: DueTarget,
): Promise<Dues> {
  const query = (bookingId ?? passId) ? namedLines : wholeDebt;
  const scope = { studioId: studio.id, scopeTrainerId: trainerScope(actor) };
  const [row] = await query(db, { ...scope, clientId, bookingId, passId });
  const { clientName, lines } = found(row, words.client);
  const lineOf = (id: string): BalanceLine | undefined => lines.find((line) => line.id === id);
  if (bookingId) found(lineOf(bookingId), "booking");
  if (passId) found(lineOf(passId), "pass");
  return { clientName, lines: lines.filter(({ amount }) => amount > 0) };
}
