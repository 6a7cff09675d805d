import { Refusal } from "@studiolo/contract/Refusal";
import type { TeamMember } from "@studiolo/contract/team/routes";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { staff, studios } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";
import { changeSeat, findSeat } from "./seats";

const makeOwner = preparedSql(sql`
  update ${studios} set owner_id = ${staff.userId}
  from ${staff} where ${staff.id} = ${arg("staffId")} and ${studios.id} = ${staff.studioId}`);

/** The new owner becomes a manager, and the old one stays one. */
export async function handOverStudio(
  tx: StudioTx,
  actor: StaffActor,
  { staffId }: { staffId: string },
): Promise<TeamMember> {
  if (actor.userId !== tx.studio.ownerId) throw new Refusal("only_owner_hands_over");
  const member = await findSeat(tx, staffId);
  if (!member.hasJoined) throw new Refusal("new_owner_not_joined", { name: member.name });

  await makeOwner(tx.db, { staffId });
  tx.emit({ type: "membership.changed" }, { userIds: [actor.userId] });
  return changeSeat(tx, { ...member, isOwner: true }, { role: "manager" });
}
