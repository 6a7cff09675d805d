import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import type { DayRange } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { JsonText, objectText } from "../db/JsonText";
import { arg, preparedSql } from "../db/prepared";
import { isoText, only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";
import type { Actor } from "../platform/actor";
import { needsCover } from "./needsCover";
import { sessionColumns } from "./sessionColumns";
import { isSessionInScope, sessionScope } from "./sessionScope";

interface SessionFilter extends DayRange {
  trainerId?: string;
  serviceId?: string;
}

const listedColumns = {
  ...sessionColumns,
  serviceName: services.name,
  colour: services.colour,
  trainerName: staff.name,
  clientName: sql`case when ${arg("isStaff")} and ${sessions.isAppointment} then (
    select ${clients.name} from ${bookings} join ${clients} on ${clients.id} = ${bookings.clientId}
    where ${bookings.sessionId} = ${sessions.id} limit 1
  ) end`,
  needsCover: sql`(${arg("isStaff")} and ${needsCover})`,
};

/** Selects each `ListedSession` in scope. Add conditions with `and`; it needs `sessionScope` and `now`. */
export const selectListedSessions = sql`
  select ${selectList(listedColumns)}
  from ${sessions}
  join ${services} on ${services.id} = ${sessions.serviceId}
  join ${staff} on ${staff.id} = ${sessions.trainerId}
  where ${isSessionInScope}`;

const listedText = objectText(
  { ...listedColumns, start: isoText(sessions.start) },
  {
    id: "quoted",
    serviceId: "quoted",
    trainerId: "quoted",
    start: "quoted",
    date: "quoted",
    status: "quoted",
    durationMin: "number",
    capacity: "number",
    freePlaces: "number",
    colour: "number",
    isAppointment: "boolean",
    needsCover: "boolean",
  },
);

const sessionsOfPerson = sql`
  select * from ${sessions}
  where ${sessions.trainerId} = ${staff.id} and ${sessions.date} between ${arg("from")} and ${arg("to")}
  offset 0`;

// The team and the services are read once, where a plain join would look both up for each session.
const sessionsInRange = preparedSql<{ items: string }>(sql`
  with ${services} as materialized (select id, name, colour from ${services} where studio_id = ${arg("studioId")})
  select coalesce(string_agg(item, ','), '') as items from (
    select ${listedText} as item
    from ${staff}, lateral (${sessionsOfPerson}) as ${sessions},
      lateral (select * from ${services} where id = ${sessions.serviceId} limit 1) as ${services}
    where ${staff.studioId} = ${arg("studioId")} and ${isSessionInScope}
      and ${staff.id} = coalesce(${arg("trainerId")}, ${arg("scopeTrainerId")}, ${staff.id})
      and ${services.id} = coalesce(${arg("serviceId")}, ${services.id})
    order by ${sessions.start}, ${staff.seq}
  ) as listed`);

export async function listSessions(
  context: StudioContext,
  actor: Actor | null,
  filter: SessionFilter,
): Promise<JsonText<List<ListedSession>>> {
  const values = { trainerId: null, serviceId: null, ...filter, ...sessionScope(context, actor) };
  const { items } = only(await sessionsInRange(context.db, { ...values, now: context.now }));
  return new JsonText(`{"items":[${items}]}`);
}
