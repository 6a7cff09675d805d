import type { Me, Membership } from "@studiolo/contract/auth/routes";
import { found } from "@studiolo/contract/Refusal";
import type { Role } from "@studiolo/contract/route";
import { eq, sql } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { users } from "../db/tables/accounts";
import { clients } from "../db/tables/clients";
import { staff, studios } from "../db/tables/studios";
import type { Caller } from "../platform/actor";
import type { Runtime } from "../platform/runtime";
import { describeStudio } from "../studios/describeStudio";

const accountWithSeats = prepared((db) => {
  const seats = sql`(
    select studio_id, role, id as staff_id, name from ${staff} where user_id = ${arg("userId")} and removed_at is null
    union
    select studio_id, 'client', null, null from ${clients} where user_id = ${arg("userId")}
    union
    select ${arg("onlyStudioId")}::uuid, 'client', null, null
  ) as seat`;
  return db
    .select({
      user: users,
      studio: studios,
      role: sql<Role>`seat.role`,
      staffId: sql<string | null>`seat.staff_id`,
      staffName: sql<string | null>`seat.name`,
    })
    .from(users)
    .leftJoin(seats, sql`true`)
    .leftJoin(studios, eq(studios.id, sql`seat.studio_id`))
    .where(eq(users.id, arg("userId")))
    .orderBy(sql`seat.role = 'client'`, studios.createdAt, studios.searchKey);
});

export async function getMe(
  { db, settings }: Runtime,
  { userId, onlyStudioId }: Pick<Caller, "userId" | "onlyStudioId">,
): Promise<Me> {
  const rows = await accountWithSeats(db).execute({ userId, onlyStudioId });
  const { id, email, name, phone, lockEnabled } = found(rows[0], "account").user;
  const memberships = rows.flatMap(({ studio, role, staffId }): Membership[] => {
    const isOpen = onlyStudioId === null || (onlyStudioId === studio?.id && role === "client");
    if (!studio || !isOpen) return [];
    const isOwner = role === "manager" && studio.ownerId === id;
    return [{ studio: describeStudio(settings, studio), role, staffId, isOwner }];
  });
  const invitedAs = rows.find(({ staffName }) => staffName)?.staffName ?? undefined;
  const suggestedName = name === "" && onlyStudioId === null ? invitedAs : undefined;
  return { id, email, name, suggestedName, phone, lockEnabled, onlyStudioId, memberships };
}
