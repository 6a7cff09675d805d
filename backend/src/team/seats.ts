import { Refusal } from "@studiolo/contract/Refusal";
import type { TeamMember } from "@studiolo/contract/team/routes";
import { eq } from "drizzle-orm";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { staff } from "../db/tables/studios";
import { findStaffRecord, type StaffRecord } from "../staff/findStaffRecord";
import { listTeam } from "./listTeam";

export async function findSeat(tx: StudioTx, staffId: string): Promise<StaffRecord> {
  const seat = await findStaffRecord(tx, staffId);
  if (seat.removedAt) throw new Refusal("no_longer_on_team", { name: seat.name });
  return seat;
}

/**
 * The owner always stays a manager, so a studio never loses its last one. Requests and socket events
 * read the seat afresh, so a change holds at once; the event makes the person's app drop what it has cached.
 */
export async function changeSeat(
  tx: StudioTx,
  seat: StaffRecord,
  changes: Partial<Pick<StaffRecord, "name" | "role" | "removedAt">>,
): Promise<TeamMember> {
  const { name, role, removedAt, userId } = { ...seat, ...changes };
  if (userId === tx.studio.ownerId && (removedAt || role !== "manager")) {
    throw new Refusal("owner_stays_manager");
  }
  await tx.db.update(staff).set({ name, role, removedAt }).where(eq(staff.id, seat.id));
  if (userId) tx.emit({ type: "membership.changed" }, { userIds: [userId] });
  return only(await listTeam(tx, seat.id));
}
