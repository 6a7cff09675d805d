import { and, eq, isNull, or, sql } from "drizzle-orm";
import type { Db } from "../../db/connection";
import { arg, prepared } from "../../db/prepared";
import { isOneOf } from "../../db/sqlParts";
import { clients } from "../../db/tables/clients";
import { staff } from "../../db/tables/studios";
import type { Audience } from "./broadcast";

const staffAndHolders = prepared((db) =>
  db
    .select({ userId: staff.userId })
    .from(staff)
    .where(
      and(
        eq(staff.studioId, arg("studioId")),
        isNull(staff.removedAt),
        or(sql`${staff.role} = any(${arg("roles")}::text[])`, isOneOf(staff.id, arg("staffIds"))),
      ),
    )
    .unionAll(
      db
        .select({ userId: clients.userId })
        .from(clients)
        .where(isOneOf(clients.id, arg("clientIds"))),
    ),
);

function rolesOf({ staff: chosen }: Audience): string[] {
  if (chosen === "all") return ["manager", "trainer"];
  return chosen ? ["manager"] : [];
}

/** Roles are looked up for each event, so a removal or demotion holds on open sockets at once. */
export async function audienceAccounts(db: Db, studioId: string, audience: Audience): Promise<Set<string>> {
  const accounts = new Set(audience.userIds);
  if (!audience.staff && !audience.clientIds) return accounts;
  const rows = await staffAndHolders(db).execute({
    studioId,
    roles: rolesOf(audience),
    staffIds: Array.isArray(audience.staff) ? audience.staff : [],
    clientIds: audience.clientIds ?? [],
  });
  for (const { userId } of rows) {
    if (userId) accounts.add(userId);
  }
  return accounts;
}
