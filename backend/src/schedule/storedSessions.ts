import { found, Refusal } from "@studiolo/contract/Refusal";
import type { Scope, Session } from "@studiolo/contract/schedule/shapes";
import type { Day } from "@studiolo/contract/time";
import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";
import { sessionColumns } from "../sessions/sessionColumns";

/** A session with all that changing it needs. */
export interface StoredSession extends Session {
  serviceName: string;
  cleanupMin: number;
  trainerName: string;
  movedFrom: Day | null;
}

export const isMarked = sql`exists (
  select from ${bookings}
  where ${bookings.sessionId} = ${sessions.id} and ${bookings.status} in ('attended', 'noshow')
)`;

const storedColumns = {
  ...sessionColumns,
  serviceName: services.name,
  cleanupMin: services.cleanupMin,
  trainerName: staff.name,
  movedFrom: sessions.movedFrom,
};

/** Prepares a query for the studio's sessions that meet the condition, soonest first. */
export function storedSessionsWhere(
  condition: SQL,
): (context: StudioContext, values: object) => Promise<StoredSession[]> {
  const query = preparedSql<StoredSession>(sql`
    select ${selectList(storedColumns)}
    from ${sessions}
    join ${services} on ${services.id} = ${sessions.serviceId}
    join ${staff} on ${staff.id} = ${sessions.trainerId}
    where ${sessions.studioId} = ${arg("studioId")} and ${condition}
    order by ${sessions.start}, ${staff.seq}`);
  return ({ db, studio, now, today }, values) => query(db, { ...values, studioId: studio.id, now, today });
}

export const sessionsWithIds = storedSessionsWhere(isOneOf(sessions.id, arg("sessionIds")));

const restOfSeries = storedSessionsWhere(sql`
  ${sessions.seriesId} = ${arg("seriesId")} and ${sessions.start} >= ${arg("start")}
  and ${sessions.status} = 'scheduled' and not ${isMarked}`);

export interface Selection {
  sessionId: string;
  scope: Scope;
  /** The trainer who asks for the change. It then reaches their own sessions only. */
  askedBy?: string | null;
}

/** The session that was named, and those that a change to it reaches. */
export interface Selected {
  named: StoredSession;
  reached: StoredSession[];
}

export async function selectSessions(
  context: StudioContext,
  { sessionId, scope, askedBy }: Selection,
): Promise<Selected> {
  const isInReach = ({ trainerId }: StoredSession): boolean => !askedBy || trainerId === askedBy;
  const rows = await sessionsWithIds(context, { sessionIds: [sessionId] });
  const named = found(rows.find(isInReach), context.words.session);
  if (scope === "one" || !named.seriesId) {
    if (named.status === "cancelled") throw new Refusal("session_cancelled");
    return { named, reached: [named] };
  }
  const reached = (await restOfSeries(context, named)).filter(isInReach);
  if (reached.length === 0) throw new Refusal("no_following_sessions");
  return { named, reached };
}

const plainSessions = preparedSql<Session>(sql`
  select ${selectList(sessionColumns)} from ${sessions}
  where ${isOneOf(sessions.id, arg("sessionIds"))} order by ${sessions.start}`);

/** The sessions as they stand after a change, with the places that promotions have taken. */
export function readAgain({ db }: StudioContext, changed: { id: string }[]): Promise<Session[]> {
  return plainSessions(db, { sessionIds: changed.map(({ id }) => id) });
}
