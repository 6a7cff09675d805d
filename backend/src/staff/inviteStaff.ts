import { Refusal } from "@studiolo/contract/Refusal";
import type { InvitedMember, NewStaffMember, StaffMember } from "@studiolo/contract/staff/routes";
import { sql } from "drizzle-orm";
import { newId } from "../db/columns";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { staff } from "../db/tables/studios";
import { staffColumns } from "./listStaff";
import { mailInvitation } from "./mailInvitation";

const takeSeat = preparedSql<StaffMember & { userId: string | null }>(sql`
  insert into ${staff} (id, studio_id, user_id, email, name, role, created_at)
  values (
    coalesce((select id from ${staff} where studio_id = ${arg("studioId")} and email = ${arg("email")} limit 1), ${newId}),
    ${arg("studioId")}, (select id from ${users} where email = ${arg("email")}),
    ${arg("email")}, ${arg("name")}, ${arg("role")}, ${arg("now")}
  )
  on conflict (id) do update set name = excluded.name, role = excluded.role, user_id = excluded.user_id, removed_at = null
  where ${staff.removedAt} is not null
  returning ${selectList({ ...staffColumns, userId: staff.userId })}`);

/**
 * The record exists from the invitation, so that the person can be timetabled at once.
 * Someone who comes back gets their old record, with its history and unpaid pay.
 */
export async function inviteStaff(
  tx: StudioTx,
  { email, name, role }: NewStaffMember,
): Promise<InvitedMember> {
  const [seated] = await takeSeat(tx.db, { studioId: tx.studio.id, email, name, role, now: tx.now });
  if (!seated) throw new Refusal("already_staff");
  const { userId, ...member } = seated;
  if (userId) tx.emit({ type: "membership.changed" }, { userIds: [userId] });
  return { ...member, isMailed: await mailInvitation(tx, { email, name, role }) };
}
