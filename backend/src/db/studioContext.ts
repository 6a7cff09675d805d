import { found } from "@studiolo/contract/Refusal";
import type { StaffRole } from "@studiolo/contract/route";
import { dayOf, type Day, type Instant } from "@studiolo/contract/time";
import { vocabulary, type Words } from "@studiolo/contract/vocabulary";
import { getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Runtime } from "../platform/runtime";
import type { Db } from "./connection";
import { arg, preparedSql } from "./prepared";
import { isoText, jsonObject } from "./sqlParts";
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

export interface StudioWithSeat {
  studio: StudioRow;
  seat: StaffSeat | null;
}

export function studioContext(runtime: Runtime, studio: StudioRow, db: Db = runtime.db): StudioContext {
  const now = runtime.clock.now();
  return { db, studio, words: vocabulary[studio.field], now, today: dayOf(now, studio.timeZone), runtime };
}

export const studioJson = jsonObject({ ...getTableColumns(studios), createdAt: isoText(studios.createdAt) });

/** Follows `from`: the account's staff record in the studio of the value `studioId`. */
export function seatOf(userId: SQLWrapper): SQL {
  return sql`${staff}
    where ${staff.studioId} = ${arg("studioId")} and ${staff.userId} = ${userId} and ${staff.removedAt} is null`;
}

/** Selects the `studio` of the value `studioId`, and the account's `seat` in it. */
export function studioWithSeatOf(userId: SQLWrapper): SQL {
  return sql`
    select ${studioJson} as studio,
      (select ${jsonObject({ id: staff.id, role: staff.role })} from ${seatOf(userId)}) as seat
    from ${studios} where ${studios.id} = ${arg("studioId")}`;
}

const studioWithSeat = preparedSql<StudioWithSeat>(studioWithSeatOf(arg("userId")));

export async function loadStudio(
  db: Db,
  studioId: string,
  userId: string | null = null,
): Promise<StudioWithSeat> {
  const [row] = await studioWithSeat(db, { studioId, userId });
  return found(row, "studio");
}
