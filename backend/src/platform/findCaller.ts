import { sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { arg, preparedSql } from "../db/prepared";
import { jsonObject } from "../db/sqlParts";
import { studioWithSeatOf, type StaffSeat } from "../db/studioContext";
import { users } from "../db/tables/accounts";
import { signIns } from "../db/tables/signIn";
import type { StudioRow } from "../db/tables/studios";
import type { Caller } from "./actor";
import { digest } from "./secrets";

export interface CallerInStudio {
  caller: Caller;
  studio: StudioRow | null;
  seat: StaffSeat | null;
}

const caller = jsonObject({
  signInId: signIns.id,
  userId: users.id,
  name: users.name,
  email: users.email,
  phone: users.phone,
  onlyStudioId: signIns.studioId,
});

const callerByToken = preparedSql<CallerInStudio>(sql`
  select ${caller} as caller, place.*
  from ${signIns}
  join ${users} on ${users.id} = ${signIns.userId}
  left join lateral (${studioWithSeatOf(users.id)}) as place on true
  where ${signIns.tokenHash} = ${arg("tokenHash")} and ${signIns.kind} <> 'site'`);

/** Who holds an API token and, in the same query, their place in a studio. A website's cookie is no API token. */
export async function findCaller(
  db: Db,
  token: string,
  studioId?: string,
): Promise<CallerInStudio | undefined> {
  const [row] = await callerByToken(db, { tokenHash: digest(token), studioId: studioId ?? null });
  return row;
}
