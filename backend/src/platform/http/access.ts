import { Refusal } from "@studiolo/contract/Refusal";
import type { Route } from "@studiolo/contract/route";
import { id } from "@studiolo/contract/values";
import type { Request } from "express";
import type { Db } from "../../db/connection";
import type { StaffSeat } from "../../db/studioContext";
import { clientActor, type Actor, type Caller } from "../actor";
import { findCaller, type CallerInStudio, type FoundCaller } from "../findCaller";

/** The role in which the caller acts for this request. Refuses a role that the route does not declare. */
export function actorFor(declared: Route, request: Request, caller: Caller, seat: StaffSeat | null): Actor {
  const actsAsStaff = seat !== null && caller.onlyStudioId === null && request.query.as !== "client";
  const actor: Actor = actsAsStaff ? { role: seat.role, staffId: seat.id, ...caller } : clientActor(caller);
  if (typeof declared.access === "string" || !declared.access.includes(actor.role)) {
    throw new Refusal(caller.onlyStudioId ? "confirm_by_email" : "forbidden");
  }
  return actor;
}

export async function findSender(db: Db, request: Request): Promise<FoundCaller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const sender = token && (await findCaller(db, token, id.safeParse(request.params.studioId).data));
  if (!sender) throw new Refusal("signed_out");
  return sender;
}

/** Refuses a sender whom the route does not declare. */
export function checkAccess(
  declared: Route,
  request: Request,
  { caller, studio, seat }: CallerInStudio,
): void {
  if (declared.access === "signedIn") return;
  if (declared.access === "account") {
    if (caller.onlyStudioId) throw new Refusal("confirm_by_email");
    return;
  }
  if (!studio) throw new Refusal("not_found", { what: "studio" });
  if (caller.onlyStudioId && caller.onlyStudioId !== studio.id) throw new Refusal("confirm_by_email");
  actorFor(declared, request, caller, seat);
}
