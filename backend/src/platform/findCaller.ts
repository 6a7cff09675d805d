import { sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { arg, preparedSql } from "../db/prepared";
import { jsonObject } from "../db/sqlParts";
import { seatOf, studioWithSeatOf, type StaffSeat } from "../db/studioContext";
import { users } from "../db/tables/accounts";
import { signIns } from "../db/tables/signIn";
import { studios, type StudioRow } from "../db/tables/studios";
import type { Caller } from "./actor";
import { digest } from "./secrets";

export interface CallerInStudio {
  caller: Caller;
  studio: StudioRow | null;
  seat: StaffSeat | null;
}

export interface FoundCaller extends CallerInStudio {
  /** Whether the sign-in, the account, the studio and the seat are all as they were found. */
  isUnchanged(db: Db): Promise<boolean>;
}

const caller = jsonObject({
  signInId: signIns.id,
  userId: users.id,
  name: users.name,
  email: users.email,
  phone: users.phone,
  onlyStudioId: signIns.studioId,
});

const signedIn = sql`${signIns} join ${users} on ${users.id} = ${signIns.userId}
  and ${signIns.tokenHash} = ${arg("tokenHash")} and ${signIns.kind} <> 'site'`;

// `xmin` names the transaction that last wrote a row.
const rowVersions = sql`concat_ws(' ', ${signIns}.xmin, ${users}.xmin,
  (select xmin from ${studios} where id = ${arg("studioId")}), (select xmin from ${seatOf(users.id)}))`;

const callerByToken = preparedSql<CallerInStudio & { versions: string }>(sql`
  select ${caller} as caller, place.*, ${rowVersions} as versions
  from ${signedIn} left join lateral (${studioWithSeatOf(users.id)}) as place on true`);

const unchangedCaller = preparedSql(sql`select from ${signedIn} where ${rowVersions} = ${arg("versions")}`);

/** Who holds an API token and, in the same query, their place in a studio. A website's cookie is no API token. */
export async function findCaller(db: Db, token: string, studioId?: string): Promise<FoundCaller | undefined> {
  const asked = { tokenHash: digest(token), studioId: studioId ?? null };
  const [row] = await callerByToken(db, asked);
  if (!row) return undefined;
  const { versions, ...found } = row;
  const asFound = { versions, ...asked };
  return { isUnchanged: async (later) => (await unchangedCaller(later, asFound)).length > 0, ...found };
}
