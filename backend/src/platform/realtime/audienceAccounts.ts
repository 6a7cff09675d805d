import { and, eq, isNull, or, sql } from "drizzle-orm";
import type { Db } from "../../db/connection";
import { arg, prepared } from "../../db/prepared";
import { isOneOf } from "../../db/sqlParts";
import { clients } from "../../db/tables/clients";
import { staff } from "../../db/tables/studios";
import type { Audience } from "./broadcast";

const staffAndHolders = prepared((db) =>
  db
    .select({ userId: staff.userId, asClient: sql<boolean>`false` })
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
        .select({ userId: clients.userId, asClient: sql<boolean>`true` })
        .from(clients)
        .where(isOneOf(clients.id, arg("clientIds"))),
    ),
);

function rolesOf({ staff: chosen }: Audience): string[] {
  if (chosen === "all") return ["manager", "trainer"];
  return chosen ? ["manager"] : [];
}

interface Accounts {
  everyone: Set<string>;
  cardHolders: Set<string>;
}

/** Roles are looked up for each event, so a removal or demotion holds on open sockets at once. */
export async function audienceAccounts(db: Db, studioId: string, audience: Audience): Promise<Accounts> {
  const accounts: Accounts = { everyone: new Set(audience.userIds), cardHolders: new Set() };
  if (!audience.staff && !audience.clientIds) return accounts;
  const rows = await staffAndHolders(db).execute({
    studioId,
    roles: rolesOf(audience),
    staffIds: Array.isArray(audience.staff) ? audience.staff : [],
    clientIds: audience.clientIds ?? [],
  });
  for (const { userId, asClient } of rows) {
    if (userId) accounts.everyone.add(userId);
    if (userId && asClient) accounts.cardHolders.add(userId);
  }
  return accounts;
}
