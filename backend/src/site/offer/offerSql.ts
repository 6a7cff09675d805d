import type { Service } from "@studiolo/contract/services/routes";
import type { StaffMember } from "@studiolo/contract/staff/routes";
import type { Day, DayRange, Instant } from "@studiolo/contract/time";
import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../../db/prepared";
import { isoText, only, selectList } from "../../db/sqlParts";
import type { StudioContext } from "../../db/studioContext";
import { closures, sessions } from "../../db/tables/schedule";
import { services, staff } from "../../db/tables/studios";
import { serviceColumns } from "../../services/findService";
import { freePlaces } from "../../sessions/sessionColumns";

export interface OpenSession {
  id: string;
  date: Day;
  start: Instant;
  durationMin: number;
  freePlaces: number;
  serviceName: string;
  colour: number;
  trainerName: string;
}

export type ClosedDays = DayRange & { note: string };

type PartsOf<Parts> = { [Name in keyof Parts]: Parts[Name] extends SQL<infer Value> ? Value : never };

/** Reads all the parts of a page in one statement. Each may use the values `studioId`, `today` and `now`. */
export function pageQuery<Parts extends Record<string, SQL>>(
  parts: Parts,
): (context: StudioContext, values?: object) => Promise<PartsOf<Parts>> {
  const query = preparedSql<PartsOf<Parts>>(sql`select ${selectList(parts)}`);
  return async ({ db, studio, today, now }, values) =>
    only(await query(db, { studioId: studio.id, today, now, ...values }));
}

export function rowsOf<Row>(query: SQL): SQL<Row[]> {
  return sql`to_json(array(select found from (${query}) as found))`;
}

export const offeredServices = rowsOf<Service>(sql`
  select ${selectList(serviceColumns)} from ${services}
  where studio_id = ${arg("studioId")} and not archived order by seq`);

export const presentTeam = rowsOf<Pick<StaffMember, "id" | "name" | "role">>(sql`
  select id, name, role from ${staff} where studio_id = ${arg("studioId")} and removed_at is null order by seq`);

/** Those that touch the range `from` to `to`. */
export const closedDays = rowsOf<ClosedDays>(sql`
  select distinct "from", "to", note from ${closures}
  where studio_id = ${arg("studioId")} and "to" >= ${arg("from")} and "from" <= ${arg("to")} order by "from"`);

/** A session that a visitor can book or wait for. The value `serviceId` narrows it to one service. */
export const isOpenSession = sql`
  ${sessions.studioId} = ${arg("studioId")} and ${sessions.status} = 'scheduled' and not ${sessions.isAppointment}
  and ${sessions.start} > ${arg("now")}
  and (${arg("serviceId")}::uuid is null or ${sessions.serviceId} = ${arg("serviceId")})`;

const openSessionColumns = selectList({
  id: sessions.id,
  date: sessions.date,
  start: isoText(sessions.start),
  durationMin: sessions.durationMin,
  freePlaces,
  serviceName: sql`(select name from ${services} where id = ${sessions.serviceId})`,
  colour: sql`(select colour from ${services} where id = ${sessions.serviceId})`,
  trainerName: sql`(select name from ${staff} where id = ${sessions.trainerId})`,
});

export function openSessions(from: SQL, to: SQL, most: number | "all"): SQL<OpenSession[]> {
  return rowsOf(sql`
    select ${openSessionColumns} from ${sessions}
    where ${isOpenSession} and ${sessions.date} between ${from} and ${to}
    order by ${sessions.date}, ${sessions.start} limit ${sql.raw(String(most))}`);
}
