import { Refusal } from "@studiolo/contract/Refusal";
import type { TeamMember } from "@studiolo/contract/team/routes";
import { eq } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { studios } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";
import { changeSeat, findSeat } from "./seats";

/** The new owner becomes a manager, and the old one stays one. */
export async function handOverStudio(
  tx: StudioTx,
  actor: StaffActor,
  { staffId }: { staffId: string },
): Promise<TeamMember> {
  if (actor.userId !== tx.studio.ownerId) throw new Refusal("only_owner_hands_over");
  const seat = await findSeat(tx, staffId);
  if (!seat.userId) throw new Refusal("new_owner_not_joined", { name: seat.name });

  await tx.db.update(studios).set({ ownerId: seat.userId }).where(eq(studios.id, tx.studio.id));
  tx.emit({ type: "membership.changed" }, { userIds: [actor.userId] });
  return { ...(await changeSeat(tx, seat, { role: "manager" })), isOwner: true };
}
