import { and, eq, not, or, sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { trainerScope, type Actor } from "../platform/actor";

const isBookedByViewer = sql`exists (
  select from ${bookings} join ${clients} on ${eq(clients.id, bookings.clientId)}
  where ${and(eq(bookings.sessionId, sessions.id), eq(clients.userId, arg("viewerId")))}
)`;

/**
 * For prepared queries, with `sessionScope` as their values. A manager sees every session of the studio,
 * a trainer their own, and a client all but other people's appointments.
 */
export const isSessionInScope = and(
  eq(sessions.studioId, arg("studioId")),
  sql`(${arg("scopeTrainerId")}::uuid is null or ${eq(sessions.trainerId, arg("scopeTrainerId"))})`,
  or(arg("isStaff"), not(sessions.isAppointment), isBookedByViewer),
);

/** A null actor is a visitor to the website. */
export function sessionScope({ studio }: StudioContext, actor: Actor | null): Record<string, unknown> {
  return {
    studioId: studio.id,
    scopeTrainerId: actor && trainerScope(actor),
    isStaff: Boolean(actor?.staffId),
    viewerId: actor?.userId ?? null,
  };
}
