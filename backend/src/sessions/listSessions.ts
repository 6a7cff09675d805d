import type { Session } from "@studiolo/contract/schedule/routes";
import type { DayRange } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { and, between, eq, sql } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import { sessionColumns } from "./sessionColumns";
import { isSessionInScope, sessionScope } from "./sessionScope";

export interface SessionFilter extends DayRange {
  trainerId?: string;
  serviceId?: string;
}

const sessionsInRange = prepared((db) =>
  db
    .select(sessionColumns)
    .from(sessions)
    .where(
      and(
        isSessionInScope,
        between(sessions.date, arg("from"), arg("to")),
        sql`(${arg("trainerId")}::uuid is null or ${eq(sessions.trainerId, arg("trainerId"))})`,
        sql`(${arg("serviceId")}::uuid is null or ${eq(sessions.serviceId, arg("serviceId"))})`,
      ),
    )
    .orderBy(sessions.date, sessions.start),
);

export async function listSessions(
  context: StudioContext,
  actor: Actor | null,
  filter: SessionFilter,
): Promise<List<Session>> {
  const values = { trainerId: null, serviceId: null, ...filter, ...sessionScope(context, actor) };
  return { items: await sessionsInRange(context.db).execute(values) };
}
