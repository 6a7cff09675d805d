import { Refusal } from "@studiolo/contract/Refusal";
import type { InvitedMember, NewStaffMember } from "@studiolo/contract/staff/routes";
import { and, eq } from "drizzle-orm";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { staff } from "../db/tables/studios";
import { staffColumns } from "./listStaff";
import { mailInvitation } from "./mailInvitation";

/**
 * The record exists from the invitation, so that the person can be timetabled at once.
 * Someone who comes back gets their old record, with its history and unpaid pay.
 */
export async function inviteStaff(
  tx: StudioTx,
  { email, name, role }: NewStaffMember,
): Promise<InvitedMember> {
  const studioId = tx.studio.id;
  const [earlier] = await tx.db
    .select({ id: staff.id, removedAt: staff.removedAt })
    .from(staff)
    .where(and(eq(staff.studioId, studioId), eq(staff.email, email)));
  if (earlier && !earlier.removedAt) throw new Refusal("already_staff");

  const [account] = await tx.db.select({ id: users.id }).from(users).where(eq(users.email, email));
  const seat = { name, role, userId: account?.id ?? null, removedAt: null };
  const rows = await tx.db
    .insert(staff)
    .values({ id: earlier?.id, studioId, email, createdAt: tx.now, ...seat })
    .onConflictDoUpdate({ target: staff.id, set: seat })
    .returning(staffColumns);
  if (account) tx.emit({ type: "membership.changed" }, { userIds: [account.id] });
  return { ...only(rows), isMailed: await mailInvitation(tx, { email, name, role }) };
}
