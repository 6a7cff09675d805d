import type { Actor } from "../platform/actor";

/** A client's own cards, a trainer's own sessions, or anything for a manager. */
export function isWithinReach(actor: Actor, holderId: string | null, trainerId: string): boolean {
  if (actor.role === "client") return holderId === actor.userId;
  return actor.role === "manager" || trainerId === actor.staffId;
}
