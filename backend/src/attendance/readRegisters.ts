import type { Register } from "@studiolo/contract/attendance/register";
import { found } from "@studiolo/contract/Refusal";
import type { DayRange } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { isNotNull, sql, type SQL } from "drizzle-orm";
import { waitlistOfSession } from "../bookings/waitlistSql";
import { arg, preparedSql } from "../db/prepared";
import { isoText, only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings, isUnmarkedBooking } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { importedItems } from "../db/tables/imports";
import { sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";
import { debtsOfCard } from "../money/balances";
import { coverFacts, type CoverFacts } from "../passes/bills";
import type { Actor, StaffActor } from "../platform/actor";
import { pricedSessionColumns } from "../sessions/findSession";
import { isSessionInScope, sessionScope } from "../sessions/sessionScope";
import { billedBookingColumns, coverAdder } from "./billedBookingColumns";

// An imported card has a history that Studiolo does not know.
const isFirstVisit = sql`(select item_id from ${importedItems} where item_id = ${clients.id}) is null and not exists (
  select from ${bookings} as visit
  where visit.client_id = ${clients.id} and visit.status = 'attended'
    and (select start from ${sessions} as earlier where earlier.id = visit.session_id) < ${sessions.start}
)`;

const rowColumns = selectList({
  ...billedBookingColumns,
  name: clients.name,
  phone: clients.phone,
  note: clients.note,
  isNew: isFirstVisit,
  cannotCome: isNotNull(bookings.cannotComeAt),
  otherDebt: sql`(select coalesce(sum(amount), 0) from (${debtsOfCard(clients.id)}) as owed where owed.id <> ${bookings.id})`,
});

const rowsOfSession = sql`(select coalesce(json_agg(line), '[]') from (
  select ${rowColumns}
  from ${bookings} join ${clients} on ${clients.id} = ${bookings.clientId}
  where ${bookings.sessionId} = ${sessions.id}
  order by ${clients.searchKey}, ${bookings.seq}
) as line)`;

const headColumns = selectList({
  ...pricedSessionColumns,
  start: isoText(sessions.start),
  trainerName: staff.name,
});

const sessionsWhere = (condition: SQL): SQL => sql`${sessions}
  join ${services} on ${services.id} = ${sessions.serviceId}
  join ${staff} on ${staff.id} = ${sessions.trainerId}
  where ${condition} and ${isSessionInScope}`;

function registersWhere(
  condition: SQL,
): (context: StudioContext, actor: Actor, values: object) => Promise<Register[]> {
  const cardsToCover = sql`array(
    select distinct ${bookings.clientId} from ${sessions} join ${bookings} on ${bookings.sessionId} = ${sessions.id}
    where ${condition} and ${isSessionInScope} and ${isUnmarkedBooking}
  )`;
  const query = preparedSql<{ registers: Required<Register>[]; facts: CoverFacts }>(sql`
    select coalesce(json_agg(register), '[]') as registers, ${coverFacts(cardsToCover)} as facts
    from (
      select ${headColumns}, ${rowsOfSession} as bookings, ${waitlistOfSession} as waitlist
      from ${sessionsWhere(condition)}
      order by ${sessions.start}
    ) as register`);

  return async (context, actor, values) => {
    const { db, now, today } = context;
    const { registers, facts } = only(
      await query(db, { ...values, ...sessionScope(context, actor), now, today }),
    );
    const addCover = coverAdder(facts);
    return registers.map((register) => ({ ...register, bookings: register.bookings.map(addCover) }));
  };
}

const isWantedSession = sql`${sessions.id} = ${arg("sessionId")}`;
const sessionAlone = preparedSql<Register>(sql`select ${headColumns} from ${sessionsWhere(isWantedSession)}`);
const registerById = registersWhere(isWantedSession);
const registersOfDays = registersWhere(sql`${sessions.date} between ${arg("from")} and ${arg("to")}`);

/** A client gets the session without anyone's name. */
export async function getSession(
  context: StudioContext,
  actor: Actor,
  { sessionId }: { sessionId: string },
): Promise<Register> {
  const [session] = await (actor.role === "client"
    ? sessionAlone(context.db, { sessionId, ...sessionScope(context, actor) })
    : registerById(context, actor, { sessionId }));
  return found(session, context.words.session);
}

export async function listRegisters(
  context: StudioContext,
  actor: StaffActor,
  days: DayRange,
): Promise<List<Register>> {
  return { items: await registersOfDays(context, actor, days) };
}
