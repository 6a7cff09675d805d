import { Refusal } from "@studiolo/contract/Refusal";
import type { StudioContext } from "../db/studioContext";
import type { Actor } from "../platform/actor";
import { findSession, type PricedSession } from "../sessions/findSession";

/** A session that the actor may still book or wait for. Staff may enter bookings after the start. */
export async function findOpenSession(
  context: StudioContext,
  actor: Actor,
  sessionId: string,
): Promise<PricedSession & { hasKeptVisits: boolean }> {
  const session = await findSession(context, actor, sessionId);
  if (session.status === "cancelled") throw new Refusal("session_cancelled");
  if (actor.role === "client" && session.start <= context.now) throw new Refusal("session_started");
  return session;
}
