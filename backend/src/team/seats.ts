import { found, Refusal } from "@studiolo/contract/Refusal";
import type { TeamMember } from "@studiolo/contract/team/routes";
import { eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { staff } from "../db/tables/studios";
import { listTeam } from "./listTeam";

const updateSeat = prepared((db) =>
  db
    .update(staff)
    .set({ name: arg("name"), role: arg("role"), removedAt: arg("removedAt") })
    .where(eq(staff.id, arg("id")))
    .returning({ userId: staff.userId }),
);

export async function findSeat(tx: StudioTx, staffId: string): Promise<TeamMember> {
  const [row] = await listTeam(tx, staffId);
  const member = found(row, tx.words.trainer);
  if (member.removedAt) throw new Refusal("no_longer_on_team", { name: member.name });
  return member;
}

/**
 * The owner always stays a manager, so a studio never loses its last one. Requests and socket events
 * read the seat afresh, so a change holds at once; the event makes the person's app drop what it has cached.
 */
export async function changeSeat(
  tx: StudioTx,
  member: TeamMember,
  { name = member.name, role = member.role, removedAt = null }: Partial<TeamMember>,
): Promise<TeamMember> {
  if (member.isOwner && (removedAt || role !== "manager")) throw new Refusal("owner_stays_manager");
  const changed = { ...member, name, role, removedAt };
  const { userId } = only(await updateSeat(tx.db).execute(changed));
  if (userId) tx.emit({ type: "membership.changed" }, { userIds: [userId] });
  return changed;
}
