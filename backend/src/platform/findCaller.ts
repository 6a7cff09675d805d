import { and, eq, isNull, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { arg, prepared } from "../db/prepared";
import type { StaffSeat } from "../db/studioContext";
import { users } from "../db/tables/accounts";
import { signIns } from "../db/tables/signIn";
import { staff, studios, type StudioRow } from "../db/tables/studios";
import type { Caller } from "./actor";
import { digest } from "./secrets";

export interface CallerInStudio {
  caller: Caller;
  studio: StudioRow | null;
  seat: StaffSeat | null;
}

const callerByToken = prepared((db) =>
  db
    .select({
      caller: {
        signInId: signIns.id,
        userId: users.id,
        name: users.name,
        email: users.email,
        phone: users.phone,
        onlyStudioId: signIns.studioId,
      },
      studio: studios,
      seat: { id: staff.id, role: staff.role },
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .leftJoin(studios, eq(studios.id, arg("studioId")))
    .leftJoin(staff, and(eq(staff.studioId, studios.id), eq(staff.userId, users.id), isNull(staff.removedAt)))
    .where(and(eq(signIns.tokenHash, arg("tokenHash")), sql`${signIns.kind} <> 'site'`)),
);

/** Who holds an API token and, in the same query, their place in a studio. A website's cookie is no API token. */
export async function findCaller(
  db: Db,
  token: string,
  studioId?: string,
): Promise<CallerInStudio | undefined> {
  const [row] = await callerByToken(db).execute({ tokenHash: digest(token), studioId: studioId ?? null });
  return row;
}
