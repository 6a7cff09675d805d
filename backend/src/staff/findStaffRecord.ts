import { found } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { staff } from "../db/tables/studios";

type StaffRecord = typeof staff.$inferSelect;

const recordById = prepared((db) =>
  db
    .select()
    .from(staff)
    .where(and(eq(staff.id, arg("staffId")), eq(staff.studioId, arg("studioId")))),
);

/** The whole record, of a former member too. */
export async function findStaffRecord(context: StudioContext, staffId: string): Promise<StaffRecord> {
  const [record] = await recordById(context.db).execute({ staffId, studioId: context.studio.id });
  return found(record, context.words.trainer);
}
