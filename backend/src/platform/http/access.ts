import { Refusal } from "@studiolo/contract/Refusal";
import type { Route } from "@studiolo/contract/route";
import { id } from "@studiolo/contract/values";
import type { Request } from "express";
import type { Db } from "../../db/connection";
import type { StaffSeat } from "../../db/studioContext";
import { clientActor, type Actor, type Caller } from "../actor";
import { findCaller, type CallerInStudio } from "../findCaller";

/** The role in which the caller acts for this request. Refuses a role that the route does not declare. */
export function actorFor(declared: Route, request: Request, caller: Caller, seat: StaffSeat | null): Actor {
  const actsAsStaff = seat !== null && caller.onlyStudioId === null && request.query.as !== "client";
  const actor: Actor = actsAsStaff ? { role: seat.role, staffId: seat.id, ...caller } : clientActor(caller);
  if (typeof declared.access === "string" || !declared.access.includes(actor.role)) {
    throw new Refusal(caller.onlyStudioId ? "confirm_by_email" : "forbidden");
  }
  return actor;
}

/** Checks the declared access. Null for a public route. */
export async function admit(db: Db, declared: Route, request: Request): Promise<CallerInStudio | null> {
  if (declared.access === "public") return null;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const admitted = token && (await findCaller(db, token, id.safeParse(request.params.studioId).data));
  if (!admitted) throw new Refusal("signed_out");
  if (declared.access === "signedIn") return admitted;

  const { caller, studio, seat } = admitted;
  if (declared.access === "account") {
    if (caller.onlyStudioId) throw new Refusal("confirm_by_email");
    return admitted;
  }
  if (!studio) throw new Refusal("not_found", { what: "studio" });
  if (caller.onlyStudioId && caller.onlyStudioId !== studio.id) throw new Refusal("confirm_by_email");
  actorFor(declared, request, caller, seat);
  return admitted;
}
