import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import type { DayRange } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { JsonText, membersText } from "../db/JsonText";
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

const {
  serviceId: _serviceId,
  serviceName,
  colour,
  trainerId: _trainerId,
  trainerName,
  ...ownColumns
} = listedColumns;

const serviceText = membersText({ serviceId: services.id, serviceName, colour }, {});
const trainerText = membersText({ trainerId: staff.id, trainerName }, {});
const ownText = membersText(
  { ...ownColumns, start: isoText(sessions.start) },
  {
    id: "quoted",
    start: "quoted",
    date: "quoted",
    status: "quoted",
    durationMin: "number",
    capacity: "number",
    freePlaces: "number",
    isAppointment: "boolean",
    needsCover: "boolean",
  },
);

const sessionsOfPerson = sql`
  select * from ${sessions}
  where ${sessions.trainerId} = ${staff.id} and ${sessions.date} between ${arg("from")} and ${arg("to")}
  offset 0`;

// The team and the services are read and spelled once, where a plain join would do both for each session.
const sessionsInRange = preparedSql<{ answer: string }>(sql`
  with ${services} as materialized (
    select id, ${serviceText} as spelled from ${services} where studio_id = ${arg("studioId")}
  )
  select concat('{"items":[', string_agg(item, ','), ']}') as answer from (
    select concat(
      '{', ${ownText}, ',', (select spelled from ${services} where id = ${sessions.serviceId} limit 1), ',', ${staff}.spelled, '}'
    ) as item
    from (
      select id, seq, removed_at, ${trainerText} as spelled from ${staff}
      where studio_id = ${arg("studioId")} and id = coalesce(${arg("trainerId")}, ${arg("scopeTrainerId")}, id)
      offset 0
    ) as ${staff}, lateral (${sessionsOfPerson}) as ${sessions}
    where ${isSessionInScope} and ${sessions.serviceId} = coalesce(${arg("serviceId")}, ${sessions.serviceId})
    order by ${sessions.start}, ${staff.seq}
  ) as listed`);

export async function listSessions(
  context: StudioContext,
  actor: Actor | null,
  filter: SessionFilter,
): Promise<JsonText<List<ListedSession>>> {
  const values = { trainerId: null, serviceId: null, ...filter, ...sessionScope(context, actor) };
  const { answer } = only(await sessionsInRange(context.db, { ...values, now: context.now }));
  return new JsonText(answer);
}
