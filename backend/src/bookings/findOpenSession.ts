import { found, Refusal } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import type { Actor } from "../platform/actor";
import { pricedSessionColumns, type PricedSession } from "../sessions/findSession";
import { isSessionInScope, sessionScope } from "../sessions/sessionScope";
import { hasKeptVisits } from "./keptVisits";

const sessionToBook = prepared((db) =>
  db
    .select({ ...pricedSessionColumns, hasKeptVisits })
    .from(sessions)
    .innerJoin(services, eq(services.id, sessions.serviceId))
    .where(and(eq(sessions.id, arg("sessionId")), isSessionInScope)),
);

/** A session that the actor may still book or wait for. Staff may enter bookings after the start. */
export async function findOpenSession(
  context: StudioContext,
  actor: Actor,
  sessionId: string,
): Promise<PricedSession & { hasKeptVisits: boolean }> {
  const [row] = await sessionToBook(context.db).execute({ sessionId, ...sessionScope(context, actor) });
  const session = found(row, context.words.session);
  if (session.status === "cancelled") throw new Refusal("session_cancelled");
  if (actor.role === "client" && session.start <= context.now) throw new Refusal("session_started");
  return session;
}
