import type { Session } from "@studiolo/contract/schedule/routes";
import type { DayRange } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import { sessionColumns } from "./sessionColumns";
import { isSessionInScope, sessionScope } from "./sessionScope";

export interface SessionFilter extends DayRange {
  trainerId?: string;
  serviceId?: string;
}

const sessionsInRange = preparedSql<Session>(sql`
  select ${selectList(sessionColumns)}
  from ${sessions}
  where ${isSessionInScope}
    and ${sessions.date} between ${arg("from")} and ${arg("to")}
    and (${arg("trainerId")}::uuid is null or ${sessions.trainerId} = ${arg("trainerId")})
    and (${arg("serviceId")}::uuid is null or ${sessions.serviceId} = ${arg("serviceId")})
  order by ${sessions.date}, ${sessions.start}`);

export async function listSessions(
  context: StudioContext,
  actor: Actor | null,
  filter: SessionFilter,
): Promise<List<Session>> {
  const values = { trainerId: null, serviceId: null, ...filter, ...sessionScope(context, actor) };
  return { items: await sessionsInRange(context.db, values) };
}
