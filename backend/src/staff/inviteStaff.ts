import { Refusal } from "@studiolo/contract/Refusal";
import type { NewStaffMember, StaffMember } from "@studiolo/contract/staff/routes";
import { eq } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { staff } from "../db/tables/studios";
import { staffColumns } from "./listStaff";

/** The record exists from the invitation, so that the person can be timetabled at once. */
export async function inviteStaff(tx: StudioTx, input: NewStaffMember): Promise<StaffMember> {
  const [account] = await tx.db.select({ id: users.id }).from(users).where(eq(users.email, input.email));
  const [member] = await tx.db
    .insert(staff)
    .values({ ...input, studioId: tx.studio.id, userId: account?.id, createdAt: tx.now })
    .onConflictDoNothing()
    .returning(staffColumns);
  if (!member) throw new Refusal("already_staff");
  if (account) tx.emit({ type: "membership.changed" }, { userIds: [account.id] });
  return member;
}
