import { found } from "@studiolo/contract/Refusal";
import type { StaffRole } from "@studiolo/contract/route";
import { dayOf, type Day, type Instant } from "@studiolo/contract/time";
import { vocabulary, type Words } from "@studiolo/contract/vocabulary";
import { and, eq, isNull } from "drizzle-orm";
import type { Runtime } from "../platform/runtime";
import type { Db } from "./connection";
import { arg, prepared } from "./prepared";
import { staff, studios, type StudioRow } from "./tables/studios";

/** What a use case needs in order to read one studio. */
export interface StudioContext {
  db: Db;
  studio: StudioRow;
  words: Words;
  now: Instant;
  today: Day;
  runtime: Runtime;
}

export interface StaffSeat {
  id: string;
  role: StaffRole;
}

export function studioContext(runtime: Runtime, studio: StudioRow, db: Db = runtime.db): StudioContext {
  const now = runtime.clock.now();
  return { db, studio, words: vocabulary[studio.field], now, today: dayOf(now, studio.timeZone), runtime };
}

const studioWithSeat = prepared((db) =>
  db
    .select({ studio: studios, seat: { id: staff.id, role: staff.role } })
    .from(studios)
    .leftJoin(
      staff,
      and(eq(staff.studioId, studios.id), eq(staff.userId, arg("userId")), isNull(staff.removedAt)),
    )
    .where(eq(studios.id, arg("studioId"))),
);

export async function loadStudio(
  db: Db,
  studioId: string,
  userId: string | null = null,
): Promise<{ studio: StudioRow; seat: StaffSeat | null }> {
  const [row] = await studioWithSeat(db).execute({ studioId, userId });
  return found(row, "studio");
}
