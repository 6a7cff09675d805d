import { found } from "@studiolo/contract/Refusal";
import type { Session } from "@studiolo/contract/schedule/routes";
import type { Instant } from "@studiolo/contract/time";
import { momentText } from "@studiolo/contract/wording";
import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import type { Actor } from "../platform/actor";
import { hasKeptVisits, sessionColumns } from "./sessionColumns";
import { isSessionInScope, sessionScope } from "./sessionScope";

/** A session with what booking it needs from its service. */
export interface PricedSession extends Session {
  serviceName: string;
  price: number;
}

/** Selects a `PricedSession` from sessions joined with services. */
export const pricedSessionColumns = { ...sessionColumns, serviceName: services.name, price: services.price };

const sessionById = prepared((db) =>
  db
    .select({ ...pricedSessionColumns, hasKeptVisits })
    .from(sessions)
    .innerJoin(services, eq(services.id, sessions.serviceId))
    .where(and(eq(sessions.id, arg("sessionId")), isSessionInScope)),
);

/** A session outside the actor's scope is not found. */
export async function findSession(
  context: StudioContext,
  actor: Actor | null,
  sessionId: string,
): Promise<PricedSession & { hasKeptVisits: boolean }> {
  const [session] = await sessionById(context.db).execute({ sessionId, ...sessionScope(context, actor) });
  return found(session, context.words.session);
}

/** "Yoga, Wed 3 Mar, 18:00" */
export function sessionText(
  { studio }: StudioContext,
  session: { serviceName: string; start: Instant },
): string {
  return `${session.serviceName}, ${momentText(session.start, studio.timeZone)}`;
}
