import { found } from "@studiolo/contract/Refusal";
import type { StaffMember } from "@studiolo/contract/staff/routes";
import { and, eq, isNull, sql } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { staff } from "../db/tables/studios";

export const staffColumns = { id: staff.id, name: staff.name, role: staff.role };

/** Needs the values `studioId`, and `staffId` for one person or null for all. */
export const isPresentStaff = and(
  eq(staff.studioId, arg("studioId")),
  isNull(staff.removedAt),
  eq(staff.id, sql`coalesce(${arg("staffId")}, ${staff.id})`),
);

const presentStaff = prepared((db) =>
  db.select(staffColumns).from(staff).where(isPresentStaff).orderBy(staff.seq),
);

/** The team without those who were removed, or only the one with `onlyId`. */
export function listStaff(
  { db, studio }: StudioContext,
  onlyId: string | null = null,
): Promise<StaffMember[]> {
  return presentStaff(db).execute({ studioId: studio.id, staffId: onlyId });
}

export async function findStaffMember(context: StudioContext, staffId: string): Promise<StaffMember> {
  const [member] = await listStaff(context, staffId);
  return found(member, context.words.trainer);
}
