import { limits } from "@studiolo/contract/limits";
import type { HeldPass, PassDetail } from "@studiolo/contract/passes/shapes";
import { found } from "@studiolo/contract/Refusal";
import { dayOf } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isoText, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { passes } from "../db/tables/passes";
import { passLedger } from "../db/tables/passLedger";
import { sessions } from "../db/tables/schedule";
import { services, studios } from "../db/tables/studios";
import type { Actor, Caller } from "../platform/actor";
import type { Runtime } from "../platform/runtime";
import { studioBriefColumns } from "../studios/describeStudio";
import { bookingsWithSessions, visitsAhead } from "./coverSql";
import { closedColumns } from "./findPass";
import { linesOfPass } from "./ledger";
import { liveFirst, passColumns, relativesOf } from "./passColumns";
import { passOn, standingOn, type Standing, type StoredPass } from "./standing";

const studiosToday = sql`(${arg("now")}::timestamptz at time zone ${studios.timeZone})::date`;

const heldPassColumns = {
  ...passColumns,
  clientName: clients.name,
  studio: sql`(select to_json(brief) from (select ${selectList(studioBriefColumns)}) as brief)`,
};

const heldPasses = sql`${passes}
  join ${clients} on ${clients.id} = ${passes.clientId}
  join ${studios} on ${studios.id} = ${clients.studioId}`;

const isForStaff = sql`${arg("holderId")}::uuid is null`;

// A card that has since left the family is not named to the holder.
const visitOfLine = sql`(
  select json_build_object('serviceName', ${services.name}, 'start', ${isoText(sessions.start)}, 'usedBy', (
    select visitor.name from ${clients} as visitor
    where visitor.id = ${bookings.clientId} and visitor.id <> ${passes.clientId}
      and (${isForStaff} or visitor.user_id = ${arg("holderId")})))
  from ${bookingsWithSessions} join ${services} on ${services.id} = ${sessions.serviceId}
  where ${bookings.id} = ${passLedger.bookingId})`;

const { id, kind, visits, days, note } = passLedger;
const lineColumns = { id, kind, visits, days, note, at: isoText(passLedger.at), visit: visitOfLine };

const detailColumns = {
  ...heldPassColumns,
  ...closedColumns,
  price: passes.price,
  paid: passes.paid,
  visitsAhead,
  serviceNames: sql`array(
    select ${services.name} from ${services} where ${services.id} = any(${passes.serviceIds}) order by ${services.seq})`,
  hasFamily: sql`cardinality(${relativesOf(sql`array[${passes.clientId}]`)}) > 0`,
  ledger: sql`(
    select coalesce(json_agg(line), '[]') from (
      select ${selectList(lineColumns)} from ${linesOfPass} order by ${passLedger.seq} desc
    ) as line)`,
};

const passWithLedger = preparedSql<Omit<PassDetail, keyof Standing>>(sql`
  select ${selectList(detailColumns)} from ${heldPasses}
  where ${passes.id} = ${arg("passId")} and ${passes.studioId} = ${arg("studioId")}
    and (${isForStaff} or ${clients.userId} = ${arg("holderId")})`);

const passesOfAccount = preparedSql<StoredPass & Pick<HeldPass, "clientName" | "studio">>(sql`
  select ${selectList(heldPassColumns)} from ${heldPasses}
  where ${clients.userId} = ${arg("userId")} and ${clients.studioId} = coalesce(${arg("onlyStudioId")}, ${clients.studioId})
  order by ${liveFirst(studiosToday)} limit ${sql.raw(String(limits.pageRows))}`);

/** The holder and the studio see the same ledger. */
export async function getPass(
  { db, studio, today }: StudioContext,
  actor: Actor,
  { passId }: { passId: string },
): Promise<PassDetail> {
  const holderId = actor.role === "client" ? actor.userId : null;
  const [row] = await passWithLedger(db, { passId, studioId: studio.id, holderId });
  const pass = found(row, "pass");
  return { ...pass, ...standingOn(today, pass) };
}

export async function listMyPasses(
  { db, clock }: Runtime,
  { userId, onlyStudioId }: Pick<Caller, "userId" | "onlyStudioId">,
): Promise<List<HeldPass>> {
  const now = clock.now();
  const held = await passesOfAccount(db, { userId, onlyStudioId, now });
  return { items: held.map((pass) => passOn(dayOf(now, pass.studio.timeZone), pass)) };
}
